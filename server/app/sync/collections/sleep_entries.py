import datetime
from typing import Self

from pydantic import model_validator
from sqlmodel import Field

from app.columns import TEXT, TIMESTAMP
from app.fields import Instant, Text
from app.sync.models import SyncRecord, SyncRow

MINUTES_PER_DAY = 24 * 60


class SleepEntry(SyncRecord):
    date: datetime.date = Field(description="The date of rising.")
    bedtime: Instant = Field(sa_type=TIMESTAMP)
    latency_min: int = Field(ge=0, le=MINUTES_PER_DAY)
    wakeups: int = Field(ge=0, le=99)
    awake_min: int = Field(ge=0, le=MINUTES_PER_DAY)
    wake_time: Instant = Field(sa_type=TIMESTAMP)
    rise_time: Instant = Field(sa_type=TIMESTAMP)
    rating: int = Field(ge=1, le=5)
    time_zone: Text = Field(
        default="Europe/Berlin",
        max_length=64,
        sa_type=TEXT,
        description="The IANA zone of the night, in which its times are shown.",
    )

    @model_validator(mode="after")
    def check_times(self) -> Self:
        if not self.bedtime < self.wake_time <= self.rise_time:
            raise ValueError("bedtime, wakeTime and riseTime must be in this order")
        awake_duration = datetime.timedelta(minutes=self.latency_min + self.awake_min)
        if awake_duration > self.rise_time - self.bedtime:
            raise ValueError("latencyMin plus awakeMin must not exceed the time in bed")
        return self


class SleepEntryRow(SleepEntry, SyncRow, table=True):
    __tablename__ = "sleep_entries"
