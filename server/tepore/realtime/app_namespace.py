from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy.orm import Session

from tepore.auth.service import Authentication, authenticate_access_token, filter_active_login_session_ids
from tepore.clock import get_utc_now
from tepore.commands.schemas import AckRequest, AppCommand, generate_command_id
from tepore.commands.service import process_command
from tepore.commands.settlement import republish_ack
from tepore.database import run_in_transaction
from tepore.errors import UnauthorizedError, convert_exception
from tepore.realtime.events import get_account_room
from tepore.realtime.namespace import AuthenticatedNamespace


class AppNamespace(AuthenticatedNamespace[Authentication]):
    """The namespace `/`, for phones."""

    def __init__(self) -> None:
        super().__init__("/", _authenticate_access_tokens)

    async def on_connect(self, sid: str, environ: object, auth: object) -> None:
        authentication = await self.add_connection(sid, auth)
        await self.enter_room(sid, get_account_room(authentication.user.id))

    async def on_disconnect(self, sid: str, reason: str) -> None:
        self.remove_connection(sid)

    async def on_command(self, sid: str, payload: object) -> None:
        async with self._refuse_on_error(sid, payload):
            command = AppCommand.model_validate(payload)
            await run_in_transaction(process_command, self.identities[sid].user.id, command, get_utc_now())

    async def on_ack_request(self, sid: str, payload: object) -> None:
        async with self._refuse_on_error(sid, payload):
            request = AckRequest.model_validate(payload)
            await run_in_transaction(republish_ack, self.identities[sid].user.id, request.command_id)

    @asynccontextmanager
    async def _refuse_on_error(self, sid: str, payload: object) -> AsyncIterator[None]:
        try:
            yield
        except Exception as exception:
            # This outcome is not stored, so the same commandId can be retried after a database outage.
            error = convert_exception(exception).to_response().model_dump()
            await self.emit("ack", [{"commandId": _extract_command_id(payload), "ok": False, "error": error}], to=sid)

    async def close_unauthorized_sockets(self) -> None:
        """Disconnect the phones whose access token has expired or whose login session has ended."""
        identities = dict(self.identities)
        if not identities:
            return
        login_session_ids = {authentication.login_session_id for authentication in identities.values()}
        active_ids = await run_in_transaction(filter_active_login_session_ids, login_session_ids)
        for sid, authentication in identities.items():
            if authentication.login_session_id not in active_ids or authentication.expires_at <= get_utc_now():
                await self.disconnect(sid)


def _authenticate_access_tokens(session: Session, access_tokens: list[str]) -> list[Authentication | None]:
    return [_find_authentication(session, access_token) for access_token in access_tokens]


def _find_authentication(session: Session, access_token: str) -> Authentication | None:
    try:
        return authenticate_access_token(session, access_token)
    except UnauthorizedError:
        return None


def _extract_command_id(payload: object) -> str:
    command_id = payload.get("commandId") if isinstance(payload, dict) else None
    return command_id if isinstance(command_id, str) and command_id.isprintable() else generate_command_id()
