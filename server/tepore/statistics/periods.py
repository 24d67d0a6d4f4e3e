"""Calendar periods and their buckets in a time zone."""

import math
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum
from zoneinfo import ZoneInfo

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
SAMPLE_DURATION = timedelta(minutes=15)


class Period(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"
    YEAR = "year"


MAX_DAY_COUNTS = {Period.DAY: 1, Period.WEEK: 7, Period.MONTH: 31, Period.YEAR: 366}


@dataclass(frozen=True)
class CalendarPeriod:
    """The local dates from `start_date` up to, but excluding, `end_date`."""

    unit: Period
    start_date: date
    time_zone: ZoneInfo

    @property
    def end_date(self) -> date:
        return find_period(self.unit, self.start_date + MAX_DAY_COUNTS[self.unit] * DAY, self.time_zone).start_date

    @property
    def start(self) -> datetime:
        return get_day_start(self.start_date, self.time_zone)

    @property
    def previous(self) -> "CalendarPeriod":
        return find_period(self.unit, self.start_date - DAY, self.time_zone)

    def list_boundaries(self) -> list[datetime]:
        """List the UTC start of each bucket, followed by the end of the last one."""
        if self.unit is Period.DAY:
            return _list_hour_boundaries(self.start_date, self.time_zone)
        if self.unit is Period.YEAR:
            dates = [*(self.start_date.replace(month=month) for month in range(1, 13)), self.end_date]
        else:
            dates = list_dates(self.start_date, self.end_date)
        return [get_day_start(local_date, self.time_zone) for local_date in dates]

    def get_comparison_end(self, now: datetime) -> datetime:
        """Get the instant at which the previous period had run as long as this one has at `now`.

        Elapsed time is wall-clock time, rounded down to the last complete sample.
        """
        if now >= get_day_start(self.end_date, self.time_zone):
            return self.start
        start = datetime.combine(self.start_date, time.min, self.time_zone)
        previous_start = datetime.combine(self.previous.start_date, time.min, self.time_zone)
        elapsed = max(now.astimezone(self.time_zone) - start, timedelta())
        return min(previous_start + elapsed - elapsed % SAMPLE_DURATION, start).astimezone(UTC)


def find_period(unit: Period, local_date: date, time_zone: ZoneInfo) -> CalendarPeriod:
    """Find the period that contains `local_date`. Weeks start on Monday."""
    start_dates = {
        Period.DAY: local_date,
        Period.WEEK: local_date - local_date.weekday() * DAY,
        Period.MONTH: local_date.replace(day=1),
        Period.YEAR: local_date.replace(month=1, day=1),
    }
    return CalendarPeriod(unit, start_dates[unit], time_zone)


def get_local_date(instant: datetime, time_zone: ZoneInfo) -> date:
    return instant.astimezone(time_zone).date()


def get_day_start(local_date: date, time_zone: ZoneInfo) -> datetime:
    """Get the first instant of `local_date` in UTC, also where a clock change skips midnight."""
    return datetime.combine(local_date, time.min, time_zone).astimezone(UTC)


def list_dates(first_date: date, last_date: date) -> list[date]:
    return [first_date + index * DAY for index in range((last_date - first_date).days + 1)]


def _list_hour_boundaries(local_date: date, time_zone: ZoneInfo) -> list[datetime]:
    start = get_day_start(local_date, time_zone)
    end = get_day_start(local_date + DAY, time_zone)
    hour_count = math.ceil((end - start) / HOUR)
    return [*(start + index * HOUR for index in range(hour_count)), end]
