from datetime import date
from typing import Annotated
from uuid import UUID

from annotated_types import Ge, Gt, Interval, Len, MaxLen
from pydantic import FailFast, FiniteFloat
from sqlmodel import Field

from app.columns import DOCUMENT
from app.fields import Instant, Text, TimeOfDay
from app.schemas import ApiModel
from app.sync.models import SyncRecord, SyncRow

IsoWeekday = Annotated[int, Interval(ge=1, le=7)]


class DoseTime(ApiModel):
    id: UUID
    time: TimeOfDay
    quantity: Annotated[FiniteFloat, Gt(0)] | None


class MedicationSchedule(ApiModel):
    effective_date: date
    effective_time: TimeOfDay
    name: Annotated[Text, Len(1, 100)]
    dose_text: Annotated[Text, MaxLen(100)]
    times: Annotated[list[DoseTime], Len(1, 12)]
    weekdays: Annotated[list[IsoWeekday], Len(1, 7)]
    start_date: date
    end_date: date | None
    active: bool


class MedicationStock(ApiModel):
    quantity: Annotated[FiniteFloat, Ge(0)]
    counted_at: Instant


class Medication(SyncRecord):
    # The order is not validated: travel can give a later edit an earlier wall-clock time.
    schedules: Annotated[list[MedicationSchedule], FailFast()] = Field(
        min_length=1, max_length=1000, description="Oldest first.", sa_type=DOCUMENT
    )
    stock: MedicationStock | None = Field(sa_type=DOCUMENT)


class MedicationRow(Medication, SyncRow, table=True):
    __tablename__ = "medications"
