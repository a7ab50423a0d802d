"""The behaviour that every synced collection has, on the real server and on the stand-in."""

import pytest
from fastapi.testclient import TestClient
from pydantic.alias_generators import to_camel
from sqlalchemy import Engine

from app.sync.registry import COLLECTIONS, CollectionName
from tests.contract_support import on_both_servers
from tests.support import Json, count_rows, execute_sql
from tests.sync_support import (
    EARLIER,
    LATER,
    LATEST,
    build_deletion,
    build_record,
    post_sync,
    run_sync,
)


@pytest.fixture(params=[name.value for name in COLLECTIONS])
def collection(request: pytest.FixtureRequest) -> str:
    return str(request.param)


@pytest.fixture
def record(user_client: TestClient, collection: str) -> Json:
    """A stored record whose updatedAt is LATER."""
    record = build_record(collection, updatedAt=LATER)
    run_sync(user_client, {collection: [record]})
    return record


@pytest.fixture
def cursor(user_client: TestClient, record: Json) -> str:
    """The cursor of a client that has received `record`."""
    return str(run_sync(user_client)["cursor"])


@on_both_servers
def test_returns_a_record_exactly_as_sent(
    user_client: TestClient, collection: str, record: Json
) -> None:
    assert run_sync(user_client)["changes"] == {collection: [record]}


@on_both_servers
def test_does_not_echo_an_accepted_record(user_client: TestClient, collection: str) -> None:
    response = run_sync(user_client, {collection: [build_record(collection)]})
    assert response["changes"] == {}
    assert run_sync(user_client, cursor=response["cursor"])["changes"] == {}


@on_both_servers
def test_later_edit_wins(
    user_client: TestClient, collection: str, record: Json, cursor: str
) -> None:
    edit = record | {"createdAt": LATER, "updatedAt": LATEST}
    run_sync(user_client, {collection: [edit]})
    assert run_sync(user_client, cursor=cursor)["changes"] == {collection: [edit]}


@on_both_servers
def test_does_not_return_the_version_that_the_request_replaced(
    user_client: TestClient, collection: str, record: Json
) -> None:
    assert run_sync(user_client, {collection: [record | {"updatedAt": LATEST}]})["changes"] == {}


@pytest.mark.parametrize("updated_at", [EARLIER, LATER])
@on_both_servers
def test_earlier_or_tied_edit_receives_the_stored_record(
    user_client: TestClient, collection: str, record: Json, cursor: str, updated_at: str
) -> None:
    edit = record | {"createdAt": LATER, "updatedAt": updated_at}
    response = run_sync(user_client, {collection: [edit]}, cursor=cursor)
    assert response["changes"] == {collection: [record]}


@on_both_servers
def test_replay_changes_nothing(
    user_client: TestClient, collection: str, record: Json, cursor: str
) -> None:
    assert run_sync(user_client, {collection: [record]}) == {
        "cursor": cursor,
        "hasMore": False,
        "changes": {collection: [record]},
        "deletions": [],
    }


@on_both_servers
def test_deletion_reaches_other_devices(
    user_client: TestClient, collection: str, record: Json, cursor: str
) -> None:
    deletion = build_deletion(collection, record, LATEST)
    run_sync(user_client, deletions=[deletion])
    assert run_sync(user_client, cursor=cursor)["deletions"] == [deletion]


def test_deletion_removes_the_values(
    user_client: TestClient, engine: Engine, collection: str, record: Json
) -> None:
    run_sync(user_client, deletions=[build_deletion(collection, record, LATEST)])
    assert count_rows(engine, COLLECTIONS[CollectionName(collection)].table.name) == 0


@on_both_servers
def test_earlier_deletion_receives_the_stored_record(
    user_client: TestClient, collection: str, record: Json, cursor: str
) -> None:
    deletion = build_deletion(collection, record, EARLIER)
    response = run_sync(user_client, deletions=[deletion], cursor=cursor)
    assert (response["changes"], response["deletions"]) == ({collection: [record]}, [])


@on_both_servers
def test_earlier_edit_receives_the_tombstone(user_client: TestClient, collection: str) -> None:
    record = build_record(collection)
    deletion = build_deletion(collection, record, LATER)
    cursor = run_sync(user_client, deletions=[deletion])["cursor"]
    response = run_sync(user_client, {collection: [record]}, cursor=cursor)
    assert (response["changes"], response["deletions"]) == ({}, [deletion])


@on_both_servers
def test_later_edit_replaces_the_tombstone(user_client: TestClient, collection: str) -> None:
    record = build_record(collection, updatedAt=LATEST)
    run_sync(user_client, deletions=[build_deletion(collection, record, LATER)])
    run_sync(user_client, {collection: [record]})
    response = run_sync(user_client)
    assert (response["changes"], response["deletions"]) == ({collection: [record]}, [])


@on_both_servers
def test_keeps_the_latest_duplicate_in_a_request(user_client: TestClient, collection: str) -> None:
    record = build_record(collection, updatedAt=LATEST)
    versions = [record | {"updatedAt": EARLIER}, record, record | {"updatedAt": LATER}]
    run_sync(user_client, {collection: versions})
    assert run_sync(user_client)["changes"] == {collection: [record]}


@on_both_servers
def test_hides_records_from_other_users(
    other_user_client: TestClient, collection: str, record: Json
) -> None:
    own_record = record | {"updatedAt": EARLIER}
    assert run_sync(other_user_client, {collection: [own_record]})["changes"] == {}
    assert run_sync(other_user_client)["changes"] == {collection: [own_record]}


@on_both_servers
def test_another_user_cannot_delete_a_record(
    user_client: TestClient, other_user_client: TestClient, collection: str, record: Json
) -> None:
    run_sync(other_user_client, deletions=[build_deletion(collection, record, LATEST)])
    response = run_sync(user_client)
    assert (response["changes"], response["deletions"]) == ({collection: [record]}, [])


@on_both_servers
def test_requires_every_field_without_a_default(user_client: TestClient, collection: str) -> None:
    fields = COLLECTIONS[CollectionName(collection)].record_type.model_fields
    required_keys = [to_camel(name) for name, field in fields.items() if field.is_required()]
    records = [
        {key: value for key, value in build_record(collection).items() if key != omitted_key}
        for omitted_key in required_keys
        if omitted_key != "id"
    ]
    assert post_sync(user_client, {collection: records}).json()["records"] == [
        {"collection": collection, "id": record["id"]} for record in records
    ]


@on_both_servers
def test_invalid_record_prevents_the_whole_request(
    user_client: TestClient, collection: str
) -> None:
    records = [build_record(collection), build_record(collection, updatedAt="yesterday")]
    assert post_sync(user_client, {collection: records}).status_code == 422
    assert run_sync(user_client)["changes"] == {}


@pytest.mark.usefixtures("record")
def test_rows_are_deleted_with_their_user(engine: Engine, collection: str) -> None:
    execute_sql(engine, "DELETE FROM users")
    assert count_rows(engine, COLLECTIONS[CollectionName(collection)].table.name) == 0
