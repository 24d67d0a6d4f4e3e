from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from tepore.schemas import ApiModel, SocketPayload
from tepore.statistics.periods import Period
from tepore.targets import TargetType

MAX_SAMPLES_PER_REPORT = 672

SupportedDate = Annotated[date, Field(ge=date(1970, 1, 1), le=date(2999, 12, 31))]


class ReportedSample(ApiModel, extra="ignore"):
    """The energy and average temperature of the 15 minutes from `periodStart`."""

    period_start: AwareDatetime
    kwh: float = Field(alias="kWh", strict=True)
    avg_temp_c: float = Field(strict=True)


class EnergyReport(SocketPayload, extra="ignore"):
    """`energy`, from a heater. Unknown fields are ignored, so newer firmware keeps working."""

    samples: list[ReportedSample] = Field(max_length=MAX_SAMPLES_PER_REPORT)


class Bucket(ApiModel):
    """One hour, day or month. Its figures are null when it has no samples."""

    period_start: datetime = Field(description="Carries the UTC offset of the installation's time zone.")
    kwh: float | None = Field(alias="kWh")
    avg_temp_c: float | None
    cost: float | None


class RankingEntry(ApiModel):
    """A zone's or a device's part of the total. The entry of unassigned and removed devices has no target or name."""

    target_type: TargetType | None
    target_id: UUID | None
    name: str | None
    kwh: float | None = Field(alias="kWh")
    avg_temp_c: float | None
    cost: float | None


class Statistics(ApiModel):
    period: Period
    start_date: date
    buckets: list[Bucket]
    total_kwh: float | None = Field(alias="totalKWh")
    avg_temp_c: float | None
    cost: float | None = Field(description="At the installation's current price; null without one.")
    currency: str | None
    change_pct: float | None = Field(description="Energy against the same elapsed part of the previous period.")
    ranking: list[RankingEntry] = Field(description="The next level down, each zone including its sub-zones.")
    flat_ranking: list[RankingEntry] = Field(description="Every level down, each zone excluding its sub-zones.")
