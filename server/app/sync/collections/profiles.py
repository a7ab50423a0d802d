from enum import StrEnum

from sqlmodel import Field

from app.columns import TEXT
from app.sync.fields import Text, TimeOfDay
from app.sync.models import SyncRecord, SyncRow


class GlucoseUnit(StrEnum):
    MMOL = "mmol"
    MGDL = "mgdl"


class Profile(SyncRecord):
    has_hypertension: bool
    has_type2_diabetes: bool
    glucose_unit: GlucoseUnit = Field(sa_type=TEXT)
    morning_time: TimeOfDay
    evening_time: TimeOfDay
    monitor_model: Text | None = Field(max_length=100, sa_type=TEXT)


class ProfileRow(Profile, SyncRow, table=True):
    __tablename__ = "profiles"
