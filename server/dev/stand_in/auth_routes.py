"""Registration, sign-in, password reset and account deletion. Tokens and codes never expire."""

import secrets
from uuid import uuid4

from fastapi import APIRouter

from app.account.schemas import DeleteAccountRequest
from app.account.service import WrongPasswordError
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
    UserResponse,
)
from app.members.insurance_number import normalize_insurance_number
from dev.stand_in.state import Account, SignIn, SignInDependency, StandInState, StateDependency

router = APIRouter()


def issue_token(state: StandInState, sign_in: SignIn) -> AuthResponse:
    token = secrets.token_urlsafe()
    state.sign_ins_by_token[token] = sign_in
    return AuthResponse(token=token, user=sign_in.account.user)


def create_sign_in(state: StandInState, account: Account) -> AuthResponse:
    sign_in = SignIn(uuid4(), account)
    account.sign_in_ids.add(sign_in.id)
    return issue_token(state, sign_in)


@router.post("/auth/register")
async def register_user(body: RegisterRequest, state: StateDependency) -> AuthResponse:
    insurance_number = normalize_insurance_number(body.insurance_number)
    accounts = state.accounts_by_email
    if state.birth_dates_by_insurance_number.get(insurance_number) != body.date_of_birth:
        raise IdentityMismatchError
    if any(account.insurance_number == insurance_number for account in accounts.values()):
        raise AlreadyRegisteredError
    if body.email in accounts:
        raise EmailTakenError
    user = UserResponse(id=uuid4(), email=body.email, date_of_birth=body.date_of_birth)
    accounts[body.email] = Account(user, insurance_number, body.password)
    return create_sign_in(state, accounts[body.email])


@router.post("/auth/login")
async def log_in(body: LoginRequest, state: StateDependency) -> AuthResponse:
    account = state.accounts_by_email.get(body.email)
    if account is None or account.password != body.password:
        raise InvalidCredentialsError
    return create_sign_in(state, account)


@router.post("/auth/refresh")
async def refresh_token(sign_in: SignInDependency, state: StateDependency) -> AuthResponse:
    return issue_token(state, sign_in)


@router.post("/auth/logout", status_code=204)
async def log_out(sign_in: SignInDependency) -> None:
    sign_in.account.sign_in_ids.discard(sign_in.id)


@router.post("/auth/reset", status_code=204)
async def request_reset(body: ResetRequest, state: StateDependency) -> None:
    if account := state.accounts_by_email.get(body.email):
        account.reset_code = f"{secrets.randbelow(1_000_000):06d}"


@router.post("/auth/reset/confirm")
async def confirm_reset(body: ResetConfirmRequest, state: StateDependency) -> AuthResponse:
    account = state.accounts_by_email.get(body.email)
    if account is None or account.reset_code != body.code:
        raise InvalidCodeError
    account.reset_code = None
    account.password = body.password
    account.sign_in_ids.clear()
    return create_sign_in(state, account)


@router.delete("/account", status_code=204)
async def delete_account(
    body: DeleteAccountRequest, sign_in: SignInDependency, state: StateDependency
) -> None:
    if body.password != sign_in.account.password:
        raise WrongPasswordError
    del state.accounts_by_email[sign_in.account.user.email]
