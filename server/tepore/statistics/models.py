from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, SmallInteger, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tepore.database import Base

MILLIWATT_HOURS_PER_KWH = 1_000_000
CENTIDEGREES_PER_DEGREE = 100


class EnergySeries(Base):
    """The samples that one device reported while it was in one installation and zone.

    Deleting the device, zone or installation only clears its column here, so the totals of the
    other two are unchanged.
    """

    __tablename__ = "energy_series"

    id: Mapped[int] = mapped_column(primary_key=True)
    # No cascade: a hotel has millions of samples, so they are purged after the account's own transaction.
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    device_id: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id", ondelete="SET NULL"))
    installation_id: Mapped[UUID | None] = mapped_column(ForeignKey("installations.id", ondelete="SET NULL"))
    zone_id: Mapped[UUID | None] = mapped_column(ForeignKey("zones.id", ondelete="SET NULL"))
    # The time zone that defines `DailyEnergy.local_date` for this series.
    rollup_time_zone: Mapped[str] = mapped_column(String(64))


class EnergySample(Base):
    __tablename__ = "energy_samples"
    __table_args__ = (UniqueConstraint("device_id", "period_start"),)

    series_id: Mapped[int] = mapped_column(ForeignKey("energy_series.id", ondelete="CASCADE"), primary_key=True)
    period_start: Mapped[datetime] = mapped_column(primary_key=True)
    # Deduplicates across a device's series. It has no foreign key: samples outlive the device.
    device_id: Mapped[UUID]
    milliwatt_hours: Mapped[int]
    centidegrees: Mapped[int] = mapped_column(SmallInteger)


class DailyEnergy(Base):
    """The rollup: the sums of a series' samples on one local date."""

    __tablename__ = "daily_energy"

    series_id: Mapped[int] = mapped_column(ForeignKey("energy_series.id", ondelete="CASCADE"), primary_key=True)
    local_date: Mapped[date] = mapped_column(primary_key=True)
    milliwatt_hours: Mapped[int] = mapped_column(BigInteger)
    centidegree_sum: Mapped[int] = mapped_column(BigInteger)
    sample_count: Mapped[int]
