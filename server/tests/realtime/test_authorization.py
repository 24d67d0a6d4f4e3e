from datetime import timedelta

import pytest
import time_machine

from tests.support.socket_clients import SocketClient, SocketRefusedError
from tests.support.waiting import wait_until


@pytest.mark.parametrize("namespace", ["/", "/devices"])
@pytest.mark.parametrize("token", ["not-a-token", None])
def test_invalid_token_is_refused(create_socket_client, live_server_url, namespace, token):
    with pytest.raises(SocketRefusedError, match="unauthorized"):
        create_socket_client(SocketClient, live_server_url, namespace, token).connect()


def test_token_of_other_namespace_is_refused(create_socket_client, live_server_url, account, register_device):
    for namespace, token in [("/", register_device()["deviceToken"]), ("/devices", account.access_token)]:
        with pytest.raises(SocketRefusedError, match="unauthorized"):
            create_socket_client(SocketClient, live_server_url, namespace, token).connect()


def test_app_socket_closes_when_access_token_expires(app_socket):
    with time_machine.travel(timedelta(minutes=15)):
        assert wait_until(lambda: not app_socket.is_connected)


def test_other_account_cannot_command(connect_app, other_account, installation, zone, heater, get_device):
    other_socket = connect_app(other_account)
    targets = [{"deviceId": heater.id}, {"zoneId": zone["id"]}, {"installationId": installation["id"]}]

    acks = [other_socket.send_command({"mode": "off"}, **target) for target in targets]

    assert [ack["error"]["code"] for ack in acks] == ["not_found"] * 3
    assert get_device(heater.id)["mode"] == "comfort"


def test_other_account_receives_no_events_or_stored_outcomes(app_socket, connect_app, other_account, heater):
    other_socket = connect_app(other_account)
    app_socket.apply_settings({"mode": "eco"}, deviceId=heater.id, commandId="command-1")

    other_socket.send_command({"mode": "eco"}, deviceId=heater.id, commandId="command-1")

    assert [(event, payload["ok"]) for event, payload in other_socket.events] == [("ack", False)]


def test_heater_cannot_acknowledge_command_of_other_heater(app_socket, heater, add_heater):
    other_heater = add_heater()
    heater.ignores_commands = True
    command_id = app_socket.emit_command({"mode": "eco"}, deviceId=heater.id)
    heater.wait_for_event("command")

    other_heater.call("ack", {"commandId": command_id, "ok": False})
    heater.call("ack", {"commandId": command_id, "ok": True})

    assert app_socket.wait_for_event("ack")["ok"] is True
