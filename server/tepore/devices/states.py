"""Locks, saves and publishes device states, thousands of them in one statement.

The session does not track a state: each lock returns a new copy, and only `save_device_states` stores a change.
"""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, insert, select
from sqlalchemy.orm import Session

from tepore.bulk_update import update_rows
from tepore.devices.device_state import DeviceState
from tepore.devices.models import DeviceStateRow
from tepore.errors import NotFoundError
from tepore.realtime.events import Payload, close_heater_socket, publish_to_account, publish_to_heaters

# Without the hint, MySQL scans the table for a long list of ids and waits for the locks of unrelated rows.
_LOCK_STATES_QUERY = (
    select(DeviceStateRow.state)
    .with_hint(DeviceStateRow, "FORCE INDEX (PRIMARY)")
    .where(DeviceStateRow.device_id.in_(bindparam("device_ids")))
    .order_by(DeviceStateRow.device_id)
    .with_for_update()
)
_LOCK_AVAILABLE_STATES_QUERY = _LOCK_STATES_QUERY.with_for_update(skip_locked=True)


def lock_device_states(session: Session, device_ids: Collection[UUID]) -> Sequence[DeviceState]:
    if not device_ids:
        return []
    return session.connection().scalars(_LOCK_STATES_QUERY, {"device_ids": list(device_ids)}).all()


def try_lock_device_states(session: Session, device_ids: set[UUID]) -> tuple[dict[UUID, DeviceState], set[UUID]]:
    """Lock without waiting. Return the locked states by id, and the ids that another transaction has locked."""
    states = session.connection().scalars(_LOCK_AVAILABLE_STATES_QUERY, {"device_ids": list(device_ids)}).all()
    states_by_device_id = {state.device_id: state for state in states}
    if len(states) == len(device_ids):
        return states_by_device_id, set()
    missing_ids = device_ids - states_by_device_id.keys()
    contended_ids = session.scalars(select(DeviceStateRow.device_id).where(DeviceStateRow.device_id.in_(missing_ids)))
    return states_by_device_id, set(contended_ids)


def lock_owned_device_state(session: Session, owner_id: UUID, device_id: UUID) -> DeviceState:
    states = lock_device_states(session, [device_id])
    if not states or states[0].owner_id != owner_id:
        raise NotFoundError
    return states[0]


def insert_device_states(session: Session, states: Sequence[DeviceState]) -> None:
    session.execute(insert(DeviceStateRow), [_build_row(state) for state in states])


def save_device_states(session: Session, states: Sequence[DeviceState]) -> None:
    """Raise the version of locked `states`, write them, and publish a `state` event for each."""
    for state in states:
        state.version += 1
        last_seen = state.last_seen.isoformat() if state.last_seen else None
        event = {"deviceId": str(state.device_id), "tempC": state.temp_c, "ts": last_seen, **state.build_status()}
        publish_to_account(session, state.owner_id, "state", event)
    update_rows(session, DeviceStateRow, [_build_row(state) for state in states])


def _build_row(state: DeviceState) -> dict[str, Any]:
    return {
        "device_id": state.device_id,
        "state": state,
        "online": state.online,
        "last_seen": state.last_seen,
        "temp_c": state.temp_c,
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
