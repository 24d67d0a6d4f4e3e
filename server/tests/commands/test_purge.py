from datetime import timedelta

import pytest
import time_machine

from tepore.commands.tasks import purge_commands


@pytest.mark.parametrize(("elapsed_hours", "expected_mode"), [(23, "eco"), (25, "off")])
def test_command_id_is_stored_for_one_day(account, connect_app, zone, get_zone, elapsed_hours, expected_mode):
    app_socket = connect_app(account)
    app_socket.apply_settings({"mode": "eco"}, zoneId=zone["id"], commandId="command-1")
    app_socket.disconnect()

    with time_machine.travel(timedelta(hours=elapsed_hours)):
        purge_commands()
    connect_app(account).apply_settings({"mode": "off"}, zoneId=zone["id"], commandId="command-1")

    assert get_zone(zone["id"])["mode"] == expected_mode


def test_unsettled_command_is_not_purged(app_socket, heater, monkeypatch):
    monkeypatch.setattr("tepore.commands.tasks.COMMAND_RETENTION", timedelta())
    heater.ignores_commands = True
    command_id = app_socket.emit_command({"setpointC": 25}, deviceId=heater.id)
    heater.wait_for_event("command")

    purge_commands()
    heater.emit("ack", {"commandId": command_id, "ok": True})

    assert app_socket.wait_for_event("ack", commandId=command_id)["ok"] is True
