"""Request dependencies that all features share."""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import Engine
from sqlmodel import Session

from app.settings import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def reserve_engine(request: Request) -> AsyncIterator[Engine]:
    """Wait on the event loop until the pool has a connection for this request.

    Waiting in the thread pool could occupy every thread and deadlock with the requests that
    hold a connection and need a thread to finish.
    """
    async with request.app.state.connection_semaphore:
        yield request.app.state.engine


EngineDependency = Annotated[Engine, Depends(reserve_engine, scope="function")]


def open_session(engine: EngineDependency) -> Iterator[Session]:
    with Session(engine, expire_on_commit=False) as session, session.begin():
        yield session


SettingsDependency = Annotated[Settings, Depends(get_settings)]
# The function scope commits the transaction before the response is sent.
SessionDependency = Annotated[Session, Depends(open_session, scope="function")]
