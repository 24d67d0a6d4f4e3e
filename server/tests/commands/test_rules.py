from datetime import UTC, datetime

import pytest

from tepore.commands.errors import BoostTooLongError, EndBeforeStartError, EndInPastError, SetpointOutOfRangeError
from tepore.commands.heating_settings import PartialSettings
from tepore.commands.rules import adapt_values, clear_ended_periods, validate_device_values, validate_periods

NOW = datetime(2027, 10, 31, 0, 30, tzinfo=UTC)
CURRENT = {"mode": "comfort", "setpointC": 20, "hotelMode": False, "boost": None}


def build_boost(setpoint_c=25, ends_at="2027-10-31T01:30:00Z"):
    return {"setpointC": setpoint_c, "endsAt": ends_at}


@pytest.mark.parametrize(
    ("values", "expected_error"),
    [
        ({"boost": build_boost(ends_at="2027-10-31T00:30:00Z")}, EndInPastError),
        ({"boost": build_boost(ends_at="2027-11-01T00:30:01Z")}, BoostTooLongError),
        ({"holiday": {"startsAt": "2027-10-01T00:00:00Z", "endsAt": "2027-10-30T00:00:00Z"}}, EndInPastError),
        ({"holiday": {"startsAt": "2027-12-02T00:00:00Z", "endsAt": "2027-12-01T00:00:00Z"}}, EndBeforeStartError),
    ],
)
def test_invalid_period_has_its_own_error(values, expected_error):
    with pytest.raises(expected_error):
        validate_periods(PartialSettings.model_validate(values), NOW)


def test_boost_across_clock_change_ends_at_its_instant():
    values = PartialSettings.model_validate({"boost": build_boost(ends_at="2027-10-31T02:30:00+01:00")}).dump_values()

    assert clear_ended_periods(values, datetime(2027, 10, 31, 1, 29, tzinfo=UTC)) == {"boost": build_boost()}
    assert clear_ended_periods(values, datetime(2027, 10, 31, 1, 30, tzinfo=UTC)) == {"boost": None}


def test_setpoint_change_ends_boost():
    assert adapt_values({"setpointC": 21}, CURRENT | {"boost": build_boost()}) == {"setpointC": 21, "boost": None}


def test_other_change_keeps_boost():
    assert adapt_values({"brightnessPct": 10}, CURRENT | {"boost": build_boost()}) == {"brightnessPct": 10}


def test_inherited_boost_is_clamped_in_hotel_mode():
    assert adapt_values({"boost": build_boost(25)}, CURRENT | {"hotelMode": True}) == {"boost": build_boost(23)}


def test_direct_boost_outside_hotel_range_is_refused():
    with pytest.raises(SetpointOutOfRangeError):
        validate_device_values({"boost": build_boost(25)}, CURRENT | {"hotelMode": True})


def test_switching_hotel_mode_on_clamps_running_boost_without_ending_it():
    adapted = adapt_values({"hotelMode": True}, CURRENT | {"setpointC": 16, "boost": build_boost(25)})

    assert adapted == {"hotelMode": True, "setpointC": 19, "boost": build_boost(23)}
