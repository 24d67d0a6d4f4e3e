from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import Subquery
from sqlalchemy.orm import Session

from tepore.settings import settings
from tepore.statistics.errors import StatisticsRebuildingError
from tepore.statistics.periods import CalendarPeriod, Period, get_day_start, get_local_date
from tepore.statistics.ranking import rank_all_levels, rank_next_level
from tepore.statistics.schemas import Bucket, Statistics
from tepore.statistics.scope import Scope
from tepore.statistics.totals import (
    Total,
    select_daily_rows,
    select_sample_rows,
    sum_by_bucket,
    sum_by_bucket_and_series,
)
from tepore.targets import TargetType

# A gap is not a zero: a previous period with a smaller share of the samples is not compared.
MIN_COMPARABLE_SAMPLE_RATIO = 0.5


def compute_statistics(session: Session, scope: Scope, period: CalendarPeriod, now: datetime) -> Statistics:
    boundaries = period.list_boundaries()
    if period.unit is Period.DAY:
        rows = select_sample_rows(scope.series_ids, boundaries)
    else:
        _validate_scan_size(session, scope, period)
        rows = _select_whole_days(scope, boundaries)
    bucket_totals, series_totals = sum_by_bucket_and_series(session, rows)
    total = sum(bucket_totals.values(), Total())
    is_ranked = scope.target_type is not TargetType.DEVICE

    return Statistics(
        period=period.unit,
        start_date=period.start_date,
        buckets=[_build_bucket(scope, start, bucket_totals[index]) for index, start in enumerate(boundaries[:-1])],
        total_kwh=total.kwh,
        avg_temp_c=total.avg_temp_c,
        cost=scope.estimate_cost(total),
        currency=scope.installation.currency if scope.installation else None,
        change_pct=_compute_change_pct(total, _sum_previous_period(session, scope, period, now)),
        ranking=rank_next_level(scope, series_totals) if is_ranked else [],
        flat_ranking=rank_all_levels(scope, series_totals) if is_ranked else [],
    )


def _validate_scan_size(session: Session, scope: Scope, period: CalendarPeriod) -> None:
    """Raise if a stale rollup would make the request read more than STATISTICS_SCAN_LIMIT samples."""
    # A device has few samples, and no rebuild is coming for those that it left in another installation's time zone.
    if scope.is_rollup_current or scope.target_type is TargetType.DEVICE:
        return
    # The days of a stale rollup are shifted by hours, so its sample count is still a close estimate.
    stale_rows = select_daily_rows(scope.series_ids, [period.previous.start_date, period.end_date])
    if sum_by_bucket(session, stale_rows)[0].sample_count > settings.statistics_scan_limit:
        raise StatisticsRebuildingError


def _select_whole_days(scope: Scope, day_starts: Sequence[datetime]) -> Subquery:
    """Select from the rollup, or from the samples while the rollup is in another time zone."""
    if not scope.is_rollup_current:
        return select_sample_rows(scope.series_ids, day_starts)
    return select_daily_rows(scope.series_ids, [get_local_date(start, scope.time_zone) for start in day_starts])


def _build_bucket(scope: Scope, start: datetime, total: Total) -> Bucket:
    return Bucket(
        period_start=start.astimezone(scope.time_zone),
        kwh=total.kwh,
        avg_temp_c=total.avg_temp_c,
        cost=scope.estimate_cost(total),
    )


def _sum_previous_period(session: Session, scope: Scope, period: CalendarPeriod, now: datetime) -> Total:
    """Sum as much of the previous period as has elapsed of `period` at `now`."""
    end = period.get_comparison_end(now)
    last_day_start = get_day_start(get_local_date(end, scope.time_zone), scope.time_zone)
    whole_days = _select_whole_days(scope, [period.previous.start, last_day_start])
    partial_day = select_sample_rows(scope.series_ids, [last_day_start, end])
    return sum_by_bucket(session, whole_days)[0] + sum_by_bucket(session, partial_day)[0]


def _compute_change_pct(total: Total, previous_total: Total) -> float | None:
    if total.kwh is None or not previous_total.kwh:
        return None
    if previous_total.sample_count < MIN_COMPARABLE_SAMPLE_RATIO * total.sample_count:
        return None
    return round(100 * (total.kwh / previous_total.kwh - 1), 1)
