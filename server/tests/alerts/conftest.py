from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest

from tepore.alerts.service import check_alerts
from tepore.database import begin_transaction
from tepore.devices.states import lock_device_states, save_device_states

START = datetime(2027, 1, 11, 10, 0, tzinfo=UTC)


@pytest.fixture
def set_state():
    """Store what the server would know after a heater's report at `minute`."""

    def update_state(device, *, online, temp_c=20, minute=0):
        with begin_transaction() as session:
            [state] = lock_device_states(session, [UUID(device["id"])])
            state.online = online
            state.last_seen = START + timedelta(minutes=minute)
            state.reported_values["tempC"] = temp_c
            save_device_states(session, [state])

    return update_state


@pytest.fixture
def run_checks(deliver_mails):
    """Check for alerts at each of `minutes`, and return the subjects of all mails so far."""

    def check_alerts_at(*minutes):
        for minute in minutes:
            with begin_transaction() as session:
                check_alerts(session, START + timedelta(minutes=minute))
        return [mail["Subject"] for mail in deliver_mails()]

    return check_alerts_at
