"""The number of SQL statements must not grow with the number of zones, devices and schedules."""

import pytest


@pytest.fixture
def add_room(zone, create_zone, register_device, save_schedule):
    """Add a room with an inheriting device, a device with its own schedule and a scheduled sub-zone."""

    def create_room(number):
        room = create_zone(f"Room {number}", zone)
        register_device(room)
        save_schedule("device", register_device(room)["id"], "off")
        save_schedule("zone", create_zone(f"Bathroom {number}", room)["id"], "off")

    return create_room


def test_save_statement_count_does_not_grow(installation, add_room, save_schedule, count_statements):
    add_room(0)
    expected_count = count_statements(lambda: save_schedule("installation", installation["id"], "eco"))

    for number in range(1, 5):
        add_room(number)

    assert count_statements(lambda: save_schedule("installation", installation["id"], "antifrost")) == expected_count


def test_list_statement_count_does_not_grow(account, add_room, count_statements):
    add_room(0)
    expected_count = count_statements(lambda: account.client.get("/schedules").raise_for_status())

    for number in range(1, 5):
        add_room(number)

    assert count_statements(lambda: account.client.get("/schedules").raise_for_status()) == expected_count
