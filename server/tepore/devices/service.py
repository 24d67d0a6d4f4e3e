from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from tepore.clock import get_utc_now
from tepore.commands.dispatch import dispatch_command
from tepore.commands.heating_settings import SettingValues
from tepore.commands.rules import clear_ended_periods
from tepore.commands.schemas import generate_command_id
from tepore.devices.device_state import DeviceState
from tepore.devices.errors import DeviceLimitReachedError
from tepore.devices.models import Device
from tepore.devices.schemas import DeviceUpdate
from tepore.devices.states import disconnect_heater, lock_device_states, save_device_states
from tepore.errors import NotFoundError
from tepore.installations.models import Installation
from tepore.installations.queries import get_owned_installation
from tepore.realtime.events import Resource, publish_resource_changed
from tepore.schedules.delivery import redeliver_schedules
from tepore.zones.models import Zone
from tepore.zones.queries import get_owned_zone

MAX_DEVICES_PER_INSTALLATION = 5000


def update_device(session: Session, device: Device, changes: DeviceUpdate) -> None:
    previous_installation_id = device.installation_id
    installation, zone = _resolve_destination(session, device, changes)
    if (device.installation_id, device.zone_id) == (installation and installation.id, zone and zone.id):
        # This raises `version`, so that a phone never replaces the result with an older response.
        save_device_states(session, lock_device_states(session, [device.id]))
    else:
        move_device(session, device, installation, zone)
    if "name" in changes.model_fields_set:
        device.name = changes.name
    for installation_id in {previous_installation_id, device.installation_id}:
        publish_resource_changed(session, device.owner_id, Resource.DEVICES, installation_id)


def move_device(session: Session, device: Device, installation: Installation | None, zone: Zone | None) -> None:
    """Assign `device`, and send it the settings and the schedule of the zone or installation that it enters."""
    [state] = lock_device_states(session, [device.id])
    values: SettingValues = {}
    if installation and installation.id != device.installation_id:
        validate_device_capacity(session, installation.id)
        values |= installation.get_inheritable_values() | _get_holiday_change(state, installation)
    if zone:
        values |= zone.get_inheritable_values()
        values |= {field: True for field, is_enabled in zone.get_switch_values().items() if is_enabled}

    with redeliver_schedules(session, device.owner_id, Device.id == device.id):
        device.installation_id = installation.id if installation else None
        device.zone_id = zone.id if zone else None

    group = zone or installation
    state.inherited_values = group.get_inheritable_values() if group else None
    if values:
        dispatch_command(session, generate_command_id(), {state: values})
    else:
        save_device_states(session, [state])


def delete_device(session: Session, device: Device) -> None:
    """Delete `device`, which revokes its token."""
    [state] = lock_device_states(session, [device.id])
    disconnect_heater(session, state)
    session.delete(device)
    publish_device_list_changed(session, device)


def publish_device_list_changed(session: Session, device: Device) -> None:
    """Announce that `device` was added or deleted, which also changes the `deviceId` of its warranty."""
    for resource in (Resource.DEVICES, Resource.WARRANTIES):
        publish_resource_changed(session, device.owner_id, resource, device.installation_id)


def set_inherited_values(session: Session, device_filter: ColumnElement[bool], values: SettingValues | None) -> None:
    """Change what the devices matching `device_filter` are compared with, without changing their settings."""
    states = lock_device_states(session, session.scalars(select(Device.id).where(device_filter)).all())
    for state in states:
        state.inherited_values = values
    save_device_states(session, states)


def validate_device_capacity(session: Session, installation_id: UUID) -> None:
    device_count = session.scalars(select(func.count()).where(Device.installation_id == installation_id)).one()
    if device_count >= MAX_DEVICES_PER_INSTALLATION:
        raise DeviceLimitReachedError(limit=MAX_DEVICES_PER_INSTALLATION)


def _resolve_destination(
    session: Session, device: Device, changes: DeviceUpdate
) -> tuple[Installation | None, Zone | None]:
    """A zone implies its installation, and a different installation alone implies no zone."""
    fields = changes.model_fields_set
    installation_id = changes.installation_id if "installation_id" in fields else device.installation_id
    default_zone_id = device.zone_id if installation_id == device.installation_id else None
    zone_id = changes.zone_id if "zone_id" in fields else default_zone_id

    zone = get_owned_zone(session, device.owner_id, zone_id) if zone_id else None
    if zone:
        if "installation_id" in fields and zone.installation_id != installation_id:
            raise NotFoundError
        installation_id = zone.installation_id
    installation = get_owned_installation(session, device.owner_id, installation_id) if installation_id else None
    return installation, zone


def _get_holiday_change(state: DeviceState, installation: Installation) -> SettingValues:
    change = clear_ended_periods({"holiday": installation.holiday}, get_utc_now())
    return {} if change["holiday"] == state.get_current_values()["holiday"] else change
