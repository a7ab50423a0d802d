from enum import StrEnum

from sqlmodel import Field

from app.columns import TEXT
from app.fields import Text, TimeOfDay
from app.sync.models import SyncRecord, SyncRow


class GlucoseUnit(StrEnum):
    MMOL = "mmol"
    MGDL = "mgdl"


class DoseFollowUp(StrEnum):
    NONE = "none"
    ONCE = "once"
    REPEATED = "repeated"


class MeasurementFrequency(StrEnum):
    """How often measurement reminders come between protocol weeks."""

    NONE = "none"
    TWICE_WEEKLY = "twiceWeekly"
    DAILY = "daily"


class Profile(SyncRecord):
    has_hypertension: bool
    has_type2_diabetes: bool
    glucose_unit: GlucoseUnit = Field(sa_type=TEXT)
    morning_time: TimeOfDay
    evening_time: TimeOfDay
    monitor_model: Text | None = Field(max_length=100, sa_type=TEXT)
    patient_name: Text | None = Field(
        default=None, max_length=100, description="Printed on the report.", sa_type=TEXT
    )
    dose_follow_up: DoseFollowUp = Field(default=DoseFollowUp.ONCE, sa_type=TEXT)
    measurement_frequency: MeasurementFrequency = Field(
        default=MeasurementFrequency.TWICE_WEEKLY, sa_type=TEXT
    )


class ProfileRow(Profile, SyncRow, table=True):
    __tablename__ = "profiles"
