"""Resolves the target of a statistics request to its energy series."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from tepore.devices.models import Device
from tepore.devices.queries import get_owned_device
from tepore.installations.models import Installation
from tepore.installations.queries import get_owned_installation
from tepore.statistics.models import EnergySeries
from tepore.statistics.totals import Total
from tepore.targets import TargetType
from tepore.zones.models import Zone
from tepore.zones.queries import get_owned_zone, list_zones
from tepore.zones.tree import ZoneTree


@dataclass(frozen=True)
class SeriesSummary:
    id: int
    rollup_time_zone: str
    zone_id: UUID | None
    device_id: UUID | None
    device_name: str | None


@dataclass(frozen=True)
class Scope:
    """What a target covers. `zone_id` is set for a zone target; `sub_zones` are all the zones below the target."""

    target_type: TargetType
    series: Sequence[SeriesSummary]
    time_zone: ZoneInfo
    installation: Installation | None
    zone_id: UUID | None = None
    sub_zones: Sequence[Zone] = ()

    @property
    def series_ids(self) -> list[int]:
        return [series.id for series in self.series]

    @property
    def is_rollup_current(self) -> bool:
        return all(series.rollup_time_zone == self.time_zone.key for series in self.series)

    def estimate_cost(self, total: Total) -> float | None:
        if self.installation is None or self.installation.price_per_kwh is None or total.kwh is None:
            return None
        return round(total.kwh * self.installation.price_per_kwh, 4)


def load_scope(session: Session, owner_id: UUID, target_type: TargetType, target_id: UUID) -> Scope:
    match target_type:
        case TargetType.INSTALLATION:
            return _load_installation_scope(session, get_owned_installation(session, owner_id, target_id))
        case TargetType.ZONE:
            return _load_zone_scope(session, get_owned_zone(session, owner_id, target_id))
        case TargetType.DEVICE:
            return _load_device_scope(session, get_owned_device(session, owner_id, target_id))


def _load_installation_scope(session: Session, installation: Installation) -> Scope:
    series = _list_series(session, EnergySeries.installation_id == installation.id)
    zones = list_zones(session, installation.id)
    return Scope(TargetType.INSTALLATION, series, ZoneInfo(installation.time_zone), installation, sub_zones=zones)


def _load_zone_scope(session: Session, zone: Zone) -> Scope:
    installation = session.get_one(Installation, zone.installation_id)
    sub_zones = ZoneTree(list_zones(session, installation.id)).list_descendants(zone.id)
    series = _list_series(session, EnergySeries.zone_id.in_([zone.id, *(sub_zone.id for sub_zone in sub_zones)]))
    return Scope(TargetType.ZONE, series, ZoneInfo(installation.time_zone), installation, zone.id, sub_zones)


def _load_device_scope(session: Session, device: Device) -> Scope:
    installation = session.get(Installation, device.installation_id) if device.installation_id else None
    series = _list_series(session, EnergySeries.device_id == device.id)
    return Scope(TargetType.DEVICE, series, ZoneInfo(get_device_time_zone(session, device)), installation)


def get_device_time_zone(session: Session, device: Device) -> str:
    """Get the time zone of the device's installation or, without one, of its latest series."""
    if device.installation_id:
        return session.get_one(Installation, device.installation_id).time_zone
    statement = select(EnergySeries.rollup_time_zone).filter_by(device_id=device.id).order_by(EnergySeries.id.desc())
    return session.scalar(statement) or "UTC"


def _list_series(session: Session, condition: ColumnElement[bool]) -> list[SeriesSummary]:
    statement = (
        select(EnergySeries.id, EnergySeries.rollup_time_zone, EnergySeries.zone_id, Device.id, Device.name)
        .outerjoin_from(EnergySeries, Device)
        .where(condition)
        .order_by(EnergySeries.id)
    )
    return [SeriesSummary(*row) for row in session.execute(statement)]
