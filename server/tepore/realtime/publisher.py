import asyncio
import logging
from itertools import groupby

from sqlalchemy.orm import Session

from tepore.realtime.app_namespace import AppNamespace
from tepore.realtime.device_namespace import DeviceNamespace
from tepore.realtime.events import Outbox, OutgoingEvent, pop_outbox

logger = logging.getLogger(__name__)


class Publisher:
    """Sends the socket output of committed transactions, one transaction at a time."""

    def __init__(self, app_namespace: AppNamespace, device_namespace: DeviceNamespace) -> None:
        self._app_namespace = app_namespace
        self._device_namespace = device_namespace
        self._loop = asyncio.get_running_loop()
        self._outboxes: asyncio.Queue[Outbox] = asyncio.Queue()

    def enqueue_outbox(self, session: Session) -> None:
        """Handle SQLAlchemy's `after_commit` event, on the thread of the transaction."""
        if outbox := pop_outbox(session):
            self._loop.call_soon_threadsafe(self._outboxes.put_nowait, outbox)

    async def publish_forever(self) -> None:
        while True:
            outbox = await self._outboxes.get()
            try:
                await self._send_outbox(outbox)
            except Exception:
                logger.exception("Could not send the socket output of a transaction")

    async def _send_outbox(self, outbox: Outbox) -> None:
        # Heaters come first: an ack must not reach a phone before its command has left this process.
        await _emit_events(self._device_namespace, outbox.heater_events)
        for connection_id in outbox.closed_heater_connection_ids:
            await self._device_namespace.disconnect(connection_id)
        await _emit_events(self._app_namespace, outbox.app_events)
        if outbox.has_revoked_logins:
            await self._app_namespace.close_unauthorized_sockets()


async def _emit_events(namespace: AppNamespace | DeviceNamespace, events: list[OutgoingEvent]) -> None:
    for (name, rooms), group in groupby(events, key=lambda event: (event.name, event.rooms)):
        await namespace.emit(name, [event.payload for event in group], to=rooms)
