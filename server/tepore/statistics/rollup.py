"""Keeps the daily rollup equal to the samples. The row lock of a series serializes its writers."""

from collections.abc import Sequence, Set
from dataclasses import asdict
from datetime import date
from zoneinfo import ZoneInfo

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from tepore.installations.models import Installation
from tepore.statistics.models import DailyEnergy, EnergySample, EnergySeries
from tepore.statistics.periods import DAY, get_day_start, get_local_date, list_dates
from tepore.statistics.totals import select_sample_rows, sum_by_series_bucket


def recompute_days(session: Session, series_ids: Sequence[int], time_zone: ZoneInfo, local_dates: Set[date]) -> None:
    """Overwrite the rollup of `local_dates` with the sums of their samples. Incrementing would count resent ones."""
    boundary_dates = sorted(local_dates | {local_date + DAY for local_date in local_dates})
    boundaries = [get_day_start(local_date, time_zone) for local_date in boundary_dates]
    totals = sum_by_series_bucket(session, select_sample_rows(series_ids, boundaries))
    rows = [
        {"series_id": series_id, "local_date": boundary_dates[index], **asdict(total)}
        for (series_id, index), total in totals.items()
        if boundary_dates[index] in local_dates
    ]
    if not rows:
        return

    statement = insert(DailyEnergy)
    upsert = statement.on_duplicate_key_update(
        milliwatt_hours=statement.inserted.milliwatt_hours,
        centidegree_sum=statement.inserted.centidegree_sum,
        sample_count=statement.inserted.sample_count,
    )
    session.execute(upsert, rows)


def list_stale_series(session: Session, limit: int) -> Sequence[tuple[int, str]]:
    """List the series whose installation has changed time zone, as (series id, new time zone)."""
    statement = (
        select(EnergySeries.id, Installation.time_zone)
        .join(Installation)
        .where(EnergySeries.rollup_time_zone != Installation.time_zone)
        .limit(limit)
    )
    return session.execute(statement).all()


def rebuild_rollup(session: Session, series: EnergySeries) -> None:
    """Replace the whole rollup of the locked `series`."""
    time_zone = ZoneInfo(series.rollup_time_zone)
    first_start, last_start = session.execute(
        select(func.min(EnergySample.period_start), func.max(EnergySample.period_start)).filter_by(series_id=series.id)
    ).one()
    if first_start is None:
        return

    local_dates = list_dates(get_local_date(first_start, time_zone), get_local_date(last_start, time_zone))
    session.execute(delete(DailyEnergy).filter_by(series_id=series.id))
    recompute_days(session, [series.id], time_zone, set(local_dates))
