from enum import StrEnum

from pydantic import FiniteFloat
from sqlmodel import Field

from app.columns import TEXT
from app.fields import Text
from app.sync.models import SyncRecord, SyncRow


class GoalArea(StrEnum):
    NUTRITION = "nutrition"
    EXERCISE = "exercise"
    RELAXATION = "relaxation"


class GoalPeriod(StrEnum):
    DAILY = "daily"
    WEEKLY = "weekly"


class GoalStatus(StrEnum):
    ACTIVE = "active"
    PAUSED = "paused"
    DONE = "done"


class Goal(SyncRecord):
    kind: Text = Field(
        min_length=1,
        max_length=50,
        description="The suggestion that gives the goal its translated title.",
        sa_type=TEXT,
    )
    area: GoalArea = Field(sa_type=TEXT)
    target: FiniteFloat = Field(gt=0)
    unit: Text = Field(min_length=1, max_length=50, sa_type=TEXT)
    period: GoalPeriod = Field(sa_type=TEXT)
    status: GoalStatus = Field(sa_type=TEXT)


class GoalRow(Goal, SyncRow, table=True):
    __tablename__ = "goals"
