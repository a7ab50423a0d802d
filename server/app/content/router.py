import hashlib
from typing import Annotated

from fastapi import APIRouter, Depends, Header, Response

from app.auth.dependencies import AUTHENTICATION_ERRORS, authenticate_request
from app.content.schemas import ContentResponse
from app.content.service import read_published_content
from app.dependencies import SessionDependency
from app.errors import document_errors

router = APIRouter(tags=["content"], dependencies=[Depends(authenticate_request)])


@router.get(
    "/content",
    response_model=ContentResponse,
    responses={
        304: {"description": "If-None-Match names the current ETag"},
        **document_errors(*AUTHENTICATION_ERRORS),
    },
)
def get_content(
    session: SessionDependency, if_none_match: Annotated[str, Header()] = ""
) -> Response:
    body = read_published_content(session).model_dump_json().encode()
    etag = f'"{hashlib.sha256(body).hexdigest()}"'
    headers = {"ETag": etag, "Cache-Control": "private, no-cache"}
    # A substring test also matches a list of tags and the weak form that proxies produce.
    if etag in if_none_match:
        return Response(status_code=304, headers=headers)
    return Response(body, media_type="application/json", headers=headers)
