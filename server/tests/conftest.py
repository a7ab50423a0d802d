from collections.abc import Iterator
from datetime import date

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine, text
from sqlmodel import Session, SQLModel

from app.auth.passwords import PASSWORD_CONTEXT
from app.database import create_database_engine
from app.main import create_app
from app.members.service import save_members
from app.settings import Settings
from dev.database import create_temporary_database
from tests.support import RecordingMailer, authorize_client, create_settings, post_registration


@pytest.fixture(scope="session")
def database_url() -> Iterator[str]:
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session", autouse=True)
def reduce_password_hash_cost() -> None:
    PASSWORD_CONTEXT.update(argon2__rounds=1, argon2__memory_cost=64, argon2__parallelism=1)


@pytest.fixture
def settings(database_url: str) -> Settings:
    return create_settings(database_url)


@pytest.fixture
def engine(settings: Settings) -> Iterator[Engine]:
    """An engine for a database that holds two members and nothing else."""
    engine = create_database_engine(settings.database_url, pool_size=5)
    birth_dates = {"A123456780": date(1958, 3, 14), "T012345678": date(1958, 3, 14)}
    with Session(engine) as session, session.begin():
        for table in reversed(SQLModel.metadata.sorted_tables):
            session.connection().execute(text(f'DELETE FROM "{table.name}"'))
        save_members(session, settings.insurance_number_key, birth_dates)
    yield engine
    engine.dispose()


@pytest.fixture
def mailer() -> RecordingMailer:
    return RecordingMailer()


@pytest.fixture
def client(settings: Settings, engine: Engine, mailer: RecordingMailer) -> Iterator[TestClient]:
    """A client without a token. The lifespan does not run, so tests start jobs themselves."""
    app = create_app(settings, mailer)
    yield TestClient(app)
    app.state.engine.dispose()


@pytest.fixture
def user_client(client: TestClient) -> TestClient:
    return authorize_client(client, post_registration(client))


@pytest.fixture
def other_user_client(client: TestClient) -> TestClient:
    response = post_registration(client, insuranceNumber="T012345678", email="other@example.org")
    return authorize_client(client, response)
