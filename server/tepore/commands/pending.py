"""Pure operations on the ordered list of commands that one heater has not acknowledged."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta

from tepore.commands.heating_settings import SettingValues

RESEND_INTERVAL = timedelta(seconds=15)


@dataclass(slots=True)
class PendingCommand:
    """A device command, or without `expires_at` a durable one."""

    id: str
    values: SettingValues
    sent_at: datetime
    expires_at: datetime | None


def merge_values(commands: list[PendingCommand]) -> SettingValues:
    return {field: value for command in commands for field, value in command.values.items()}


def append_command(commands: list[PendingCommand], command: PendingCommand) -> list[PendingCommand]:
    """Append `command`. A durable one supersedes the same fields of earlier durable ones, which bounds the list."""
    if command.expires_at is not None:
        return [*commands, command]
    values = command.values
    if "hotelMode" in values:
        # A pending setpoint may be valid only after the hotelMode that this command supersedes, so it moves with it.
        durable_values = merge_values([earlier for earlier in commands if earlier.expires_at is None])
        if "hotelMode" in durable_values:
            values = {field: durable_values[field] for field in durable_values.keys() & {"setpointC", "boost"}} | values
    earlier_commands = [earlier if earlier.expires_at else _remove_fields(earlier, values) for earlier in commands]
    return [*_drop_empty_durable_commands(earlier_commands), replace(command, values=values)]


def remove_command(commands: list[PendingCommand], command_id: str, *, was_applied: bool) -> list[PendingCommand]:
    """Remove the command `command_id`. If the heater applied it, its fields supersede those of earlier commands."""
    for index, command in enumerate(commands):
        if command.id == command_id:
            applied_values = command.values if was_applied else {}
            earlier_commands = [_remove_fields(earlier, applied_values) for earlier in commands[:index]]
            return _drop_empty_durable_commands(earlier_commands) + commands[index + 1 :]
    return commands


def is_expired(command: PendingCommand, now: datetime) -> bool:
    return command.expires_at is not None and command.expires_at <= now


def is_resend_due(commands: list[PendingCommand], now: datetime) -> bool:
    return any(now - command.sent_at >= RESEND_INTERVAL for command in commands)


def _remove_fields(command: PendingCommand, values: SettingValues) -> PendingCommand:
    return replace(command, values={field: value for field, value in command.values.items() if field not in values})


def _drop_empty_durable_commands(commands: list[PendingCommand]) -> list[PendingCommand]:
    """A device command stays even without fields, because a phone waits for its ack."""
    return [command for command in commands if command.values or command.expires_at]
