from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tepore.accounts.locking import lock_account
from tepore.accounts.models import User
from tepore.auth.tokens import generate_secret, hash_secret
from tepore.clock import get_utc_now
from tepore.devices.device_state import DeviceState
from tepore.devices.models import Device
from tepore.devices.queries import get_owned_device
from tepore.devices.service import move_device, publish_device_list_changed, validate_device_capacity
from tepore.devices.states import disconnect_heater, insert_device_states, lock_device_states, save_device_states
from tepore.errors import NotFoundError
from tepore.installations.models import Installation
from tepore.installations.queries import get_owned_installation
from tepore.pairings.defaults import build_default_name, build_default_values
from tepore.pairings.errors import InvalidClaimTokenError
from tepore.pairings.models import Pairing
from tepore.pairings.schemas import DeviceCredentials, DeviceRegistration, PairingClaim, PairingCreate

CLAIM_TOKEN_LIFETIME = timedelta(minutes=15)


def create_pairing(session: Session, owner_id: UUID, request: PairingCreate) -> PairingClaim:
    installation = get_owned_installation(session, owner_id, request.installation_id)
    if request.device_id:
        get_owned_device(session, owner_id, request.device_id)
    else:
        # The registration checks this too, but its refusal reaches only the heater.
        validate_device_capacity(session, installation.id)

    claim_token = generate_secret()
    pairing = Pairing(
        owner_id=owner_id,
        installation_id=installation.id,
        claim_token_hash=hash_secret(claim_token),
        expires_at=get_utc_now() + CLAIM_TOKEN_LIFETIME,
    )
    session.add(pairing)
    session.flush()
    return PairingClaim(id=pairing.id, claim_token=claim_token)


def get_owned_pairing(session: Session, owner_id: UUID, pairing_id: UUID) -> Pairing:
    pairing = session.scalar(select(Pairing).filter_by(id=pairing_id, owner_id=owner_id))
    if pairing is None:
        raise NotFoundError
    return pairing


def register_device(session: Session, registration: DeviceRegistration) -> DeviceCredentials:
    """Issue a device token. A serial that the account already has keeps its record and loses its old token."""
    pairing = _lock_valid_pairing(session, registration.claim_token)
    device = session.scalar(select(Device).filter_by(owner_id=pairing.owner_id, serial=registration.serial))
    if pairing.device_id and (device is None or device.id != pairing.device_id):
        raise InvalidClaimTokenError

    device_token = generate_secret()
    if device:
        _renew_device(session, device, registration, hash_secret(device_token))
    else:
        device = _create_device(session, pairing.owner_id, registration, hash_secret(device_token))
    if device.installation_id is None:
        move_device(session, device, session.get_one(Installation, pairing.installation_id), None)
    pairing.device_id = device.id
    publish_device_list_changed(session, device)
    return DeviceCredentials(device_id=device.id, device_token=device_token)


def _lock_valid_pairing(session: Session, claim_token: str) -> Pairing:
    is_valid = (Pairing.claim_token_hash == hash_secret(claim_token)) & (Pairing.expires_at > get_utc_now())
    if owner_id := session.scalar(select(Pairing.owner_id).where(is_valid)):
        lock_account(session, owner_id)
    pairing = session.scalar(select(Pairing).where(is_valid))
    if pairing is None:
        raise InvalidClaimTokenError
    return pairing


def _create_device(session: Session, owner_id: UUID, registration: DeviceRegistration, token_hash: str) -> Device:
    device = Device(
        owner_id=owner_id,
        serial=registration.serial,
        model=registration.model,
        name=build_default_name(registration.model, registration.serial, session.get_one(User, owner_id).locale),
        firmware=registration.firmware,
        rated_power_w=registration.rated_power_w,
        token_hash=token_hash,
    )
    session.add(device)
    session.flush()
    insert_device_states(session, [DeviceState(device.id, owner_id, build_default_values(device.model))])
    return device


def _renew_device(session: Session, device: Device, registration: DeviceRegistration, token_hash: str) -> None:
    [state] = lock_device_states(session, [device.id])
    disconnect_heater(session, state)
    if registration.model != device.model:
        state.reported_values = build_default_values(registration.model)
    save_device_states(session, [state])
    device.model = registration.model
    device.firmware = registration.firmware
    device.rated_power_w = registration.rated_power_w
    device.token_hash = token_hash
