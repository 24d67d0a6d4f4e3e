from datetime import timedelta

import pytest

from tepore.clock import get_utc_now
from tepore.database import begin_transaction
from tepore.devices.presence import expire_presence
from tests.support.waiting import wait_until


def expire_presence_after(seconds):
    with begin_transaction() as session:
        expire_presence(session, get_utc_now() + timedelta(seconds=seconds))


def test_clean_disconnect_is_published_with_last_reading(heater, app_socket):
    heater.disconnect()

    assert app_socket.wait_for_event("state", online=False)["tempC"] == 19.5


@pytest.mark.parametrize(("silent_seconds", "expected_online"), [(80, True), (81, False)])
@pytest.mark.usefixtures("advance_clock")
def test_silent_heater_goes_offline(heater, get_device, silent_seconds, expected_online):
    expire_presence_after(silent_seconds)

    assert get_device(heater.id)["online"] is expected_online


def test_silent_heater_is_online_again_with_its_next_report(heater, app_socket):
    expire_presence_after(80)

    heater.report_state(tempC=18)

    assert app_socket.wait_for_event("state", tempC=18)["online"] is True


def test_late_disconnect_of_replaced_connection_keeps_heater_online(heater, app_socket, connect_heater):
    new_connection = connect_heater({"id": heater.id, "deviceToken": heater.token})
    wait_until(lambda: not heater.is_connected)

    app_socket.apply_settings({"setpointC": 21}, deviceId=heater.id)

    assert new_connection.values["setpointC"] == 21
    assert app_socket.list_payloads("state", online=False) == []
