from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tepore.database import Base


class AlertKind(StrEnum):
    DEVICE_OFFLINE = auto()
    LOW_TEMPERATURE = auto()


class Incident(Base):
    """A fault that the owner has been alerted to. The row prevents repeats until the device recovers."""

    __tablename__ = "incidents"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True)
    kind: Mapped[AlertKind] = mapped_column(primary_key=True)
    alerted_at: Mapped[datetime]
