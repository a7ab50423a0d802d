from typing import Literal

from fastapi import APIRouter
from sqlalchemy.exc import OperationalError

from app.dependencies import EngineDependency
from app.errors import DatabaseUnavailableError, document_errors
from app.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


# NetInfo's reachability check sends HEAD by default.
@router.head("/health", include_in_schema=False)
@router.get("/health", responses=document_errors(DatabaseUnavailableError))
def get_health(engine: EngineDependency) -> HealthResponse:
    try:
        # The pool pings a connection before it hands it out.
        engine.connect().close()
    except OperationalError as error:
        raise DatabaseUnavailableError from error
    return HealthResponse(status="ok")
