from uuid import UUID

from sqlmodel import Field, SQLModel


class PendingDeletion(SQLModel, table=True):
    """A deleted account that the sweep has not processed yet."""

    __tablename__ = "pending_deletions"

    user_id: UUID = Field(primary_key=True)
