"""Registration and sign-ins."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from app.auth.dependencies import Principal
from app.auth.errors import (
    AccountDeletedError,
    AlreadyRegisteredError,
    EmailTakenError,
    IdentityMismatchError,
    InvalidCredentialsError,
)
from app.auth.models import SignIn, User
from app.auth.passwords import hash_password, verify_password
from app.auth.schemas import AuthResponse, LoginRequest, RegisterRequest, UserResponse
from app.auth.tokens import TOKEN_LIFETIME, TokenClaims, encode_token
from app.epoch.service import read_epoch
from app.members.insurance_number import hash_insurance_number
from app.members.models import Member
from app.settings import Settings


def create_user(session: Session, settings: Settings, request: RegisterRequest) -> User:
    number_hash = hash_insurance_number(settings.insurance_number_key, request.insurance_number)
    member = session.get(Member, number_hash)
    if member is None or member.date_of_birth != request.date_of_birth:
        raise IdentityMismatchError
    user = User(
        insurance_number_hash=number_hash,
        date_of_birth=request.date_of_birth,
        email=request.email,
        password_hash=hash_password(request.password),
        consent_version=request.consent_version,
        created_at=datetime.now(UTC),
    )
    # The unique constraints decide between concurrent registrations.
    statement = insert(User).values(user.model_dump()).on_conflict_do_nothing()
    if session.exec(statement.returning(col(User.id))).first():
        return user
    if session.exec(select(User.id).where(User.insurance_number_hash == number_hash)).first():
        raise AlreadyRegisteredError
    raise EmailTakenError


def verify_credentials(session: Session, request: LoginRequest) -> User:
    # The lock makes a concurrent password reset wait, so that it also revokes this sign-in.
    query = select(User).where(User.email == request.email).with_for_update(read=True)
    user = session.exec(query).first()
    is_password_correct = verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_password_correct:
        raise InvalidCredentialsError
    return user


def lock_user(session: Session, user_id: UUID) -> User:
    """Lock the user's row until the transaction ends, so that a concurrent deletion waits."""
    user = session.get(User, user_id, with_for_update=True)
    if user is None:
        raise AccountDeletedError
    return user


def create_sign_in(session: Session, settings: Settings, user: User) -> AuthResponse:
    sign_in = SignIn(user_id=user.id, expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
    session.add(sign_in)
    claims = TokenClaims(user.id, sign_in.id, sign_in.expires_at, read_epoch(session))
    return build_auth_response(settings, user, claims)


def extend_sign_in(session: Session, settings: Settings, principal: Principal) -> AuthResponse:
    """Issue another token. Earlier ones stay valid, so a lost response signs nobody out."""
    expires_at = datetime.now(UTC) + TOKEN_LIFETIME
    session.exec(
        update(SignIn)
        .filter_by(user_id=principal.user.id, id=principal.sign_in_id)
        .values(expires_at=expires_at)
    )
    claims = TokenClaims(principal.user.id, principal.sign_in_id, expires_at, principal.epoch)
    return build_auth_response(settings, principal.user, claims)


def revoke_sign_in(session: Session, principal: Principal) -> None:
    session.exec(delete(SignIn).filter_by(user_id=principal.user.id, id=principal.sign_in_id))


def build_auth_response(settings: Settings, user: User, claims: TokenClaims) -> AuthResponse:
    return AuthResponse(
        token=encode_token(settings.jwt_secret, claims),
        user=UserResponse(id=user.id, email=user.email, date_of_birth=user.date_of_birth),
    )
