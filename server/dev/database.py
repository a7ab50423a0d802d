"""Creates, migrates and drops the databases of development and tests."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, make_url, text
from sqlalchemy.exc import ArgumentError

from app.database import create_database_engine
from app.settings import SERVER_DIRECTORY, DatabaseSettings


class DevelopmentDatabaseSettings(DatabaseSettings):
    database_url: str = "postgresql:///ebbwell"


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


@contextmanager
def connect_for_maintenance(database_url: str) -> Iterator[Connection]:
    engine = create_database_engine(replace_database_name(database_url, "postgres"))
    try:
        with engine.connect() as connection:
            yield connection.execution_options(isolation_level="AUTOCOMMIT")
    finally:
        engine.dispose()


def get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise ArgumentError("database_url has no database name")
    return name


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    query = text("SELECT true FROM pg_database WHERE datname = :name")
    with connect_for_maintenance(database_url) as connection:
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )


def drop_database(database_url: str) -> None:
    with connect_for_maintenance(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(get_database_name(database_url))
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a migrated database with a unique name, and drop it afterwards."""
    database_url = replace_database_name(
        DevelopmentDatabaseSettings().database_url, f"ebbwell_test_{uuid4().hex}"
    )
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
