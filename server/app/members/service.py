from collections.abc import Mapping
from datetime import date

from pydantic import SecretStr
from sqlalchemy import text
from sqlmodel import Session

from app.members.insurance_number import hash_insurance_number

UPSERT_MEMBERS = text("""
    INSERT INTO members (insurance_number_hash, date_of_birth)
    SELECT * FROM unnest(CAST(:hashes AS bytea[]), CAST(:birth_dates AS date[]))
    ON CONFLICT (insurance_number_hash) DO UPDATE SET date_of_birth = excluded.date_of_birth
    WHERE members.date_of_birth <> excluded.date_of_birth
""")


def save_members(session: Session, key: SecretStr, birth_dates: Mapping[str, date]) -> None:
    """Add or correct the members in `birth_dates`, which is keyed by insurance number."""
    session.connection().execute(
        UPSERT_MEMBERS,
        {
            "hashes": [hash_insurance_number(key, number) for number in birth_dates],
            "birth_dates": list(birth_dates.values()),
        },
    )
