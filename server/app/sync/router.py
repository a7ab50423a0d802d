from fastapi import APIRouter

from app.auth.dependencies import AUTHENTICATION_ERRORS, PrincipalDependency
from app.dependencies import SessionDependency
from app.errors import ErrorResponse, document_errors
from app.rate_limits.service import RateLimitedError
from app.rate_limits.user_limits import SYNC_RATE_LIMIT
from app.sync.cursor import CursorExpiredError
from app.sync.invalid_records import SyncRoute
from app.sync.schemas import InvalidRecordsResponse, SyncRequest, SyncResponse
from app.sync.service import exchange_changes

router = APIRouter(tags=["sync"], route_class=SyncRoute)


@router.post(
    "/sync",
    dependencies=[SYNC_RATE_LIMIT],
    response_model_exclude_unset=True,
    responses={
        **document_errors(*AUTHENTICATION_ERRORS, CursorExpiredError, RateLimitedError),
        422: {
            "model": InvalidRecordsResponse | ErrorResponse,
            "description": "invalid_records, invalid_request",
        },
    },
)
def sync_records(
    body: SyncRequest, principal: PrincipalDependency, session: SessionDependency
) -> SyncResponse:
    return exchange_changes(session.connection(), principal.user, principal.epoch, body)
