"""Three medications with six doses a day, and the answers to those doses."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date

from dev.history_records import (
    HistoryDay,
    HistoryEntry,
    build_entry,
    create_natural_id,
    resolve_local_time,
)

ANSWER_PROBABILITIES = {"08:00": 0.97, "13:00": 0.88, "20:00": 0.92}


@dataclass(frozen=True)
class DemoMedication:
    name: str
    times: tuple[str, ...]
    initial_dose_text: str
    changed_dose_text: str | None = None

    def get_dose_text(self, dose_date: date, change_date: date) -> str:
        if self.changed_dose_text and dose_date >= change_date:
            return self.changed_dose_text
        return self.initial_dose_text


MEDICATIONS = (
    DemoMedication("Ramipril", ("08:00", "20:00"), "2.5 mg", changed_dose_text="5 mg"),
    DemoMedication("Amlodipine", ("08:00",), "5 mg"),
    DemoMedication("Metformin", ("08:00", "13:00", "20:00"), "500 mg"),
)


def build_medications(start_date: date, change_date: date) -> Iterator[HistoryEntry]:
    for medication in MEDICATIONS:
        has_change = medication.changed_dose_text and change_date > start_date
        schedules = [
            {
                "effectiveDate": effective_date,
                "effectiveTime": "00:00",
                "name": medication.name,
                "doseText": medication.get_dose_text(effective_date, change_date),
                "times": [
                    {"id": create_natural_id(medication.name, time), "time": time, "quantity": None}
                    for time in medication.times
                ],
                "weekdays": [1, 2, 3, 4, 5, 6, 7],
                "startDate": start_date,
                "endDate": None,
                "active": True,
            }
            for effective_date in ([start_date, change_date] if has_change else [start_date])
        ]
        saved_at = resolve_local_time(start_date, "00:00")
        yield build_entry(
            "medications", (medication.name,), saved_at, schedules=schedules, stock=None
        )


def build_dose_events(day: HistoryDay, change_date: date, is_dense: bool) -> Iterator[HistoryEntry]:
    for time, probability in ANSWER_PROBABILITIES.items():
        is_taken = day.random.random() < probability
        # A missed dose has no record, so a dense history skips the dose instead.
        if not (is_taken or is_dense):
            continue
        answered_at = resolve_local_time(day.date, time, day.random.randint(1, 25))
        for medication in (item for item in MEDICATIONS if time in item.times):
            time_id = create_natural_id(medication.name, time)
            yield build_entry(
                "doseEvents",
                ("dose", time_id, day.date),
                answered_at,
                medicationId=create_natural_id(medication.name),
                timeId=time_id,
                date=day.date,
                time=time,
                scheduledAt=resolve_local_time(day.date, time),
                name=medication.name,
                doseText=medication.get_dose_text(day.date, change_date),
                quantity=None,
                status="taken" if is_taken else "skipped",
                answeredAt=answered_at,
                takenAt=answered_at if is_taken else None,
            )
