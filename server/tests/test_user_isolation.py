from fastapi.testclient import TestClient
from sqlalchemy import Engine, select
from sqlmodel import SQLModel

from app.main import create_api
from tests.support import Json, delete_account, post_feedback
from tests.sync_support import (
    EXAMPLES,
    LATER,
    LATEST,
    build_deletion,
    build_record,
    run_sync,
)

PUBLIC_PATHS = {"/auth/login", "/auth/register", "/auth/reset", "/auth/reset/confirm", "/health"}


def read_user_rows(engine: Engine, user_id: str) -> Json:
    rows = {}
    with engine.connect() as connection:
        for name, table in SQLModel.metadata.tables.items():
            column = table.c.id if name == "users" else table.c.get("user_id")
            if column is not None:
                rows[name] = connection.execute(select(table).where(column == user_id)).all()
    return rows


def test_every_other_route_requires_a_token(client: TestClient) -> None:
    statuses = {
        client.request(method, path).status_code
        for path, operations in create_api().openapi()["paths"].items()
        for method in operations
        if path not in PUBLIC_PATHS
    }
    assert statuses == {401}


def test_requests_of_one_user_neither_read_nor_change_another(
    user_client: TestClient, other_user_client: TestClient, engine: Engine
) -> None:
    user_id = user_client.post("/auth/refresh").json()["user"]["id"]
    records = {name: build_record(name) for name in EXAMPLES}
    cursor = run_sync(user_client, {"goals": [build_record("goals")]})["cursor"]
    run_sync(user_client, {name: [record] for name, record in records.items()})
    post_feedback(user_client, id=user_id)
    expected_rows = read_user_rows(engine, user_id)

    edits = {
        name: [record | {"updatedAt": LATER, "userId": user_id, "user_id": user_id}]
        for name, record in records.items()
    }
    deletions = [build_deletion(name, record, LATEST) for name, record in records.items()]
    pulls = [
        run_sync(other_user_client, edits, cursor=cursor),
        run_sync(other_user_client, deletions=deletions),
        run_sync(other_user_client),
    ]
    responses = [
        post_feedback(other_user_client, id=user_id, text="Replaced"),
        other_user_client.post("/auth/refresh"),
        delete_account(other_user_client),
    ]

    assert [pull["changes"] for pull in pulls] == [{}, {}, {}]
    assert [response.status_code for response in responses] == [204, 200, 204]
    assert read_user_rows(engine, user_id) == expected_rows
