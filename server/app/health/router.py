from typing import Literal

from fastapi import APIRouter
from sqlalchemy.exc import OperationalError

from app.dependencies import EngineDependency
from app.errors import DatabaseUnavailableError
from app.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


# NetInfo's reachability check sends HEAD by default.
@router.head("/health", include_in_schema=False)
@router.get("/health")
def get_health(engine: EngineDependency) -> HealthResponse:
    try:
        # The pool pings a connection before it hands it out.
        engine.connect().close()
    except OperationalError as error:
        # The OperationalError handler would log a traceback for every probe.
        raise DatabaseUnavailableError from error
    return HealthResponse(status="ok")
