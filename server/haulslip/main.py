"""The application factory: `uvicorn haulslip.main:create_app --factory`."""

import asyncio
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from functools import partial

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from uvicorn.config import STARTUP_FAILURE

from haulslip import health
from haulslip.auth import router as auth_router
from haulslip.auth.jobs import purge_expired_credentials
from haulslip.companies import router as companies_router
from haulslip.config import Settings, SettingsError, load_settings
from haulslip.database import Pool, create_pool
from haulslip.drivers import router as drivers_router
from haulslip.error_handlers import register_error_handlers
from haulslip.live import router as live_router
from haulslip.live.hub import run_event_hub
from haulslip.loads import dispatch_router as loads_dispatch_router
from haulslip.loads import router as loads_router
from haulslip.logs import configure_logging
from haulslip.mail.jobs import send_pending_mail
from haulslip.messages import router as messages_router
from haulslip.messages.jobs import enqueue_digests
from haulslip.middleware import BodyLimitMiddleware, RequestLogMiddleware
from haulslip.scheduler import Job, run_scheduler
from haulslip.tickets import dispatch_router as tickets_dispatch_router
from haulslip.tickets import router as tickets_router
from haulslip.tickets.export import MAX_CONCURRENT_EXPORTS
from haulslip.tickets.jobs import purge_abandoned_uploads
from haulslip.tickets.photo_files import purge_temporary_files

# Requests are matched in this order, so the most frequent come first.
ROUTER_MODULES = (
    health,
    loads_router,
    tickets_router,
    messages_router,
    auth_router,
    live_router,
    companies_router,
    drivers_router,
    loads_dispatch_router,
    tickets_dispatch_router,
)


def build_jobs(pool: Pool, settings: Settings) -> list[Job]:
    hour = timedelta(hours=1)
    jobs = [
        Job("purge_uploads", hour, partial(purge_abandoned_uploads, pool, settings.media_dir)),
        Job("purge_credentials", hour, partial(purge_expired_credentials, pool)),
        Job("purge_temporary_files", 24 * hour, partial(purge_temporary_files, settings.media_dir)),
    ]
    if settings.is_mail_enabled:
        mail_interval = timedelta(seconds=settings.mail_interval_seconds)
        jobs += [
            Job("send_mail", mail_interval, partial(send_pending_mail, pool, settings)),
            Job("enqueue_digests", timedelta(minutes=1), partial(enqueue_digests, pool)),
        ]
    return jobs


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    database_url = settings.database_url.get_secret_value()
    async with (
        create_pool(database_url, settings.database_pool_size) as pool,
        run_event_hub(database_url) as event_hub,
        run_scheduler(pool, build_jobs(pool, settings)),
    ):
        app.state.pool = pool
        app.state.event_hub = event_hub
        app.state.readiness_probe = health.ReadinessProbe(pool, settings.media_dir)
        app.state.export_semaphore = asyncio.Semaphore(MAX_CONCURRENT_EXPORTS)
        yield


def build_api() -> FastAPI:
    """Return the routes without settings, which is enough for the OpenAPI document."""
    app = FastAPI(
        title="Haulslip",
        version="1.0.0",
        summary="The driver API and the dispatch API.",
        lifespan=manage_resources,
        # Both pages would load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        # Behind a TLS proxy, the redirect would send a request and its credential to http://.
        redirect_slashes=False,
        # Unused, and FastAPI would look for an OpenTelemetry provider on every request.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        generate_unique_id_function=lambda route: route.name,
    )
    register_error_handlers(app)
    for module in ROUTER_MODULES:
        app.include_router(module.router)
    return app


def build_app(settings: Settings) -> FastAPI:
    app = build_api()
    app.state.settings = settings
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Retry-After", "X-Request-ID"],
        )
    return app


def _create_media_directory(settings: Settings) -> None:
    try:
        settings.media_dir.mkdir(parents=True, exist_ok=True)
    except OSError as error:
        raise SettingsError(f"MEDIA_DIR cannot be created: {error}") from None


def create_app() -> FastAPI:
    try:
        settings = load_settings(Settings)
        _create_media_directory(settings)
    except SettingsError as error:
        sys.stderr.write(f"{error}\n")
        # On any other exit code, uvicorn's supervisor would restart the worker forever.
        sys.exit(STARTUP_FAILURE)
    configure_logging(settings.log_level)
    return build_app(settings)
