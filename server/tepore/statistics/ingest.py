"""Stores the samples of a heater's `energy` event."""

import logging
from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from tepore.devices.models import Device
from tepore.errors import NotFoundError
from tepore.statistics.models import CENTIDEGREES_PER_DEGREE, MILLIWATT_HOURS_PER_KWH, EnergySample, EnergySeries
from tepore.statistics.periods import HOUR, SAMPLE_DURATION, get_local_date
from tepore.statistics.rollup import recompute_days
from tepore.statistics.schemas import ReportedSample
from tepore.statistics.scope import get_device_time_zone

logger = logging.getLogger(__name__)

MAX_RATED_POWER_RATIO = 1.5
MAX_ABSOLUTE_TEMP_C = 100
MIN_PERIOD_START = datetime(1970, 1, 1, tzinfo=UTC)
WATTS_PER_KILOWATT = 1000


def ingest_samples(session: Session, device_id: UUID, samples: Sequence[ReportedSample], now: datetime) -> None:
    """Store the plausible `samples` and update the rollup. A `period_start` that is already stored is ignored."""
    device = session.get(Device, device_id)
    if device is None:
        raise NotFoundError

    accepted_samples = _drop_implausible_samples(device, samples, now)
    if not accepted_samples:
        return

    series = lock_current_series(session, device)
    _insert_samples(session, series, accepted_samples)
    time_zone = ZoneInfo(series.rollup_time_zone)
    recompute_days(session, series, {get_local_date(sample.period_start, time_zone) for sample in accepted_samples})


def _drop_implausible_samples(device: Device, samples: Sequence[ReportedSample], now: datetime) -> list[ReportedSample]:
    max_kwh = MAX_RATED_POWER_RATIO * device.rated_power_w * (SAMPLE_DURATION / HOUR) / WATTS_PER_KILOWATT

    def is_plausible(sample: ReportedSample) -> bool:
        return (
            0 <= sample.kwh <= max_kwh
            and MIN_PERIOD_START <= sample.period_start <= now
            and abs(sample.avg_temp_c) <= MAX_ABSOLUTE_TEMP_C
        )

    if dropped_samples := [sample for sample in samples if not is_plausible(sample)]:
        logger.warning(
            "Dropped %d energy samples of device %s; the first: %s", len(dropped_samples), device.id, dropped_samples[0]
        )
    return [sample for sample in samples if is_plausible(sample)]


def lock_current_series(session: Session, device: Device) -> EnergySeries:
    """Lock the series for the installation and zone that `device` is in, creating it if necessary."""
    key = {"device_id": device.id, "installation_id": device.installation_id, "zone_id": device.zone_id}
    # Locking by primary key: a locking search could use another index and wait for other devices' rows.
    if series_id := session.scalar(select(EnergySeries.id).filter_by(**key)):
        return session.get_one(EnergySeries, series_id, with_for_update=True)

    series = EnergySeries(owner_id=device.owner_id, rollup_time_zone=get_device_time_zone(session, device), **key)
    session.add(series)
    session.flush()
    return series


def _insert_samples(session: Session, series: EnergySeries, samples: Sequence[ReportedSample]) -> None:
    rows = [
        {
            "series_id": series.id,
            "device_id": series.device_id,
            "period_start": sample.period_start,
            "milliwatt_hours": round(sample.kwh * MILLIWATT_HOURS_PER_KWH),
            "centidegrees": round(sample.avg_temp_c * CENTIDEGREES_PER_DEGREE),
        }
        for sample in samples
    ]
    session.execute(insert(EnergySample).on_duplicate_key_update(series_id=EnergySample.series_id), rows)
