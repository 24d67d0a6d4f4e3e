"""The write path to heaters: every change of a device's settings ends in `dispatch_command`."""

from collections import defaultdict
from datetime import datetime

from pydantic_core import from_json, to_json
from sqlalchemy.orm import Session

from tepore.clock import get_utc_now
from tepore.commands.heating_settings import SettingValues
from tepore.commands.pending import PendingCommand, append_command, is_expired
from tepore.commands.rules import adapt_values, clear_ended_periods
from tepore.devices.device_state import DeviceState
from tepore.devices.states import save_device_states
from tepore.realtime.events import publish_to_heaters


def dispatch_command(
    session: Session,
    command_id: str,
    values_by_state: dict[DeviceState, SettingValues],
    expires_at: datetime | None = None,
) -> None:
    """Record values as pending on locked device states, and send them to the connected heaters after the commit.

    Without `expires_at`, the values stay pending until the heater acknowledges them.
    """
    sent_at = get_utc_now()
    connection_ids_by_values_json = defaultdict(list)
    for state, values in values_by_state.items():
        command = PendingCommand(command_id, adapt_values(values, state.get_current_values()), sent_at, expires_at)
        state.pending_commands = append_command(state.pending_commands, command)
        if state.connection_id:
            connection_ids_by_values_json[to_json(command.values)].append(state.connection_id)

    for values_json, connection_ids in connection_ids_by_values_json.items():
        payload = {"commandId": command_id, "set": from_json(values_json)}
        publish_to_heaters(session, connection_ids, "command", payload)
    save_device_states(session, list(values_by_state))


def resend_pending_commands(session: Session, state: DeviceState, connection_id: str, now: datetime) -> None:
    """Send the pending commands of `state` again, in order and under their original ids."""
    for command in state.pending_commands:
        if command.values and not is_expired(command, now):
            payload = {"commandId": command.id, "set": clear_ended_periods(command.values, now)}
            publish_to_heaters(session, [connection_id], "command", payload)
        command.sent_at = now
