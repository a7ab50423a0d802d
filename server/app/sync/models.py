"""The base classes of synced records and their tables, and the tombstone table."""

from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, Index, PrimaryKeyConstraint
from sqlalchemy.orm import declared_attr
from sqlmodel import Field, SQLModel

from app.columns import TIMESTAMP
from app.fields import Instant
from app.schemas import ApiModel


# Not an SQLModel, whose __init__ would run in Python for each validated record.
class SyncRecord(ApiModel):
    """The fields that every record has on the wire."""

    # Typed as Any because SQLModel, the other base of each table, narrows the type.
    model_config: ClassVar[Any] = ApiModel.model_config

    id: UUID
    created_at: Instant = Field(sa_type=TIMESTAMP)
    updated_at: Instant = Field(sa_type=TIMESTAMP)


class SyncRow(SQLModel):
    """The columns that a collection's table adds to its record."""

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    stamp: int = Field(sa_type=BigInteger)

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Any, ...]:
        return (
            PrimaryKeyConstraint("user_id", "id"),
            Index(f"ix_{cls.__tablename__}_stamp", "user_id", "stamp"),
        )


class Tombstone(SQLModel, table=True):
    """What remains of a deleted record."""

    __tablename__ = "tombstones"
    __table_args__ = (Index("ix_tombstones_stamp", "user_id", "stamp"),)

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    collection: str = Field(primary_key=True)
    id: UUID = Field(primary_key=True)
    updated_at: datetime = Field(sa_type=TIMESTAMP)
    stamp: int = Field(sa_type=BigInteger)
