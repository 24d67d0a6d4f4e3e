"""What both namespaces share: token authentication and a per-connection throttle."""

from collections.abc import Callable
from typing import Any, Generic, TypeVar

import socketio
from pydantic import ValidationError
from sqlalchemy.orm import Session

from tepore.errors import UnauthorizedError, convert_exception
from tepore.realtime.throttle import Throttle
from tepore.realtime.transaction_batcher import TransactionBatcher
from tepore.schemas import SocketPayload

Identity = TypeVar("Identity")

MAX_AUTHENTICATION_BATCH_SIZE = 500


class SocketAuth(SocketPayload, extra="ignore"):
    """The `auth` object of a connection."""

    token: str


class AuthenticatedNamespace(socketio.AsyncNamespace, Generic[Identity]):  # type: ignore[misc]
    def __init__(self, path: str, authenticate_tokens: Callable[[Session, list[str]], list[Identity | None]]) -> None:
        """`authenticate_tokens` returns the identity behind each token, or None for an invalid one."""
        super().__init__(path)
        self.identities: dict[str, Identity] = {}
        self._throttle = Throttle()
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
        self._throttle.add_connection(sid)
        return identity

    def remove_connection(self, sid: str) -> Identity:
        self._throttle.remove_connection(sid)
        return self.identities.pop(sid)

    async def trigger_event(self, event: str, sid: str, *args: object) -> Any:
        """Run a handler. A connection over its budget is not read meanwhile, so its next events are delayed."""
        if not self.server.manager.is_connected(sid, self.namespace):
            return await super().trigger_event(event, sid, *args)
        return await self._throttle.run_handler(sid, self._dispatch_event(event, sid, args[0] if args else None))

    async def _dispatch_event(self, event: object, sid: str, payload: object) -> object:
        # A client may emit any name, including the two that socket.io reserves for the connection's lifecycle.
        if isinstance(event, str) and event not in ("connect", "disconnect"):
            return await super().trigger_event(event, sid, payload)
        return None
