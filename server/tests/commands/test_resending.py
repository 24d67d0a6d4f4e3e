"""What a phone relies on when it does not know whether a command arrived."""


def test_repeated_command_id_is_not_applied_again(app_socket, heater):
    app_socket.apply_settings({"setpointC": 21}, deviceId=heater.id, commandId="command-1")
    app_socket.apply_settings({"setpointC": 23}, deviceId=heater.id)

    ack = app_socket.send_command({"setpointC": 21}, deviceId=heater.id, commandId="command-1")

    assert ack == {"commandId": "command-1", "ok": True}
    assert app_socket.list_payloads("state")[-1]["setpointC"] == 23


def test_repeated_pending_command_id_is_sent_once(app_socket, heater):
    heater.ignores_commands = True

    for command_id in ["command-1", "command-1", "command-2"]:
        app_socket.emit_command({"setpointC": 21}, deviceId=heater.id, commandId=command_id)
    heater.wait_for_event("command", commandId="command-2")

    assert len(heater.list_payloads("command", commandId="command-1")) == 1


def test_repeated_command_id_gets_stored_refusal(app_socket, register_device, connect_heater, wait_until_confirmed):
    device = register_device()
    app_socket.send_command({"setpointC": 25}, deviceId=device["id"], commandId="command-1")
    wait_until_confirmed(connect_heater(device))

    ack = app_socket.send_command({"setpointC": 25}, deviceId=device["id"], commandId="command-1")

    assert ack["error"]["code"] == "device_offline"


def test_command_is_refused_until_its_previous_command_has_arrived(app_socket, zone, get_zone):
    ack = app_socket.send_command({"mode": "off"}, zoneId=zone["id"], previousCommandId="command-1")

    assert ack["error"]["code"] == "service_unavailable"
    assert get_zone(zone["id"])["mode"] == "comfort"


def test_command_that_overtook_its_previous_command_is_applied_when_resent(app_socket, zone, get_zone):
    second_fields = {"zoneId": zone["id"], "commandId": "command-2", "previousCommandId": "command-1"}
    app_socket.send_command({"mode": "off"}, **second_fields)

    app_socket.apply_settings({"mode": "eco"}, zoneId=zone["id"], commandId="command-1")
    app_socket.apply_settings({"mode": "off"}, **second_fields)

    assert get_zone(zone["id"])["mode"] == "off"


def test_ack_request_gets_stored_outcome(app_socket, zone):
    app_socket.apply_settings({"mode": "eco"}, zoneId=zone["id"], commandId="command-1")
    app_socket.events.clear()

    app_socket.emit("ack_request", {"commandId": "command-1"})

    assert app_socket.wait_for_event("ack") == {"commandId": "command-1", "ok": True}


def test_ack_request_for_command_of_other_account_is_not_answered(app_socket, zone, other_account, connect_app):
    connect_app(other_account).send_command({"mode": "eco"}, zoneId=zone["id"], commandId="command-1")

    app_socket.emit("ack_request", {"commandId": "command-1"})
    app_socket.apply_settings({"mode": "eco"}, zoneId=zone["id"], commandId="command-2")

    assert app_socket.list_payloads("ack") == [{"commandId": "command-2", "ok": True}]
