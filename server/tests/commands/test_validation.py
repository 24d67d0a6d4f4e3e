import math

import pytest

INVALID_VALUES = [
    {},
    {"setpointC": 31},
    {"setpointC": 4.5},
    {"setpointC": 20.3},
    {"setpointC": math.nan},
    {"setpointC": "21"},
    {"setpointC": None},
    {"mode": "turbo"},
    {"brightnessPct": 101},
    {"brightnessPct": 50.5},
    {"lock": "yes"},
    {"screenColor": "red"},
    {"temperatureOffsetC": 5.5},
    {"temperatureOffsetC": 0.2},
    {"mode": "eco", "unknownField": 1},
    {"followZone": False},
    {"followZone": True, "setpointC": 21},
    {"boost": {"setpointC": 24, "endsAt": "2099-01-01T00:00:00"}},
    {"holiday": {"startsAt": "2099-01-01T00:00:00Z", "endsAt": "2099-01-02T00:00:00Z"}},
]


def test_invalid_values_are_refused_and_change_nothing(app_socket, heater, get_device, subtests):
    device_before = get_device(heater.id)

    for values in INVALID_VALUES:
        with subtests.test(values=repr(values)):
            assert app_socket.send_command(values, deviceId=heater.id)["error"]["code"] == "validation_failed"

    assert get_device(heater.id) == device_before
    assert heater.list_payloads("command") == []


def test_setpoint_limits_are_inclusive(app_socket, heater):
    acks = [app_socket.send_command({"setpointC": setpoint_c}, deviceId=heater.id) for setpoint_c in (5, 30)]

    assert [ack["ok"] for ack in acks] == [True, True]


def test_command_requires_exactly_one_target(app_socket, installation, zone):
    targets = [{}, {"installationId": installation["id"], "zoneId": zone["id"]}]

    acks = [app_socket.send_command({"mode": "eco"}, **target) for target in targets]

    assert [ack["error"]["code"] for ack in acks] == ["validation_failed"] * 2


@pytest.mark.parametrize("target_id", ["abc", "00000000-0000-4000-8000-000000000000"])
def test_unknown_target_is_not_found(app_socket, target_id):
    targets = [{field: target_id} for field in ("deviceId", "zoneId", "installationId")]

    acks = [app_socket.send_command({"mode": "eco"}, **target) for target in targets]

    assert [ack["error"]["code"] for ack in acks] == ["not_found"] * 3


def test_floor_probe_is_refused_for_radiator(app_socket, heater):
    ack = app_socket.send_command({"floorProbe": True}, deviceId=heater.id)

    assert ack["error"]["code"] == "floor_probe_unsupported"


def test_floor_probe_is_refused_for_zone(app_socket, zone, get_zone):
    ack = app_socket.send_command({"mode": "eco", "floorProbe": True}, zoneId=zone["id"])

    assert ack["error"]["code"] == "floor_probe_unsupported"
    assert get_zone(zone["id"]) == zone
