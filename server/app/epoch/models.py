from uuid import UUID

from sqlmodel import Field, SQLModel


class DatabaseEpoch(SQLModel, table=True):
    """The single row whose value changes after a restore. Cursors and tokens carry it."""

    __tablename__ = "database_epoch"

    value: UUID = Field(primary_key=True)
