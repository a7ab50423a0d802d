"""The routes with which a test sets up the stand-in. The real server has none of them."""

from datetime import date

from fastapi import APIRouter, HTTPException

from app.auth.schemas import Email
from app.members.insurance_number import normalize_insurance_number
from app.schemas import ApiModel
from dev.stand_in.faults import Fault
from dev.stand_in.state import StateDependency

router = APIRouter(prefix="/control")


class Member(ApiModel):
    insurance_number: str
    date_of_birth: date


class Outbox(ApiModel):
    """What the real server would have mailed for one account."""

    reset_code: str | None
    feedback_texts: list[str]


@router.post("/faults", status_code=204)
async def set_fault(body: Fault, state: StateDependency) -> None:
    state.faults_by_path[body.path] = body


@router.delete("/faults", status_code=204)
async def clear_faults(state: StateDependency) -> None:
    state.faults_by_path.clear()


@router.post("/members", status_code=204)
async def add_member(body: Member, state: StateDependency) -> None:
    insurance_number = normalize_insurance_number(body.insurance_number)
    state.birth_dates_by_insurance_number[insurance_number] = body.date_of_birth


@router.get("/outbox")
async def get_outbox(email: Email, state: StateDependency) -> Outbox:
    account = state.accounts_by_email.get(email)
    if account is None:
        raise HTTPException(404)
    return Outbox(
        reset_code=account.reset_code, feedback_texts=list(account.feedback_texts.values())
    )
