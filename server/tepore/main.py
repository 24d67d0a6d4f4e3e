"""The ASGI application: `uvicorn tepore.main:app`."""

import logging

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.staticfiles import StaticFiles
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from tepore.accounts.router import router as accounts_router
from tepore.alerts.router import router as alerts_router
from tepore.auth.router import router as auth_router
from tepore.devices.router import router as devices_router
from tepore.environments.router import router as environments_router
from tepore.error_handlers import add_error_handlers
from tepore.errors import ErrorResponse
from tepore.health import router as health_router
from tepore.installations.router import router as installations_router
from tepore.middleware import ErrorBodyMiddleware, NoStoreMiddleware
from tepore.pages.router import router as pages_router
from tepore.pairings.router import router as pairings_router
from tepore.realtime.middleware import SocketMiddleware
from tepore.realtime.server import run_realtime
from tepore.schedules.router import router as schedules_router
from tepore.schemas import MAX_PAYLOAD_BYTES
from tepore.settings import settings
from tepore.statistics.router import router as statistics_router
from tepore.warranties.router import router as warranties_router
from tepore.zones.router import router as zones_router

# Uvicorn configures only its own loggers.
logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")

app = FastAPI(
    title="Tepore",
    version="1.0.0",
    lifespan=run_realtime,
    responses={"default": {"model": ErrorResponse, "description": "Error"}},
    generate_unique_id_function=lambda route: route.name,
    docs_url=None,
    redoc_url=None,
)

add_error_handlers(app)
app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_PAYLOAD_BYTES)
app.add_middleware(
    CORSMiddleware,
    allow_origin_regex=settings.cors_origin_regex,
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Content-Disposition"],
)
app.add_middleware(ErrorBodyMiddleware)
app.add_middleware(NoStoreMiddleware, exempt_prefix="/static/")
# The last is the outermost, so socket messages pass through none of the others.
app.add_middleware(SocketMiddleware)

app.include_router(health_router)
app.include_router(auth_router)
app.include_router(accounts_router)
app.include_router(installations_router)
app.include_router(zones_router)
app.include_router(pairings_router)
app.include_router(devices_router)
app.include_router(schedules_router)
app.include_router(environments_router)
app.include_router(statistics_router)
app.include_router(warranties_router)
app.include_router(alerts_router)
app.include_router(pages_router)
app.mount("/static", StaticFiles(packages=[("tepore.pages", "static")]))
