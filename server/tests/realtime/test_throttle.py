import asyncio

import pytest

from tepore.realtime.throttle import Throttle


class FakeClock:
    def __init__(self):
        self.seconds = 0.0

    async def sleep(self, duration_seconds):
        self.seconds += max(duration_seconds, 0)


@pytest.fixture
def clock(monkeypatch):
    clock = FakeClock()
    monkeypatch.setattr("time.monotonic", lambda: clock.seconds)
    monkeypatch.setattr("asyncio.sleep", clock.sleep)
    return clock


@pytest.fixture
def send_events(clock):
    """Run `count` handlers of `handler_seconds` each, and return the seconds for which the throttle paused `sid`."""
    throttle = Throttle()
    throttle.add_connection("first")
    throttle.add_connection("second")

    with asyncio.Runner() as runner:

        def run_handlers(sid, count=1, handler_seconds=0.01):
            started_at = clock.seconds
            for _ in range(count):
                runner.run(throttle.run_handler(sid, clock.sleep(handler_seconds)))
            return round(clock.seconds - started_at - count * handler_seconds, 6)

        yield run_handlers


@pytest.mark.parametrize(("earlier_event_count", "expected_pause_seconds"), [(50, 0), (60, 0.03)])
def test_connection_loses_priority_after_half_a_second_of_handler_time(
    send_events, earlier_event_count, expected_pause_seconds
):
    send_events("first", count=earlier_event_count)
    send_events("second")

    assert send_events("first") == expected_pause_seconds


def test_only_active_connection_is_never_paused(send_events):
    assert send_events("first", count=100) == 0


def test_connection_without_priority_pauses_no_other(send_events):
    send_events("first", count=100)
    send_events("second", count=100)

    assert send_events("first") == 0


def test_one_slow_handler_does_not_end_priority(send_events):
    send_events("first", handler_seconds=3)
    send_events("second")

    assert send_events("first") == 0


def test_idle_connection_regains_priority(send_events, clock):
    send_events("first", count=100)
    clock.seconds += 10
    send_events("second")

    assert send_events("first") == 0
