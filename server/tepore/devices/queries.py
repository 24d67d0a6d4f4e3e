from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tepore.auth.tokens import hash_secret
from tepore.devices import schemas
from tepore.devices.device_state import DeviceState
from tepore.devices.models import Device, DeviceStateRow
from tepore.errors import NotFoundError
from tepore.names import get_natural_sort_key


class DeviceIdentity(NamedTuple):
    id: UUID
    owner_id: UUID
    token_hash: str


def get_owned_device(session: Session, owner_id: UUID, device_id: UUID) -> Device:
    device = session.scalar(select(Device).filter_by(id=device_id, owner_id=owner_id))
    if device is None:
        raise NotFoundError
    return device


def authenticate_device_tokens(session: Session, device_tokens: list[str]) -> list[DeviceIdentity | None]:
    """Return the device of each token, or None for an unknown token."""
    token_hashes = [hash_secret(device_token) for device_token in device_tokens]
    query = select(Device.id, Device.owner_id, Device.token_hash).where(Device.token_hash.in_(token_hashes))
    identities_by_token_hash = {row.token_hash: DeviceIdentity(*row) for row in session.execute(query)}
    return [identities_by_token_hash.get(token_hash) for token_hash in token_hashes]


def get_device_response(session: Session, device: Device) -> schemas.Device:
    return _build_response(device, session.get_one(DeviceStateRow, device.id).state)


def list_device_responses(session: Session, owner_id: UUID, installation_id: UUID | None) -> list[schemas.Device]:
    """Return the devices of `installation_id`, or of the whole account, in natural order."""
    query = select(Device, DeviceStateRow.state).join(DeviceStateRow).where(Device.owner_id == owner_id)
    if installation_id:
        query = query.where(Device.installation_id == installation_id)
    devices = [_build_response(device, state) for device, state in session.execute(query)]
    return sorted(devices, key=lambda device: (get_natural_sort_key(device.name), device.serial))


def _build_response(device: Device, state: DeviceState) -> schemas.Device:
    return schemas.Device(
        id=device.id,
        serial=device.serial,
        model=device.model,
        installation_id=device.installation_id,
        zone_id=device.zone_id,
        name=device.name,
        firmware=device.firmware,
        rated_power_w=device.rated_power_w,
        current_temp_c=state.temp_c,
        last_seen=state.last_seen,
        **state.build_status(),
    )
