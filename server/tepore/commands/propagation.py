"""Copies settings down the hierarchy of installation, zones and devices."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tepore.bulk_update import update_rows
from tepore.commands.dispatch import dispatch_command
from tepore.commands.heating_settings import SettingValues
from tepore.commands.schemas import generate_command_id
from tepore.devices.models import Device
from tepore.devices.states import lock_device_states
from tepore.installations.models import Installation
from tepore.realtime.events import Resource, publish_resource_changed
from tepore.zones.models import Zone
from tepore.zones.queries import get_owned_zone, list_zones
from tepore.zones.tree import ZoneTree

# The key is a zone id, or None for the installation itself.
ValuesByGroupId = dict[UUID | None, SettingValues]


def apply_zone_settings(
    session: Session, installation: Installation, values_by_zone_id: dict[UUID, SettingValues]
) -> None:
    """Apply different values to several zones, as one command."""
    propagate_values(session, installation, dict(values_by_zone_id.items()), generate_command_id())


def propagate_values(session: Session, installation: Installation, targets: ValuesByGroupId, command_id: str) -> None:
    """Give each zone and device the values of the nearest group at or above it in `targets`.

    The statement count does not depend on the number of zones or devices. The caller holds the account lock.
    """
    if None in targets:
        installation.apply_values(targets[None])
        publish_resource_changed(session, installation.owner_id, Resource.INSTALLATIONS, installation.id)

    values_by_group_id = dict(targets)
    changed_zones = []
    for zone in ZoneTree(list_zones(session, installation.id)).list_descendants(None):
        if values := targets.get(zone.id) or values_by_group_id.get(zone.parent_zone_id):
            values_by_group_id[zone.id] = values
            zone.apply_values(values)
            changed_zones.append(zone)
    _save_zone_settings(session, changed_zones)
    publish_resource_changed(session, installation.owner_id, Resource.ZONES, installation.id)

    _dispatch_to_devices(session, installation, changed_zones, values_by_group_id, command_id)


def _save_zone_settings(session: Session, zones: list[Zone]) -> None:
    column_names = ("id", "mode", "setpoint_c", "lock_all", "hotel_all", "boost")
    update_rows(session, Zone, [{name: getattr(zone, name) for name in column_names} for zone in zones])
    # A flush would write each zone again.
    for zone in zones:
        session.expunge(zone)


def _dispatch_to_devices(
    session: Session,
    installation: Installation,
    zones: list[Zone],
    values_by_group_id: ValuesByGroupId,
    command_id: str,
) -> None:
    inherited_by_group_id: ValuesByGroupId = {zone.id: zone.get_inheritable_values() for zone in zones}
    inherited_by_group_id[None] = installation.get_inheritable_values()

    query = select(Device.id, Device.zone_id).where(Device.installation_id == installation.id)
    if None not in values_by_group_id:
        query = query.where(Device.zone_id.in_(values_by_group_id))
    group_id_by_device_id = {device.id: device.zone_id for device in session.execute(query)}

    values_by_state = {}
    for state in lock_device_states(session, group_id_by_device_id):
        group_id = group_id_by_device_id[state.device_id]
        state.inherited_values = inherited_by_group_id[group_id]
        values_by_state[state] = values_by_group_id[group_id]
    dispatch_command(session, command_id, values_by_state)


def list_disabled_switches(values: SettingValues) -> list[str]:
    """Return which of `lock` and `hotelMode` are switched off by `values`."""
    return [field for field in ("lock", "hotelMode") if values.get(field) is False]


def clear_zone_switches(session: Session, owner_id: UUID, zone_id: UUID, values: SettingValues) -> None:
    """Clear `lockAll` or `hotelAll` on a zone and its ancestors when `values` switch that setting off below them."""
    disabled_switches = list_disabled_switches(values)
    if not disabled_switches:
        return
    installation_id = get_owned_zone(session, owner_id, zone_id).installation_id
    for zone in ZoneTree(list_zones(session, installation_id)).list_path(zone_id):
        zone.apply_values(dict.fromkeys(disabled_switches, False))
    publish_resource_changed(session, owner_id, Resource.ZONES, installation_id)
