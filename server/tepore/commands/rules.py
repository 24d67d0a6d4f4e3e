"""Heating rules, as pure functions of setting values."""

from datetime import datetime, timedelta

from tepore.commands.errors import (
    BoostTooLongError,
    EndBeforeStartError,
    EndInPastError,
    FloorProbeUnsupportedError,
    SetpointOutOfRangeError,
)
from tepore.commands.heating_settings import PartialSettings, SettingValues

HOTEL_MIN_SETPOINT_C = 19
HOTEL_MAX_SETPOINT_C = 23
MAX_BOOST_DURATION = timedelta(hours=24)


def _clamp_to_hotel_range(setpoint_c: float) -> float:
    return min(max(setpoint_c, HOTEL_MIN_SETPOINT_C), HOTEL_MAX_SETPOINT_C)


def validate_periods(settings: PartialSettings, now: datetime) -> None:
    """Raise unless the boost and the holiday in `settings` can still run at `now`."""
    boost, holiday = settings.boost, settings.holiday
    if any(period and period.ends_at <= now for period in (boost, holiday)):
        raise EndInPastError
    if boost and boost.ends_at > now + MAX_BOOST_DURATION:
        raise BoostTooLongError
    if holiday and holiday.ends_at <= holiday.starts_at:
        raise EndBeforeStartError


def validate_device_values(values: SettingValues, current: SettingValues) -> None:
    """Raise unless a device whose settings are `current` accepts `values` from a direct command."""
    if "floorProbe" in values and current["floorProbe"] is None:
        raise FloorProbeUnsupportedError
    setpoints_c = [source["setpointC"] for source in (values, values.get("boost") or {}) if "setpointC" in source]
    is_outside_hotel_range = any(_clamp_to_hotel_range(setpoint_c) != setpoint_c for setpoint_c in setpoints_c)
    if (current | values)["hotelMode"] and is_outside_hotel_range:
        raise SetpointOutOfRangeError(min_c=HOTEL_MIN_SETPOINT_C, max_c=HOTEL_MAX_SETPOINT_C)


def adapt_values(values: SettingValues, current: SettingValues) -> SettingValues:
    """Return `values` with their side effects on a zone or device whose settings are `current`.

    A change of mode or setpoint ends a boost, and hotel mode clamps the setpoint and the boost.
    """
    adapted = dict(values)
    if current["boost"] and ("mode" in values or "setpointC" in values):
        adapted.setdefault("boost", None)

    result = current | adapted
    if not result["hotelMode"]:
        return adapted
    if _clamp_to_hotel_range(result["setpointC"]) != result["setpointC"]:
        adapted["setpointC"] = _clamp_to_hotel_range(result["setpointC"])
    # A running boost is restated beside a clamped setpoint, which would otherwise end it on the heater.
    if (boost := result["boost"]) and adapted.keys() & {"boost", "hotelMode", "setpointC"}:
        adapted["boost"] = boost | {"setpointC": _clamp_to_hotel_range(boost["setpointC"])}
    return adapted


def clear_ended_periods(values: SettingValues, now: datetime) -> SettingValues:
    """Return `values` with null in place of a boost or holiday that has ended at `now`."""
    return values | {
        field: None
        for field in ("boost", "holiday")
        if values.get(field) and datetime.fromisoformat(values[field]["endsAt"]) <= now
    }


def is_individual(current: SettingValues, inherited: SettingValues) -> bool:
    """Return whether following `inherited` would change the mode or the setpoint in `current`."""
    expected = adapt_values(inherited, current)
    return any(current[field] != expected[field] for field in ("mode", "setpointC"))
