from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from tepore.accounts.locking import lock_account
from tepore.commands import propagation
from tepore.commands.dispatch import dispatch_command
from tepore.commands.errors import DeviceOfflineError, DeviceUnassignedError, FloorProbeUnsupportedError
from tepore.commands.models import Command
from tepore.commands.rules import validate_device_values, validate_periods
from tepore.commands.schemas import AppCommand, CommandSettings
from tepore.commands.settlement import publish_ack, settle_command
from tepore.devices.queries import get_owned_device
from tepore.devices.states import lock_owned_device_state
from tepore.errors import ApiError
from tepore.installations.queries import get_owned_installation
from tepore.zones.queries import get_owned_zone

DEVICE_COMMAND_TIMEOUT = timedelta(seconds=10)


def process_command(session: Session, owner_id: UUID, request: AppCommand, now: datetime) -> None:
    """Apply a phone's command at most once, and publish its ack as soon as the outcome is known."""
    lock_account(session, owner_id)
    if stored_command := session.get(Command, (owner_id, request.command_id)):
        if stored_command.expires_at is None:
            publish_ack(session, stored_command)
        return

    command = Command(owner_id=owner_id, id=request.command_id, device_id=request.device_id, created_at=now)
    try:
        validate_periods(request.set, now)
        if request.device_id:
            _send_device_command(session, command, request.device_id, request.set)
        else:
            _apply_group_command(session, owner_id, request)
            settle_command(session, command, None)
    except ApiError as error:
        # Every refusal precedes the first write, so there is nothing to roll back.
        settle_command(session, command, error)
    session.add(command)


def _send_device_command(session: Session, command: Command, device_id: UUID, settings: CommandSettings) -> None:
    state = lock_owned_device_state(session, command.owner_id, device_id)
    values = settings.dump_values()
    validate_device_values(values, state.get_current_values())
    if not state.online:
        raise DeviceOfflineError
    if settings.follow_zone:
        if state.inherited_values is None:
            raise DeviceUnassignedError
        values |= state.inherited_values

    if propagation.list_disabled_switches(values):
        device = get_owned_device(session, command.owner_id, device_id)
        if device.zone_id:
            propagation.clear_zone_switches(session, command.owner_id, device.zone_id, values)
    command.expires_at = command.created_at + DEVICE_COMMAND_TIMEOUT
    dispatch_command(session, command.id, {state: values}, command.expires_at)


def _apply_group_command(session: Session, owner_id: UUID, request: AppCommand) -> None:
    installation_id = request.installation_id
    if request.zone_id:
        installation_id = get_owned_zone(session, owner_id, request.zone_id).installation_id
    assert installation_id is not None
    installation = get_owned_installation(session, owner_id, installation_id)
    values = request.set.dump_values()
    if "floorProbe" in values:
        raise FloorProbeUnsupportedError
    propagation.propagate_values(session, installation, {request.zone_id: values}, request.command_id)
    if request.zone_id:
        propagation.clear_zone_switches(session, owner_id, request.zone_id, values)
