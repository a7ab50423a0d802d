import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine

from app.cli import main
from app.content.kinds import ITEMS
from tests.support import Json, execute_sql, record_statements

pytestmark = pytest.mark.usefixtures("shipped_content")

EDIT_VERSION = """UPDATE coach_scripts SET body = body || '{"version": 99}'"""


def fetch_scripts(client: TestClient) -> dict[str, Json]:
    return {script["id"]: script for script in client.get("/content").json()["scripts"]}


def test_omits_unpublished_rows(user_client: TestClient, engine: Engine) -> None:
    execute_sql(engine, "UPDATE coach_scripts SET published_at = NULL")
    assert fetch_scripts(user_client) == {}


@pytest.mark.parametrize("prefix", ["", "W/"])
def test_unchanged_content_is_not_modified(user_client: TestClient, prefix: str) -> None:
    headers = {"If-None-Match": prefix + user_client.get("/content").headers["ETag"]}
    assert user_client.get("/content", headers=headers).status_code == 304


def test_matching_etag_reads_no_content_table(user_client: TestClient) -> None:
    headers = {"If-None-Match": user_client.get("/content").headers["ETag"]}
    with record_statements() as statements:
        assert user_client.get("/content", headers=headers).status_code == 304
    assert len(statements) == 3
    assert "FROM content_revision" in statements[2]


def test_edit_changes_the_etag(user_client: TestClient, engine: Engine) -> None:
    headers = {"If-None-Match": user_client.get("/content").headers["ETag"]}
    execute_sql(engine, EDIT_VERSION)
    assert user_client.get("/content", headers=headers).status_code == 200


@pytest.mark.parametrize("body", ["'[]'", """body || '{"id": "renamed"}'"""])
def test_invalid_row_falls_back_to_the_shipped_script(
    user_client: TestClient, engine: Engine, body: str
) -> None:
    shipped_scripts = fetch_scripts(user_client)
    execute_sql(engine, f"UPDATE coach_scripts SET body = {body}")
    assert fetch_scripts(user_client) == shipped_scripts


def test_invalid_row_without_a_shipped_script_is_logged_and_skipped(
    user_client: TestClient, engine: Engine, caplog: pytest.LogCaptureFixture
) -> None:
    execute_sql(
        engine, "INSERT INTO coach_scripts (id, body, published_at) VALUES ('draft', '{}', now())"
    )
    assert "draft" not in fetch_scripts(user_client)
    assert "row 'draft' is invalid" in caplog.text


def test_load_keeps_an_edited_row(user_client: TestClient, engine: Engine) -> None:
    execute_sql(engine, EDIT_VERSION)
    main(["load-content"])
    assert fetch_scripts(user_client)["onboarding"]["version"] == 99


def test_load_keeps_a_row_unpublished(user_client: TestClient, engine: Engine) -> None:
    execute_sql(engine, "UPDATE coach_scripts SET published_at = NULL")
    main(["load-content"])
    assert fetch_scripts(user_client) == {}


def test_load_updates_an_unedited_row(user_client: TestClient, engine: Engine) -> None:
    shipped_scripts = fetch_scripts(user_client)
    execute_sql(engine, EDIT_VERSION)
    execute_sql(engine, "UPDATE coach_scripts SET shipped_body = body")
    main(["load-content"])
    assert fetch_scripts(user_client) == shipped_scripts


def fetch_item_ids(client: TestClient) -> set[str]:
    return {item["id"] for item in client.get("/content").json()["items"]}


def test_omits_unpublished_items(user_client: TestClient, engine: Engine) -> None:
    execute_sql(engine, "UPDATE content_items SET published_at = NULL")
    assert fetch_item_ids(user_client) == set()


def test_invalid_item_is_logged_and_skipped(
    user_client: TestClient, engine: Engine, caplog: pytest.LogCaptureFixture
) -> None:
    execute_sql(
        engine, "INSERT INTO content_items (id, body, published_at) VALUES ('draft', '{}', now())"
    )
    assert fetch_item_ids(user_client) == set(ITEMS.shipped_documents)
    assert "content_items row 'draft' is invalid" in caplog.text
