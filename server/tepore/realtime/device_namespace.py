import logging
from collections import defaultdict
from typing import NamedTuple
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy.orm import Session

from tepore.accounts.locking import lock_account
from tepore.clock import get_utc_now
from tepore.commands.schemas import HeaterAck
from tepore.devices.heater_events import Connected, Disconnected, HeaterEvent
from tepore.devices.queries import DeviceIdentity, authenticate_device_tokens
from tepore.devices.schemas import HeaterState
from tepore.errors import NotFoundError, convert_exception
from tepore.realtime.events import Payload
from tepore.realtime.heater_event_queue import HeaterEventQueue
from tepore.realtime.namespace import AuthenticatedNamespace
from tepore.realtime.transaction_batcher import TransactionBatcher
from tepore.statistics.ingest import ingest_samples
from tepore.statistics.schemas import EnergyReport, ReportedSample

logger = logging.getLogger(__name__)

# A batch holds the account's lock, and each upload can have a week of samples.
MAX_ENERGY_BATCH_SIZE = 50


class EnergyUpload(NamedTuple):
    device: DeviceIdentity
    samples: list[ReportedSample]


class DeviceNamespace(AuthenticatedNamespace[DeviceIdentity]):
    """The namespace `/devices`, for heaters."""

    def __init__(self, event_queue: HeaterEventQueue) -> None:
        super().__init__("/devices", authenticate_device_tokens)
        self._event_queue = event_queue
        self._energy_batcher = TransactionBatcher(_store_energy_uploads, MAX_ENERGY_BATCH_SIZE)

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
            upload = EnergyUpload(device, EnergyReport.model_validate(payload).samples)
            if not await self._energy_batcher.submit_request(upload, partition_key=device.owner_id):
                raise NotFoundError
        except Exception as exception:
            return _build_refusal(device, exception)
        return {"ok": True}

    async def _enqueue_message(self, sid: str, schema: type[HeaterState | HeaterAck], payload: object) -> Payload:
        device = self.identities[sid]
        try:
            # Unlike the option of the schema, this argument also applies inside `boost` and `holiday`.
            message = schema.model_validate(payload, extra="ignore")
        except ValidationError as exception:
            return _build_refusal(device, exception)
        await self._event_queue.put(HeaterEvent(device.id, sid, message))
        return {"ok": True}


def _store_energy_uploads(session: Session, uploads: list[EnergyUpload]) -> list[bool]:
    """Store the `uploads` of one account, and return for each whether its device still exists."""
    # The foreign key checks of the insert lock the zone and the installation, in another order than a command does.
    lock_account(session, uploads[0].device.owner_id, shared=True)
    samples_by_device_id: dict[UUID, list[ReportedSample]] = defaultdict(list)
    for upload in uploads:
        samples_by_device_id[upload.device.id] += upload.samples
    existing_ids = ingest_samples(session, samples_by_device_id, get_utc_now())
    return [upload.device.id in existing_ids for upload in uploads]


def _build_refusal(device: DeviceIdentity, exception: Exception) -> Payload:
    error = convert_exception(exception)
    if isinstance(exception, ValidationError):
        logger.warning("Refused an invalid event from device %s: %s", device.id, error)
    return {"ok": False, "error": error.to_response().model_dump()}
