"""The socket.io server and the background tasks of an API process."""

import asyncio
import gc
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress

import socketio
from fastapi import FastAPI
from sqlalchemy import event
from starlette.types import ASGIApp

from tepore.alerts.service import check_alerts
from tepore.clock import get_utc_now
from tepore.commands.settlement import expire_commands
from tepore.database import run_in_transaction, session_factory
from tepore.devices.presence import expire_presence, mark_offline_unless_seen_since
from tepore.errors import DATABASE_OUTAGE_ERRORS
from tepore.realtime.app_namespace import AppNamespace
from tepore.realtime.client_manager import LocalManager, RedisManager
from tepore.realtime.device_namespace import DeviceNamespace
from tepore.realtime.heater_event_queue import HeaterEventQueue
from tepore.realtime.publisher import Publisher
from tepore.schemas import MAX_PAYLOAD_BYTES
from tepore.settings import settings
from tepore.warranties.decisions import publish_decisions

logger = logging.getLogger(__name__)

COMMAND_EXPIRY_INTERVAL_SECONDS = 0.5
PRESENCE_EXPIRY_INTERVAL_SECONDS = 5
TOKEN_CHECK_INTERVAL_SECONDS = 2
WARRANTY_CHECK_INTERVAL_SECONDS = 2
ALERT_CHECK_INTERVAL_SECONDS = 30
# Heaters reconnect during this delay, so a server outage raises no "offline" alert.
ALERT_CHECK_START_DELAY_SECONDS = 90
SHUTDOWN_TIMEOUT_SECONDS = 5
GARBAGE_COLLECTION_THRESHOLD = 250_000

Job = Callable[[], Awaitable[None]]


@asynccontextmanager
async def run_realtime(app: FastAPI) -> AsyncIterator[dict[str, ASGIApp]]:
    """The application's lifespan."""
    _configure_garbage_collector()
    heater_event_queue = HeaterEventQueue()
    app_namespace = AppNamespace()
    device_namespace = DeviceNamespace(heater_event_queue)
    server = _create_socket_server(app_namespace, device_namespace)
    publisher = Publisher(app_namespace, device_namespace)
    event.listen(session_factory, "after_commit", publisher.enqueue_outbox)

    if settings.redis_url is None:
        # This is the only process, so a heater that is still marked online was connected to one that crashed.
        await _run_job(lambda: run_in_transaction(mark_offline_unless_seen_since, get_utc_now()))

    background_tasks = asyncio.gather(
        heater_event_queue.process_forever(),
        publisher.publish_forever(),
        _repeat_job(lambda: run_in_transaction(expire_commands, get_utc_now()), COMMAND_EXPIRY_INTERVAL_SECONDS),
        _repeat_job(lambda: run_in_transaction(expire_presence, get_utc_now()), PRESENCE_EXPIRY_INTERVAL_SECONDS),
        _repeat_job(app_namespace.close_unauthorized_sockets, TOKEN_CHECK_INTERVAL_SECONDS),
        _repeat_job(lambda: run_in_transaction(publish_decisions), WARRANTY_CHECK_INTERVAL_SECONDS),
        _repeat_job(
            lambda: run_in_transaction(check_alerts, get_utc_now()),
            ALERT_CHECK_INTERVAL_SECONDS,
            ALERT_CHECK_START_DELAY_SECONDS,
        ),
    )

    yield {"socket_app": socketio.ASGIApp(server, socketio_path=None)}

    with suppress(TimeoutError):
        await asyncio.wait_for(heater_event_queue.join(), SHUTDOWN_TIMEOUT_SECONDS)
    background_tasks.cancel()
    with suppress(asyncio.CancelledError):
        await background_tasks
    event.remove(session_factory, "after_commit", publisher.enqueue_outbox)
    await server.shutdown()


def _configure_garbage_collector() -> None:
    # A change to 5,000 heaters holds about 150,000 new objects at once, and a collection would free none of them.
    gc.freeze()
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)


def _create_socket_server(*namespaces: socketio.AsyncNamespace) -> socketio.AsyncServer:
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=RedisManager(settings.redis_url) if settings.redis_url else LocalManager(),
        transports=["websocket"],
        # Handle the events of one connection one at a time, in order.
        async_handlers=False,
        max_http_buffer_size=MAX_PAYLOAD_BYTES,
        # Sockets authenticate with a token and never with a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )
    for namespace in namespaces:
        server.register_namespace(namespace)
    return server


async def _repeat_job(job: Job, interval_seconds: float, start_delay_seconds: float = 0) -> None:
    await asyncio.sleep(start_delay_seconds)
    while True:
        await asyncio.sleep(interval_seconds)
        await _run_job(job)


async def _run_job(job: Job) -> None:
    try:
        await job()
    except DATABASE_OUTAGE_ERRORS as error:
        logger.warning("Skipped a background job because the database is unavailable: %s", error)
    except Exception:
        logger.exception("A background job failed")
