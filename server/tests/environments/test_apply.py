from tepore.commands import propagation
from tepore.errors import ServiceUnavailableError


def get_settings(record):
    return record["mode"], record["setpointC"]


def test_sub_zone_entry_wins_over_a_later_parent_entry(
    zone, create_zone, create_environment, apply_environment, get_zone
):
    alcove = create_zone("Alcove", parent=zone)

    apply_environment(create_environment((alcove, "comfort", 23), (zone, "eco", 18)))

    assert get_settings(get_zone(zone["id"])) == ("eco", 18)
    assert get_settings(get_zone(alcove["id"])) == ("comfort", 23)


def test_sub_zone_without_an_entry_takes_that_of_its_parent(
    zone, create_zone, create_environment, apply_environment, get_zone
):
    alcove = create_zone("Alcove", parent=zone)

    apply_environment(create_environment((zone, "eco", 18)))

    assert get_settings(get_zone(alcove["id"])) == ("eco", 18)


def test_devices_outside_the_entries_are_unchanged(
    zone, create_zone, register_device, create_environment, apply_environment, get_device
):
    devices = [register_device(create_zone("Kitchen")), register_device()]

    apply_environment(create_environment((zone, "off", 18)))

    assert [get_settings(get_device(device["id"])) for device in devices] == [("comfort", 20), ("comfort", 20)]


def test_heater_receives_one_command_with_its_final_settings(
    zone, create_zone, add_heater, create_environment, apply_environment
):
    alcove = create_zone("Alcove", parent=zone)
    heater = add_heater(alcove)

    apply_environment(create_environment((zone, "off", 18), (alcove, "eco", 23)))

    command = heater.wait_for_event("command", set={"mode": "eco", "setpointC": 23})
    assert heater.list_payloads("command") == [command]


def test_hotel_mode_limits_the_setpoint(
    zone, register_device, app_socket, create_environment, apply_environment, get_device
):
    device = register_device(zone)
    app_socket.apply_settings({"hotelMode": True}, zoneId=zone["id"])

    apply_environment(create_environment((zone, "comfort", 28)))

    assert get_device(device["id"])["setpointC"] == 23


def test_failure_while_writing_devices_leaves_zones_unchanged(
    zone, create_environment, apply_environment, get_zone, monkeypatch
):
    def raise_outage(*_):
        raise ServiceUnavailableError

    monkeypatch.setattr(propagation, "dispatch_command", raise_outage)

    response = apply_environment(create_environment((zone, "off", 18)))

    assert response.status_code == 503
    assert get_settings(get_zone(zone["id"])) == ("comfort", 20)
