import pytest

ECO_SCHEDULE = {"slots": ["eco"] * 672, "timeZone": "Europe/Rome"}


@pytest.fixture
def list_deliveries(app_socket):
    """Return the `schedule` events that a heater has received since it was added."""

    def list_schedule_payloads(heater):
        # Events are ordered, so a confirmed command follows every schedule that was sent before it.
        app_socket.apply_settings({"brightnessPct": 10}, deviceId=heater.id)
        return heater.list_payloads("schedule")

    return list_schedule_payloads


def test_heater_receives_on_connect_a_schedule_saved_while_offline(
    zone, register_device, connect_heater, save_schedule
):
    device = register_device(zone)
    save_schedule("zone", zone["id"], "eco")

    assert connect_heater(device).wait_for_event("schedule") == ECO_SCHEDULE


def test_zone_schedule_reaches_sub_zones_and_no_other_zone(
    zone, create_zone, add_heater, save_schedule, list_deliveries
):
    sub_zone_heater = add_heater(create_zone("Alcove", parent=zone))
    other_heater = add_heater(create_zone("Kitchen"))

    save_schedule("zone", zone["id"], "eco")

    assert list_deliveries(sub_zone_heater) == [ECO_SCHEDULE]
    assert list_deliveries(other_heater) == []


def test_device_schedule_reaches_only_that_heater(zone, heater, add_heater, save_schedule, list_deliveries):
    other_heater = add_heater(zone)

    save_schedule("device", heater.id, "eco")

    assert list_deliveries(heater) == [ECO_SCHEDULE]
    assert list_deliveries(other_heater) == []


def test_installation_schedule_skips_heaters_with_a_more_specific_one(
    installation, zone, add_heater, save_schedule, list_deliveries
):
    save_schedule("zone", zone["id"], "off")
    zone_heater = add_heater(zone)
    unassigned_heater = add_heater()

    save_schedule("installation", installation["id"], "eco")

    assert list_deliveries(unassigned_heater) == [ECO_SCHEDULE]
    assert list_deliveries(zone_heater) == []


def test_schedule_deletion_delivers_the_inherited_schedule(
    account, installation, zone, add_heater, save_schedule, list_deliveries
):
    save_schedule("installation", installation["id"], "eco")
    save_schedule("zone", zone["id"], "off")
    heater = add_heater(zone)

    account.client.delete(f"/schedules/zone/{zone['id']}")

    assert list_deliveries(heater) == [ECO_SCHEDULE]


def test_zone_deletion_delivers_the_installation_schedule(
    account, installation, zone, add_heater, save_schedule, list_deliveries
):
    save_schedule("installation", installation["id"], "eco")
    save_schedule("zone", zone["id"], "off")
    heater = add_heater(zone)

    account.client.delete(f"/zones/{zone['id']}")

    assert list_deliveries(heater) == [ECO_SCHEDULE]


def test_device_move_delivers_the_schedule_of_the_new_zone(
    account, heater, create_zone, save_schedule, list_deliveries
):
    kitchen = create_zone("Kitchen")
    save_schedule("zone", kitchen["id"], "eco")

    account.client.patch(f"/devices/{heater.id}", json={"zoneId": kitchen["id"]})

    assert list_deliveries(heater) == [ECO_SCHEDULE]


def test_zone_move_delivers_only_to_heaters_of_the_moved_zone(
    account, zone, heater, create_zone, add_heater, save_schedule, list_deliveries
):
    floor = create_zone("Floor")
    save_schedule("zone", floor["id"], "eco")
    floor_heater = add_heater(floor)

    account.client.patch(f"/zones/{zone['id']}", json={"parentZoneId": floor["id"]})

    assert list_deliveries(heater) == [ECO_SCHEDULE]
    assert list_deliveries(floor_heater) == []


def test_time_zone_change_delivers_only_within_the_installation(
    account, installation, heater, create_installation, add_heater, list_deliveries
):
    other_heater = add_heater(installation=create_installation(name="Chalet"))

    account.client.patch(f"/installations/{installation['id']}", json={"timeZone": "Europe/Lisbon"})

    assert [schedule["timeZone"] for schedule in list_deliveries(heater)] == ["Europe/Lisbon"]
    assert list_deliveries(other_heater) == []


def test_save_tells_phones_to_refetch_schedules(zone, app_socket, save_schedule):
    save_schedule("zone", zone["id"], "eco")

    assert app_socket.wait_for_event("resource_changed", resource="schedules")
