"""Fault injection: delays and error responses, before or after a request is applied."""

from http import HTTPStatus
from typing import Literal

import anyio
from pydantic import ConfigDict, Field
from starlette.responses import Response
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.auth.errors import InvalidTokenError
from app.errors import build_error_response
from app.schemas import ApiModel


class Fault(ApiModel):
    """Affects every request to `path` until it is cleared."""

    model_config = ConfigDict(extra="forbid")

    path: str
    phase: Literal["beforeApplying", "afterApplying"] = "beforeApplying"
    delay_seconds: float = Field(default=0, ge=0, le=300)
    status_code: Literal[401, 500, 502, 503, 504] | None = None


def build_fault_response(status_code: int) -> Response:
    if status_code == HTTPStatus.UNAUTHORIZED:
        error = InvalidTokenError()
        return build_error_response(status_code, error.code, error.message, error.headers)
    return build_error_response(status_code, "internal_error", HTTPStatus(status_code).phrase)


class FaultMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        fault: Fault | None = scope["app"].state.stand_in.faults_by_path.get(scope.get("path"))
        if scope["type"] != "http" or fault is None:
            await self.app(scope, receive, send)
            return
        buffered_messages: list[Message] = []

        async def buffer_message(message: Message) -> None:
            buffered_messages.append(message)

        if fault.phase == "afterApplying":
            await self.app(scope, receive, buffer_message)
        await anyio.sleep(fault.delay_seconds)
        if fault.status_code is not None:
            await build_fault_response(fault.status_code)(scope, receive, send)
        elif fault.phase == "beforeApplying":
            await self.app(scope, receive, send)
        else:
            for message in buffered_messages:
                await send(message)
