"""What both namespaces share: token authentication and a per-connection throttle."""

import time
from collections.abc import Callable
from typing import Any, Generic, TypeVar

import socketio
from aiolimiter import AsyncLimiter
from pydantic import ValidationError
from sqlalchemy.orm import Session

from tepore.errors import UnauthorizedError, convert_exception
from tepore.realtime.transaction_batcher import TransactionBatcher
from tepore.schemas import SocketPayload

Identity = TypeVar("Identity")

# A connection may use 5 s of handler time in a burst, and 5 % of wall time after that.
THROTTLE_BUDGET_SECONDS = 5
THROTTLE_PERIOD_SECONDS = 100
MIN_EVENT_COST_SECONDS = 0.001
MAX_EVENT_COST_SECONDS = 0.05
MAX_AUTHENTICATION_BATCH_SIZE = 500


class SocketAuth(SocketPayload, extra="ignore"):
    """The `auth` object of a connection."""

    token: str


class AuthenticatedNamespace(socketio.AsyncNamespace, Generic[Identity]):  # type: ignore[misc]
    def __init__(self, path: str, authenticate_tokens: Callable[[Session, list[str]], list[Identity | None]]) -> None:
        """`authenticate_tokens` returns the identity behind each token, or None for an invalid one."""
        super().__init__(path)
        self.identities: dict[str, Identity] = {}
        self._limiters: dict[str, AsyncLimiter] = {}
        self._authentication_batcher = TransactionBatcher(authenticate_tokens, MAX_AUTHENTICATION_BATCH_SIZE)

    async def add_connection(self, sid: str, auth: object) -> Identity:
        """Return the identity behind `auth`, or refuse the connection with an error response as its data."""
        try:
            token = SocketAuth.model_validate(auth).token
            identity = await self._authentication_batcher.submit_request(token)
            if identity is None:
                raise UnauthorizedError
        except Exception as exception:
            error = UnauthorizedError() if isinstance(exception, ValidationError) else convert_exception(exception)
            raise socketio.exceptions.ConnectionRefusedError(error.code, error.to_response().model_dump()) from None
        self.identities[sid] = identity
        self._limiters[sid] = AsyncLimiter(THROTTLE_BUDGET_SECONDS, THROTTLE_PERIOD_SECONDS)
        return identity

    def remove_connection(self, sid: str) -> Identity:
        del self._limiters[sid]
        return self.identities.pop(sid)

    async def trigger_event(self, event: str, sid: str, *args: object) -> Any:
        """Run a handler. A connection over its budget is not read meanwhile, so it is delayed and loses nothing."""
        if not self.server.manager.is_connected(sid, self.namespace):
            return await super().trigger_event(event, sid, *args)

        limiter = self._limiters[sid]
        started_at = time.monotonic()
        # A client may emit any name, including the two that socket.io reserves for the connection's lifecycle.
        is_dispatchable = isinstance(event, str) and event not in ("connect", "disconnect")
        result = await super().trigger_event(event, sid, args[0] if args else None) if is_dispatchable else None
        await limiter.acquire(min(max(time.monotonic() - started_at, MIN_EVENT_COST_SECONDS), MAX_EVENT_COST_SECONDS))
        return result
