"""The worker's one LISTEN connection, outside the pool. Migration 0002 has the triggers."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from psycopg import AsyncConnection, sql
from sqlalchemy import make_url

from app.database import CONNECT_TIMEOUT_SECONDS
from app.events.hub import EventHub, EventType

APPLICATION_NAME = "ebbwell-listener"
RECONNECT_DELAY_SECONDS = 2.0

logger = logging.getLogger(__name__)


@asynccontextmanager
async def run_listener(database_url: str, hub: EventHub) -> AsyncIterator[None]:
    """Forward notifications to `hub`. Entry waits for the first attempt, which may fail."""
    first_attempt = asyncio.Event()
    task = asyncio.create_task(listen_forever(database_url, hub, first_attempt))
    try:
        await first_attempt.wait()
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])


async def listen_forever(database_url: str, hub: EventHub, first_attempt: asyncio.Event) -> None:
    while True:
        try:
            async with await open_connection(database_url) as connection:
                for event_type in EventType:
                    await connection.execute(
                        sql.SQL("LISTEN {}").format(sql.Identifier(event_type))
                    )
                first_attempt.set()
                # Any event may have been missed while there was no connection.
                for event_type in EventType:
                    hub.broadcast_event(event_type)
                await forward_notifications(connection, hub)
        except Exception as error:
            logger.warning("LISTEN failed, retrying in %s s: %r", RECONNECT_DELAY_SECONDS, error)
        first_attempt.set()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def open_connection(database_url: str) -> AsyncConnection:
    url = make_url(database_url)
    return await AsyncConnection.connect(
        url.set(drivername="postgresql").render_as_string(hide_password=False),
        autocommit=True,
        application_name=APPLICATION_NAME,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        # The connection only reads, so only keepalives detect a silently dropped peer.
        keepalives_idle=30,
        keepalives_interval=10,
        keepalives_count=3,
    )


async def forward_notifications(connection: AsyncConnection, hub: EventHub) -> None:
    async for notification in connection.notifies():
        event_type = EventType(notification.channel)
        if notification.payload:
            hub.publish_event(event_type, UUID(notification.payload))
        else:
            hub.broadcast_event(event_type)
