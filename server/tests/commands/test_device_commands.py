from datetime import timedelta
from operator import itemgetter

import pytest

from tepore.clock import get_utc_now
from tepore.commands.settlement import expire_commands
from tepore.database import begin_transaction
from tepore.devices.schemas import StateEvent


def expire_commands_after(seconds):
    with begin_transaction() as session:
        expire_commands(session, get_utc_now() + timedelta(seconds=seconds))


def test_command_reaches_heater_and_is_acknowledged(app_socket, heater, get_device):
    ack = app_socket.send_command({"setpointC": 21}, deviceId=heater.id, commandId="command-1")

    assert ack == {"commandId": "command-1", "ok": True}
    assert heater.list_payloads("command") == [{"commandId": "command-1", "set": {"setpointC": 21}}]
    assert get_device(heater.id)["setpointC"] == 21


def test_every_setting_reaches_heater(app_socket, add_heater, get_device):
    thermostat = add_heater(model="thermostat_ct")
    values = {
        "setpointC": 22.5,
        "mode": "auto",
        "brightnessPct": 0,
        "lock": True,
        "hotelMode": True,
        "earlyStart": True,
        "floorProbe": True,
        "screenColor": "#FFB267",
        "openWindowDetection": True,
        "temperatureOffsetC": -1.5,
    }

    app_socket.apply_settings(values, deviceId=thermostat.id)

    assert thermostat.wait_for_event("command")["set"] == values
    assert values.items() <= get_device(thermostat.id).items()


def test_server_generates_missing_command_id(app_socket, heater):
    app_socket.emit("command", {"deviceId": heater.id, "set": {"mode": "eco"}})

    assert app_socket.wait_for_event("ack", ok=True)["commandId"] == heater.wait_for_event("command")["commandId"]


def test_confirmed_state_precedes_ack(app_socket, heater):
    app_socket.apply_settings({"setpointC": 21}, deviceId=heater.id)

    (event_before_ack, state), _ = app_socket.events[-2:]
    assert (event_before_ack, state["setpointC"], state["hasPendingFields"]) == ("state", 21, False)


def test_state_event_matches_its_published_schema(app_socket, heater):
    heater.report_state(tempC=18.2)

    assert StateEvent.model_validate(app_socket.wait_for_event("state", tempC=18.2)).online is True


def test_second_phone_receives_change(app_socket, connect_app, second_login, heater):
    second_socket = connect_app(second_login)

    app_socket.apply_settings({"setpointC": 21}, deviceId=heater.id)

    assert second_socket.wait_for_event("state", hasPendingFields=False, setpointC=21)["deviceId"] == heater.id


def test_mode_change_keeps_setpoint(app_socket, heater, get_device):
    app_socket.apply_settings({"setpointC": 21}, deviceId=heater.id)
    app_socket.apply_settings({"mode": "eco"}, deviceId=heater.id)

    assert get_device(heater.id)["setpointC"] == 21


def test_lock_does_not_block_commands(app_socket, heater):
    app_socket.apply_settings({"lock": True}, deviceId=heater.id)

    assert app_socket.send_command({"setpointC": 25}, deviceId=heater.id)["ok"] is True


def test_commands_reach_heater_in_order(app_socket, heater):
    for setpoint_c in range(5, 25):
        command_id = app_socket.emit_command({"setpointC": setpoint_c}, deviceId=heater.id)
    app_socket.wait_for_event("ack", commandId=command_id)

    assert [command["set"]["setpointC"] for command in heater.list_payloads("command")] == list(range(5, 25))


def test_late_report_does_not_hide_pending_value(app_socket, heater):
    heater.ignores_commands = True
    app_socket.emit_command({"setpointC": 21}, deviceId=heater.id)
    heater.wait_for_event("command")

    heater.report_state(tempC=18)

    state = app_socket.wait_for_event("state", tempC=18)
    assert (state["setpointC"], state["hasPendingFields"]) == (21, True)


@pytest.mark.parametrize(
    ("heater_code", "expected_code"),
    [("overheated", "device_refused"), ("setpoint_out_of_range", "setpoint_out_of_range")],
)
def test_refusal_restores_reported_value(app_socket, heater, get_device, heater_code, expected_code):
    heater.refusal_code = heater_code

    ack = app_socket.send_command({"setpointC": 25}, deviceId=heater.id)

    assert ack["error"]["code"] == expected_code
    assert get_device(heater.id)["setpointC"] == 20


def test_offline_device_refuses_command(app_socket, register_device, get_device):
    device = register_device()

    ack = app_socket.send_command({"setpointC": 25}, deviceId=device["id"])

    assert ack["error"]["code"] == "device_offline"
    assert get_device(device["id"])["setpointC"] == 20


def test_timeout_restores_reported_value(app_socket, heater, monkeypatch):
    monkeypatch.setattr("tepore.commands.service.DEVICE_COMMAND_TIMEOUT", timedelta())
    heater.ignores_commands = True

    ack = app_socket.send_command({"setpointC": 25}, deviceId=heater.id)

    state = max(app_socket.list_payloads("state"), key=itemgetter("version"))
    assert ack["error"]["code"] == "device_timeout"
    assert (state["setpointC"], state["hasPendingFields"]) == (20, False)


@pytest.mark.parametrize(("elapsed_seconds", "expected_setpoint_c"), [(9, 25), (10, 20)])
@pytest.mark.usefixtures("advance_clock")
def test_command_is_pending_for_ten_seconds(app_socket, heater, get_device, elapsed_seconds, expected_setpoint_c):
    heater.ignores_commands = True
    app_socket.emit_command({"setpointC": 25}, deviceId=heater.id)
    heater.wait_for_event("command")

    expire_commands_after(elapsed_seconds)

    assert get_device(heater.id)["setpointC"] == expected_setpoint_c


def test_expired_command_is_not_resent(app_socket, heater):
    heater.ignores_commands = True
    app_socket.emit_command({"setpointC": 25}, deviceId=heater.id)
    heater.wait_for_event("command")
    heater.disconnect()
    expire_commands_after(10)

    heater.connect().wait_for_event("schedule")

    assert len(heater.list_payloads("command")) == 1


def test_command_survives_reconnect_within_timeout(app_socket, heater):
    heater.ignores_commands = True
    command_id = app_socket.emit_command({"setpointC": 25}, deviceId=heater.id)
    heater.wait_for_event("command")
    heater.disconnect()

    heater.ignores_commands = False
    heater.connect()

    assert app_socket.wait_for_event("ack", commandId=command_id)["ok"] is True


def test_ack_after_timeout_does_not_settle_command_again(app_socket, heater):
    heater.ignores_commands = True
    command_id = app_socket.emit_command({"setpointC": 25}, deviceId=heater.id)
    heater.wait_for_event("command")
    expire_commands_after(10)

    heater.emit("ack", {"commandId": command_id, "ok": True})
    heater.report_state(tempC=18)
    app_socket.wait_for_event("state", tempC=18)

    assert app_socket.send_command({"setpointC": 25}, deviceId=heater.id, commandId=command_id)["ok"] is False
