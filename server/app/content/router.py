from typing import Annotated

from fastapi import APIRouter, Depends, Header, Request, Response

from app.auth.dependencies import AUTHENTICATION_ERRORS, authenticate_claims
from app.content.cache import ContentCache
from app.content.schemas import ContentResponse
from app.dependencies import SessionDependency
from app.errors import document_errors
from app.rate_limits.service import RateLimitedError
from app.rate_limits.user_limits import CONTENT_RATE_LIMIT

router = APIRouter(
    tags=["content"], dependencies=[CONTENT_RATE_LIMIT, Depends(authenticate_claims)]
)


@router.get(
    "/content",
    response_model=ContentResponse,
    responses={
        304: {"description": "If-None-Match names the current ETag"},
        **document_errors(*AUTHENTICATION_ERRORS, RateLimitedError),
    },
)
def get_content(
    request: Request, session: SessionDependency, if_none_match: Annotated[str, Header()] = ""
) -> Response:
    cache: ContentCache = request.app.state.content_cache
    snapshot = cache.read_snapshot(session)
    headers = {"ETag": snapshot.etag, "Cache-Control": "private, no-cache"}
    # A substring test also matches a list of tags and the weak form that proxies produce.
    if snapshot.etag in if_none_match:
        return Response(status_code=304, headers=headers)
    return Response(snapshot.body, media_type="application/json", headers=headers)
