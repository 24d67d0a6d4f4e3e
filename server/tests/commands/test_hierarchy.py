import pytest


@pytest.fixture
def floor(create_zone):
    return create_zone("Floor 1")


@pytest.fixture
def bedroom(create_zone, floor):
    return create_zone("Bedroom", floor)


def test_zone_command_reaches_sub_zones_and_their_heaters(app_socket, floor, bedroom, add_heater, get_zone):
    heater = add_heater(bedroom)

    app_socket.apply_settings({"setpointC": 22}, zoneId=floor["id"], commandId="command-1")

    assert heater.wait_for_event("command") == {"commandId": "command-1", "set": {"setpointC": 22}}
    assert [get_zone(zone["id"])["setpointC"] for zone in (floor, bedroom)] == [22, 22]


def test_zone_command_changes_nothing_above_zone(app_socket, floor, bedroom, register_device, get_zone, get_device):
    devices = [register_device(floor), register_device()]

    app_socket.apply_settings({"setpointC": 22}, zoneId=bedroom["id"])

    assert get_zone(floor["id"]) == floor
    assert [get_device(device["id"])["setpointC"] for device in devices] == [20, 20]


def test_zone_command_copies_only_named_fields(app_socket, zone, heater, wait_until_confirmed):
    app_socket.apply_settings({"setpointC": 24}, deviceId=heater.id)

    app_socket.apply_settings({"mode": "eco"}, zoneId=zone["id"])

    device = wait_until_confirmed(heater)
    assert (device["mode"], device["setpointC"]) == ("eco", 24)


def test_zone_command_tells_phones_to_refetch_zones(app_socket, installation, zone):
    app_socket.wait_for_event("resource_changed", resource="zones")
    app_socket.events.clear()

    app_socket.apply_settings({"mode": "eco"}, zoneId=zone["id"])

    assert app_socket.list_payloads("resource_changed") == [{"resource": "zones", "installationId": installation["id"]}]


def test_installation_command_reaches_every_zone_and_device(
    app_socket, installation, bedroom, register_device, get_installation, get_zone, get_device
):
    devices = [register_device(bedroom), register_device()]

    app_socket.apply_settings({"mode": "auto"}, installationId=installation["id"])

    assert get_installation(installation["id"])["globalMode"] == "auto"
    assert get_zone(bedroom["id"])["mode"] == "auto"
    assert [get_device(device["id"])["mode"] for device in devices] == ["auto", "auto"]


def test_installation_command_skips_other_installation(
    app_socket, installation, create_installation, register_device, get_device
):
    device = register_device(installation=create_installation(name="Office"))

    app_socket.apply_settings({"mode": "off"}, installationId=installation["id"])

    assert get_device(device["id"])["mode"] == "comfort"


def test_repeated_zone_command_id_is_not_applied_again(app_socket, zone, get_zone):
    app_socket.apply_settings({"setpointC": 21}, zoneId=zone["id"], commandId="command-1")
    app_socket.apply_settings({"setpointC": 23}, zoneId=zone["id"])

    app_socket.apply_settings({"setpointC": 21}, zoneId=zone["id"], commandId="command-1")

    assert get_zone(zone["id"])["setpointC"] == 23


@pytest.mark.parametrize(
    ("values", "expected_individual"), [({"setpointC": 22}, True), ({"mode": "off"}, True), ({"lock": True}, False)]
)
def test_device_is_individual_when_mode_or_setpoint_differs(
    app_socket, heater, get_device, values, expected_individual
):
    app_socket.apply_settings(values, deviceId=heater.id)

    assert get_device(heater.id)["individual"] is expected_individual


def test_key_press_makes_device_individual(app_socket, heater):
    heater.report_state(setpointC=20.5)

    assert app_socket.wait_for_event("state", setpointC=20.5)["individual"] is True


def test_zone_command_ends_individual_setting(app_socket, zone, heater, wait_until_confirmed):
    app_socket.apply_settings({"setpointC": 24}, deviceId=heater.id)

    app_socket.apply_settings({"setpointC": 18}, zoneId=zone["id"])

    assert wait_until_confirmed(heater)["individual"] is False


def test_follow_zone_restores_inherited_mode_and_setpoint(app_socket, zone, heater, get_device):
    app_socket.apply_settings({"mode": "eco", "setpointC": 21}, zoneId=zone["id"])
    app_socket.apply_settings({"mode": "off", "setpointC": 25}, deviceId=heater.id)

    app_socket.apply_settings({"followZone": True}, deviceId=heater.id)

    assert (heater.values["mode"], heater.values["setpointC"]) == ("eco", 21)
    assert get_device(heater.id)["individual"] is False


def test_follow_zone_is_refused_without_installation(account, app_socket, installation, heater):
    account.client.delete(f"/installations/{installation['id']}")

    assert app_socket.send_command({"followZone": True}, deviceId=heater.id)["error"]["code"] == "device_unassigned"


@pytest.mark.parametrize(("field", "flag"), [("lock", "lockAll"), ("hotelMode", "hotelAll")])
def test_zone_switch_is_set_through_sub_zones(
    app_socket, floor, bedroom, register_device, get_zone, get_device, field, flag
):
    device = register_device(bedroom)

    app_socket.apply_settings({field: True}, zoneId=floor["id"])

    assert [get_zone(zone["id"])[flag] for zone in (floor, bedroom)] == [True, True]
    assert get_device(device["id"])[field] is True


def test_unlocking_device_clears_lock_on_zones_above(app_socket, floor, bedroom, create_zone, add_heater, get_zone):
    kitchen = create_zone("Kitchen", floor)
    heater = add_heater(bedroom)
    app_socket.apply_settings({"lock": True, "hotelMode": True}, zoneId=floor["id"])

    app_socket.apply_settings({"lock": False}, deviceId=heater.id)

    assert [get_zone(zone["id"])["lockAll"] for zone in (floor, bedroom, kitchen)] == [False, False, True]
    assert get_zone(floor["id"])["hotelAll"] is True


def test_switching_sub_zone_off_clears_flag_on_parent(
    app_socket, floor, bedroom, register_device, get_zone, get_device
):
    device = register_device(floor)
    app_socket.apply_settings({"hotelMode": True}, zoneId=floor["id"])

    app_socket.apply_settings({"hotelMode": False}, zoneId=bedroom["id"])

    assert get_zone(floor["id"])["hotelAll"] is False
    assert get_device(device["id"])["hotelMode"] is True
