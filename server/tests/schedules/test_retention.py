"""A device whose installation has been deleted."""

import pytest


@pytest.fixture
def device(zone, register_device, save_schedule):
    save_schedule("zone", zone["id"], "eco")
    return register_device(zone)


@pytest.fixture
def delete_installation(account, installation):
    return lambda: account.client.delete(f"/installations/{installation['id']}").raise_for_status()


def test_heater_receives_its_last_schedule_on_connect(device, delete_installation, connect_heater):
    delete_installation()

    schedule = connect_heater(device).wait_for_event("schedule")

    assert schedule == {"slots": ["eco"] * 672, "timeZone": "Europe/Rome"}


def test_retained_schedule_can_be_edited_in_its_last_time_zone(device, delete_installation, save_schedule):
    delete_installation()

    schedule = save_schedule("device", device["id"], "off")

    assert (schedule["slots"], schedule["timeZone"]) == (["off"] * 672, "Europe/Rome")


def test_retained_schedule_is_in_the_account_list(account, device, delete_installation):
    delete_installation()

    [schedule] = account.client.get("/schedules").json()

    assert (schedule["targetId"], schedule["timeZone"]) == (device["id"], "Europe/Rome")


def test_retained_schedule_cannot_be_deleted(account, device, delete_installation):
    delete_installation()

    response = account.client.delete(f"/schedules/device/{device['id']}")

    assert response.json()["code"] == "schedule_required"


def test_device_inherits_again_in_a_new_installation(
    account, device, delete_installation, create_installation, get_schedule
):
    delete_installation()
    chalet = create_installation(name="Chalet")

    account.client.patch(f"/devices/{device['id']}", json={"installationId": chalet["id"]})

    assert get_schedule("device", device["id"])["targetId"] == chalet["id"]


def test_own_schedule_moves_to_the_time_zone_of_a_new_installation(
    account, device, delete_installation, create_installation, save_schedule, get_schedule
):
    save_schedule("device", device["id"], "off")
    delete_installation()
    chalet = create_installation(name="Chalet", timeZone="Europe/Lisbon")

    account.client.patch(f"/devices/{device['id']}", json={"installationId": chalet["id"]})

    schedule = get_schedule("device", device["id"])
    assert (schedule["slots"], schedule["timeZone"]) == (["off"] * 672, "Europe/Lisbon")
