from datetime import timedelta

import pytest
import time_machine

from tepore.pairings.tasks import purge_pairings
from tests.support.socket_clients import SocketRefusedError
from tests.support.waiting import wait_until


@pytest.fixture
def pairing(account, installation):
    return account.client.post("/pairings", json={"installationId": installation["id"]}).json()


@pytest.fixture
def post_registration(client, pairing):
    body = {
        "claimToken": pairing["claimToken"],
        "serial": "A-1",
        "model": "radiator",
        "firmware": "1.0",
        "ratedPowerW": 750,
    }
    return lambda **fields: client.post("/devices/register", json=body | fields)


def test_pairing_names_device_once_registered(account, pairing, post_registration):
    assert account.client.get(f"/pairings/{pairing['id']}").json() == {"deviceId": None}

    device_id = post_registration().json()["deviceId"]

    assert account.client.get(f"/pairings/{pairing['id']}").json() == {"deviceId": device_id}


def test_new_device_has_default_settings(register_device):
    expected = {
        "name": "Towel rail A-1",
        "zoneId": None,
        "online": False,
        "currentTempC": None,
        "brightnessPct": 70,
        "screenColor": "#FFFFFF",
        "lock": False,
        "hotelMode": False,
        "earlyStart": False,
        "floorProbe": None,
    }

    assert expected.items() <= register_device(model="towel_rail", serial="A-1").items()


def test_default_name_is_translated_and_fits_name_limit(account, register_device):
    account.client.patch("/account", json={"locale": "it"})

    assert register_device(serial="A" * 36 + "1234")["name"] == "Radiatore " + "A" * 26 + "1234"


def test_new_heater_is_sent_installation_settings(app_socket, installation, register_device, connect_heater):
    app_socket.apply_settings({"mode": "eco", "setpointC": 22}, installationId=installation["id"])

    heater = connect_heater(register_device())

    assert heater.wait_for_event("command")["set"] == {"mode": "eco", "setpointC": 22}


def test_registration_may_write_rated_power_as_float(register_device):
    assert register_device(ratedPowerW=750.0)["ratedPowerW"] == 750


@pytest.mark.parametrize("resource", ["devices", "warranties"])
def test_registration_tells_phones_to_refetch(app_socket, post_registration, resource):
    post_registration()

    assert app_socket.wait_for_event("resource_changed", resource=resource)


def test_heater_may_retry_its_registration(post_registration):
    assert post_registration().json()["deviceId"] == post_registration().json()["deviceId"]


def test_claim_token_is_refused_for_second_serial(post_registration):
    post_registration(serial="A-1")

    assert post_registration(serial="A-2").json()["code"] == "invalid_claim_token"


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 201), (15, 401)])
def test_claim_token_is_valid_for_15_minutes(post_registration, elapsed_minutes, expected_status):
    with time_machine.travel(timedelta(minutes=elapsed_minutes)):
        assert post_registration().status_code == expected_status


def test_registration_in_full_installation_is_refused(account, register_device, post_registration, monkeypatch):
    monkeypatch.setattr("tepore.devices.service.MAX_DEVICES_PER_INSTALLATION", 1)
    register_device()

    assert post_registration().json()["code"] == "device_limit_reached"
    assert len(account.client.get("/devices").json()) == 1


def test_full_installation_allows_only_pairing_again(account, installation, register_device, monkeypatch):
    monkeypatch.setattr("tepore.devices.service.MAX_DEVICES_PER_INSTALLATION", 1)
    device = register_device()
    body = {"installationId": installation["id"]}

    assert account.client.post("/pairings", json=body).json()["code"] == "device_limit_reached"
    assert account.client.post("/pairings", json=body | {"deviceId": device["id"]}).status_code == 201


def test_pairing_again_keeps_id_name_and_zone(account, zone, register_device):
    device_id = register_device(zone, serial="A-1")["id"]
    account.client.patch(f"/devices/{device_id}", json={"name": "Bay window"})

    device = register_device(serial="A-1", firmware="2.0")

    assert {"id": device_id, "name": "Bay window", "zoneId": zone["id"], "firmware": "2.0"}.items() <= device.items()


def test_pairing_again_revokes_old_token(add_heater, register_device):
    heater = add_heater(serial="A-1")

    register_device(serial="A-1")

    wait_until(lambda: not heater.is_connected)
    with pytest.raises(SocketRefusedError, match="unauthorized"):
        heater.connect()


def test_same_serial_in_other_account_does_not_affect_device(
    app_socket, add_heater, other_account, create_installation, register_device
):
    heater = add_heater(serial="A-1")

    other_device = register_device(serial="A-1", owner=other_account, installation=create_installation(other_account))

    assert other_device["id"] != heater.id
    assert app_socket.send_command({"mode": "eco"}, deviceId=heater.id)["ok"] is True


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(1, 200), (2, 404)])
def test_purge_deletes_only_long_expired_pairings(account, pairing, elapsed_hours, expected_status):
    with time_machine.travel(timedelta(hours=elapsed_hours)):
        purge_pairings()

    assert account.client.get(f"/pairings/{pairing['id']}").status_code == expected_status
