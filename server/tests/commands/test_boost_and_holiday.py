from datetime import UTC, datetime, timedelta

import pytest
import time_machine


def format_future_instant(**offset):
    return (datetime.now(UTC) + timedelta(**offset)).strftime("%Y-%m-%dT%H:%M:%SZ")


@pytest.fixture
def boost():
    return {"setpointC": 25, "endsAt": format_future_instant(minutes=5)}


@pytest.fixture
def holiday():
    return {"startsAt": format_future_instant(days=-1), "endsAt": format_future_instant(minutes=5)}


def test_cancelled_boost_leaves_setpoint_unchanged(app_socket, heater, get_device, boost):
    for values in [{"setpointC": 21}, {"mode": "eco"}, {"boost": boost}, {"boost": None}, {"mode": "comfort"}]:
        app_socket.apply_settings(values, deviceId=heater.id)

    assert get_device(heater.id)["setpointC"] == 21


def test_zone_boost_reaches_zone_and_heater(app_socket, zone, heater, get_zone, boost):
    app_socket.apply_settings({"boost": boost}, zoneId=zone["id"])

    assert heater.wait_for_event("command")["set"] == {"boost": boost}
    assert get_zone(zone["id"]) == zone | {"boost": boost}


def test_later_mode_change_ends_boost(app_socket, installation, zone, heater, get_zone, wait_until_confirmed, boost):
    app_socket.apply_settings({"boost": boost}, zoneId=zone["id"])

    app_socket.apply_settings({"mode": "eco"}, installationId=installation["id"])

    assert wait_until_confirmed(heater)["boost"] is None
    assert get_zone(zone["id"])["boost"] is None


def test_boost_that_ended_while_offline_does_not_start(app_socket, zone, heater, get_zone, boost):
    heater.disconnect()
    app_socket.apply_settings({"boost": boost}, zoneId=zone["id"])

    with time_machine.travel(timedelta(minutes=6)):
        assert heater.connect().wait_for_event("command")["set"] == {"boost": None}
        assert get_zone(zone["id"])["boost"] is None


def test_refused_boost_changes_nothing(app_socket, zone, get_zone):
    values = {"mode": "eco", "boost": {"setpointC": 25, "endsAt": format_future_instant(hours=25)}}

    assert app_socket.send_command(values, zoneId=zone["id"])["error"]["code"] == "boost_too_long"
    assert get_zone(zone["id"]) == zone


def test_holiday_reaches_heater_and_keeps_mode(app_socket, installation, heater, get_installation, holiday):
    app_socket.apply_settings({"holiday": holiday}, installationId=installation["id"])

    assert heater.wait_for_event("command")["set"] == {"holiday": holiday}
    assert get_installation(installation["id"]) == installation | {"holiday": holiday}


def test_device_added_during_holiday_takes_it(app_socket, installation, add_heater, holiday):
    app_socket.apply_settings({"holiday": holiday}, installationId=installation["id"])

    assert add_heater().values["holiday"] == holiday


def test_device_moved_to_other_installation_drops_holiday(
    account, app_socket, installation, create_installation, heater, wait_until_confirmed, holiday
):
    app_socket.apply_settings({"holiday": holiday}, installationId=installation["id"])

    account.client.patch(f"/devices/{heater.id}", json={"installationId": create_installation()["id"]})

    assert wait_until_confirmed(heater)["holiday"] is None


def test_ended_holiday_reads_as_null(app_socket, installation, register_device, get_installation, get_device, holiday):
    device = register_device()
    app_socket.apply_settings({"holiday": holiday}, installationId=installation["id"])

    with time_machine.travel(timedelta(minutes=6)):
        assert get_installation(installation["id"])["holiday"] is None
        assert get_device(device["id"])["holiday"] is None
