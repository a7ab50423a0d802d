import pytest
from fastapi.testclient import TestClient

from tests.support import Json, get_error
from tests.sync_support import (
    DOSE_TIME,
    EARLIER,
    READING,
    SCHEDULE,
    build_deletion,
    build_record,
    build_records,
    post_sync,
    run_sync,
)

INVALID_VALUES: list[tuple[str, Json]] = [
    ("profiles", {"morningTime": "24:00"}),
    ("profiles", {"morningTime": "07:00\n"}),
    ("profiles", {"monitorModel": "x" * 101}),
    ("profiles", {"monitorModel": "a\x00b"}),
    ("profiles", {"monitorModel": "\ud83d"}),
    ("profiles", {"glucoseUnit": "\ud83d"}),
    ("profiles", {"updatedAt": "2027-01-05T07:00:00"}),
    ("profiles", {"updatedAt": "0001-01-01T00:00:00+14:00"}),
    ("measurementSessions", {"readings": []}),
    ("measurementSessions", {"readings": [READING] * 11}),
    ("measurementSessions", {"readings": [READING | {"sys": 90, "dia": 90}]}),
    ("measurementSessions", {"readings": [READING | {"sys": 261}]}),
    ("measurementSessions", {"readings": [READING | {"dia": 29}]}),
    ("measurementSessions", {"readings": [READING | {"pulse": 221}]}),
    ("measurementSessions", {"readings": [READING | {"note": "x" * 501}]}),
    ("measurementSessions", {"readings": [READING | {"note": "\x00"}]}),
    ("measurementSessions", {"readings": [READING | {"note": "\udc00"}]}),
    ("measurementSessions", {"utcOffsetMinutes": 2**31}),
    ("glucoseEntries", {"valueMmol": float("nan")}),
    ("protocolWeeks", {"startDate": "2027-02-30"}),
    ("medications", {"schedules": []}),
    ("medications", {"schedules": [SCHEDULE | {"name": ""}]}),
    ("medications", {"schedules": [SCHEDULE | {"weekdays": [0]}]}),
    ("medications", {"schedules": [SCHEDULE | {"times": [DOSE_TIME | {"quantity": 0}]}]}),
    ("medications", {"stock": {"quantity": float("inf"), "countedAt": EARLIER}}),
    ("chatMessages", {"text": "x" * 2001}),
    ("chatMessages", {"text": "\x00"}),
    ("chatMessages", {"card": {"kind": "\ud83d", "reference": ""}}),
]


@pytest.mark.parametrize(("collection", "overrides"), INVALID_VALUES)
def test_names_the_invalid_record(
    user_client: TestClient, collection: str, overrides: Json
) -> None:
    record = build_record(collection, **overrides)
    response = post_sync(user_client, {collection: [build_record(collection), record]})
    assert get_error(response) == (422, "invalid_records")
    assert response.json()["records"] == [{"collection": collection, "id": record["id"]}]


def test_names_the_invalid_deletion(user_client: TestClient) -> None:
    deletion = build_deletion("profiles", build_record("profiles"), "never")
    assert post_sync(user_client, deletions=[deletion]).json()["records"] == [
        {"collection": "profiles", "id": deletion["id"]}
    ]


def test_error_does_not_quote_values(user_client: TestClient) -> None:
    record = build_record("measurementSessions", readings=[READING | {"sys": 80, "dia": 90}])
    assert post_sync(user_client, {"measurementSessions": [record]}).json()["message"] == (
        "body.changes.measurementSessions.0.readings.0: sys must be greater than dia"
    )


@pytest.mark.parametrize(
    "changes",
    [
        {"unknownCollection": []},
        {"\ud83d": []},
        {"profiles": None},
        {"profiles": [None]},
        {"profiles": [build_record("profiles", id="not-a-uuid")]},
        {"profiles": build_records("profiles", 501)},
    ],
)
def test_refuses_a_malformed_request(user_client: TestClient, changes: Json) -> None:
    assert get_error(post_sync(user_client, changes)) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("instant", "expected_instant"),
    [
        ("2027-01-05T08:00:00.123456+01:00", "2027-01-05T07:00:00.123Z"),
        ("2026-12-31T23:30:00-01:00", "2027-01-01T00:30:00.000Z"),
        ("1900-01-02T03:04:05.006999Z", "1900-01-02T03:04:05.006Z"),
    ],
)
def test_returns_instants_in_utc_with_milliseconds(
    user_client: TestClient, instant: str, expected_instant: str
) -> None:
    record = build_record("profiles", updatedAt=instant)
    run_sync(user_client, {"profiles": [record]})
    (profile,) = run_sync(user_client)["changes"]["profiles"]
    assert profile["updatedAt"] == expected_instant


def test_missing_token_takes_precedence_over_invalid_records(client: TestClient) -> None:
    response = post_sync(client, {"profiles": [build_record("profiles", morningTime="")]})
    assert get_error(response) == (401, "invalid_token")
