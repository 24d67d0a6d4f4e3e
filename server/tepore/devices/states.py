"""Locks, saves and publishes device states, any number of them in one statement."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from tepore.bulk_update import save_in_bulk
from tepore.commands.rules import is_individual
from tepore.devices.models import DeviceState
from tepore.errors import NotFoundError
from tepore.realtime.events import Payload, close_heater_socket, publish_to_account, publish_to_heaters

# Without the hint, MySQL scans the table for a long list of ids and waits for the locks of unrelated rows.
_LOCK_STATES_QUERY = (
    select(DeviceState)
    .with_hint(DeviceState, "FORCE INDEX (PRIMARY)")
    .where(DeviceState.device_id.in_(bindparam("device_ids")))
    .order_by(DeviceState.device_id)
    .with_for_update()
    .execution_options(populate_existing=True)
)
_LOCK_AVAILABLE_STATES_QUERY = _LOCK_STATES_QUERY.with_for_update(skip_locked=True)


def lock_device_states(session: Session, device_ids: Collection[UUID]) -> Sequence[DeviceState]:
    if not device_ids:
        return []
    return session.scalars(_LOCK_STATES_QUERY, {"device_ids": list(device_ids)}).all()


def try_lock_device_states(session: Session, device_ids: set[UUID]) -> tuple[dict[UUID, DeviceState], set[UUID]]:
    """Lock without waiting. Return the locked states by id, and the ids that another transaction has locked."""
    states = session.scalars(_LOCK_AVAILABLE_STATES_QUERY, {"device_ids": list(device_ids)})
    states_by_device_id = {state.device_id: state for state in states}
    missing_ids = device_ids - states_by_device_id.keys()
    if not missing_ids:
        return states_by_device_id, set()
    contended_ids = session.scalars(select(DeviceState.device_id).where(DeviceState.device_id.in_(missing_ids)))
    return states_by_device_id, set(contended_ids)


def lock_owned_device_state(session: Session, owner_id: UUID, device_id: UUID) -> DeviceState:
    states = lock_device_states(session, [device_id])
    if not states or states[0].owner_id != owner_id:
        raise NotFoundError
    return states[0]


def save_device_states(session: Session, states: Sequence[DeviceState]) -> None:
    """Raise the version of locked `states`, write them, and publish a `state` event for each."""
    for state in states:
        state.version += 1
        last_seen = state.last_seen.isoformat() if state.last_seen else None
        event = {"deviceId": str(state.device_id), "tempC": state.temp_c, "ts": last_seen, **build_status(state)}
        publish_to_account(session, state.owner_id, "state", event)
    save_in_bulk(session, states)


def build_status(state: DeviceState) -> dict[str, Any]:
    """Return the fields of `schemas.DeviceStatus`, in wire format."""
    values = state.get_current_values()
    del values["tempC"]
    return values | {
        "online": state.online,
        "individual": state.inherited_values is not None and is_individual(values, state.inherited_values),
        "hasPendingFields": bool(state.pending_commands),
        "version": state.version,
    }


def publish_to_devices(session: Session, event: str, deliveries: Sequence[tuple[Collection[UUID], Payload]]) -> None:
    """Send each payload of `deliveries` to those of its devices that are connected, after the commit."""
    # The lock makes a concurrent connection wait, so that it reads what this transaction writes.
    states = lock_device_states(session, [device_id for device_ids, _ in deliveries for device_id in device_ids])
    connection_ids = {state.device_id: state.connection_id for state in states if state.connection_id}
    for device_ids, payload in deliveries:
        recipients = [connection_ids[device_id] for device_id in device_ids if device_id in connection_ids]
        publish_to_heaters(session, recipients, event, payload)


def disconnect_heater(session: Session, state: DeviceState) -> None:
    """Mark the locked `state` offline, and close its socket after the commit."""
    if state.connection_id:
        close_heater_socket(session, state.connection_id)
    state.connection_id = None
    state.online = False
