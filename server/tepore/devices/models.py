from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ColumnElement, ForeignKey, String, UniqueConstraint
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from tepore.accounts.models import UserForeignKey
from tepore.clock import get_utc_now
from tepore.commands.heating_settings import SettingValues
from tepore.commands.pending import PendingCommand, merge_values
from tepore.commands.rules import clear_ended_periods
from tepore.database import Base, UuidPrimaryKey
from tepore.names import MAX_NAME_LENGTH

MAX_SERIAL_LENGTH = 40
SERIAL_PATTERN = rf"^[A-Za-z0-9._:-]{{1,{MAX_SERIAL_LENGTH}}}$"
MAX_FIRMWARE_LENGTH = 40


class DeviceModel(StrEnum):
    RADIATOR = "radiator"
    TOWEL_RAIL = "towel_rail"
    THERMOSTAT = "thermostat_ct"


class Device(Base):
    __tablename__ = "devices"
    __table_args__ = (UniqueConstraint("owner_id", "serial"),)

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UserForeignKey]
    installation_id: Mapped[UUID | None] = mapped_column(ForeignKey("installations.id", ondelete="SET NULL"))
    zone_id: Mapped[UUID | None] = mapped_column(ForeignKey("zones.id", ondelete="SET NULL"))
    serial: Mapped[str] = mapped_column(String(MAX_SERIAL_LENGTH))
    model: Mapped[DeviceModel]
    name: Mapped[str] = mapped_column(String(MAX_NAME_LENGTH))
    firmware: Mapped[str] = mapped_column(String(MAX_FIRMWARE_LENGTH))
    rated_power_w: Mapped[int]
    token_hash: Mapped[str] = mapped_column(String(64), unique=True)


class DeviceState(Base):
    """The frequently written part of a device. It is self-contained, so heater events are processed without joins."""

    __tablename__ = "device_states"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True)
    owner_id: Mapped[UUID]
    # The socket.io sid of the heater's latest connection.
    connection_id: Mapped[str | None] = mapped_column(String(64))
    online: Mapped[bool] = mapped_column(default=False)
    last_seen: Mapped[datetime | None]
    # The readings and settings last reported, in wire format. Only a `state` event changes them.
    reported_values: Mapped[dict[str, Any]] = mapped_column(JSON)
    pending_commands: Mapped[list[PendingCommand]] = mapped_column(JSON, default=list)
    # The mode and setpoint of the device's zone or else its installation; null when it has neither.
    inherited_values: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    version: Mapped[int] = mapped_column(default=0)

    @hybrid_property
    def temp_c(self) -> float | None:
        return self.reported_values.get("tempC")

    @temp_c.inplace.expression
    @classmethod
    def _select_temp_c(cls) -> ColumnElement[float | None]:
        expression: ColumnElement[float | None] = cls.reported_values["tempC"].as_float()
        return expression

    def get_current_values(self) -> SettingValues:
        """Return what clients see: the reported values, overlaid with the pending ones."""
        return clear_ended_periods(self.reported_values | merge_values(self.pending_commands), get_utc_now())
