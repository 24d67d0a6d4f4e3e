"""Stores the samples of heaters' `energy` events."""

import logging
from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import UTC, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from tepore.devices.models import Device
from tepore.statistics.models import CENTIDEGREES_PER_DEGREE, MILLIWATT_HOURS_PER_KWH, EnergySample, EnergySeries
from tepore.statistics.periods import HOUR, SAMPLE_DURATION, get_local_date
from tepore.statistics.rollup import recompute_days
from tepore.statistics.schemas import ReportedSample
from tepore.statistics.series import lock_current_series

logger = logging.getLogger(__name__)

MAX_RATED_POWER_RATIO = 1.5
MAX_ABSOLUTE_TEMP_C = 100
MIN_PERIOD_START = datetime(1970, 1, 1, tzinfo=UTC)
WATTS_PER_KILOWATT = 1000

SamplesBySeries = Mapping[EnergySeries, Sequence[ReportedSample]]


def ingest_samples(
    session: Session, samples_by_device_id: Mapping[UUID, Sequence[ReportedSample]], now: datetime
) -> set[UUID]:
    """Store the plausible samples, update the rollup, and return the ids of the devices that exist.

    A `period_start` that is already stored is ignored.
    """
    devices = session.scalars(select(Device).where(Device.id.in_(list(samples_by_device_id)))).all()
    samples_by_device = {
        device: samples
        for device in devices
        if (samples := _drop_implausible_samples(device, samples_by_device_id[device.id], now))
    }
    if samples_by_device:
        series_by_device = lock_current_series(session, samples_by_device)
        samples_by_series = {series_by_device[device]: samples for device, samples in samples_by_device.items()}
        _insert_samples(session, samples_by_series)
        _update_rollups(session, samples_by_series)
    return {device.id for device in devices}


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


def _insert_samples(session: Session, samples_by_series: SamplesBySeries) -> None:
    rows = [
        {
            "series_id": series.id,
            "device_id": series.device_id,
            "period_start": sample.period_start,
            "milliwatt_hours": round(sample.kwh * MILLIWATT_HOURS_PER_KWH),
            "centidegrees": round(sample.avg_temp_c * CENTIDEGREES_PER_DEGREE),
        }
        for series, samples in samples_by_series.items()
        for sample in samples
    ]
    session.execute(insert(EnergySample).on_duplicate_key_update(series_id=EnergySample.series_id), rows)


def _update_rollups(session: Session, samples_by_series: SamplesBySeries) -> None:
    series_ids_by_days = defaultdict(list)
    for series, samples in samples_by_series.items():
        time_zone = ZoneInfo(series.rollup_time_zone)
        local_dates = frozenset(get_local_date(sample.period_start, time_zone) for sample in samples)
        series_ids_by_days[time_zone, local_dates].append(series.id)
    for (time_zone, local_dates), series_ids in series_ids_by_days.items():
        recompute_days(session, series_ids, time_zone, local_dates)
