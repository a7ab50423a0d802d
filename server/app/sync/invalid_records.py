"""Turns validation errors inside records into the invalid_records response."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from fastapi.routing import APIRoute
from pydantic import ValidationError

from app.errors import describe_validation_error
from app.sync.schemas import InvalidRecordsResponse, RecordReference


def find_invalid_records(error: RequestValidationError) -> list[RecordReference]:
    """Return the invalid records, or none if any error is outside an identifiable record."""
    references = {}
    for detail in error.errors():
        match detail["loc"]:
            case ("body", "changes", collection, int(index), *_):
                entry = error.body["changes"][collection][index]
                values = {**entry, "collection": collection} if isinstance(entry, dict) else {}
            case ("body", "deletions", int(index), *_):
                values = error.body["deletions"][index]
            case _:
                return []
        try:
            reference = RecordReference.model_validate(values)
        except ValidationError:
            return []
        references[reference.collection, reference.id] = reference
    return list(references.values())


class SyncRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        default_handler = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            try:
                return await default_handler(request)
            except RequestValidationError as error:
                records = find_invalid_records(error)
                if not records:
                    raise
                message = describe_validation_error(error)
            body = InvalidRecordsResponse(code="invalid_records", message=message, records=records)
            return JSONResponse(body.model_dump(mode="json"), status_code=422)

        return handle_request
