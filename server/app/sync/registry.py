"""The registry of synced collections."""

from dataclasses import dataclass
from enum import StrEnum
from typing import get_args

from pydantic import ConfigDict, Field, TypeAdapter
from pydantic.alias_generators import to_camel
from sqlalchemy import Table
from sqlmodel import SQLModel

from app.schemas import ApiModel
from app.sync.collections.adherence_reviews import AdherenceReview
from app.sync.collections.chat_messages import ChatMessage
from app.sync.collections.content_progress import ContentProgress
from app.sync.collections.dose_events import DoseEvent
from app.sync.collections.glucose_entries import GlucoseEntry
from app.sync.collections.goal_progress import GoalProgress
from app.sync.collections.goals import Goal
from app.sync.collections.measurement_sessions import MeasurementSession
from app.sync.collections.medications import Medication
from app.sync.collections.profiles import Profile
from app.sync.collections.protocol_weeks import ProtocolWeek
from app.sync.collections.recommendations import Recommendation
from app.sync.collections.sleep_entries import SleepEntry
from app.sync.collections.sleep_therapies import SleepTherapy
from app.sync.models import SyncRecord


# One line registers a collection. The attribute name is the name of its table.
class SyncChanges(ApiModel):
    # Ignoring an unknown collection would let the client mark unsaved records as synced.
    model_config = ConfigDict(extra="forbid")

    profiles: list[Profile] = Field(default_factory=list)
    measurement_sessions: list[MeasurementSession] = Field(default_factory=list)
    protocol_weeks: list[ProtocolWeek] = Field(default_factory=list)
    medications: list[Medication] = Field(default_factory=list)
    chat_messages: list[ChatMessage] = Field(default_factory=list)
    dose_events: list[DoseEvent] = Field(default_factory=list)
    goals: list[Goal] = Field(default_factory=list)
    goal_progress: list[GoalProgress] = Field(default_factory=list)
    content_progress: list[ContentProgress] = Field(default_factory=list)
    glucose_entries: list[GlucoseEntry] = Field(default_factory=list)
    sleep_entries: list[SleepEntry] = Field(default_factory=list)
    sleep_therapies: list[SleepTherapy] = Field(default_factory=list)
    adherence_reviews: list[AdherenceReview] = Field(default_factory=list)
    recommendations: list[Recommendation] = Field(default_factory=list)


CollectionName = StrEnum(  # type: ignore[misc]  # mypy needs literal members
    "CollectionName", {name.upper(): to_camel(name) for name in SyncChanges.model_fields}
)


@dataclass(frozen=True)
class Collection:
    record_type: type[SyncRecord]
    list_adapter: TypeAdapter[list[SyncRecord]]
    table: Table

    def get_records(self, changes: SyncChanges) -> list[SyncRecord]:
        records: list[SyncRecord] = getattr(changes, self.table.name)
        return records


COLLECTIONS = {
    CollectionName(to_camel(name)): Collection(
        record_type=get_args(field.annotation)[0],
        list_adapter=TypeAdapter(field.annotation),
        table=SQLModel.metadata.tables[name],
    )
    for name, field in SyncChanges.model_fields.items()
}
