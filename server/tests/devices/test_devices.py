import pytest

from tests.support.socket_clients import SocketRefusedError
from tests.support.waiting import wait_until


@pytest.fixture
def patch_device(account):
    return lambda device_id, **changes: account.client.patch(f"/devices/{device_id}", json=changes).json()


def test_list_is_filtered_by_installation(account, installation, create_installation, register_device):
    register_device(serial="HOME-1")
    register_device(serial="OFFICE-1", installation=create_installation())

    devices = account.client.get("/devices", params={"installationId": installation["id"]}).json()

    assert [device["serial"] for device in devices] == ["HOME-1"]


def test_rename_raises_version_and_keeps_zone(zone, register_device, patch_device):
    device = register_device(zone)

    renamed = patch_device(device["id"], name=" Bay window ")

    assert (renamed["name"], renamed["zoneId"], renamed["version"]) == ("Bay window", zone["id"], device["version"] + 1)


def test_device_takes_settings_of_zone_that_it_enters(app_socket, zone, add_heater, patch_device):
    heater = add_heater()
    values = {"mode": "eco", "setpointC": 22, "lock": True, "hotelMode": True}
    app_socket.apply_settings(values, zoneId=zone["id"])

    patch_device(heater.id, zoneId=zone["id"])

    assert heater.wait_for_event("command")["set"] == values


def test_device_keeps_lock_when_entering_unlocked_zone(app_socket, heater, create_zone, patch_device):
    app_socket.apply_settings({"lock": True}, deviceId=heater.id)

    assert patch_device(heater.id, zoneId=create_zone("Kitchen")["id"])["lock"] is True


def test_naming_current_zone_keeps_individual_setpoint(app_socket, zone, heater, patch_device):
    app_socket.apply_settings({"setpointC": 24}, deviceId=heater.id)

    assert patch_device(heater.id, name="Bay window", zoneId=zone["id"])["setpointC"] == 24


def test_device_keeps_settings_when_leaving_its_zone(app_socket, zone, register_device, patch_device):
    device_id = register_device(zone)["id"]
    app_socket.apply_settings({"setpointC": 23}, zoneId=zone["id"])

    device = patch_device(device_id, zoneId=None)

    assert (device["installationId"], device["zoneId"], device["setpointC"]) == (zone["installationId"], None, 23)


def test_zone_implies_its_installation(create_installation, create_zone, register_device, patch_device):
    office = create_installation()

    device = patch_device(register_device()["id"], zoneId=create_zone("Reception", installation=office)["id"])

    assert device["installationId"] == office["id"]


def test_device_takes_settings_of_installation_that_it_enters(
    app_socket, zone, create_installation, register_device, patch_device
):
    office = create_installation()
    app_socket.apply_settings({"mode": "auto"}, installationId=office["id"])

    device = patch_device(register_device(zone)["id"], installationId=office["id"])

    assert (device["zoneId"], device["mode"]) == (None, "auto")


def test_move_tells_phones_to_refetch_both_installations(
    account, installation, create_installation, register_device, patch_device, connect_app
):
    device, office = register_device(), create_installation()
    app_socket = connect_app(account)

    patch_device(device["id"], installationId=office["id"])

    assert app_socket.wait_for_event("resource_changed", resource="devices", installationId=installation["id"])
    assert app_socket.wait_for_event("resource_changed", resource="devices", installationId=office["id"])


def test_zone_outside_named_installation_is_not_found(zone, create_installation, register_device, patch_device):
    error = patch_device(register_device()["id"], zoneId=zone["id"], installationId=create_installation()["id"])

    assert error["code"] == "not_found"


def test_move_into_full_installation_is_refused(zone, create_installation, register_device, patch_device, monkeypatch):
    monkeypatch.setattr("tepore.devices.service.MAX_DEVICES_PER_INSTALLATION", 1)
    register_device()
    device = register_device(installation=create_installation())

    assert patch_device(device["id"], zoneId=zone["id"])["code"] == "device_limit_reached"


def test_removal_disconnects_heater_and_revokes_its_token(account, heater):
    assert account.client.delete(f"/devices/{heater.id}").status_code == 204

    wait_until(lambda: not heater.is_connected)
    with pytest.raises(SocketRefusedError, match="unauthorized"):
        heater.connect()


def test_report_updates_readings(app_socket, heater, get_device):
    readings = {"powerW": 1000, "targetC": 7, "heatingState": "heating", "windowOpen": True}

    heater.report_state(tempC=6.4, fieldOfNewerFirmware=1, **readings)

    assert readings.items() <= app_socket.wait_for_event("state", tempC=6.4).items()
    assert get_device(heater.id)["currentTempC"] == 6.4


def test_report_without_heating_state_derives_it_from_power(app_socket, heater):
    heater.report_state(tempC=18, powerW=1000)
    assert app_socket.wait_for_event("state", tempC=18)["heatingState"] == "heating"

    heater.report_state(tempC=21, powerW=0)
    assert app_socket.wait_for_event("state", tempC=21)["heatingState"] == "idle"


def test_report_may_write_brightness_as_float(app_socket, heater):
    heater.report_state(tempC=18, brightnessPct=40.0)

    assert app_socket.wait_for_event("state", tempC=18)["brightnessPct"] == 40


def test_report_cannot_give_radiator_a_floor_probe(app_socket, heater):
    heater.report_state(tempC=18, floorProbe=False)

    assert app_socket.wait_for_event("state", tempC=18)["floorProbe"] is None
