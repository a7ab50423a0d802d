from enum import StrEnum

from sqlmodel import Field

from app.columns import TEXT, TIMESTAMP
from app.fields import Instant
from app.sync.models import SyncRecord, SyncRow


class GlucoseContext(StrEnum):
    FASTING = "fasting"
    BEFORE_MEAL = "beforeMeal"
    AFTER_MEAL = "afterMeal"
    BEDTIME = "bedtime"


class GlucoseEntry(SyncRecord):
    value_mmol: float = Field(ge=1.0, le=33.3)
    context: GlucoseContext = Field(sa_type=TEXT)
    taken_at: Instant = Field(sa_type=TIMESTAMP)
    utc_offset_minutes: int = Field(default=0, ge=-14 * 60, le=14 * 60)


class GlucoseEntryRow(GlucoseEntry, SyncRow, table=True):
    __tablename__ = "glucose_entries"
