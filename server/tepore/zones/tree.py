from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from tepore.zones.models import Zone


class ZoneTree:
    """An in-memory index of zones by id and by parent. A zone id of None stands for the installation."""

    def __init__(self, zones: Iterable[Zone]) -> None:
        self.zones_by_id = {zone.id: zone for zone in zones}
        self._children_by_parent_id: dict[UUID | None, list[Zone]] = defaultdict(list)
        for zone in self.zones_by_id.values():
            self._children_by_parent_id[zone.parent_zone_id].append(zone)

    def list_children(self, zone_id: UUID | None) -> list[Zone]:
        return self._children_by_parent_id[zone_id]

    def list_descendants(self, zone_id: UUID | None) -> list[Zone]:
        """Return every zone below `zone_id`, parents before their children."""
        return [zone for child in self.list_children(zone_id) for zone in self.list_subtree(child.id)]

    def list_subtree(self, zone_id: UUID) -> list[Zone]:
        """Return the zone `zone_id`, then its descendants."""
        return [self.zones_by_id[zone_id], *self.list_descendants(zone_id)]

    def list_path(self, zone_id: UUID | None) -> list[Zone]:
        """Return the zone `zone_id`, then its ancestors from the nearest."""
        if zone_id is None:
            return []
        zone = self.zones_by_id[zone_id]
        return [zone, *self.list_path(zone.parent_zone_id)]

    def get_height(self, zone_id: UUID) -> int:
        """Return the number of levels in the subtree of `zone_id`: 1 for a zone without children."""
        return 1 + max((self.get_height(child.id) for child in self.list_children(zone_id)), default=0)
