from datetime import UTC, datetime
from uuid import UUID

import pytest

from tepore.bulk_update import update_rows
from tepore.database import begin_transaction
from tepore.devices.models import DeviceStateRow
from tepore.zones.models import Zone


@pytest.fixture
def session():
    with begin_transaction() as session:
        yield session


@pytest.mark.parametrize(
    ("column_name", "values"),
    [
        ("name", ['l\'été \\ "🔥" %s :name', "null"]),
        ("lock_all", [True, False]),
        ("setpoint_c", [20.1, -1e-07]),
        ("boost", [{"text": 'l\'été \\ "🔥"' * 10_000, "number": 20.1, "empty": None}, None]),
    ],
)
def test_values_are_stored_unchanged(zone, session, column_name, values):
    zone_id = UUID(zone["id"])

    for value in values:
        update_rows(session, Zone, [{"id": zone_id, column_name: value}])

        assert getattr(session.get_one(Zone, zone_id, populate_existing=True), column_name) == value


def test_instant_keeps_its_microseconds(register_device, session):
    device_id = UUID(register_device()["id"])
    instant = datetime(2027, 1, 11, 10, 0, 0, 123456, tzinfo=UTC)

    update_rows(session, DeviceStateRow, [{"device_id": device_id, "last_seen": instant}])

    assert session.get_one(DeviceStateRow, device_id).last_seen == instant


def test_only_the_given_rows_change(create_zone, session):
    zone_ids = [UUID(create_zone(name)["id"]) for name in ("Hall", "Study", "Attic")]

    update_rows(session, Zone, [{"id": zone_ids[0], "setpoint_c": 17}, {"id": zone_ids[1], "setpoint_c": 23}])

    assert [session.get_one(Zone, zone_id).setpoint_c for zone_id in zone_ids] == [17, 23, 20]


@pytest.mark.parametrize(("max_json_bytes", "expected_statement_count"), [(200, 1), (100, 2), (10, 3)])
def test_rows_over_the_size_limit_are_split_between_statements(
    create_zone, session, count_statements, monkeypatch, max_json_bytes, expected_statement_count
):
    monkeypatch.setattr("tepore.bulk_update.MAX_JSON_BYTES", max_json_bytes)
    rows = [{"id": UUID(create_zone(name)["id"]), "setpoint_c": 17} for name in ("Hall", "Study", "Attic")]
    # A new connection sends statements of its own.
    session.connection()

    assert count_statements(lambda: update_rows(session, Zone, rows)) == expected_statement_count
    assert [session.get_one(Zone, row["id"]).setpoint_c for row in rows] == [17, 17, 17]
