import pytest


def test_new_installation_is_in_comfort_from_7_to_23_every_day(installation, get_schedule):
    schedule = get_schedule("installation", installation["id"])

    assert schedule["slots"] == (["eco"] * 28 + ["comfort"] * 64 + ["eco"] * 4) * 7
    assert schedule["timeZone"] == "Europe/Rome"


def test_saved_slots_read_back_unchanged(account, zone, get_schedule):
    slots = ["comfort", "eco", "antifrost", "off"] * 168

    account.client.put(f"/schedules/zone/{zone['id']}", json={"slots": slots})

    assert get_schedule("zone", zone["id"])["slots"] == slots


def test_second_save_replaces_the_first(zone, save_schedule):
    first_schedule = save_schedule("zone", zone["id"], "eco")

    second_schedule = save_schedule("zone", zone["id"], "off")

    assert second_schedule["id"] == first_schedule["id"]
    assert second_schedule["slots"] == ["off"] * 672
    assert second_schedule["updatedAt"] > first_schedule["updatedAt"]


@pytest.mark.parametrize(
    ("scheduled_levels", "expected_level"),
    [
        ([], "installation"),
        (["building"], "building"),
        (["building", "floor"], "floor"),
        (["floor", "room"], "room"),
        (["room", "device"], "device"),
    ],
)
def test_most_specific_schedule_wins(
    installation, create_zone, register_device, save_schedule, get_schedule, scheduled_levels, expected_level
):
    building = create_zone("Building")
    floor = create_zone("Floor", parent=building)
    room = create_zone("Room", parent=floor)
    targets = {
        "installation": ("installation", installation["id"]),
        "building": ("zone", building["id"]),
        "floor": ("zone", floor["id"]),
        "room": ("zone", room["id"]),
        "device": ("device", register_device(room)["id"]),
    }
    for level in scheduled_levels:
        save_schedule(*targets[level], "eco")

    schedule = get_schedule(*targets["device"])

    assert (schedule["targetType"], schedule["targetId"]) == targets[expected_level]


def test_zone_inherits_again_after_its_schedule_is_deleted(account, installation, zone, save_schedule, get_schedule):
    save_schedule("zone", zone["id"], "off")

    account.client.delete(f"/schedules/zone/{zone['id']}")

    assert get_schedule("zone", zone["id"])["targetId"] == installation["id"]


def test_deleting_an_inherited_schedule_keeps_the_source(account, zone, create_zone, save_schedule, get_schedule):
    sub_zone = create_zone("Alcove", parent=zone)
    save_schedule("zone", zone["id"], "off")

    response = account.client.delete(f"/schedules/zone/{sub_zone['id']}")

    assert response.status_code == 204
    assert get_schedule("zone", sub_zone["id"])["targetId"] == zone["id"]


def test_installation_schedule_cannot_be_deleted(account, installation):
    response = account.client.delete(f"/schedules/installation/{installation['id']}")

    assert (response.status_code, response.json()["code"]) == (409, "schedule_required")


def test_list_holds_own_schedules_and_no_inherited_ones(
    account, installation, zone, create_zone, register_device, save_schedule
):
    register_device(create_zone("Alcove", parent=zone))
    device = register_device(zone)
    save_schedule("zone", zone["id"], "eco")
    save_schedule("device", device["id"], "off")

    schedules = account.client.get("/schedules").json()

    assert [schedule["targetId"] for schedule in schedules] == [installation["id"], zone["id"], device["id"]]


@pytest.mark.parametrize(
    "slots",
    [["eco"] * 671, ["eco"] * 673, ["eco"] * 671 + ["auto"], ["eco"] * 671 + [None], "e" * 672],
    ids=["too_few", "too_many", "auto_slot", "null_slot", "string"],
)
def test_invalid_slots_are_refused_and_change_nothing(account, zone, save_schedule, get_schedule, slots):
    saved_schedule = save_schedule("zone", zone["id"], "off")

    response = account.client.put(f"/schedules/zone/{zone['id']}", json={"slots": slots})

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")
    assert get_schedule("zone", zone["id"]) == saved_schedule
