"""Everything that the stand-in stores, and the dependencies that read it."""

from dataclasses import dataclass, field
from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request

from app.auth.dependencies import CredentialsDependency
from app.auth.errors import AccountDeletedError, InvalidTokenError
from app.auth.schemas import UserResponse
from dev.stand_in.change_log import ChangeLog
from dev.stand_in.faults import Fault


@dataclass
class Account:
    user: UserResponse
    insurance_number: str
    password: str
    reset_code: str | None = None
    sign_in_ids: set[UUID] = field(default_factory=set)
    change_log: ChangeLog = field(default_factory=ChangeLog)
    feedback_texts: dict[UUID, str] = field(default_factory=dict)


@dataclass(frozen=True)
class SignIn:
    id: UUID
    account: Account


@dataclass
class StandInState:
    birth_dates_by_insurance_number: dict[str, date] = field(default_factory=dict)
    accounts_by_email: dict[str, Account] = field(default_factory=dict)
    sign_ins_by_token: dict[str, SignIn] = field(default_factory=dict)
    faults_by_path: dict[str, Fault] = field(default_factory=dict)


async def get_state(request: Request) -> StandInState:
    state: StandInState = request.app.state.stand_in
    return state


StateDependency = Annotated[StandInState, Depends(get_state)]


async def authenticate_request(
    credentials: CredentialsDependency, state: StateDependency
) -> SignIn:
    sign_in = state.sign_ins_by_token.get(credentials.credentials) if credentials else None
    if sign_in is None:
        raise InvalidTokenError
    if state.accounts_by_email.get(sign_in.account.user.email) is not sign_in.account:
        raise AccountDeletedError
    if sign_in.id not in sign_in.account.sign_in_ids:
        raise InvalidTokenError
    return sign_in


SignInDependency = Annotated[SignIn, Depends(authenticate_request)]
