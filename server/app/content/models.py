from datetime import datetime
from typing import Any
from uuid import UUID

from sqlmodel import Field, SQLModel

from app.columns import DOCUMENT, TIMESTAMP


class ContentRow(SQLModel):
    """The columns of every content table."""

    id: str = Field(primary_key=True)
    body: dict[str, Any] = Field(sa_type=DOCUMENT)
    # What load-content last wrote. A body that differs from it has been edited.
    shipped_body: dict[str, Any] | None = Field(default=None, sa_type=DOCUMENT)
    published_at: datetime | None = Field(default=None, sa_type=TIMESTAMP)


class CoachScriptRow(ContentRow, table=True):
    __tablename__ = "coach_scripts"


class ContentItemRow(ContentRow, table=True):
    __tablename__ = "content_items"


class RecommendationRuleRow(ContentRow, table=True):
    __tablename__ = "recommendation_rules"


class ContentRevision(SQLModel, table=True):
    """The single row whose value a trigger replaces on every write to a content table."""

    __tablename__ = "content_revision"

    value: UUID = Field(primary_key=True)
