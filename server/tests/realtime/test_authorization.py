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


def test_other_account_gets_404_from_every_route(account, other_account, installation, zone, register_device, subtests):
    in_installation = {"installationId": installation["id"]}
    pairing = account.client.post("/pairings", json=in_installation).json()
    device_path = f"/devices/{register_device()['id']}"
    requests = [
        *[(method, f"/installations/{installation['id']}", {}) for method in ("GET", "PATCH", "DELETE")],
        *[(method, f"/zones/{zone['id']}", {}) for method in ("PATCH", "DELETE")],
        *[(method, device_path, {}) for method in ("GET", "PATCH", "DELETE")],
        ("GET", f"/zones?installationId={installation['id']}", None),
        ("GET", f"/devices?installationId={installation['id']}", None),
        ("GET", f"/pairings/{pairing['id']}", None),
        ("POST", "/zones", in_installation | {"name": "Attic"}),
        ("POST", "/zones/batch", in_installation | {"names": ["Attic"]}),
        ("POST", "/pairings", in_installation),
    ]

    for method, path, body in requests:
        with subtests.test(f"{method} {path}"):
            assert other_account.client.request(method, path, json=body).status_code == 404


def test_lists_of_other_account_are_empty(other_account, zone, register_device):
    register_device(zone)

    assert [other_account.client.get(path).json() for path in ("/installations", "/zones", "/devices")] == [[], [], []]


def test_device_cannot_be_moved_to_other_account(
    account, other_account, create_installation, create_zone, register_device
):
    other_installation = create_installation(other_account)
    other_zone = create_zone("Attic", installation=other_installation, owner=other_account)
    path = f"/devices/{register_device()['id']}"

    assert account.client.patch(path, json={"zoneId": other_zone["id"]}).status_code == 404
    assert account.client.patch(path, json={"installationId": other_installation["id"]}).status_code == 404
