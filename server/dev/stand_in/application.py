"""The in-memory stand-in API. Its handlers are coroutines, so the state needs no locks."""

from fastapi import FastAPI

from app.body_limit import BodyLimitMiddleware
from app.errors import add_error_handlers
from dev.stand_in import auth_routes, control_routes, data_routes
from dev.stand_in.faults import FaultMiddleware
from dev.stand_in.state import StandInState


def create_stand_in_app() -> FastAPI:
    app = FastAPI(title="Ebbwell stand-in", openapi_url=None)
    app.state.stand_in = StandInState()
    app.add_middleware(FaultMiddleware)
    app.add_middleware(BodyLimitMiddleware)
    add_error_handlers(app)
    for router in (
        auth_routes.router,
        data_routes.router,
        data_routes.sync_router,
        control_routes.router,
    ):
        app.include_router(router)
    return app
