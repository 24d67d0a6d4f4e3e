"""Records the outcome of a command once, and publishes its ack."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select, tuple_
from sqlalchemy.orm import Session

from tepore.commands.errors import (
    DeviceRefusedError,
    DeviceTimeoutError,
    FloorProbeUnsupportedError,
    SetpointOutOfRangeError,
)
from tepore.commands.models import Command
from tepore.commands.pending import remove_command
from tepore.commands.rules import HOTEL_MAX_SETPOINT_C, HOTEL_MIN_SETPOINT_C
from tepore.commands.schemas import HeaterAck
from tepore.devices.states import lock_device_states, save_device_states
from tepore.errors import ApiError
from tepore.realtime.events import publish_to_account

# The primary key of a command: (owner_id, id).
CommandKey = tuple[UUID, str]

_LOCK_COMMANDS_QUERY = (
    select(Command)
    .where(tuple_(Command.owner_id, Command.id).in_(bindparam("keys")))
    .order_by(Command.created_at)
    .with_for_update()
)


def publish_ack(session: Session, command: Command) -> None:
    outcome = {"ok": False, "error": command.error} if command.error else {"ok": True}
    publish_to_account(session, command.owner_id, "ack", {"commandId": command.id, **outcome})


def settle_command(session: Session, command: Command, error: ApiError | None) -> None:
    command.expires_at = None
    command.error = error.to_response().model_dump(mode="json") if error else None
    publish_ack(session, command)


def settle_acknowledged_commands(session: Session, acks: dict[CommandKey, HeaterAck]) -> None:
    for command in _lock_unsettled_commands(session, list(acks)):
        ack = acks[command.owner_id, command.id]
        settle_command(session, command, None if ack.ok else _convert_heater_error(ack.error))


def expire_commands(session: Session, now: datetime) -> None:
    """Fail the device commands whose timeout has elapsed at `now`, and drop their pending fields."""
    expired_commands = session.execute(
        select(Command.owner_id, Command.id, Command.device_id).where(Command.expires_at <= now)
    ).all()
    states = lock_device_states(session, [command.device_id for command in expired_commands])
    states_by_device_id = {state.device_id: state for state in states}
    for expired_command in expired_commands:
        if state := states_by_device_id.get(expired_command.device_id):
            state.pending_commands = remove_command(state.pending_commands, expired_command.id, was_applied=False)
    save_device_states(session, states)

    keys = [(command.owner_id, command.id) for command in expired_commands]
    for command in _lock_unsettled_commands(session, keys):
        settle_command(session, command, DeviceTimeoutError())


def _lock_unsettled_commands(session: Session, keys: list[CommandKey]) -> list[Command]:
    if not keys:
        return []
    commands = session.scalars(_LOCK_COMMANDS_QUERY, {"keys": keys})
    return [command for command in commands if command.expires_at is not None]


def _convert_heater_error(code: str | None) -> ApiError:
    if code == SetpointOutOfRangeError.code:
        return SetpointOutOfRangeError(min_c=HOTEL_MIN_SETPOINT_C, max_c=HOTEL_MAX_SETPOINT_C)
    if code == FloorProbeUnsupportedError.code:
        return FloorProbeUnsupportedError()
    return DeviceRefusedError()
