"""The events of all heaters share transactions, and one heater must not affect the others."""

import asyncio
from contextlib import contextmanager
from uuid import UUID, uuid4

from tepore.commands.schemas import HeaterAck
from tepore.database import begin_transaction
from tepore.devices.heater_events import HeaterEvent
from tepore.devices.schemas import HeaterState
from tepore.devices.states import lock_device_states, save_device_states
from tepore.realtime.heater_event_queue import HeaterEventQueue
from tests.support.waiting import wait_until


@contextmanager
def lock_heaters(*heaters):
    with begin_transaction() as session:
        states = lock_device_states(session, [UUID(heater.id) for heater in heaters])
        yield {str(state.device_id): state for state in states}
        save_device_states(session, states)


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
        del states[heater.id].reported_values["floorProbe"]

    for other_heater in other_heaters:
        assert app_socket.wait_for_event("state", deviceId=other_heater.id, tempC=18)
    assert wait_until(lambda: f"Dropped 1 events of device {heater.id}" in caplog.text)


def test_report_that_precedes_the_ack_of_another_heater_joins_the_next_batch(monkeypatch):
    first_id, second_id = uuid4(), uuid4()
    report = HeaterState(tempC=18, powerW=0, setpointC=20, mode="eco", ts="2027-01-11T10:00:00Z")
    first_report, second_report, first_ack, second_ack = (
        HeaterEvent(device_id, "sid", message)
        for message in (report, HeaterAck(commandId="1", ok=True))
        for device_id in (first_id, second_id)
    )
    queue = HeaterEventQueue()
    batches = []

    async def record_batch(function, batch, now):
        batches.append(batch)
        if first_ack in batch:
            await queue.put(second_ack)
        return []

    async def process_events():
        for event in (first_report, second_report, first_ack):
            await queue.put(event)
        worker = asyncio.create_task(queue.process_forever())
        await queue.join()
        worker.cancel()

    monkeypatch.setattr("tepore.realtime.heater_event_queue.run_in_transaction", record_batch)
    asyncio.run(process_events())

    assert batches == [[first_report, first_ack], [second_report, second_ack]]
