from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from app.columns import TIMESTAMP


class QueuedMail(SQLModel, table=True):
    __tablename__ = "queued_mail"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # No foreign key: a cascade would make account deletion wait for an SMTP delivery's row lock.
    user_id: UUID = Field(index=True)
    recipient: str
    subject: str
    body: str
    attachment_path: str | None
    attempt_count: int = 0
    next_attempt_at: datetime = Field(sa_type=TIMESTAMP, index=True)
    expires_at: datetime = Field(sa_type=TIMESTAMP)
