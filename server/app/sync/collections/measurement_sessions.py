import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from annotated_types import Interval, MaxLen
from pydantic import model_validator
from sqlmodel import Field

from app.columns import DOCUMENT, TEXT, TIMESTAMP
from app.fields import Instant, Text
from app.schemas import ApiModel
from app.sync.models import SyncRecord, SyncRow

Systolic = Annotated[int, Interval(ge=60, le=260)]
Diastolic = Annotated[int, Interval(ge=30, le=160)]
Pulse = Annotated[int, Interval(ge=30, le=220)]


class Arm(StrEnum):
    LEFT = "left"
    RIGHT = "right"


class MeasurementSlot(StrEnum):
    MORNING = "morning"
    EVENING = "evening"
    OTHER = "other"


class BloodPressureCategory(StrEnum):
    NORMAL = "normal"
    ELEVATED = "elevated"
    HIGH = "high"
    VERY_HIGH = "veryHigh"


class BpReading(ApiModel):
    id: UUID
    sys: Systolic
    dia: Diastolic
    pulse: Pulse
    arm: Arm
    taken_at: Instant
    note: Annotated[Text, MaxLen(500)] | None

    @model_validator(mode="after")
    def check_pressure_order(self) -> Self:
        if self.sys <= self.dia:
            raise ValueError("sys must be greater than dia")
        return self


class MeasurementSession(SyncRecord):
    started_at: Instant = Field(sa_type=TIMESTAMP)
    utc_offset_minutes: int = Field(ge=-14 * 60, le=14 * 60)
    date: datetime.date
    slot: MeasurementSlot = Field(sa_type=TEXT)
    avg_sys: Systolic
    avg_dia: Diastolic
    avg_pulse: Pulse
    category: BloodPressureCategory = Field(sa_type=TEXT)
    readings: list[BpReading] = Field(min_length=1, max_length=10, sa_type=DOCUMENT)
    advice_acknowledged_at: Instant | None = Field(
        default=None, description="When the user acknowledged the urgent advice.", sa_type=TIMESTAMP
    )


class MeasurementSessionRow(MeasurementSession, SyncRow, table=True):
    __tablename__ = "measurement_sessions"
