import asyncio
from threading import Event

import pytest

from tepore.errors import InternalError, RateLimitedError
from tepore.realtime.transaction_batcher import TransactionBatcher
from tests.support.waiting import TIMEOUT_SECONDS


def submit_concurrently(words):
    """Convert `words` to upper case, partitioned by initial. Return the results and the batches."""
    batches = []

    def convert_to_upper_case(session, batch):
        batches.append(batch)
        if "invalid" in batch:
            raise ValueError
        return [word.upper() for word in batch]

    async def submit_words():
        batcher = TransactionBatcher(convert_to_upper_case, max_batch_size=2)
        return await asyncio.gather(*(batcher.submit_request(word, word[0]) for word in words), return_exceptions=True)

    return asyncio.run(submit_words()), batches


def test_each_request_gets_its_own_result():
    results, _ = submit_concurrently(["a1", "b1", "a2", "a3"])

    assert results == ["A1", "B1", "A2", "A3"]


def test_partitions_are_served_round_robin_in_bounded_batches():
    _, batches = submit_concurrently(["a1", "a2", "a3", "b1"])

    assert batches == [["a1", "a2"], ["b1"], ["a3"]]


def test_failed_batch_does_not_affect_the_next():
    (error, result), _ = submit_concurrently(["invalid", "valid"])

    assert isinstance(error, InternalError)
    assert result == "VALID"


def test_request_that_times_out_in_the_queue_is_refused_and_skipped(monkeypatch):
    release_event = Event()
    processed_requests = []

    def block_until_released(session, batch):
        release_event.wait(TIMEOUT_SECONDS)
        processed_requests.extend(batch)
        return batch

    async def submit_requests():
        batcher = TransactionBatcher(block_until_released, max_batch_size=1)
        with monkeypatch.context() as patch:
            patch.setattr("tepore.realtime.transaction_batcher.MAX_WAIT_SECONDS", 0.01)
            for request in ("running", "queued"):
                with pytest.raises(RateLimitedError):
                    await batcher.submit_request(request)
        release_event.set()
        await batcher.submit_request("later")

    asyncio.run(submit_requests())

    assert processed_requests == ["running", "later"]
