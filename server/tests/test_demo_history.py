from collections import Counter
from datetime import UTC, date, datetime
from statistics import mean

from sqlalchemy import Engine, text

from app.content.kinds import ITEMS
from app.settings import Settings
from dev.history import LESSON_IDS, build_history
from dev.history_records import create_natural_id
from dev.seed import read_seed_members, seed_database
from tests.support import execute_sql

END_DATE = date(2027, 1, 12)


def query_value(engine: Engine, statement: str) -> object:
    with engine.connect() as connection:
        return connection.scalar(text(statement))


def test_natural_id_matches_the_id_in_the_app() -> None:
    assert str(create_natural_id("sleepEntry", END_DATE)) == "8f171636-c436-5f64-bf18-dbaea22f2b9b"


def test_history_is_deterministic() -> None:
    assert build_history(30, END_DATE) == build_history(30, END_DATE)


def test_completed_lessons_are_shipped() -> None:
    assert set(LESSON_IDS) <= set(ITEMS.shipped_documents)


def test_blood_pressure_improves() -> None:
    history = build_history(91, END_DATE)
    values = [record["avgSys"] for name, record in history if name == "measurementSessions"]
    assert mean(values[:10]) > 145 > 135 > mean(values[-10:])


def test_dense_history_fills_every_day() -> None:
    history = build_history(1826, END_DATE, is_dense=True)
    counts = Counter(name for name, _ in {(name, record["id"]) for name, record in history})
    names = ("measurementSessions", "doseEvents", "glucoseEntries", "sleepEntries")
    assert [counts[name] for name in names] == [3652, 10956, 1826, 1826]


def test_seed_writes_no_future_record(settings: Settings, engine: Engine) -> None:
    seed_database(settings, read_seed_members())
    latest_time = query_value(engine, "SELECT max(updated_at) FROM dose_events")
    assert isinstance(latest_time, datetime)
    assert latest_time <= datetime.now(UTC)


def test_second_seed_changes_nothing(settings: Settings, engine: Engine) -> None:
    seed_database(settings, read_seed_members())
    execute_sql(engine, "DELETE FROM sleep_entries")
    expected_stamp = query_value(engine, "SELECT latest_stamp FROM users")
    seed_database(settings, read_seed_members())
    assert query_value(engine, "SELECT latest_stamp FROM users") == expected_stamp
    assert query_value(engine, "SELECT count(*) FROM sleep_entries") == 0
