from collections.abc import Iterator
from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine

from app.members.insurance_number import is_valid_insurance_number
from dev.main import create_development_app, create_development_settings, prepare_database
from dev.seed import read_seed_members, seed_database
from tests.support import post_login


@pytest.fixture
def development_client(database_url: str, engine: Engine) -> Iterator[TestClient]:
    settings = create_development_settings(database_url)
    # Seeding twice covers a restart.
    seed_database(settings, read_seed_members())
    seed_database(settings, read_seed_members())
    with TestClient(create_development_app(settings)) as client:
        yield client


def test_seed_members_have_valid_numbers() -> None:
    numbers = [member.insurance_number for member in read_seed_members()]
    assert [number for number in numbers if not is_valid_insurance_number(number)] == []


def test_demo_login_works(development_client: TestClient) -> None:
    assert post_login(development_client, "demo@example.org", "ebbwell-demo").status_code == 200


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://localhost:8081", True), ("http://localhost.example.org", False)],
)
def test_allows_only_local_origins(
    development_client: TestClient, origin: str, is_allowed: bool
) -> None:
    response = development_client.get("/health", headers={"Origin": origin})
    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


def test_unreachable_database_exits_with_one_line_message(tmp_path: Path) -> None:
    with pytest.raises(SystemExit, match=r"^Start PostgreSQL, or set DATABASE_URL[^\n]*$"):
        prepare_database(f"postgresql:///unused?host={tmp_path}", should_reset=False)
