import logging

from pydantic import ValidationError
from sqlalchemy.orm import Session

from tepore.accounts.locking import lock_account
from tepore.clock import get_utc_now
from tepore.commands.schemas import HeaterAck
from tepore.devices.heater_events import Connected, Disconnected, HeaterEvent
from tepore.devices.queries import DeviceIdentity, authenticate_device_token
from tepore.devices.schemas import HeaterState
from tepore.errors import convert_exception
from tepore.realtime.events import Payload
from tepore.realtime.heater_event_queue import HeaterEventQueue
from tepore.realtime.namespace import AuthenticatedNamespace
from tepore.realtime.transaction_limiter import TransactionLimiter
from tepore.statistics.ingest import ingest_samples
from tepore.statistics.schemas import EnergyReport

logger = logging.getLogger(__name__)

MAX_CONCURRENT_ENERGY_REPORTS = 2


class DeviceNamespace(AuthenticatedNamespace[DeviceIdentity]):
    """The namespace `/devices`, for heaters."""

    def __init__(self, event_queue: HeaterEventQueue) -> None:
        super().__init__("/devices", authenticate_device_token)
        self._event_queue = event_queue
        self._energy_limiter = TransactionLimiter(MAX_CONCURRENT_ENERGY_REPORTS)

    async def on_connect(self, sid: str, environ: object, auth: object) -> None:
        device = await self.add_connection(sid, auth)
        await self._event_queue.put(HeaterEvent(device.id, sid, Connected(device.token_hash)))

    async def on_disconnect(self, sid: str, reason: str) -> None:
        device = self.remove_connection(sid)
        await self._event_queue.put(HeaterEvent(device.id, sid, Disconnected()))

    async def on_state(self, sid: str, payload: object) -> Payload:
        return await self._enqueue_message(sid, HeaterState, payload)

    async def on_ack(self, sid: str, payload: object) -> Payload:
        return await self._enqueue_message(sid, HeaterAck, payload)

    async def on_energy(self, sid: str, payload: object) -> Payload:
        device = self.identities[sid]
        try:
            report = EnergyReport.model_validate(payload)
            await self._energy_limiter.run_in_transaction(_store_energy_report, device, report)
        except Exception as exception:
            return _build_refusal(device, exception)
        return {"ok": True}

    async def _enqueue_message(self, sid: str, schema: type[HeaterState | HeaterAck], payload: object) -> Payload:
        device = self.identities[sid]
        try:
            message = schema.model_validate(payload)
        except ValidationError as exception:
            return _build_refusal(device, exception)
        await self._event_queue.put(HeaterEvent(device.id, sid, message))
        return {"ok": True}


def _store_energy_report(session: Session, device: DeviceIdentity, report: EnergyReport) -> None:
    # The foreign key checks of the insert lock the zone and the installation, in another order than a command does.
    lock_account(session, device.owner_id, shared=True)
    ingest_samples(session, device.id, report.samples, get_utc_now())


def _build_refusal(device: DeviceIdentity, exception: Exception) -> Payload:
    error = convert_exception(exception)
    if isinstance(exception, ValidationError):
        logger.warning("Refused an invalid event from device %s: %s", device.id, error)
    return {"ok": False, "error": error.to_response().model_dump()}
