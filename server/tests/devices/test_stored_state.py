"""No schema check covers the JSON document of a device state, so a change to its fields needs a data migration."""

from dataclasses import asdict
from datetime import UTC, datetime
from uuid import UUID

from tepore.commands.pending import PendingCommand
from tepore.database import engine
from tepore.devices.device_state import DeviceState
from tepore.devices.models import DeviceStateJson

VERSION_1_DOCUMENT = """{
    "device_id": "00000000-0000-0000-0000-000000000001",
    "owner_id": "00000000-0000-0000-0000-000000000002",
    "reported_values": {"tempC": 19.5, "mode": "comfort"},
    "pending_commands": [{"id": "1", "values": {"mode": "eco"}, "sent_at": "2027-01-11T10:00:00Z", "expires_at": null}],
    "inherited_values": {"mode": "eco", "setpointC": 20.0},
    "connection_id": "sid",
    "online": true,
    "last_seen": "2027-01-11T10:00:00Z",
    "version": 7
}"""


def test_document_of_version_1_loads_whole():
    instant = datetime(2027, 1, 11, 10, tzinfo=UTC)
    expected_state = DeviceState(
        device_id=UUID(int=1),
        owner_id=UUID(int=2),
        reported_values={"tempC": 19.5, "mode": "comfort"},
        pending_commands=[PendingCommand("1", {"mode": "eco"}, sent_at=instant, expires_at=None)],
        inherited_values={"mode": "eco", "setpointC": 20.0},
        connection_id="sid",
        online=True,
        last_seen=instant,
        version=7,
    )

    state = DeviceStateJson().process_result_value(VERSION_1_DOCUMENT, engine.dialect)

    assert asdict(state) == asdict(expected_state)
