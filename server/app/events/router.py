"""The WebSocket that tells a client when to sync. It carries no record or content."""

import asyncio
from contextlib import suppress
from enum import IntEnum
from typing import Annotated

from annotated_types import MaxLen
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from app.auth.dependencies import authenticate_in_separate_session
from app.auth.errors import AccountDeletedError, InvalidTokenError
from app.auth.tokens import TokenClaims, decode_token
from app.events.hub import EventHub, EventType
from app.schemas import ApiModel

TOKEN_TIMEOUT_SECONDS = 10.0
PING_INTERVAL_SECONDS = 30.0
MAX_SOCKETS_PER_USER = 10

router = APIRouter()


class CloseCode(IntEnum):
    DATABASE_UNAVAILABLE = 1013
    INVALID_REQUEST = 4400
    INVALID_TOKEN = 4401
    TOKEN_TIMEOUT = 4408
    ACCOUNT_DELETED = 4410
    TOO_MANY_SOCKETS = 4429


class TokenMessage(ApiModel):
    token: Annotated[str, MaxLen(2048)]


def build_close_exception(code: CloseCode) -> WebSocketException:
    return WebSocketException(code.value, code.name.lower())


@router.websocket("/sync/events")
async def stream_events(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        with suppress(WebSocketDisconnect):
            await serve_socket(websocket, await receive_token(websocket))
    except InvalidTokenError:
        raise build_close_exception(CloseCode.INVALID_TOKEN) from None
    except AccountDeletedError:
        raise build_close_exception(CloseCode.ACCOUNT_DELETED) from None
    except OperationalError:
        raise build_close_exception(CloseCode.DATABASE_UNAVAILABLE) from None


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return TokenMessage.model_validate_json(message.get("text") or "").token
    except TimeoutError:
        raise build_close_exception(CloseCode.TOKEN_TIMEOUT) from None
    except ValidationError:
        raise build_close_exception(CloseCode.INVALID_REQUEST) from None


async def serve_socket(websocket: WebSocket, token: str) -> None:
    """Send events until the client disconnects or `send_events` raises."""
    tasks = [
        asyncio.create_task(wait_for_disconnect(websocket)),
        asyncio.create_task(send_events(websocket, token)),
    ]
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
    finally:
        for task in tasks:
            task.cancel()
    await asyncio.gather(*finished_tasks)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def send_events(websocket: WebSocket, token: str) -> None:
    hub: EventHub = websocket.app.state.event_hub
    claims = decode_token(websocket.app.state.settings.jwt_secret, token)
    loop = asyncio.get_running_loop()
    # Subscribed before the lookup, so that a revocation between the two is not missed.
    with hub.open_subscription(claims.user_id) as subscription:
        socket_count = hub.count_subscriptions(claims.user_id)
        await authenticate_socket(websocket, claims)
        if socket_count > MAX_SOCKETS_PER_USER:
            raise build_close_exception(CloseCode.TOO_MANY_SOCKETS)
        await websocket.send_json({"type": "ready"})
        ping_time = loop.time() + PING_INTERVAL_SECONDS
        while True:
            event_types = await subscription.wait_for_events(ping_time)
            if EventType.REVOCATION in event_types or claims.is_expired():
                await authenticate_socket(websocket, claims)
            for event_type in event_types:
                if event_type is not EventType.REVOCATION:
                    await websocket.send_json({"type": event_type})
            if loop.time() >= ping_time:
                await websocket.send_json({"type": "ping"})
                ping_time = loop.time() + PING_INTERVAL_SECONDS


async def authenticate_socket(websocket: WebSocket, claims: TokenClaims) -> None:
    """Check `claims`, holding a pooled connection only for the lookup."""
    state = websocket.app.state
    async with state.connection_semaphore:
        await run_in_threadpool(authenticate_in_separate_session, claims, state.engine)
