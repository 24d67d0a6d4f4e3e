from datetime import UTC, datetime
from uuid import UUID

import pytest

from tepore.bulk_update import save_in_bulk
from tepore.database import begin_transaction
from tepore.devices.models import DeviceState


def save_changes(changes_by_device_id):
    with begin_transaction() as session:
        states = [session.get_one(DeviceState, device_id) for device_id in changes_by_device_id]
        for state in states:
            for name, value in changes_by_device_id[state.device_id].items():
                setattr(state, name, value)
        save_in_bulk(session, states)


def load_value(device_id, name):
    with begin_transaction() as session:
        return getattr(session.get_one(DeviceState, device_id), name)


@pytest.mark.parametrize(
    ("name", "values"),
    [
        ("connection_id", ['l\'été \\ "🔥" %s :name', "null", None]),
        ("online", [True, False]),
        ("last_seen", [datetime(2027, 1, 11, 10, 0, 0, 123456, tzinfo=UTC), None]),
        ("inherited_values", [{"text": 'l\'été \\ "🔥"', "number": 20.1, "empty": None}, None]),
        ("pending_commands", [[{"id": "x" * 70_000}], []]),
    ],
)
def test_values_are_stored_unchanged(register_device, name, values):
    device_id = UUID(register_device()["id"])

    for value in values:
        save_changes({device_id: {name: value}})

        assert load_value(device_id, name) == value


def test_row_keeps_a_column_that_only_another_row_modifies(register_device):
    first_id, second_id = (UUID(register_device()["id"]) for _ in range(2))
    save_changes({second_id: {"version": 7}})

    save_changes({first_id: {"version": 9}, second_id: {"online": True}})

    assert (load_value(first_id, "version"), load_value(first_id, "online")) == (9, False)
    assert (load_value(second_id, "version"), load_value(second_id, "online")) == (7, True)
