"""Records the outcome of a command once, and publishes its ack."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select, update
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
from tepore.realtime.events import Payload, publish_to_account

_SETTLE_STATEMENT = update(Command).where(
    Command.owner_id == bindparam("command_owner_id"),
    Command.id == bindparam("command_id"),
    Command.expires_at.is_not(None),
)


def settle_command(session: Session, owner_id: UUID, command_id: str, error: ApiError | None) -> None:
    """Store the outcome of a command and publish its ack, unless it is settled already."""
    error_body = error.to_response().model_dump(mode="json") if error else None
    parameters = {"command_owner_id": owner_id, "command_id": command_id, "expires_at": None, "error": error_body}
    if session.connection().execute(_SETTLE_STATEMENT, parameters).rowcount:
        _publish_ack(session, owner_id, command_id, error_body)


def settle_acknowledged_command(session: Session, owner_id: UUID, ack: HeaterAck) -> None:
    settle_command(session, owner_id, ack.command_id, None if ack.ok else _convert_heater_error(ack.error))


def republish_ack(session: Session, owner_id: UUID, command_id: str) -> None:
    """Publish the stored outcome of a command again, if it has one."""
    command = session.get(Command, (owner_id, command_id))
    if command and command.expires_at is None:
        _publish_ack(session, owner_id, command_id, command.error)


def expire_commands(session: Session, now: datetime) -> None:
    """Fail the device commands whose timeout has elapsed at `now`, and drop their pending fields."""
    query = select(Command.owner_id, Command.id, Command.device_id).where(Command.expires_at <= now)
    commands = session.execute(query.order_by(Command.expires_at)).all()
    states = lock_device_states(session, [command.device_id for command in commands])
    states_by_device_id = {state.device_id: state for state in states}
    for command in commands:
        if state := states_by_device_id.get(command.device_id):
            state.pending_commands = remove_command(state.pending_commands, command.id, was_applied=False)
    save_device_states(session, states)
    for command in commands:
        settle_command(session, command.owner_id, command.id, DeviceTimeoutError())


def _publish_ack(session: Session, owner_id: UUID, command_id: str, error_body: Payload | None) -> None:
    outcome = {"ok": False, "error": error_body} if error_body else {"ok": True}
    publish_to_account(session, owner_id, "ack", {"commandId": command_id, **outcome})


def _convert_heater_error(code: str | None) -> ApiError:
    if code == SetpointOutOfRangeError.code:
        return SetpointOutOfRangeError(min_c=HOTEL_MIN_SETPOINT_C, max_c=HOTEL_MAX_SETPOINT_C)
    if code == FloorProbeUnsupportedError.code:
        return FloorProbeUnsupportedError()
    return DeviceRefusedError()
