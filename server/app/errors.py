"""API errors and the handlers that render them. No message contains an input value."""

import logging
import math
from collections.abc import Mapping
from datetime import timedelta
from http import HTTPStatus
from typing import Any, ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from app.schemas import ApiModel

MAX_DESCRIBED_ERROR_COUNT = 5
HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "request_too_large"}
DATABASE_RETRY_DELAY = timedelta(seconds=5)
RETRY_AFTER_HEADER = {
    "description": "The number of seconds to wait before the next request.",
    "required": True,
    "schema": {"type": "integer"},
}

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    message: str


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]
    message: ClassVar[str]
    headers: Mapping[str, str] | None = None


class RetryableError(ApiError):
    def __init__(self, retry_delay: timedelta) -> None:
        self.headers = {"Retry-After": str(math.ceil(retry_delay.total_seconds()))}


class DatabaseUnavailableError(RetryableError):
    status_code = 503
    code = "database_unavailable"
    message = "The database is unreachable."

    def __init__(self) -> None:
        super().__init__(DATABASE_RETRY_DELAY)


def document_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument of a route that raises `error_types`."""
    responses: dict[int | str, dict[str, Any]] = {}
    for error_type in sorted(error_types, key=lambda error_type: error_type.status_code):
        codes = [item.code for item in error_types if item.status_code == error_type.status_code]
        response: dict[str, Any] = {"model": ErrorResponse, "description": ", ".join(codes)}
        if issubclass(error_type, RetryableError):
            response["headers"] = {"Retry-After": RETRY_AFTER_HEADER}
        responses[error_type.status_code] = response
    return responses


def build_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message)
    return JSONResponse(body.model_dump(), status_code, headers)


def describe_validation_error(error: RequestValidationError) -> str:
    descriptions = []
    for detail in error.errors()[:MAX_DESCRIBED_ERROR_COUNT]:
        # The location of an unknown key ends with that key, which is input.
        location = detail["loc"][:-1] if detail["type"] == "extra_forbidden" else detail["loc"]
        # Pydantic's own messages can quote input; those of this package's validators do not.
        context = detail.get("ctx", {})
        cause = context.get("error")
        reason = str(cause) if isinstance(cause, ValueError) else detail["type"]
        if "max_length" in context:
            reason += f" (at most {context['max_length']})"
        descriptions.append(f"{'.'.join(map(str, location))}: {reason}")
    return "; ".join(descriptions)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def render_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.message, error.headers)

    @app.exception_handler(RequestValidationError)
    async def render_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(422, "invalid_request", describe_validation_error(error))

    @app.exception_handler(HTTPException)
    async def render_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTP_ERROR_CODES.get(error.status_code, "invalid_request")
        message = error.detail if error.status_code == 413 else HTTPStatus(error.status_code).phrase
        return build_error_response(error.status_code, code, message, error.headers)

    @app.exception_handler(OperationalError)
    async def render_database_error(request: Request, error: OperationalError) -> JSONResponse:
        logger.error("Database operation failed", exc_info=error)
        return await render_api_error(request, DatabaseUnavailableError())

    @app.exception_handler(Exception)
    async def render_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        return build_error_response(500, "internal_error", "Internal Server Error")
