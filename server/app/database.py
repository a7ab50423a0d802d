from collections.abc import Iterator
from contextlib import contextmanager

from pydantic_core import from_json
from sqlalchemy import Engine, create_engine, make_url
from sqlmodel import Session

CONNECT_TIMEOUT_SECONDS = 5
# Background jobs take their connections from the overflow, so requests never wait for them.
JOB_CONNECTION_COUNT = 3


def create_database_engine(database_url: str, pool_size: int = 1) -> Engine:
    """Create an engine that uses psycopg 3 whichever driver `database_url` names."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        max_overflow=JOB_CONNECTION_COUNT,
        pool_pre_ping=True,
        json_deserializer=from_json,
        # Exceptions are logged, and their parameters would contain health data.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
    )


@contextmanager
def open_transaction(database_url: str) -> Iterator[Session]:
    """Run one transaction on an engine of its own, for commands outside the application."""
    engine = create_database_engine(database_url)
    try:
        with Session(engine) as session, session.begin():
            yield session
    finally:
        engine.dispose()
