from starlette.status import WS_1009_MESSAGE_TOO_BIG
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tepore.errors import PayloadTooLargeError
from tepore.schemas import MAX_PAYLOAD_BYTES


class SocketMiddleware:
    """Passes websockets to the socket.io application of the lifespan state, and limits their message size."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def receive_within_limit() -> Message:
            message = await receive()
            if _count_bytes(message) <= MAX_PAYLOAD_BYTES:
                return message
            closure = {"code": WS_1009_MESSAGE_TOO_BIG, "reason": PayloadTooLargeError.code}
            await send({"type": "websocket.close", **closure})
            return {"type": "websocket.disconnect", **closure}

        if scope["type"] == "websocket":
            await scope["state"]["socket_app"](scope, receive_within_limit, send)
        else:
            await self.app(scope, receive, send)


def _count_bytes(message: Message) -> int:
    return len(message.get("bytes") or (message.get("text") or "").encode())
