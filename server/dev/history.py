"""A generated, deterministic history for the demo login and for benchmarks."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import date, timedelta
from random import Random

from sqlalchemy import Connection

from app.auth.models import User
from app.sync.schemas import MAX_BATCH_SIZE, SyncRequest
from app.sync.service import group_changes, push_changes
from dev.history_diaries import (
    MEASUREMENT_TIMES,
    build_glucose_entry,
    build_session,
    build_sleep_entry,
)
from dev.history_medications import build_dose_events, build_medications
from dev.history_records import (
    HistoryDay,
    HistoryEntry,
    build_entry,
    create_natural_id,
    resolve_local_time,
)

WEEK_INTERVAL_DAYS = 35
# The last date is day 4 of a protocol week, and the dose changes 14 days before the previous one.
LAST_WEEK_DAY_INDEX = 3
DOSE_CHANGE_DAYS_BEFORE_END = LAST_WEEK_DAY_INDEX + WEEK_INTERVAL_DAYS + 14
ROUTINE_WEEKDAYS = (1, 4)
GOALS = {
    "steps": {"area": "exercise", "period": "daily", "unit": "steps", "target": 6000},
    "walk": {"area": "exercise", "period": "daily", "unit": "minutes", "target": 20},
    "lowSalt": {"area": "nutrition", "period": "weekly", "unit": "days", "target": 5},
}
LESSON_IDS = (
    "understandingBloodPressure",
    "sittingForATrueReading",
    "measurementWeek",
    "saltAndPressure",
    "sugarAndPressure",
)
LESSON_INTERVAL_DAYS = 9


def build_history(day_count: int, end_date: date, is_dense: bool = False) -> list[HistoryEntry]:
    """Return the records of `day_count` whole days up to and including `end_date`.

    With `is_dense`, every day has two sessions, six dose answers and four chat messages.
    """
    start_date = end_date - timedelta(days=day_count - 1)
    change_date = end_date - timedelta(days=DOSE_CHANGE_DAYS_BEFORE_END)
    entries = [*build_initial_records(start_date), *build_medications(start_date, change_date)]
    for index in range(day_count):
        day_date = start_date + timedelta(days=index)
        day = HistoryDay(day_date, day_count - 1 - index, index / day_count, Random(index))
        entries += build_measurement_records(day, start_date, is_dense)
        entries += build_dose_events(day, change_date, is_dense)
        entries += [build_glucose_entry(day), build_sleep_entry(day), *build_goal_progress(day)]
        if is_dense:
            entries += build_daily_chat(day)
    for item_id, index in zip(LESSON_IDS, range(0, day_count, LESSON_INTERVAL_DAYS), strict=False):
        entries.append(build_lesson_progress(item_id, start_date + timedelta(days=index)))
    return entries


def save_history(connection: Connection, user: User, entries: Sequence[HistoryEntry]) -> None:
    """Validate and write `entries` as POST /sync does."""
    for offset in range(0, len(entries), MAX_BATCH_SIZE):
        changes = defaultdict(list)
        for collection, record in entries[offset : offset + MAX_BATCH_SIZE]:
            changes[collection].append(record)
        request = SyncRequest.model_validate({"cursor": None, "changes": changes, "deletions": []})
        push_changes(connection, user.id, group_changes(request))


def build_initial_records(start_date: date) -> Iterator[HistoryEntry]:
    saved_at = resolve_local_time(start_date, "00:00")
    yield build_entry(
        "profiles",
        ("profile",),
        saved_at,
        hasHypertension=True,
        hasType2Diabetes=True,
        glucoseUnit="mmol",
        morningTime=MEASUREMENT_TIMES["morning"],
        eveningTime=MEASUREMENT_TIMES["evening"],
        monitorModel=None,
    )
    for kind, fields in GOALS.items():
        yield build_entry("goals", ("goal", kind), saved_at, kind=kind, status="active", **fields)


def build_measurement_records(
    day: HistoryDay, start_date: date, is_dense: bool
) -> Iterator[HistoryEntry]:
    week_day_index = (LAST_WEEK_DAY_INDEX - day.days_before_end) % WEEK_INTERVAL_DAYS
    week_start = day.date - timedelta(days=week_day_index)
    is_in_week = week_day_index < 7 and week_start >= start_date
    if is_in_week and week_day_index == 0:
        saved_at = resolve_local_time(day.date, "07:00")
        yield build_entry("protocolWeeks", ("protocolWeek", day.date), saved_at, startDate=day.date)
    if is_dense or is_in_week or day.date.isoweekday() in ROUTINE_WEEKDAYS:
        yield from (build_session(day, slot) for slot in MEASUREMENT_TIMES)
    if is_in_week and week_day_index == 6:
        yield build_entry(
            "chatMessages",
            ("chatMessage", "weekResult", week_start),
            resolve_local_time(day.date, "19:55"),
            sender="coach",
            text="Your measurement week is complete.",
            flowId="weekResult",
            card={"kind": "weekResult", "reference": week_start.isoformat()},
        )


def build_goal_progress(day: HistoryDay) -> Iterator[HistoryEntry]:
    values = {
        "steps": round(4600 + 2200 * day.progress + day.random.triangular(-2500, 2500), -1),
        "walk": day.random.choice((0, 10, 20, 20, 20, 30, 40)),
        "lowSalt": int(day.random.random() < 0.55 + 0.3 * day.progress),
    }
    for kind, value in values.items():
        if value:
            goal_id = create_natural_id("goal", kind)
            yield build_entry(
                "goalProgress",
                ("goalProgress", goal_id, day.date, "manual"),
                resolve_local_time(day.date, "19:00" if kind == "lowSalt" else "16:00"),
                goalId=goal_id,
                date=day.date,
                value=value,
                source="manual",
                target=GOALS[kind]["target"],
            )


def build_daily_chat(day: HistoryDay) -> Iterator[HistoryEntry]:
    messages = (
        ("coach", "What would you like to do?"),
        ("user", "How am I doing?"),
        ("coach", "You measured this morning."),
        ("user", "Thank you"),
    )
    for index, (sender, text) in enumerate(messages):
        yield build_entry(
            "chatMessages",
            ("chatMessage", day.date, index),
            resolve_local_time(day.date, "09:00", index),
            sender=sender,
            text=text,
            flowId="menu",
            card=None,
        )


def build_lesson_progress(item_id: str, completion_date: date) -> HistoryEntry:
    completed_at = resolve_local_time(completion_date, "17:00")
    return build_entry(
        "contentProgress",
        ("contentProgress", item_id),
        completed_at,
        itemId=item_id,
        pageIndex=0,
        completedAt=completed_at,
        score=None,
    )
