from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from tepore.clock import get_utc_now
from tepore.database import Base, UuidPrimaryKey
from tepore.schedules.slots import SLOTS_PER_WEEK
from tepore.targets import TargetType


class Schedule(Base):
    """The own schedule of one target. Exactly one of the three foreign keys is set."""

    __tablename__ = "schedules"

    id: Mapped[UuidPrimaryKey]
    installation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("installations.id", ondelete="CASCADE"), unique=True
    )
    zone_id: Mapped[UUID | None] = mapped_column(ForeignKey("zones.id", ondelete="CASCADE"), unique=True)
    device_id: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), unique=True)
    encoded_slots: Mapped[str] = mapped_column(String(SLOTS_PER_WEEK))
    updated_at: Mapped[datetime] = mapped_column(default=get_utc_now, onupdate=get_utc_now)

    # A device without an installation keeps its last time zone, and a copy of the schedule that
    # it inherited. The copy is deleted when the device enters an installation.
    retained_time_zone: Mapped[str | None] = mapped_column(String(64))
    is_retained_copy: Mapped[bool] = mapped_column(default=False)

    @property
    def target_type(self) -> TargetType:
        if self.device_id:
            return TargetType.DEVICE
        return TargetType.ZONE if self.zone_id else TargetType.INSTALLATION

    @property
    def target_id(self) -> UUID:
        return next(target_id for target_id in (self.device_id, self.zone_id, self.installation_id) if target_id)
