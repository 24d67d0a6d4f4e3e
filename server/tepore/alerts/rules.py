"""When each kind of incident starts and ends, as SQL conditions on a device's state."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement

from tepore.alerts.models import AlertKind
from tepore.devices.models import DeviceStateRow

OFFLINE_DURATION = timedelta(minutes=10)
# Heaters behind one failed router sent their last reports at different times.
OFFLINE_GROUPING_WINDOW = timedelta(minutes=2)

LOW_TEMPERATURE_C = 5
# Above the threshold, so that a room hovering around 5 °C is one incident.
RECOVERED_TEMPERATURE_C = 6
# The rooms of an unheated hotel cross the threshold one by one, over hours.
LOW_TEMPERATURE_ALERT_INTERVAL = timedelta(hours=1)


@dataclass(frozen=True)
class AlertRule:
    kind: AlertKind
    triggers_alert: ColumnElement[bool]
    # Selects the devices that are included once one device of their installation has triggered the alert.
    joins_alert: ColumnElement[bool]
    has_recovered: ColumnElement[bool]
    # Between two alerts of this kind for one installation.
    min_interval: timedelta = timedelta()


def build_alert_rules(now: datetime) -> list[AlertRule]:
    is_online = DeviceStateRow.online.is_(True)
    is_cold = is_online & (DeviceStateRow.temp_c < LOW_TEMPERATURE_C)
    return [
        AlertRule(
            AlertKind.DEVICE_OFFLINE,
            triggers_alert=~is_online & (DeviceStateRow.last_seen <= now - OFFLINE_DURATION),
            joins_alert=~is_online & (DeviceStateRow.last_seen <= now - OFFLINE_DURATION + OFFLINE_GROUPING_WINDOW),
            has_recovered=is_online,
        ),
        AlertRule(
            AlertKind.LOW_TEMPERATURE,
            triggers_alert=is_cold,
            joins_alert=is_cold,
            has_recovered=DeviceStateRow.temp_c >= RECOVERED_TEMPERATURE_C,
            min_interval=LOW_TEMPERATURE_ALERT_INTERVAL,
        ),
    ]
