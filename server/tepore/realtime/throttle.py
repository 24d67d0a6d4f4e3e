import asyncio
import time
from collections.abc import Awaitable

from aiolimiter import AsyncLimiter

# A connection may use 5 s of handler time in a burst, and 5 % of wall time after that.
BUDGET_SECONDS = 5
BUDGET_PERIOD_SECONDS = 100
MIN_EVENT_COST_SECONDS = 0.001
MAX_EVENT_COST_SECONDS = 0.05
# A connection has priority while this much of its budget remains. Each of its events pauses those without priority.
MIN_PRIORITY_BUDGET_SECONDS = 4.5
PRIORITY_PAUSE_SECONDS = 0.05


class Throttle:
    """Limits the handler time of each connection of a namespace, so that a flood does not slow the others."""

    def __init__(self) -> None:
        self._limiters: dict[str, AsyncLimiter] = {}
        self._priority_sid: str | None = None
        self._paused_until = 0.0

    def add_connection(self, sid: str) -> None:
        self._limiters[sid] = AsyncLimiter(BUDGET_SECONDS, BUDGET_PERIOD_SECONDS)

    def remove_connection(self, sid: str) -> None:
        del self._limiters[sid]

    async def run_handler(self, sid: str, handler: Awaitable[object]) -> object:
        """Return the result of `handler`, once the connection `sid` may be read again."""
        limiter = self._limiters[sid]
        started_at = time.monotonic()
        has_priority = limiter.has_capacity(MIN_PRIORITY_BUDGET_SECONDS)
        if has_priority:
            self._priority_sid = sid
            self._paused_until = started_at + PRIORITY_PAUSE_SECONDS
        result = await handler
        await limiter.acquire(min(max(time.monotonic() - started_at, MIN_EVENT_COST_SECONDS), MAX_EVENT_COST_SECONDS))
        # A connection that has just lost its priority does not wait for the pause that it started.
        if not has_priority and sid != self._priority_sid:
            await asyncio.sleep(self._paused_until - time.monotonic())
        return result
