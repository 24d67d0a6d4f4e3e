"""Property-based tests: no payload causes an internal error or a stuck socket, and a refusal changes nothing."""

from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from websockets import ConnectionClosed
from websockets.sync.client import connect

from tests.support.waiting import TIMEOUT_SECONDS

property_settings = settings(
    max_examples=40,
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters(), max_size=8),
    lambda children: st.lists(children, max_size=2) | st.dictionaries(st.text(max_size=4), children, max_size=2),
    max_leaves=3,
)
INSTANTS = st.builds("{}{}".format, st.datetimes().map(str), st.sampled_from(["Z", "+14:00", "-12:00", ""]))
SETPOINTS = st.integers(8, 62).map(lambda half_degrees: half_degrees / 2)
SETTINGS = {
    "setpointC": SETPOINTS,
    "mode": st.sampled_from(["comfort", "eco", "antifrost", "off", "auto"]),
    "brightnessPct": st.integers(-1, 101),
    "hotelMode": st.booleans(),
    "floorProbe": st.booleans(),
    "followZone": st.booleans(),
    "boost": st.none() | st.fixed_dictionaries({"setpointC": SETPOINTS, "endsAt": INSTANTS}),
    "holiday": st.none() | st.fixed_dictionaries({"startsAt": INSTANTS, "endsAt": INSTANTS}),
}
SETTING_VALUES = st.lists(st.sampled_from(sorted(SETTINGS)), min_size=1, max_size=2).flatmap(
    lambda fields: st.fixed_dictionaries({field: SETTINGS[field] for field in fields})
)


def build_variants(payload):
    """Generate `payload` as it is, with any JSON value in one of its fields, or replaced by any JSON value."""
    corruptions = st.dictionaries(st.sampled_from(sorted(payload)), JSON_VALUES, max_size=1)
    return st.just(payload) | corruptions.map(lambda corruption: payload | corruption) | JSON_VALUES


@property_settings
@given(data=st.data())
def test_any_command_is_applied_or_refused_without_change(
    data, app_socket, installation, zone, heater, get_installation, get_zone, wait_until_confirmed
):
    def read_records():
        return wait_until_confirmed(heater), get_zone(zone["id"]), get_installation(installation["id"])

    targets = [{"deviceId": heater.id}, {"zoneId": zone["id"]}, {"installationId": installation["id"]}]
    command = {"commandId": str(uuid4()), "set": data.draw(SETTING_VALUES.flatmap(build_variants))}
    payload = data.draw(build_variants(command | data.draw(st.sampled_from(targets))))
    records_before = read_records()
    app_socket.events.clear()

    app_socket.emit("command", payload)

    ack = app_socket.wait_for_event("ack")
    assert ack["ok"] or (ack["error"]["code"] != "internal_error" and read_records() == records_before)


@property_settings
@given(data=st.data())
def test_any_heater_event_is_accepted_or_refused_without_change(data, app_socket, heater, get_device, caplog):
    def read_device_after_queued_events():
        # The ack of this command is processed after every earlier event of the heater.
        heater.ignores_commands = True
        command_id = app_socket.emit_command({"lock": True}, deviceId=heater.id)
        heater.wait_for_event("command", commandId=command_id)
        heater.emit("ack", {"commandId": command_id, "ok": False})
        app_socket.wait_for_event("ack", commandId=command_id)
        return get_device(heater.id) | {"version": None}

    payloads = {
        "state": heater.values | {"ts": data.draw(INSTANTS)} | data.draw(SETTING_VALUES),
        "ack": {"commandId": "command-1", "ok": True, "error": None},
        "energy": {
            "samples": [data.draw(build_variants({"periodStart": data.draw(INSTANTS), "kWh": 0.1, "avgTempC": 20}))]
        },
    }
    event = data.draw(st.sampled_from(sorted(payloads)))
    device_before = get_device(heater.id) | {"version": None}

    reply = heater.call(event, data.draw(build_variants(payloads[event])))

    device_after = read_device_after_queued_events()
    assert reply["ok"] or (reply["error"]["code"] == "validation_failed" and device_after == device_before)
    assert [record for record in caplog.records if record.levelname == "ERROR"] == []


def test_unknown_fields_of_a_report_are_ignored_at_any_depth(app_socket, heater):
    boost = {"setpointC": 25, "endsAt": "2999-01-01T00:00:00Z"}

    heater.report_state(tempC=18, rssi=-60, boost=boost | {"source": "keys"})

    assert app_socket.wait_for_event("state", tempC=18)["boost"] == boost


def test_unknown_and_reserved_event_names_are_ignored(app_socket, heater):
    for socket_client in (app_socket, heater):
        for event in ("unknown", "connect", "disconnect"):
            socket_client.call(event, {})

    assert app_socket.send_command({"mode": "eco"}, deviceId=heater.id)["ok"] is True


@pytest.mark.parametrize(
    "message", ["x" * (2**20 + 1), "é" * (2**19 + 1), bytes(2**20 + 1)], ids=["ASCII", "UTF-8", "binary"]
)
def test_message_over_one_megabyte_closes_socket_with_error_code(live_server_url, message):
    with connect(
        f"{live_server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket", proxy=None
    ) as websocket:
        websocket.recv(TIMEOUT_SECONDS)
        websocket.send(message)
        with pytest.raises(ConnectionClosed):
            websocket.recv(TIMEOUT_SECONDS)

    assert (websocket.close_code, websocket.close_reason) == (1009, "payload_too_large")


def test_polling_transport_gets_error_response(client):
    assert client.get("/socket.io/?EIO=4&transport=polling").json()["code"] == "not_found"
