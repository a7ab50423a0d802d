from datetime import date
from enum import StrEnum

from sqlmodel import Field

from app.columns import TEXT
from app.fields import Text
from app.sync.models import SyncRecord, SyncRow


class AdherenceStrategy(StrEnum):
    ROUTINE = "routine"
    PILL_BOX = "pillBox"
    ALARM = "alarm"


class AdherenceObstacle(StrEnum):
    FORGOT = "forgot"
    AWAY = "away"
    RAN_OUT = "ranOut"
    SIDE_EFFECTS = "sideEffects"
    OTHER = "other"


class AdherenceReview(SyncRecord):
    week_start: date
    percent: int = Field(ge=0, le=100)
    strategy: AdherenceStrategy | None = Field(
        description="The strategy chosen in this review.", sa_type=TEXT
    )
    routine: Text | None = Field(
        max_length=100, description="The user's words for the routine strategy.", sa_type=TEXT
    )
    obstacle: AdherenceObstacle | None = Field(sa_type=TEXT)
    did_strategy_help: bool | None = Field(description="About the previous review's strategy.")


class AdherenceReviewRow(AdherenceReview, SyncRow, table=True):
    __tablename__ = "adherence_reviews"
