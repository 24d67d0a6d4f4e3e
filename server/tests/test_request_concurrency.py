from http.client import HTTPConnection
from urllib.parse import urlsplit
from uuid import UUID

import pytest

from tepore.accounts.locking import lock_account
from tepore.database import begin_transaction
from tests.support.waiting import TIMEOUT_SECONDS

FLOOD_REQUEST_COUNT = 30


@pytest.fixture
def start_request(live_server_url):
    """Send a request without waiting for its response, and return its connection."""
    connections = []

    def send_request(owner, method, path):
        connections.append(HTTPConnection(urlsplit(live_server_url).netloc, timeout=TIMEOUT_SECONDS))
        connections[-1].request(method, path, headers={"Authorization": f"Bearer {owner.access_token}"})
        return connections[-1]

    yield send_request
    for connection in connections:
        connection.close()


def test_blocked_requests_of_one_phone_do_not_delay_other_account(account, other_account, zone, start_request):
    with begin_transaction() as session:
        lock_account(session, UUID(account.id))
        flood = [start_request(account, "DELETE", f"/schedules/zone/{zone['id']}") for _ in range(FLOOD_REQUEST_COUNT)]

        assert start_request(other_account, "GET", "/installations").getresponse().status == 200

    assert {connection.getresponse().status for connection in flood} == {204}
