"""The number of SQL statements must not grow with the number of zones and devices."""

from uuid import UUID

import pytest

from tepore.clock import get_utc_now
from tepore.commands.schemas import AppCommand
from tepore.commands.service import process_command
from tepore.database import begin_transaction


@pytest.fixture
def operations(account, installation, zone):
    def send_command(**payload):
        with begin_transaction() as session:
            process_command(session, UUID(account.id), AppCommand.model_validate(payload), get_utc_now())

    return {
        "zone command": lambda: send_command(zoneId=zone["id"], set={"setpointC": 26, "hotelMode": True}),
        "installation command": lambda: send_command(installationId=installation["id"], set={"setpointC": 20}),
        "zone list": lambda: account.client.get("/zones"),
        "device list": lambda: account.client.get("/devices"),
    }


def test_statement_counts_do_not_grow(operations, zone, create_zone, register_device, count_statements):
    register_device(create_zone("Room 0", zone))
    counts_with_one_room = {name: count_statements(operation) for name, operation in operations.items()}

    for number in range(1, 6):
        register_device(create_zone(f"Room {number}", zone))

    assert {name: count_statements(operation) for name, operation in operations.items()} == counts_with_one_room
