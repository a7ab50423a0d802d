"""Loads the content, and the members and logins of dev/members.json, and their demo history."""

from contextlib import suppress
from datetime import UTC, date, datetime

from pydantic import TypeAdapter
from sqlmodel import Session, select

from app.auth.errors import AlreadyRegisteredError, EmailTakenError
from app.auth.models import User
from app.auth.schemas import RegisterRequest
from app.auth.service import create_user
from app.content.service import load_shipped_content
from app.database import open_transaction
from app.members.service import save_members
from app.schemas import ApiModel
from app.settings import SERVER_DIRECTORY, Settings
from dev.history import build_history, save_history
from dev.history_records import TIME_ZONE

DEMO_DAY_COUNT = 91
MEMBERS_PATH = SERVER_DIRECTORY.parent / "dev" / "members.json"


class SeedLogin(ApiModel):
    email: str
    password: str


class SeedMember(ApiModel):
    insurance_number: str
    date_of_birth: date
    login: SeedLogin | None = None


def read_seed_members() -> list[SeedMember]:
    return TypeAdapter(list[SeedMember]).validate_json(MEMBERS_PATH.read_bytes())


def seed_database(settings: Settings, members: list[SeedMember]) -> None:
    birth_dates = {member.insurance_number: member.date_of_birth for member in members}
    with open_transaction(settings.database_url) as session:
        load_shipped_content(session)
        save_members(session, settings.insurance_number_key, birth_dates)
        for member in members:
            if member.login is None:
                continue
            request = RegisterRequest(
                insurance_number=member.insurance_number,
                date_of_birth=member.date_of_birth,
                email=member.login.email,
                password=member.login.password,
                consent_version="development",
            )
            with suppress(AlreadyRegisteredError, EmailTakenError):
                create_user(session, settings, request)
            seed_demo_history(session, member.login.email)


def seed_demo_history(session: Session, email: str) -> None:
    """Give the account a history that ends now, unless it has ever synced a record."""
    user = session.exec(select(User).filter_by(email=email, latest_stamp=0)).first()
    if user:
        now = datetime.now(UTC)
        history = build_history(DEMO_DAY_COUNT, now.astimezone(TIME_ZONE).date())
        past_entries = [entry for entry in history if entry.record["updatedAt"] <= now]
        save_history(session.connection(), user, past_entries)
