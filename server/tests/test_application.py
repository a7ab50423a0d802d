import json
from io import StringIO
from pathlib import Path

import pytest
from alembic import command
from fastapi.testclient import TestClient
from pydantic import ValidationError

from app.body_limit import MAX_BODY_BYTES
from app.cli import main
from app.main import create_api, create_app
from app.settings import SERVER_DIRECTORY, MemberSettings
from dev.database import create_alembic_config
from tests.support import EMAIL, PASSWORD, create_settings, get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def test_openapi_file_is_current(capsys: pytest.CaptureFixture[str]) -> None:
    main(["export-openapi"])
    stored_document = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())
    assert json.loads(capsys.readouterr().out) == stored_document, "Run `npm run generate:api`"


def test_migrations_match_the_models(database_url: str) -> None:
    config = create_alembic_config(database_url)
    config.stdout = output = StringIO()
    command.check(config)
    assert output.getvalue() == "No new upgrade operations detected.\n"


@pytest.mark.parametrize("secret", ["changeme", "ab" * 32])
def test_refuses_a_weak_secret_without_quoting_it(
    secret: str, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setenv("INSURANCE_NUMBER_KEY", secret)
    with pytest.raises(ValidationError, match="at least 32 random characters") as error:
        MemberSettings(database_url="postgresql:///unused")
    assert secret not in str(error.value)


def test_refuses_a_missing_secret(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.delenv("INSURANCE_NUMBER_KEY", raising=False)
    with pytest.raises(ValidationError, match="insurance_number_key"):
        MemberSettings(_env_file=None, database_url="postgresql:///unused")


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_reports_health(client: TestClient, method: str) -> None:
    assert client.request(method, "/health").status_code == 200


@pytest.mark.parametrize(("method", "path"), [("GET", "/health"), ("POST", "/auth/login")])
def test_reports_an_unreachable_database(tmp_path: Path, method: str, path: str) -> None:
    client = TestClient(
        create_app(create_settings(f"postgresql:///unused?host={tmp_path}", tmp_path))
    )
    response = client.request(method, path, json={"email": EMAIL, "password": PASSWORD})
    assert get_error(response) == (503, "database_unavailable")
    assert response.headers["Retry-After"] == "5"


@pytest.mark.parametrize(
    ("status_code", "exempt_paths"),
    [("429", {"/auth/logout", "/health"}), ("503", set())],
)
def test_documents_retry_after(status_code: str, exempt_paths: set[str]) -> None:
    undocumented_paths = {
        path
        for path, operations in create_api().openapi()["paths"].items()
        for operation in operations.values()
        if "Retry-After" not in operation["responses"].get(status_code, {}).get("headers", {})
    }
    assert undocumented_paths == exempt_paths


def test_unknown_route_has_the_error_format(client: TestClient) -> None:
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


def test_refuses_malformed_json(client: TestClient) -> None:
    response = client.post("/auth/login", content="{", headers=JSON_HEADERS)
    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("is_chunked", [False, True])
def test_refuses_an_oversized_body(client: TestClient, is_chunked: bool) -> None:
    body = b" " * (MAX_BODY_BYTES + 1)
    content = iter([body]) if is_chunked else body
    response = client.post("/sync", content=content, headers=JSON_HEADERS)
    assert get_error(response) == (413, "request_too_large")


def test_production_app_allows_no_browser_origin(client: TestClient) -> None:
    response = client.get("/health", headers={"Origin": "http://localhost:8081"})
    assert "Access-Control-Allow-Origin" not in response.headers
