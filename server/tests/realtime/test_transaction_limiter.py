import asyncio
from threading import Event

import pytest

from tepore.errors import RateLimitedError
from tepore.realtime.transaction_limiter import TransactionLimiter
from tests.support.waiting import TIMEOUT_SECONDS


def test_transaction_is_refused_only_while_limiter_is_full(monkeypatch):
    monkeypatch.setattr("tepore.realtime.transaction_limiter.MAX_WAIT_SECONDS", 0.01)
    limiter = TransactionLimiter(max_concurrency=1)
    release_event = Event()

    async def assert_refusal_and_release():
        with pytest.raises(RateLimitedError):
            await limiter.run_in_transaction(lambda session: "second")
        release_event.set()

    async def run_transactions():
        blocking_transaction = limiter.run_in_transaction(lambda session: release_event.wait(TIMEOUT_SECONDS))
        await asyncio.gather(blocking_transaction, assert_refusal_and_release())
        return await limiter.run_in_transaction(lambda session: "third")

    assert asyncio.run(run_transactions()) == "third"
