import datetime

from sqlmodel import Field

from app.columns import TEXT
from app.fields import Text
from app.sync.models import SyncRecord, SyncRow


class Recommendation(SyncRecord):
    """A recommendation that the user has followed or dismissed. Open ones are computed."""

    rule_id: Text = Field(min_length=1, max_length=100, sa_type=TEXT)
    date: datetime.date = Field(description="The day of the response, which starts the cool-down.")
    text: Text = Field(max_length=2000, sa_type=TEXT)
    dismissed: bool


class RecommendationRow(Recommendation, SyncRow, table=True):
    __tablename__ = "recommendations"
