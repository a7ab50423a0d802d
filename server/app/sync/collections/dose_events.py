import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import FiniteFloat
from sqlmodel import Field

from app.columns import TEXT, TIMESTAMP
from app.fields import Instant, Text, TimeOfDay
from app.sync.models import SyncRecord, SyncRow


class DoseAnswer(StrEnum):
    TAKEN = "taken"
    SKIPPED = "skipped"


class DoseEvent(SyncRecord):
    """An answer to a dose, with a copy of the dose that later edits cannot change."""

    medication_id: UUID
    time_id: UUID
    date: datetime.date
    time: TimeOfDay
    scheduled_at: Instant = Field(sa_type=TIMESTAMP)
    name: Text = Field(min_length=1, max_length=100, sa_type=TEXT)
    dose_text: Text = Field(max_length=100, sa_type=TEXT)
    quantity: FiniteFloat | None = Field(gt=0)
    status: DoseAnswer = Field(sa_type=TEXT)
    answered_at: Instant = Field(sa_type=TIMESTAMP)
    taken_at: Instant | None = Field(sa_type=TIMESTAMP)


class DoseEventRow(DoseEvent, SyncRow, table=True):
    __tablename__ = "dose_events"
