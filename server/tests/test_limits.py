from collections.abc import Iterator

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine

from app.main import create_api
from app.sync.registry import COLLECTIONS
from tests.support import (
    Json,
    advance_clock,
    authorize_client,
    execute_sql,
    freeze_clock,
    get_error,
    post_login,
)
from tests.sync_support import SCHEDULE, build_record, post_sync

IDLE_SYNC: Json = {"cursor": None, "changes": {}, "deletions": []}
BOUNDED_FORMATS = {"date", "date-time", "email", "uuid"}

on_limited_routes = pytest.mark.parametrize(
    ("method", "path", "limit"),
    [("POST", "/sync", 600), ("GET", "/content", 30), ("POST", "/auth/refresh", 30)],
)


def find_unbounded_fields(schema: Json, path: str, components: Json) -> Iterator[str]:
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        yield from find_unbounded_fields(components[name], name, components)
    for name, child in schema.get("properties", {}).items():
        yield from find_unbounded_fields(child, f"{path}.{name}", components)
    for child in schema.get("anyOf", []):
        yield from find_unbounded_fields(child, path, components)
    if schema.get("type") == "array":
        yield from find_unbounded_fields(schema["items"], f"{path}[]", components)
        if "maxItems" not in schema:
            yield path
    if schema.get("type") == "string":
        has_fixed_pattern = "pattern" in schema and not {"*", "+"} & set(schema["pattern"])
        has_bounded_format = schema.get("format") in BOUNDED_FORMATS
        if not (has_fixed_pattern or has_bounded_format or {"maxLength", "enum"} & set(schema)):
            yield path


def test_every_text_and_list_in_a_request_has_a_limit() -> None:
    document = create_api().openapi()
    paths = {
        path
        for operations in document["paths"].values()
        for operation in operations.values()
        for body in operation.get("requestBody", {}).get("content", {}).values()
        for path in find_unbounded_fields(body["schema"], "", document["components"]["schemas"])
    }
    batch_paths = {f"SyncChanges.{name}" for name in COLLECTIONS} | {"SyncRequest.deletions"}
    # The batch limit and the picture limit are checked in code.
    assert paths == batch_paths | {"FeedbackRequest.picture"}


def test_refuses_a_large_body_on_a_small_route(client: TestClient) -> None:
    response = post_login(client, password="x" * 65536)
    assert get_error(response) == (413, "request_too_large")
    assert response.json()["message"] == "The body must be at most 65536 bytes."


@pytest.mark.parametrize("changes", [{"goals": [{}] * 501}, {str(key): [] for key in range(501)}])
def test_refuses_a_large_batch_before_validating_it(user_client: TestClient, changes: Json) -> None:
    assert post_sync(user_client, changes).json() == {
        "code": "invalid_request",
        "message": "body: changes and deletions must total at most 500",
    }


def test_refusal_names_the_limit_of_a_nested_list(user_client: TestClient) -> None:
    medication = build_record("medications", schedules=[SCHEDULE] * 1001)
    response = post_sync(user_client, {"medications": [medication]})
    assert get_error(response) == (422, "invalid_records")
    assert response.json()["message"].endswith("schedules: too_long (at most 1000)")


def exhaust_limit(client: TestClient, engine: Engine, method: str, path: str, limit: int) -> None:
    client.request(method, path, json=IDLE_SYNC)
    execute_sql(engine, f"UPDATE attempt_counters SET attempt_count = {limit - 1}")
    assert client.request(method, path, json=IDLE_SYNC).status_code == 200


@on_limited_routes
def test_refuses_a_request_past_the_limit(
    user_client: TestClient, engine: Engine, method: str, path: str, limit: int
) -> None:
    with freeze_clock():
        exhaust_limit(user_client, engine, method, path, limit)
        response = user_client.request(method, path, json=IDLE_SYNC)
    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "60"


@on_limited_routes
def test_limit_does_not_affect_another_user(
    user_client: TestClient,
    other_user_client: TestClient,
    engine: Engine,
    method: str,
    path: str,
    limit: int,
) -> None:
    with freeze_clock():
        exhaust_limit(user_client, engine, method, path, limit)
        assert other_user_client.request(method, path, json=IDLE_SYNC).status_code == 200


@on_limited_routes
def test_limit_ends_after_a_minute(
    user_client: TestClient, engine: Engine, method: str, path: str, limit: int
) -> None:
    exhaust_limit(user_client, engine, method, path, limit)
    with advance_clock(minutes=1):
        assert user_client.request(method, path, json=IDLE_SYNC).status_code == 200


def test_revoked_token_does_not_count_toward_the_limit(user_client: TestClient) -> None:
    revoked_client = authorize_client(user_client, post_login(user_client))
    revoked_client.post("/auth/logout")
    assert {revoked_client.post("/auth/refresh").status_code for _ in range(31)} == {401}
    assert user_client.post("/auth/refresh").status_code == 200
