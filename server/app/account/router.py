from datetime import timedelta

from fastapi import APIRouter

from app.account.schemas import DeleteAccountRequest
from app.account.service import WrongPasswordError, delete_user
from app.auth.dependencies import AUTHENTICATION_ERRORS, DetachedPrincipalDependency
from app.dependencies import SessionDependency
from app.errors import document_errors
from app.rate_limits.service import RateLimit, RateLimitedError, RateLimiterDependency

DELETION_LIMIT = RateLimit(
    "deletion", timedelta(minutes=15), max_attempts_per_subject=5, max_attempts_per_address=100
)

router = APIRouter(tags=["account"])


@router.delete(
    "/account",
    status_code=204,
    responses=document_errors(*AUTHENTICATION_ERRORS, WrongPasswordError, RateLimitedError),
)
def delete_account(
    body: DeleteAccountRequest,
    principal: DetachedPrincipalDependency,
    limiter: RateLimiterDependency,
    session: SessionDependency,
) -> None:
    limiter.count_attempt(DELETION_LIMIT, str(principal.user.id))
    delete_user(session, principal.user.id, body.password)
