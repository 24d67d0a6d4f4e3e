"""These tests need a module without a live server, whose background jobs would be counted."""


def test_statement_count_does_not_grow_with_zones_and_devices(
    create_zone, register_device, create_environment, apply_environment, count_statements
):
    rooms = [create_zone(f"Room {number}") for number in range(6)]
    for room in rooms:
        register_device(room)
    small_environment = create_environment((rooms[0], "off", 10))
    large_environment = create_environment(*[(room, "eco", 21 + index) for index, room in enumerate(rooms)])

    expected_count = count_statements(lambda: apply_environment(small_environment).raise_for_status())

    assert count_statements(lambda: apply_environment(large_environment).raise_for_status()) == expected_count
