from datetime import timedelta

from fastapi import APIRouter

from app.auth import password_reset, service
from app.auth.dependencies import AUTHENTICATION_ERRORS, PrincipalDependency
from app.auth.errors import (
    AlreadyRegisteredError,
    EmailTakenError,
    IdentityMismatchError,
    InvalidCodeError,
    InvalidCredentialsError,
)
from app.auth.schemas import (
    AuthResponse,
    LoginRequest,
    RegisterRequest,
    ResetConfirmRequest,
    ResetRequest,
)
from app.dependencies import EngineDependency, SessionDependency, SettingsDependency
from app.errors import document_errors
from app.members.insurance_number import normalize_insurance_number
from app.rate_limits.service import RateLimit, RateLimitedError, RateLimiterDependency
from app.rate_limits.user_limits import REFRESH_RATE_LIMIT

REGISTER_LIMIT = RateLimit(
    "register", timedelta(hours=1), max_attempts_per_subject=5, max_attempts_per_address=30
)
LOGIN_LIMIT = RateLimit(
    "login", timedelta(minutes=15), max_attempts_per_subject=10, max_attempts_per_address=100
)
RESET_LIMIT = RateLimit(
    "reset", timedelta(hours=1), max_attempts_per_subject=3, max_attempts_per_address=30
)
# The long window bounds the guesses across successive codes.
CONFIRM_LIMIT = RateLimit(
    "confirm", timedelta(days=1), max_attempts_per_subject=20, max_attempts_per_address=500
)

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/register",
    responses=document_errors(
        IdentityMismatchError, AlreadyRegisteredError, EmailTakenError, RateLimitedError
    ),
)
def register_user(
    body: RegisterRequest,
    limiter: RateLimiterDependency,
    session: SessionDependency,
    settings: SettingsDependency,
) -> AuthResponse:
    limiter.count_attempt(REGISTER_LIMIT, normalize_insurance_number(body.insurance_number))
    user = service.create_user(session, settings, body)
    return service.create_sign_in(session, settings, user)


@router.post("/login", responses=document_errors(InvalidCredentialsError, RateLimitedError))
def log_in(
    body: LoginRequest,
    limiter: RateLimiterDependency,
    session: SessionDependency,
    settings: SettingsDependency,
) -> AuthResponse:
    limiter.count_attempt(LOGIN_LIMIT, body.email)
    user = service.verify_credentials(session, body)
    limiter.clear_attempts(session, LOGIN_LIMIT, body.email)
    return service.create_sign_in(session, settings, user)


@router.post(
    "/refresh",
    dependencies=[REFRESH_RATE_LIMIT],
    responses=document_errors(*AUTHENTICATION_ERRORS, RateLimitedError),
)
def refresh_token(
    principal: PrincipalDependency, session: SessionDependency, settings: SettingsDependency
) -> AuthResponse:
    return service.extend_sign_in(session, settings, principal)


@router.post("/logout", status_code=204, responses=document_errors(*AUTHENTICATION_ERRORS))
def log_out(principal: PrincipalDependency, session: SessionDependency) -> None:
    service.revoke_sign_in(session, principal)


@router.post("/reset", status_code=204, responses=document_errors(RateLimitedError))
def request_reset(
    body: ResetRequest,
    limiter: RateLimiterDependency,
    session: SessionDependency,
    settings: SettingsDependency,
) -> None:
    limiter.count_attempt(RESET_LIMIT, body.email)
    password_reset.issue_code(session, settings, body)


@router.post("/reset/confirm", responses=document_errors(InvalidCodeError, RateLimitedError))
def confirm_reset(
    body: ResetConfirmRequest,
    limiter: RateLimiterDependency,
    engine: EngineDependency,
    session: SessionDependency,
    settings: SettingsDependency,
) -> AuthResponse:
    limiter.count_attempt(CONFIRM_LIMIT, body.email)
    password_reset.count_code_attempt(engine, body.email)
    user = password_reset.redeem_code(session, settings, body)
    limiter.clear_attempts(session, LOGIN_LIMIT, body.email)
    return service.create_sign_in(session, settings, user)
