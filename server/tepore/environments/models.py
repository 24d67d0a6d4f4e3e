from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tepore.clock import get_utc_now
from tepore.commands.heating_settings import Mode
from tepore.database import Base, UuidPrimaryKey
from tepore.names import MAX_NAME_LENGTH


class EnvironmentIcon(StrEnum):
    SOFA = "sofa"
    SUITCASE = "suitcase"
    MOON = "moon"
    LAPTOP = "laptop"
    SUN = "sun"
    SNOWFLAKE = "snowflake"
    HOME = "home"
    LEAF = "leaf"
    DINING = "dining"
    BRIEFCASE = "briefcase"
    BED = "bed"
    PARTY = "party"


class EnvironmentEntry(Base):
    __tablename__ = "environment_entries"

    environment_id: Mapped[UUID] = mapped_column(ForeignKey("environments.id", ondelete="CASCADE"), primary_key=True)
    zone_id: Mapped[UUID] = mapped_column(ForeignKey("zones.id", ondelete="CASCADE"), primary_key=True)
    mode: Mapped[Mode]
    setpoint_c: Mapped[float]


class Environment(Base):
    __tablename__ = "environments"

    id: Mapped[UuidPrimaryKey]
    installation_id: Mapped[UUID] = mapped_column(ForeignKey("installations.id", ondelete="CASCADE"))
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    icon: Mapped[EnvironmentIcon]
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    entries: Mapped[list[EnvironmentEntry]] = relationship(cascade="all, delete-orphan", passive_deletes=True)
