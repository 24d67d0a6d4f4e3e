"""Creates, locks and deletes energy series."""

from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from sqlalchemy import and_, delete, insert, select
from sqlalchemy.orm import Session

from tepore.database import begin_transaction
from tepore.devices.models import Device
from tepore.installations.models import Installation
from tepore.statistics.models import EnergySeries
from tepore.statistics.scope import get_device_time_zone


def lock_current_series(session: Session, devices: Collection[Device]) -> dict[Device, EnergySeries]:
    """Lock the series for the installation and zone that each device is in, creating it if necessary."""
    series_ids = _find_current_series_ids(session, devices)
    if devices_without_series := [device for device in devices if device not in series_ids]:
        _insert_series(session, devices_without_series)
        series_ids = _find_current_series_ids(session, devices)

    # Locking by primary key: with another index or a table scan, MySQL would wait for other devices' rows.
    query = (
        select(EnergySeries)
        .with_hint(EnergySeries, "FORCE INDEX (PRIMARY)")
        .where(EnergySeries.id.in_(series_ids.values()))
        .with_for_update()
    )
    series_by_id = {series.id: series for series in session.scalars(query)}
    return {device: series_by_id[series_id] for device, series_id in series_ids.items()}


def list_owned_series_ids(session: Session, owner_id: UUID) -> Sequence[int]:
    return session.scalars(select(EnergySeries.id).filter_by(owner_id=owner_id)).all()


def purge_series(series_ids: Iterable[int]) -> None:
    """Delete each series, with its samples and its rollup, in a transaction of its own."""
    for series_id in series_ids:
        with begin_transaction() as session:
            session.execute(delete(EnergySeries).filter_by(id=series_id))


def _find_current_series_ids(session: Session, devices: Collection[Device]) -> dict[Device, int]:
    devices_by_id = {device.id: device for device in devices}
    is_current = and_(
        EnergySeries.device_id == Device.id,
        EnergySeries.installation_id.is_not_distinct_from(Device.installation_id),
        EnergySeries.zone_id.is_not_distinct_from(Device.zone_id),
    )
    query = select(Device.id, EnergySeries.id).join(EnergySeries, is_current).where(Device.id.in_(devices_by_id))
    return {devices_by_id[device_id]: series_id for device_id, series_id in session.execute(query)}


def _insert_series(session: Session, devices: Collection[Device]) -> None:
    installation_ids = {device.installation_id for device in devices}
    query = select(Installation.id, Installation.time_zone).where(Installation.id.in_(installation_ids))
    time_zones = {installation.id: installation.time_zone for installation in session.execute(query)}
    rows = [
        {
            "owner_id": device.owner_id,
            "device_id": device.id,
            "installation_id": device.installation_id,
            "zone_id": device.zone_id,
            "rollup_time_zone": time_zones.get(device.installation_id) or get_device_time_zone(session, device),
        }
        for device in devices
    ]
    session.execute(insert(EnergySeries).execution_options(render_nulls=True), rows)
