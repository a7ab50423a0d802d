from collections.abc import Iterator
from datetime import date
from pathlib import Path

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlalchemy import Engine
from sqlmodel import Session, SQLModel

from app.auth.passwords import PASSWORD_CONTEXT
from app.cli import main
from app.main import create_app
from app.members.service import save_members
from app.settings import Settings
from dev.database import create_temporary_database
from dev.stand_in.application import create_stand_in_app
from dev.stand_in.state import StandInState
from tests.support import RecordingMailer, authorize_client, create_settings, post_registration

MEMBER_BIRTH_DATES = {"A123456780": date(1958, 3, 14), "T012345678": date(1958, 3, 14)}

SINGLE_ROW_TABLES = {"content_revision", "database_epoch"}


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session", autouse=True)
def reduce_password_hash_cost() -> None:
    PASSWORD_CONTEXT.update(argon2__rounds=1, argon2__memory_cost=64, argon2__parallelism=1)


@pytest.fixture
def settings(database_url: str, tmp_path: Path) -> Settings:
    return create_settings(database_url, tmp_path)


@pytest.fixture
def engine(app: FastAPI, settings: Settings) -> Engine:
    """The application's engine. Its database holds two members and nothing else."""
    engine: Engine = app.state.engine
    with Session(engine) as session, session.begin():
        for table in reversed(SQLModel.metadata.sorted_tables):
            if table.name not in SINGLE_ROW_TABLES:
                session.exec(table.delete())
        save_members(session, settings.insurance_number_key, MEMBER_BIRTH_DATES)
    return engine


@pytest.fixture
def cli_environment(settings: Settings, monkeypatch: pytest.MonkeyPatch) -> None:
    """Point the commands of app.cli at the test database."""
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("INSURANCE_NUMBER_KEY", settings.insurance_number_key.get_secret_value())


@pytest.fixture
def shipped_content(engine: Engine, cli_environment: None) -> None:
    main(["load-content"])


@pytest.fixture
def mailer() -> RecordingMailer:
    return RecordingMailer()


@pytest.fixture(scope="session")
def app(database_url: str, tmp_path_factory: pytest.TempPathFactory) -> Iterator[FastAPI]:
    app = create_app(
        create_settings(database_url, tmp_path_factory.mktemp("attachments")), RecordingMailer()
    )
    yield app
    app.state.engine.dispose()


@pytest.fixture
def real_client(
    app: FastAPI, engine: Engine, mailer: RecordingMailer, settings: Settings
) -> TestClient:
    """A client without a token. Background jobs run only inside `with client`."""
    app.state.mailer = mailer
    app.state.settings = settings
    return TestClient(app)


@pytest.fixture(scope="session")
def stand_in_app() -> FastAPI:
    return create_stand_in_app()


@pytest.fixture
def stand_in_client(stand_in_app: FastAPI) -> TestClient:
    """A client without a token. The stand-in holds two members and nothing else."""
    stand_in_app.state.stand_in = StandInState(dict(MEMBER_BIRTH_DATES))
    return TestClient(stand_in_app)


@pytest.fixture
def server_kind() -> str:
    """The server behind `client`. Contract tests parametrize it with `on_both_servers`."""
    return "real"


@pytest.fixture
def client(request: pytest.FixtureRequest, server_kind: str) -> TestClient:
    client: TestClient = request.getfixturevalue(f"{server_kind}_client")
    return client


@pytest.fixture
def user_client(client: TestClient) -> TestClient:
    return authorize_client(client, post_registration(client))


@pytest.fixture
def other_user_client(client: TestClient) -> TestClient:
    response = post_registration(client, insuranceNumber="T012345678", email="other@example.org")
    return authorize_client(client, response)
