"""Splits the total of a zone or an installation into parts that add up to it."""

from collections import defaultdict
from collections.abc import Mapping
from typing import NamedTuple
from uuid import UUID

from tepore.statistics.schemas import RankingEntry
from tepore.statistics.scope import Scope, SeriesSummary
from tepore.statistics.totals import Total
from tepore.targets import TargetType
from tepore.zones.models import Zone
from tepore.zones.tree import ZoneTree


class RankingKey(NamedTuple):
    target_type: TargetType | None
    target_id: UUID | None
    name: str | None


UNASSIGNED_OR_REMOVED = RankingKey(None, None, None)


def rank_next_level(scope: Scope, series_totals: Mapping[int, Total]) -> list[RankingEntry]:
    """Rank the zones directly below the target, each including its sub-zones, and the target's own devices."""
    tree = ZoneTree(scope.sub_zones)
    ranked_zones = {
        subtree_zone.id: zone
        for zone in tree.list_children(scope.zone_id)
        for subtree_zone in tree.list_subtree(zone.id)
    }
    return _build_ranking(scope, series_totals, ranked_zones)


def rank_all_levels(scope: Scope, series_totals: Mapping[int, Total]) -> list[RankingEntry]:
    """Rank every zone below the target by its own devices only, which compares rooms across floors."""
    return _build_ranking(scope, series_totals, {zone.id: zone for zone in scope.sub_zones})


def _build_ranking(
    scope: Scope, series_totals: Mapping[int, Total], ranked_zones: Mapping[UUID, Zone]
) -> list[RankingEntry]:
    """Count each series in exactly one entry. `ranked_zones` maps a zone id to the zone whose entry includes it."""

    def get_key(series: SeriesSummary) -> RankingKey:
        if series.zone_id is None:
            return UNASSIGNED_OR_REMOVED
        if zone := ranked_zones.get(series.zone_id):
            return RankingKey(TargetType.ZONE, zone.id, zone.name)
        if series.device_id is None:
            return UNASSIGNED_OR_REMOVED
        return RankingKey(TargetType.DEVICE, series.device_id, series.device_name)

    totals: defaultdict[RankingKey, Total] = defaultdict(Total)
    for series in scope.series:
        if series.id in series_totals:
            totals[get_key(series)] += series_totals[series.id]

    entries = [
        RankingEntry(**key._asdict(), kwh=total.kwh, avg_temp_c=total.avg_temp_c, cost=scope.estimate_cost(total))
        for key, total in totals.items()
    ]
    return sorted(entries, key=lambda entry: (entry.target_id is not None, entry.kwh), reverse=True)
