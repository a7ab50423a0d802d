from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.concurrency import run_in_threadpool

from app.auth.dependencies import AUTHENTICATION_ERRORS, DetachedPrincipalDependency
from app.dependencies import SessionDependency, SettingsDependency
from app.errors import document_errors
from app.feedback.pictures import PictureTooLargeError, UnsupportedPictureError
from app.feedback.schemas import FeedbackRequest
from app.feedback.service import save_feedback
from app.rate_limits.service import RateLimit, RateLimitedError, RateLimiterDependency

FEEDBACK_LIMIT = RateLimit(
    "feedback", timedelta(hours=1), max_attempts_per_subject=10, max_attempts_per_address=100
)

router = APIRouter(tags=["feedback"])


@router.post(
    "/feedback",
    status_code=204,
    responses=document_errors(
        *AUTHENTICATION_ERRORS, PictureTooLargeError, UnsupportedPictureError, RateLimitedError
    ),
)
async def submit_feedback(
    body: Annotated[FeedbackRequest, Form(media_type="multipart/form-data")],
    principal: DetachedPrincipalDependency,
    limiter: RateLimiterDependency,
    session: SessionDependency,
    settings: SettingsDependency,
) -> None:
    await run_in_threadpool(limiter.count_attempt, FEEDBACK_LIMIT, str(principal.user.id))
    await save_feedback(session, settings, principal.user, body)
