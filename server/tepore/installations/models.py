from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, String
from sqlalchemy.orm import Mapped, mapped_column

from tepore.accounts.models import UserForeignKey
from tepore.clock import get_utc_now
from tepore.commands.heating_settings import Mode, SettingValues
from tepore.database import Base, UuidPrimaryKey
from tepore.names import MAX_NAME_LENGTH


class InstallationType(StrEnum):
    HOME = "home"
    BUSINESS = "business"


class Installation(Base):
    __tablename__ = "installations"

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UserForeignKey]
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    type: Mapped[InstallationType]
    time_zone: Mapped[str] = mapped_column(String(64))
    global_mode: Mapped[Mode] = mapped_column(default=Mode.COMFORT)
    setpoint_c: Mapped[float] = mapped_column(default=20.0)
    holiday: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    price_per_kwh: Mapped[float | None]
    currency: Mapped[str | None] = mapped_column(String(3))
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    def get_inheritable_values(self) -> SettingValues:
        return {"mode": self.global_mode.value, "setpointC": self.setpoint_c}

    def apply_values(self, values: SettingValues) -> None:
        """Store those of `values` that an installation keeps."""
        self.global_mode = Mode(values.get("mode", self.global_mode))
        self.setpoint_c = values.get("setpointC", self.setpoint_c)
        self.holiday = values.get("holiday", self.holiday)
