import pytest


@pytest.mark.parametrize(("temp_c", "expected_subjects"), [(4.9, ["A room is below 5 °C"]), (5, []), (None, [])])
def test_room_is_reported_below_five_degrees(register_device, set_state, run_checks, temp_c, expected_subjects):
    set_state(register_device(), online=True, temp_c=temp_c)

    assert run_checks(0) == expected_subjects


def test_stale_reading_of_offline_device_is_ignored(register_device, set_state, run_checks):
    set_state(register_device(), online=False, temp_c=3)

    assert run_checks(1) == []


@pytest.mark.parametrize(("peak_c", "expected_alert_count"), [(5.9, 1), (6, 2)])
def test_incident_ends_at_six_degrees(register_device, set_state, run_checks, peak_c, expected_alert_count):
    device = register_device()

    for minute, temp_c in [(0, 4.8), (100, peak_c), (200, 4.8)]:
        set_state(device, online=True, temp_c=temp_c)
        subjects = run_checks(minute)

    assert len(subjects) == expected_alert_count


def test_rooms_that_cool_later_are_grouped_hourly(register_device, set_state, run_checks):
    for minute in (0, 10, 20):
        set_state(register_device(), online=True, temp_c=4)
        run_checks(minute)

    assert run_checks(60) == ["A room is below 5 °C", "2 products measure less than 5 °C"]


def test_mail_uses_language_and_unit_of_account(account, register_device, set_state, run_checks):
    account.client.patch("/account", json={"locale": "it", "unit": "F"})
    set_state(register_device(), online=True, temp_c=4)

    assert run_checks(0) == ["Una stanza è sotto i 41 °F"]
