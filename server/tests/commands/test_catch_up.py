from datetime import timedelta

import time_machine

from tests.support.waiting import wait_until


def reconnect_and_list_commands(heater):
    heater.events.clear()
    heater.connect().wait_for_event("schedule")
    return heater.list_payloads("command")


def emit_lost_command(app_socket, heater, values):
    """Emit a device command that `heater` neither applies nor acknowledges, and return its id."""
    heater.ignores_commands = True
    command_id = app_socket.emit_command(values, deviceId=heater.id)
    heater.wait_for_event("command", commandId=command_id)
    heater.ignores_commands = False
    return command_id


def test_zone_command_stays_pending_for_offline_device(app_socket, zone, heater, get_device):
    heater.disconnect()

    app_socket.apply_settings({"setpointC": 22}, zoneId=zone["id"])

    device = get_device(heater.id)
    assert (device["setpointC"], device["hasPendingFields"]) == (22, True)


def test_latest_value_of_each_field_is_resent_in_order_under_its_id(app_socket, zone, heater):
    heater.disconnect()
    app_socket.apply_settings({"mode": "eco", "setpointC": 18}, zoneId=zone["id"], commandId="command-1")
    app_socket.apply_settings({"setpointC": 19}, zoneId=zone["id"], commandId="command-2")
    app_socket.apply_settings({"setpointC": 22}, zoneId=zone["id"], commandId="command-3")

    assert reconnect_and_list_commands(heater) == [
        {"commandId": "command-1", "set": {"mode": "eco"}},
        {"commandId": "command-3", "set": {"setpointC": 22}},
    ]


def test_key_press_on_other_field_survives_catch_up(app_socket, zone, heater, wait_until_confirmed):
    heater.disconnect()
    heater.values["setpointC"] = 24
    app_socket.apply_settings({"mode": "eco"}, zoneId=zone["id"])

    device = wait_until_confirmed(heater.connect())

    assert (device["mode"], device["setpointC"]) == ("eco", 24)


def test_setpoint_is_not_resent_before_end_of_hotel_mode(app_socket, zone, heater):
    app_socket.apply_settings({"hotelMode": True}, deviceId=heater.id)
    heater.disconnect()
    for values in [{"hotelMode": False}, {"setpointC": 26}, {"hotelMode": False}]:
        app_socket.apply_settings(values, zoneId=zone["id"])

    commands = reconnect_and_list_commands(heater)

    assert [command["set"] for command in commands] == [{"hotelMode": False, "setpointC": 26}]


def test_refused_zone_command_restores_reported_value(app_socket, zone, heater, wait_until_confirmed):
    heater.refusal_code = "device_refused"

    app_socket.apply_settings({"setpointC": 22}, zoneId=zone["id"])

    device = wait_until_confirmed(heater)
    assert (device["setpointC"], device["individual"]) == (20, True)


def test_zone_command_outlasts_timeout_of_later_device_command(app_socket, zone, heater, get_device, monkeypatch):
    monkeypatch.setattr("tepore.commands.service.DEVICE_COMMAND_TIMEOUT", timedelta())
    heater.ignores_commands = True
    app_socket.apply_settings({"setpointC": 22}, zoneId=zone["id"])

    app_socket.send_command({"setpointC": 25}, deviceId=heater.id)

    assert get_device(heater.id)["setpointC"] == 22


def test_confirmed_device_command_supersedes_lost_zone_command(app_socket, zone, heater, get_device):
    heater.ignores_commands = True
    app_socket.apply_settings({"setpointC": 22}, zoneId=zone["id"])
    heater.wait_for_event("command")
    heater.ignores_commands = False

    app_socket.apply_settings({"setpointC": 25}, deviceId=heater.id)

    device = get_device(heater.id)
    assert (device["setpointC"], device["hasPendingFields"]) == (25, False)


def test_lost_zone_command_is_resent_after_next_report(app_socket, zone, heater):
    heater.ignores_commands = True
    app_socket.apply_settings({"setpointC": 22}, zoneId=zone["id"])
    heater.wait_for_event("command")
    heater.ignores_commands = False

    with time_machine.travel(timedelta(seconds=15)):
        heater.report_state()

        assert wait_until(lambda: heater.values["setpointC"] == 22)


def test_confirmed_command_supersedes_lost_device_command(app_socket, heater, get_device):
    emit_lost_command(app_socket, heater, {"setpointC": 21})

    app_socket.apply_settings({"setpointC": 23}, deviceId=heater.id)

    device = get_device(heater.id)
    assert (device["setpointC"], device["hasPendingFields"]) == (23, False)


def test_superseded_fields_of_lost_device_commands_are_not_resent(app_socket, heater):
    emit_lost_command(app_socket, heater, {"setpointC": 21})
    command_id = emit_lost_command(app_socket, heater, {"setpointC": 22, "lock": True})
    app_socket.apply_settings({"setpointC": 23}, deviceId=heater.id)
    heater.disconnect()

    assert reconnect_and_list_commands(heater) == [{"commandId": command_id, "set": {"lock": True}}]


def test_superseded_device_command_is_settled_by_its_late_ack(app_socket, heater):
    command_id = emit_lost_command(app_socket, heater, {"setpointC": 21})
    app_socket.apply_settings({"setpointC": 23}, deviceId=heater.id)

    heater.emit("ack", {"commandId": command_id, "ok": True})

    assert app_socket.wait_for_event("ack", commandId=command_id)["ok"] is True
