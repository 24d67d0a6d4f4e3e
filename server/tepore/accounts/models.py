from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from tepore.clock import get_utc_now
from tepore.database import Base, UuidPrimaryKey

MAX_EMAIL_LENGTH = 254

UserForeignKey = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class Locale(StrEnum):
    ENGLISH = "en"
    ITALIAN = "it"
    SPANISH = "es"
    FRENCH = "fr"
    GERMAN = "de"


class TemperatureUnit(StrEnum):
    CELSIUS = "C"
    FAHRENHEIT = "F"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH), unique=True)
    password_hash: Mapped[str] = mapped_column(String(255))
    locale: Mapped[Locale] = mapped_column(default=Locale.ENGLISH)
    unit: Mapped[TemperatureUnit] = mapped_column(default=TemperatureUnit.CELSIUS)
    notifications_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
