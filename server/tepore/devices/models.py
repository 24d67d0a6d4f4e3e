from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Dialect, ForeignKey, String, TypeDecorator, UniqueConstraint
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column

from tepore.accounts.models import UserForeignKey
from tepore.database import Base, UuidPrimaryKey
from tepore.devices.device_state import DeviceState
from tepore.names import MAX_NAME_LENGTH

MAX_SERIAL_LENGTH = 40
SERIAL_PATTERN = rf"^[A-Za-z0-9._:-]{{1,{MAX_SERIAL_LENGTH}}}$"
MAX_FIRMWARE_LENGTH = 40

_STATE_ADAPTER = TypeAdapter(DeviceState)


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


class DeviceStateJson(TypeDecorator[DeviceState]):
    """A `DeviceState` as JSON text. MySQL's JSON type would convert each document on every read and write."""

    impl = MEDIUMTEXT
    cache_ok = True

    def process_bind_param(self, value: DeviceState | None, dialect: Dialect) -> str | None:
        return _STATE_ADAPTER.dump_json(value).decode() if value else None

    def process_result_value(self, value: str | None, dialect: Dialect) -> DeviceState | None:
        return _STATE_ADAPTER.validate_json(value) if value else None


class DeviceStateRow(Base):
    """The state of a device in one column, beside copies of the fields that queries filter on."""

    __tablename__ = "device_states"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True)
    state: Mapped[DeviceState] = mapped_column(DeviceStateJson)
    online: Mapped[bool]
    last_seen: Mapped[datetime | None]
    temp_c: Mapped[float | None]
