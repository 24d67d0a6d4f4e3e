"""The events of all heaters share transactions, and one heater must not affect the others."""

from contextlib import contextmanager
from uuid import UUID

from tepore.database import begin_transaction
from tepore.devices.states import lock_device_states
from tests.support.waiting import wait_until


@contextmanager
def lock_heaters(*heaters):
    with begin_transaction() as session:
        states = lock_device_states(session, [UUID(heater.id) for heater in heaters])
        yield {str(state.device_id): state for state in states}


def test_locked_device_delays_only_its_own_events(app_socket, heater, add_heater):
    other_heater = add_heater()

    with lock_heaters(heater):
        heater.report_state(tempC=17)
        other_heater.report_state(tempC=18)

        assert app_socket.wait_for_event("state", tempC=18)["deviceId"] == other_heater.id

    assert app_socket.wait_for_event("state", tempC=17)["deviceId"] == heater.id


def test_failing_event_does_not_drop_events_of_other_heaters(app_socket, heater, add_heater, caplog):
    other_heaters = [add_heater() for _ in range(3)]
    report = heater.values | {"tempC": 18, "ts": "2027-01-11T10:00:00Z"}

    # The lock defers the reports, so that they are processed as one batch.
    with lock_heaters(heater, *other_heaters) as states:
        for sender in (heater, *other_heaters):
            sender.call("state", report)
        # Applying a report to this corrupt record raises KeyError.
        states[heater.id].reported_values = {}

    for other_heater in other_heaters:
        assert app_socket.wait_for_event("state", deviceId=other_heater.id, tempC=18)
    assert wait_until(lambda: f"Dropped 1 events of device {heater.id}" in caplog.text)
