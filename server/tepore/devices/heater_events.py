"""Applies a batch of heater events in order, in one transaction."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tepore.commands.dispatch import resend_pending_commands
from tepore.commands.pending import is_resend_due, remove_command
from tepore.commands.schemas import HeaterAck
from tepore.commands.settlement import settle_acknowledged_command
from tepore.devices.device_state import DeviceState
from tepore.devices.models import Device
from tepore.devices.schemas import HeaterState
from tepore.devices.states import disconnect_heater, save_device_states, try_lock_device_states
from tepore.realtime.events import close_heater_socket
from tepore.schedules.delivery import deliver_schedules


@dataclass(frozen=True)
class Connected:
    token_hash: str


class Disconnected:
    pass


@dataclass(frozen=True)
class HeaterEvent:
    device_id: UUID
    connection_id: str
    message: Connected | Disconnected | HeaterState | HeaterAck


def process_heater_events(session: Session, events: Sequence[HeaterEvent], now: datetime) -> list[HeaterEvent]:
    """Apply `events`, and return those that must be retried because another transaction has locked their device.

    Waiting for that lock would let one account's long transaction delay the heaters of every other account.
    """
    states, contended_ids = try_lock_device_states(session, {event.device_id for event in events})
    contended_events, available_events = partition_events(events, contended_ids)
    _apply_events(session, available_events, states, now)
    return contended_events


def partition_events(
    events: Sequence[HeaterEvent], device_ids: set[UUID]
) -> tuple[list[HeaterEvent], list[HeaterEvent]]:
    """Return the events of `device_ids`, and the others."""
    return (
        [event for event in events if event.device_id in device_ids],
        [event for event in events if event.device_id not in device_ids],
    )


def _apply_events(session: Session, events: list[HeaterEvent], states: dict[UUID, DeviceState], now: datetime) -> None:
    valid_token_hashes = _find_valid_token_hashes(session, events)
    changed_states: dict[UUID, DeviceState] = {}
    connected_device_ids: list[UUID] = []
    awaited_acks: list[tuple[UUID, HeaterAck]] = []

    for event in events:
        state = states.get(event.device_id)
        if state is None or not _is_from_current_connection(event, state, valid_token_hashes):
            close_heater_socket(session, event.connection_id)
            continue
        changed_states[state.device_id] = state
        match event.message:
            case Connected():
                _record_connection(session, state, event.connection_id, now)
                connected_device_ids.append(state.device_id)
            case Disconnected():
                state.connection_id = None
                state.online = False
            case HeaterState() as report:
                _record_report(state, report, now)
                # This recovers a command whose process stopped between the commit and the emit.
                if is_resend_due(state.pending_commands, now):
                    resend_pending_commands(session, state, event.connection_id, now)
            case HeaterAck() as ack:
                if _is_awaited_by_phone(state, ack.command_id):
                    awaited_acks.append((state.owner_id, ack))
                state.pending_commands = remove_command(state.pending_commands, ack.command_id, was_applied=ack.ok)

    # States are published first, so a phone has the result of a command when its ack arrives.
    save_device_states(session, list(changed_states.values()))
    for owner_id, ack in awaited_acks:
        settle_acknowledged_command(session, owner_id, ack)
    if connected_device_ids:
        deliver_schedules(session, connected_device_ids)


def _find_valid_token_hashes(session: Session, events: Sequence[HeaterEvent]) -> set[str]:
    """Check tokens again under the lock, because one may have been revoked since its handshake."""
    token_hashes = [event.message.token_hash for event in events if isinstance(event.message, Connected)]
    if not token_hashes:
        return set()
    return set(session.scalars(select(Device.token_hash).where(Device.token_hash.in_(token_hashes))))


def _is_from_current_connection(event: HeaterEvent, state: DeviceState, valid_token_hashes: set[str]) -> bool:
    if isinstance(event.message, Connected):
        return event.message.token_hash in valid_token_hashes
    return event.connection_id == state.connection_id


def _record_connection(session: Session, state: DeviceState, connection_id: str, now: datetime) -> None:
    # The ids are equal when a batch is retried after a commit whose confirmation was lost.
    if state.connection_id != connection_id:
        disconnect_heater(session, state)
    state.connection_id = connection_id
    state.online = True
    state.last_seen = now
    resend_pending_commands(session, state, connection_id, now)


def _record_report(state: DeviceState, report: HeaterState, now: datetime) -> None:
    values = report.dump_values()
    values.setdefault("heatingState", "heating" if report.power_w > 0 else "idle")
    # A null floorProbe marks a model without a probe, which a report cannot change.
    if state.reported_values["floorProbe"] is None or report.floor_probe is None:
        values.pop("floorProbe", None)
    state.reported_values = state.reported_values | values
    state.online = True
    state.last_seen = now


def _is_awaited_by_phone(state: DeviceState, command_id: str) -> bool:
    return any(command.id == command_id and command.expires_at for command in state.pending_commands)
