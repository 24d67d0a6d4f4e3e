from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.orm import Session

from tepore.accounts.locking import lock_account
from tepore.commands import propagation
from tepore.commands.dispatch import dispatch_command
from tepore.commands.errors import DeviceOfflineError, DeviceUnassignedError, FloorProbeUnsupportedError
from tepore.commands.models import Command
from tepore.commands.rules import validate_device_values, validate_periods
from tepore.commands.schemas import AppCommand
from tepore.commands.settlement import republish_ack, settle_command
from tepore.devices.device_state import DeviceState
from tepore.devices.queries import get_owned_device
from tepore.devices.states import lock_owned_device_state
from tepore.errors import ApiError, ServiceUnavailableError
from tepore.installations.queries import get_owned_installation
from tepore.zones.queries import get_owned_zone

DEVICE_COMMAND_TIMEOUT = timedelta(seconds=10)

_INSERT_UNLESS_STORED = insert(Command).prefix_with("IGNORE")


def process_command(session: Session, owner_id: UUID, request: AppCommand, now: datetime) -> None:
    """Apply a phone's command at most once, and publish its ack as soon as the outcome is known."""
    lock_account(session, owner_id)
    if not _insert_command(session, owner_id, request, now):
        republish_ack(session, owner_id, request.command_id)
        return
    if request.previous_command_id and session.get(Command, (owner_id, request.previous_command_id)) is None:
        # An outage refused the previous command. Applying this one first would reverse their order.
        raise ServiceUnavailableError

    try:
        validate_periods(request.set, now)
        if request.device_id:
            state = lock_owned_device_state(session, owner_id, request.device_id)
            _send_device_command(session, state, request, now)
        else:
            _apply_group_command(session, owner_id, request)
            settle_command(session, owner_id, request.command_id, None)
    except ApiError as error:
        # Every refusal precedes the first change of a setting, so there is nothing to roll back.
        settle_command(session, owner_id, request.command_id, error)


def _insert_command(session: Session, owner_id: UUID, request: AppCommand, now: datetime) -> bool:
    """Store `request` as an unsettled command, and return whether its id is new."""
    row = {
        "owner_id": owner_id,
        "id": request.command_id,
        "device_id": request.device_id,
        "created_at": now,
        "expires_at": now + DEVICE_COMMAND_TIMEOUT,
    }
    return session.connection().execute(_INSERT_UNLESS_STORED, row).rowcount == 1


def _send_device_command(session: Session, state: DeviceState, request: AppCommand, now: datetime) -> None:
    values = request.set.dump_values()
    validate_device_values(values, state.get_current_values())
    if not state.online:
        raise DeviceOfflineError
    if request.set.follow_zone:
        if state.inherited_values is None:
            raise DeviceUnassignedError
        values |= state.inherited_values

    if propagation.list_disabled_switches(values):
        device = get_owned_device(session, state.owner_id, state.device_id)
        if device.zone_id:
            propagation.clear_zone_switches(session, state.owner_id, device.zone_id, values)
    dispatch_command(session, request.command_id, {state: values}, now + DEVICE_COMMAND_TIMEOUT)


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
