from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from tepore.clock import get_utc_now
from tepore.commands.heating_settings import SettingValues
from tepore.commands.pending import PendingCommand, merge_values
from tepore.commands.rules import clear_ended_periods, is_individual


@dataclass(slots=True, eq=False)
class DeviceState:
    """The frequently written part of a device. It is self-contained, so heater events are processed without joins."""

    device_id: UUID
    owner_id: UUID
    # The readings and settings last reported, in wire format. Only a `state` event changes them.
    reported_values: dict[str, Any]
    pending_commands: list[PendingCommand] = field(default_factory=list)
    # The mode and setpoint of the device's zone or else its installation; None when it has neither.
    inherited_values: SettingValues | None = None
    # The socket.io sid of the heater's latest connection.
    connection_id: str | None = None
    online: bool = False
    last_seen: datetime | None = None
    version: int = 0

    @property
    def temp_c(self) -> float | None:
        return self.reported_values.get("tempC")

    def get_current_values(self) -> SettingValues:
        """Return what clients see: the reported values, overlaid with the pending ones."""
        return clear_ended_periods(self.reported_values | merge_values(self.pending_commands), get_utc_now())

    def build_status(self) -> dict[str, Any]:
        """Return the fields of `schemas.DeviceStatus`, in wire format."""
        values = self.get_current_values()
        del values["tempC"]
        return values | {
            "online": self.online,
            "individual": self.inherited_values is not None and is_individual(values, self.inherited_values),
            "hasPendingFields": any(command.values for command in self.pending_commands),
            "version": self.version,
        }
