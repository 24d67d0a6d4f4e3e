import asyncio
from collections.abc import Callable, Hashable, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from sqlalchemy.orm import Session

from tepore.database import Result, run_in_transaction
from tepore.errors import RateLimitedError, convert_exception

Request = TypeVar("Request")

# A socket is not read while its handler waits, so this must stay below the ping timeout of 20 s.
MAX_WAIT_SECONDS = 15


@dataclass(frozen=True)
class _Submission(Generic[Request, Result]):
    request: Request
    future: asyncio.Future[Result]


class TransactionBatcher(Generic[Request, Result]):
    """Runs one transaction at a time. The requests that arrive during a transaction share the next.

    A burst from thousands of sockets thus takes few statements, and one thread from HTTP requests and commands.
    """

    def __init__(
        self, process_batch: Callable[[Session, list[Request]], Sequence[Result]], max_batch_size: int
    ) -> None:
        """`process_batch` returns one result for each request, in order."""
        self._process_batch = process_batch
        self._max_batch_size = max_batch_size
        self._submissions_by_key: dict[Hashable, list[_Submission[Request, Result]]] = {}
        self._worker: asyncio.Task[None] | None = None

    async def submit_request(self, request: Request, partition_key: Hashable = None) -> Result:
        """Return the committed result of `request`. Partitions never share a transaction, and are served round-robin.

        `request` must be idempotent, because it can time out while its transaction is running.
        """
        future: asyncio.Future[Result] = asyncio.get_running_loop().create_future()
        self._submissions_by_key.setdefault(partition_key, []).append(_Submission(request, future))
        if self._worker is None or self._worker.done():
            self._worker = asyncio.create_task(self._drain_submissions())
        try:
            return await asyncio.wait_for(future, MAX_WAIT_SECONDS)
        except TimeoutError:
            raise RateLimitedError from None

    async def _drain_submissions(self) -> None:
        while self._submissions_by_key:
            if batch := self._pop_batch():
                await self._commit_batch(batch)

    def _pop_batch(self) -> list[_Submission[Request, Result]]:
        partition_key = next(iter(self._submissions_by_key))
        submissions = _filter_pending(self._submissions_by_key.pop(partition_key))
        if remaining_submissions := submissions[self._max_batch_size :]:
            self._submissions_by_key[partition_key] = remaining_submissions
        return submissions[: self._max_batch_size]

    async def _commit_batch(self, batch: list[_Submission[Request, Result]]) -> None:
        try:
            results = await run_in_transaction(self._process_batch, [submission.request for submission in batch])
        except Exception as exception:
            error = convert_exception(exception)
            for submission in _filter_pending(batch):
                submission.future.set_exception(error)
        else:
            for submission, result in zip(batch, results, strict=True):
                if not submission.future.cancelled():
                    submission.future.set_result(result)


def _filter_pending(submissions: list[_Submission[Request, Result]]) -> list[_Submission[Request, Result]]:
    return [submission for submission in submissions if not submission.future.cancelled()]
