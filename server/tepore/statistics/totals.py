"""Exact sums of energy and temperature, from raw samples or from the daily rollup."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Literal

from sqlalchemy import ColumnElement, Select, Subquery, func, literal, select, union_all
from sqlalchemy.orm import Session

from tepore.statistics.models import (
    CENTIDEGREES_PER_DEGREE,
    MILLIWATT_HOURS_PER_KWH,
    DailyEnergy,
    EnergySample,
)


@dataclass(frozen=True)
class Total:
    """Integer sums, so adding totals is exact and weights the temperature by samples."""

    milliwatt_hours: int = 0
    centidegree_sum: int = 0
    sample_count: int = 0

    def __add__(self, other: "Total") -> "Total":
        return Total(
            self.milliwatt_hours + other.milliwatt_hours,
            self.centidegree_sum + other.centidegree_sum,
            self.sample_count + other.sample_count,
        )

    @property
    def kwh(self) -> float | None:
        return self.milliwatt_hours / MILLIWATT_HOURS_PER_KWH if self.sample_count else None

    @property
    def avg_temp_c(self) -> float | None:
        if not self.sample_count:
            return None
        return round(self.centidegree_sum / self.sample_count) / CENTIDEGREES_PER_DEGREE


Totals = defaultdict[int, Total]
GroupColumn = Literal["bucket_index", "series_id"]
SumRow = tuple[str, int, int, int, int]


def select_sample_rows(series_ids: Sequence[int], boundaries: Sequence[datetime]) -> Subquery:
    """Select the samples within the ascending UTC `boundaries`, each with its bucket index."""
    # INTERVAL(value, a, b, ...) is MySQL's binary search: the count of arguments <= value.
    bucket_index = func.interval(func.to_seconds(EnergySample.period_start), *map(func.to_seconds, boundaries)) - 1
    return (
        select(
            EnergySample.series_id,
            bucket_index.label("bucket_index"),
            EnergySample.milliwatt_hours,
            EnergySample.centidegrees.label("centidegree_sum"),
            literal(1).label("sample_count"),
        )
        .where(
            EnergySample.series_id.in_(series_ids),
            EnergySample.period_start >= boundaries[0],
            EnergySample.period_start < boundaries[-1],
        )
        .subquery()
    )


def select_daily_rows(series_ids: Sequence[int], boundaries: Sequence[date]) -> Subquery:
    """Select the same columns as `select_sample_rows` from the rollup, between local dates."""
    bucket_index = func.interval(func.to_days(DailyEnergy.local_date), *map(func.to_days, boundaries)) - 1
    return (
        select(
            DailyEnergy.series_id,
            bucket_index.label("bucket_index"),
            DailyEnergy.milliwatt_hours,
            DailyEnergy.centidegree_sum,
            DailyEnergy.sample_count,
        )
        .where(
            DailyEnergy.series_id.in_(series_ids),
            DailyEnergy.local_date >= boundaries[0],
            DailyEnergy.local_date < boundaries[-1],
        )
        .subquery()
    )


def sum_by_bucket(session: Session, rows: Subquery) -> Totals:
    return _index_totals(session.execute(_select_sums(rows, "bucket_index")).all(), "bucket_index")


def sum_by_bucket_and_series(session: Session, rows: Subquery) -> tuple[Totals, Totals]:
    """Sum `rows` both ways in one statement, whose single snapshot makes both add up to the same total."""
    sums = session.execute(union_all(_select_sums(rows, "bucket_index"), _select_sums(rows, "series_id"))).all()
    return _index_totals(sums, "bucket_index"), _index_totals(sums, "series_id")


def sum_by_series_bucket(session: Session, rows: Subquery) -> dict[tuple[int, int], Total]:
    """Sum `rows` for each pair of series id and bucket index."""
    key_columns = (rows.c.series_id, rows.c.bucket_index)
    sums = session.execute(select(*key_columns, *_build_sum_columns(rows)).group_by(*key_columns))
    return {(series_id, bucket_index): Total(*map(int, values)) for series_id, bucket_index, *values in sums}


def _select_sums(rows: Subquery, group_by: GroupColumn) -> Select[*SumRow]:
    return select(literal(group_by), rows.c[group_by], *_build_sum_columns(rows)).group_by(rows.c[group_by])


def _build_sum_columns(rows: Subquery) -> tuple[ColumnElement[int], ColumnElement[int], ColumnElement[int]]:
    return func.sum(rows.c.milliwatt_hours), func.sum(rows.c.centidegree_sum), func.sum(rows.c.sample_count)


def _index_totals(sums: Sequence[SumRow], group_by: GroupColumn) -> Totals:
    """Index the sums of one grouping by their key. A missing key yields an empty total."""
    return defaultdict(
        Total, {key: Total(*map(int, values)) for column_name, key, *values in sums if column_name == group_by}
    )
