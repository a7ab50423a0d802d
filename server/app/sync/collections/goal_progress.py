import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import FiniteFloat
from sqlmodel import Field

from app.columns import TEXT
from app.sync.models import SyncRecord, SyncRow


class ProgressSource(StrEnum):
    MANUAL = "manual"
    HEALTH_STORE = "healthStore"


class GoalProgress(SyncRecord):
    goal_id: UUID
    date: datetime.date
    value: FiniteFloat = Field(ge=0)
    source: ProgressSource = Field(sa_type=TEXT)
    target: FiniteFloat = Field(gt=0, description="The goal's target when the value was entered.")


class GoalProgressRow(GoalProgress, SyncRow, table=True):
    __tablename__ = "goal_progress"
