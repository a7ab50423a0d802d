"""One day's blood pressure, blood sugar and sleep records, which improve with `progress`."""

from datetime import timedelta

from dev.history_records import (
    TIME_ZONE,
    HistoryDay,
    HistoryEntry,
    build_entry,
    create_natural_id,
    get_utc_offset_minutes,
    resolve_local_time,
)

MEASUREMENT_TIMES = {"morning": "07:30", "evening": "19:30"}
# Equals CATEGORY_THRESHOLDS in src/domain/bloodPressure.ts.
CATEGORY_THRESHOLDS = (("veryHigh", 180, 110), ("high", 160, 100), ("elevated", 135, 85))
# Context, time and initial mean in mmol/L.
GLUCOSE_PATTERNS = (
    ("fasting", "07:10", 7.5),
    ("afterMeal", "14:30", 9.6),
    ("fasting", "07:10", 7.5),
    ("beforeMeal", "18:15", 7.1),
    ("bedtime", "22:00", 8.2),
)


def classify_blood_pressure(systolic: int, diastolic: int) -> str:
    for category, min_systolic, min_diastolic in CATEGORY_THRESHOLDS:
        if systolic >= min_systolic or diastolic >= min_diastolic:
            return category
    return "normal"


def build_session(day: HistoryDay, slot: str) -> HistoryEntry:
    random = day.random
    started_at = resolve_local_time(day.date, MEASUREMENT_TIMES[slot], random.randint(-10, 15))
    deviation = random.triangular(-9, 9) + (2 if slot == "morning" else -2)
    systolic = round(151 - 20 * day.progress + deviation)
    diastolic = round(93 - 12 * day.progress + deviation / 2 + random.uniform(-2, 2))
    pulse = random.randint(64, 76)
    spread = random.randint(0, 3)
    readings = [
        {
            "id": create_natural_id("reading", day.date, slot, index),
            "sys": systolic + sign * spread,
            "dia": diastolic + sign,
            "pulse": pulse + sign,
            "arm": "left",
            "takenAt": started_at + timedelta(minutes=2 * index),
            "note": None,
        }
        for index, sign in enumerate((1, -1))
    ]
    return build_entry(
        "measurementSessions",
        ("session", day.date, slot),
        started_at + timedelta(minutes=2),
        startedAt=started_at,
        utcOffsetMinutes=get_utc_offset_minutes(started_at),
        date=day.date,
        slot=slot,
        avgSys=systolic,
        avgDia=diastolic,
        avgPulse=pulse,
        category=classify_blood_pressure(systolic, diastolic),
        readings=readings,
    )


def build_glucose_entry(day: HistoryDay) -> HistoryEntry:
    context, time, initial_mean = GLUCOSE_PATTERNS[day.days_before_end % len(GLUCOSE_PATTERNS)]
    taken_at = resolve_local_time(day.date, time, day.random.randint(0, 10))
    return build_entry(
        "glucoseEntries",
        ("glucoseEntry", day.date),
        taken_at,
        valueMmol=round(initial_mean - day.progress + day.random.triangular(-1.2, 1.2), 1),
        context=context,
        takenAt=taken_at,
        utcOffsetMinutes=get_utc_offset_minutes(taken_at),
    )


def build_sleep_entry(day: HistoryDay) -> HistoryEntry:
    random = day.random
    wakeup_count = random.randint(0, 3 if day.progress < 0.5 else 2)
    wake_time = resolve_local_time(day.date, "06:15", random.randrange(0, 35, 5))
    rise_time = wake_time + timedelta(minutes=random.randrange(5, 20, 5))
    previous_date = day.date - timedelta(days=1)
    return build_entry(
        "sleepEntries",
        ("sleepEntry", day.date),
        rise_time + timedelta(minutes=15),
        date=day.date,
        bedtime=resolve_local_time(previous_date, "22:15", random.randrange(0, 75, 5)),
        latencyMin=5 * round(random.uniform(4, 8) - 3 * day.progress),
        wakeups=wakeup_count,
        awakeMin=wakeup_count * random.randrange(10, 25, 5),
        wakeTime=wake_time,
        riseTime=rise_time,
        rating=random.randint(4, 5) - wakeup_count * 2 // 3,
        timeZone=TIME_ZONE.key,
    )
