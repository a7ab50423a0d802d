"""The application factory: `uvicorn app.main:create_app --factory`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from fastapi import FastAPI

from app.account.router import router as account_router
from app.auth.router import router as auth_router
from app.body_limit import BodyLimitMiddleware
from app.content.cache import ContentCache
from app.content.router import router as content_router
from app.database import create_database_engine
from app.errors import DatabaseUnavailableError, ErrorResponse, add_error_handlers, document_errors
from app.events.hub import EventHub
from app.events.listener import run_listener
from app.events.router import router as events_router
from app.feedback.router import router as feedback_router
from app.health.router import router as health_router
from app.jobs import create_scheduler
from app.log_redaction import install_log_redaction
from app.mail.mailer import Mailer, SmtpMailer
from app.settings import Settings
from app.sync.router import router as sync_router

# Above the objects of a full sync batch, which reference counting frees. The default is 700.
GC_ALLOCATION_THRESHOLD = 20_000


@asynccontextmanager
async def run_background_jobs(app: FastAPI) -> AsyncIterator[None]:
    scheduler = create_scheduler(
        app.state.engine, app.state.mailer, app.state.settings.attachment_directory
    )
    scheduler.start()
    # Without this, a large request triggers collections that walk every imported object.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    async with run_listener(app.state.settings.database_url, app.state.event_hub):
        yield
    scheduler.shutdown()
    app.state.engine.dispose()


def create_api() -> FastAPI:
    """Create the routes without any resources, which suffices to export the OpenAPI document."""
    app = FastAPI(
        title="Ebbwell",
        version="1.1.0",
        lifespan=run_background_jobs,
        openapi_url=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={
            422: {"model": ErrorResponse, "description": "invalid_request"},
            **document_errors(DatabaseUnavailableError),
        },
    )
    app.add_middleware(BodyLimitMiddleware)
    add_error_handlers(app)
    for router in (
        auth_router,
        account_router,
        sync_router,
        events_router,
        content_router,
        feedback_router,
        health_router,
    ):
        app.include_router(router)
    return app


def create_app(settings: Settings | None = None, mailer: Mailer | None = None) -> FastAPI:
    install_log_redaction()
    settings = settings or Settings()
    app = create_api()
    app.state.settings = settings
    app.state.mailer = mailer or SmtpMailer(settings)
    app.state.engine = create_database_engine(settings.database_url, settings.database_pool_size)
    app.state.connection_semaphore = anyio.Semaphore(settings.database_pool_size)
    app.state.event_hub = EventHub()
    app.state.content_cache = ContentCache()
    return app
