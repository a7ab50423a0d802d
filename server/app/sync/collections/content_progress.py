from sqlmodel import Field

from app.columns import TEXT, TIMESTAMP
from app.fields import Instant, Text
from app.sync.models import SyncRecord, SyncRow


class ContentProgress(SyncRecord):
    item_id: Text = Field(min_length=1, max_length=100, sa_type=TEXT)
    page_index: int = Field(ge=0, le=100, description="Where a lesson resumes.")
    completed_at: Instant | None = Field(sa_type=TIMESTAMP)
    score: int | None = Field(ge=0, le=1000)


class ContentProgressRow(ContentProgress, SyncRow, table=True):
    __tablename__ = "content_progress"
