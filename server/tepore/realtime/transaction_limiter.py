import asyncio
from collections.abc import Callable
from typing import Concatenate

from sqlalchemy.orm import Session

from tepore.database import Parameters, Result, run_in_transaction
from tepore.errors import RateLimitedError

# A socket is not read while its handler waits, so this must stay below the ping timeout of 20 s.
MAX_WAIT_SECONDS = 15


class TransactionLimiter:
    """Keeps a burst from thousands of sockets from taking every thread from requests and commands."""

    def __init__(self, max_concurrency: int) -> None:
        self._semaphore = asyncio.Semaphore(max_concurrency)

    async def run_in_transaction(
        self,
        function: Callable[Concatenate[Session, Parameters], Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        try:
            async with asyncio.timeout(MAX_WAIT_SECONDS):
                await self._semaphore.acquire()
        except TimeoutError:
            raise RateLimitedError from None
        try:
            return await run_in_transaction(function, *args, **kwargs)
        finally:
            self._semaphore.release()
