"""A valid example of each collection, and helpers for POST /sync."""

import json
from uuid import uuid4

import httpx
from fastapi.testclient import TestClient

from tests.support import Json, Response

EARLIER = "2027-01-05T07:00:00.000Z"
LATER = "2027-01-05T07:00:00.001Z"
LATEST = "2027-01-06T07:00:00.000Z"

READING = {
    "id": "3f0c1c52-6f0e-4f6b-9d55-0d1f6f7c2a10",
    "sys": 142,
    "dia": 88,
    "pulse": 70,
    "arm": "left",
    "takenAt": "2027-01-05T06:58:00.120Z",
    "note": "Größe ≥ 2 🙂 '); DROP TABLE users; -- \\u0000 %s :name",
}
DOSE_TIME = {"id": "7b1d8a7e-52c3-4c0b-8a5e-6c9f0e2d4b31", "time": "08:00", "quantity": 0.5}
SCHEDULE = {
    "effectiveDate": "2027-01-05",
    "effectiveTime": "07:00",
    "name": "Ramipril",
    "doseText": "5 mg",
    "times": [DOSE_TIME],
    "weekdays": [1, 2, 3, 4, 5, 6, 7],
    "startDate": "2027-01-05",
    "endDate": None,
    "active": True,
}
EXAMPLES: dict[str, Json] = {
    "profiles": {
        "hasHypertension": True,
        "hasType2Diabetes": False,
        "glucoseUnit": "mmol",
        "morningTime": "07:00",
        "eveningTime": "19:30",
        "monitorModel": None,
        "patientName": None,
        "doseFollowUp": "once",
        "measurementFrequency": "daily",
    },
    "measurementSessions": {
        "startedAt": "2027-01-05T06:57:00.000Z",
        "utcOffsetMinutes": 60,
        "date": "2027-01-05",
        "slot": "morning",
        "avgSys": 140,
        "avgDia": 86,
        "avgPulse": 70,
        "category": "elevated",
        "adviceAcknowledgedAt": None,
        "readings": [READING, READING | {"sys": 138, "dia": 84, "note": None}],
    },
    "protocolWeeks": {"startDate": "2027-01-05"},
    "medications": {"schedules": [SCHEDULE], "stock": {"quantity": 28.5, "countedAt": EARLIER}},
    "doseEvents": {
        "medicationId": READING["id"],
        "timeId": DOSE_TIME["id"],
        "date": "2027-01-05",
        "time": "08:00",
        "scheduledAt": EARLIER,
        "name": "Ramipril",
        "doseText": "5 mg",
        "quantity": 0.5,
        "status": "taken",
        "answeredAt": LATER,
        "takenAt": LATER,
    },
    "goals": {
        "kind": "steps",
        "area": "exercise",
        "target": 6000,
        "unit": "steps",
        "period": "daily",
        "status": "active",
    },
    "goalProgress": {
        "goalId": READING["id"],
        "date": "2027-01-05",
        "value": 3500,
        "source": "healthStore",
        "target": 6000,
    },
    "contentProgress": {"itemId": "saltQuiz", "pageIndex": 0, "completedAt": LATER, "score": 3},
    "glucoseEntries": {
        "valueMmol": 6.38,
        "context": "fasting",
        "takenAt": EARLIER,
        "utcOffsetMinutes": 60,
    },
    "sleepEntries": {
        "date": "2027-01-05",
        "bedtime": "2027-01-04T22:00:00.000Z",
        "latencyMin": 30,
        "wakeups": 2,
        "awakeMin": 30,
        "wakeTime": EARLIER,
        "riseTime": EARLIER,
        "rating": 4,
        "timeZone": "Europe/Berlin",
    },
    "sleepTherapies": {
        "startedAt": "2027-01-05",
        "riseTime": "06:30",
        "initialWindowMinutes": 360,
        "hasDoctorApproval": False,
        "reviewedWeekCount": 0,
        "hasBedtimeReminder": True,
        "hasMorningReminder": True,
        "stoppedOn": None,
        "stopReason": None,
    },
    "adherenceReviews": {
        "weekStart": "2027-01-04",
        "percent": 71,
        "strategy": "routine",
        "routine": "Breakfast",
        "obstacle": "forgot",
        "didStrategyHelp": None,
    },
    "recommendations": {
        "ruleId": "longGap",
        "date": "2027-01-05",
        "text": "Measure again.",
        "dismissed": True,
    },
    "chatMessages": {"sender": "coach", "text": "Hello", "flowId": "onboarding", "card": None},
}


def build_record(collection: str, **overrides: object) -> Json:
    metadata = {"id": str(uuid4()), "createdAt": EARLIER, "updatedAt": EARLIER}
    return metadata | EXAMPLES[collection] | overrides


def build_records(collection: str, count: int) -> list[Json]:
    return [build_record(collection) for _ in range(count)]


def build_deletion(collection: str, record: Json, updated_at: str) -> Json:
    return {"collection": collection, "id": record["id"], "updatedAt": updated_at}


def post_sync(
    client: TestClient | httpx.Client,
    changes: Json | None = None,
    deletions: list[Json] | None = None,
    cursor: str | None = None,
) -> Response:
    body = {"cursor": cursor, "changes": changes or {}, "deletions": deletions or []}
    # json.dumps escapes lone surrogates as JavaScript does; the client's own encoder cannot.
    headers = {"Content-Type": "application/json"}
    return client.post("/sync", content=json.dumps(body), headers=headers)


def run_sync(
    client: TestClient,
    changes: Json | None = None,
    deletions: list[Json] | None = None,
    cursor: str | None = None,
) -> Json:
    response = post_sync(client, changes, deletions, cursor)
    assert response.status_code == 200, response.text
    body: Json = response.json()
    return body
