from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from tepore.commands.propagation import clear_zone_switches
from tepore.devices.models import Device
from tepore.devices.service import set_inherited_values
from tepore.errors import NotFoundError
from tepore.installations.models import Installation
from tepore.installations.queries import get_owned_installation
from tepore.names import fold_name
from tepore.realtime.events import Resource, publish_resource_changed
from tepore.schedules.delivery import redeliver_schedules
from tepore.schemas import OMITTED
from tepore.zones.errors import (
    ZoneCycleError,
    ZoneHasSubZonesError,
    ZoneLimitReachedError,
    ZoneNameTakenError,
    ZoneTooDeepError,
)
from tepore.zones.models import Zone
from tepore.zones.queries import list_zones
from tepore.zones.schemas import ZoneUpdate
from tepore.zones.tree import ZoneTree

MAX_ZONE_DEPTH = 5
MAX_ZONES_PER_INSTALLATION = 2000


def create_zones(
    session: Session, installation: Installation, parent_zone_id: UUID | None, names: list[str]
) -> list[Zone]:
    """Create a zone for each of `names`, with the settings of its parent, or none if any is refused."""
    tree = ZoneTree(list_zones(session, installation.id))
    _validate_parent(tree, parent_zone_id, subtree_height=1)
    if len(tree.zones_by_id) + len(names) > MAX_ZONES_PER_INSTALLATION:
        raise ZoneLimitReachedError(limit=MAX_ZONES_PER_INSTALLATION)
    _validate_unique_names(names, tree.zones_by_id.values())

    parent = tree.zones_by_id[parent_zone_id] if parent_zone_id else None
    zones = [
        Zone(
            installation_id=installation.id,
            parent_zone_id=parent_zone_id,
            name=name,
            name_key=fold_name(name),
            mode=parent.mode if parent else installation.global_mode,
            setpoint_c=(parent or installation).setpoint_c,
            lock_all=parent.lock_all if parent else False,
            hotel_all=parent.hotel_all if parent else False,
        )
        for name in names
    ]
    session.add_all(zones)
    session.flush()
    publish_resource_changed(session, installation.owner_id, Resource.ZONES, installation.id)
    return zones


def update_zone(session: Session, owner_id: UUID, zone: Zone, changes: ZoneUpdate) -> None:
    if changes.installation_id not in (OMITTED, zone.installation_id):
        raise NotFoundError
    zones = list_zones(session, zone.installation_id)
    if "name" in changes.model_fields_set:
        _validate_unique_names([changes.name], [other_zone for other_zone in zones if other_zone is not zone])
        zone.name = changes.name
        zone.name_key = fold_name(changes.name)
    if "parent_zone_id" in changes.model_fields_set and changes.parent_zone_id != zone.parent_zone_id:
        _move_zone(session, owner_id, ZoneTree(zones), zone, changes.parent_zone_id)
    publish_resource_changed(session, owner_id, Resource.ZONES, zone.installation_id)


def delete_zone(session: Session, owner_id: UUID, zone: Zone) -> None:
    """Delete `zone`. The foreign key unassigns its devices, which keep their settings."""
    if ZoneTree(list_zones(session, zone.installation_id)).list_children(zone.id):
        raise ZoneHasSubZonesError
    installation = get_owned_installation(session, owner_id, zone.installation_id)
    with redeliver_schedules(session, owner_id, Device.installation_id == installation.id):
        set_inherited_values(session, Device.zone_id == zone.id, installation.get_inheritable_values())
        session.delete(zone)
    for resource in (Resource.ZONES, Resource.DEVICES, Resource.ENVIRONMENTS):
        publish_resource_changed(session, owner_id, resource, installation.id)


def _move_zone(session: Session, owner_id: UUID, tree: ZoneTree, zone: Zone, parent_zone_id: UUID | None) -> None:
    if any(subtree_zone.id == parent_zone_id for subtree_zone in tree.list_subtree(zone.id)):
        raise ZoneCycleError
    _validate_parent(tree, parent_zone_id, tree.get_height(zone.id))
    with redeliver_schedules(session, owner_id, Device.installation_id == zone.installation_id):
        zone.parent_zone_id = parent_zone_id
    if parent_zone_id:
        clear_zone_switches(session, owner_id, parent_zone_id, zone.get_switch_values())


def _validate_parent(tree: ZoneTree, parent_zone_id: UUID | None, subtree_height: int) -> None:
    if parent_zone_id and parent_zone_id not in tree.zones_by_id:
        raise NotFoundError
    if len(tree.list_path(parent_zone_id)) + subtree_height > MAX_ZONE_DEPTH:
        raise ZoneTooDeepError(max_depth=MAX_ZONE_DEPTH)


def _validate_unique_names(names: list[str], existing_zones: Iterable[Zone]) -> None:
    name_keys = {zone.name_key for zone in existing_zones}
    for name in names:
        if fold_name(name) in name_keys:
            raise ZoneNameTakenError(name=name)
        name_keys.add(fold_name(name))
