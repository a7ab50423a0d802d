from datetime import date
from enum import StrEnum

from sqlmodel import Field

from app.columns import TEXT
from app.fields import TimeOfDay
from app.sync.models import SyncRecord, SyncRow


class TherapyStopReason(StrEnum):
    USER = "user"
    SAFETY = "safety"


class SleepTherapy(SyncRecord):
    """The app computes the status and each week's window from this and the sleep entries."""

    started_at: date = Field(description="The date of the first evening.")
    rise_time: TimeOfDay
    initial_window_minutes: int = Field(ge=300, le=24 * 60)
    has_doctor_approval: bool
    reviewed_week_count: int = Field(ge=0, le=8, description="Weekly summaries answered.")
    has_bedtime_reminder: bool
    has_morning_reminder: bool
    stopped_on: date | None
    stop_reason: TherapyStopReason | None = Field(sa_type=TEXT)


class SleepTherapyRow(SleepTherapy, SyncRow, table=True):
    __tablename__ = "sleep_therapies"
