from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel

from app.columns import TIMESTAMP


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    insurance_number_hash: bytes = Field(unique=True)
    date_of_birth: date
    email: str = Field(unique=True)
    password_hash: str
    consent_version: str
    created_at: datetime = Field(sa_type=TIMESTAMP)
    # The stamp of the user's last accepted sync change.
    latest_stamp: int = Field(default=0, sa_type=BigInteger)


class SignIn(SQLModel, table=True):
    """One device's sign-in. Deleting it revokes every token issued for it."""

    __tablename__ = "sign_ins"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    expires_at: datetime = Field(sa_type=TIMESTAMP, index=True)


class ResetCode(SQLModel, table=True):
    __tablename__ = "reset_codes"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    code_hash: bytes
    attempt_count: int
    expires_at: datetime = Field(sa_type=TIMESTAMP)
