import pytest

from tepore.realtime import throttle

FLOOD_EVENT_COUNT = 200


@pytest.fixture(autouse=True)
def reduce_throttle_budget(monkeypatch, create_socket_client):
    """Allow a burst of 10 events, and 2 a second after that."""
    monkeypatch.setattr(throttle, "MIN_EVENT_COST_SECONDS", 0.5)
    monkeypatch.setattr(throttle, "MAX_EVENT_COST_SECONDS", 0.5)
    monkeypatch.setattr(throttle, "BUDGET_PERIOD_SECONDS", 5)
    yield
    # The clients' disconnects wait behind the rest of the flood.
    monkeypatch.setattr(throttle, "MAX_EVENT_COST_SECONDS", 0)


@pytest.fixture
def send_command_from_other_account(other_account, connect_app, create_installation, add_heater):
    other_socket = connect_app(other_account)
    other_heater = add_heater(owner=other_account, installation=create_installation(other_account))
    return lambda: other_socket.apply_settings({"mode": "eco"}, deviceId=other_heater.id)


def test_other_account_does_not_wait_for_flooding_phone(app_socket, zone, send_command_from_other_account):
    for _ in range(FLOOD_EVENT_COUNT):
        app_socket.emit_command({"mode": "eco"}, zoneId=zone["id"])

    send_command_from_other_account()

    assert len(app_socket.list_payloads("ack")) < FLOOD_EVENT_COUNT / 2


def test_other_account_does_not_wait_for_flooding_heater(heater, get_device, send_command_from_other_account):
    for report_index in range(FLOOD_EVENT_COUNT):
        heater.report_state(powerW=report_index)

    send_command_from_other_account()

    assert get_device(heater.id)["powerW"] < FLOOD_EVENT_COUNT / 2
