from datetime import datetime

from sqlmodel import Field, SQLModel

from app.columns import TIMESTAMP


class AttemptCounter(SQLModel, table=True):
    __tablename__ = "attempt_counters"

    key_hash: bytes = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime = Field(sa_type=TIMESTAMP)
