from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from app.columns import TIMESTAMP


class Feedback(SQLModel, table=True):
    __tablename__ = "feedback"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)
    text: str
    app_version: str
    created_at: datetime = Field(sa_type=TIMESTAMP)
    # Relative to ATTACHMENT_DIRECTORY.
    attachment_path: str | None
