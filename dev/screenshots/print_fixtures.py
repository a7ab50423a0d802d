"""Import new members and print them with the demo history. Arguments: member_count now."""

import json
import secrets
import sys
from collections import defaultdict
from datetime import date, datetime

from app.database import open_transaction
from app.members.service import save_members
from app.sync.registry import SyncChanges
from dev.database import DevelopmentDatabaseSettings
from dev.history import build_history
from dev.main import create_development_settings
from dev.seed import DEMO_DAY_COUNT

DATE_OF_BIRTH = date(1958, 3, 14)


def create_insurance_number() -> str:
    digits = f"{secrets.randbelow(10**8):08}"
    products = (int(digit) * (1 + index % 2) for index, digit in enumerate(f"26{digits}"))
    return f"Z{digits}{sum(sum(divmod(product, 10)) for product in products) % 10}"


members = {create_insurance_number(): DATE_OF_BIRTH for _ in range(int(sys.argv[1]))}
settings = create_development_settings(DevelopmentDatabaseSettings().database_url)
with open_transaction(settings.database_url) as session:
    save_members(session, settings.insurance_number_key, members)

now = datetime.fromisoformat(sys.argv[2])
changes = defaultdict(list)
for collection, record in build_history(DEMO_DAY_COUNT, now.date()):
    if record["updatedAt"] <= now:
        changes[collection].append(record)

fixtures = {
    "members": [
        {"insuranceNumber": number, "dateOfBirth": DATE_OF_BIRTH.isoformat()} for number in members
    ],
    "demoHistory": SyncChanges.model_validate(changes).model_dump(mode="json", by_alias=True),
}
print(json.dumps(fixtures))
