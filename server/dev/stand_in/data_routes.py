"""Sync, content and feedback."""

import hashlib
from functools import cache
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Header, Response

from app.content.kinds import ITEMS, RULES, SCRIPTS
from app.content.schemas import ContentResponse
from app.feedback.pictures import read_picture
from app.feedback.schemas import FeedbackRequest
from app.sync.invalid_records import SyncRoute
from app.sync.schemas import SyncRequest, SyncResponse
from dev.stand_in.state import SignInDependency, authenticate_request

router = APIRouter()
sync_router = APIRouter(route_class=SyncRoute)


@sync_router.post("/sync", response_model_exclude_unset=True)
async def sync_records(body: SyncRequest, sign_in: SignInDependency) -> SyncResponse:
    return sign_in.account.change_log.exchange_changes(body)


@cache
def encode_shipped_content() -> bytes:
    content = ContentResponse(
        scripts=list(SCRIPTS.shipped_documents.values()),
        items=list(ITEMS.shipped_documents.values()),
        rules=list(RULES.shipped_documents.values()),
    )
    return content.model_dump_json().encode()


@router.get("/content", dependencies=[Depends(authenticate_request)])
async def get_content(if_none_match: Annotated[str, Header()] = "") -> Response:
    body = encode_shipped_content()
    headers = {"ETag": f'"{hashlib.sha256(body).hexdigest()}"'}
    if headers["ETag"] in if_none_match:
        return Response(status_code=304, headers=headers)
    return Response(body, media_type="application/json", headers=headers)


@router.post("/feedback", status_code=204)
async def submit_feedback(
    body: Annotated[FeedbackRequest, Form(media_type="multipart/form-data")],
    sign_in: SignInDependency,
) -> None:
    if body.picture:
        await read_picture(body.picture)
    sign_in.account.feedback_texts.setdefault(body.id, body.text)
