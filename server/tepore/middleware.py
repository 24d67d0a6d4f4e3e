"""ASGI middleware that applies to every HTTP response."""

from fastapi import status
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tepore.error_handlers import convert_library_refusal


class NoStoreMiddleware:
    """Keeps responses out of a phone's HTTP cache, where they would outlast sign-out and account deletion."""

    def __init__(self, app: ASGIApp, exempt_prefix: str) -> None:
        self.app = app
        self.exempt_prefix = exempt_prefix

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_message(message: Message) -> None:
            if message["type"] == "http.response.start" and not scope["path"].startswith(self.exempt_prefix):
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        await self.app(scope, receive, send_message)


class ErrorBodyMiddleware:
    """Gives our error body to the plain-text refusals that libraries send without raising an exception.

    They concern the body limit, a file's `Range` and a CORS preflight.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        refusal_start: Message | None = None

        async def send_message(message: Message) -> None:
            nonlocal refusal_start
            if refusal_start:
                error = convert_library_refusal(refusal_start["status"], message["body"].decode(), scope)
                await _send_json(send, refusal_start, error.to_response().model_dump_json().encode())
            elif _is_plain_text_refusal(message):
                refusal_start = message
            else:
                await send(message)

        await self.app(scope, receive, send_message)


def _is_plain_text_refusal(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] >= status.HTTP_400_BAD_REQUEST
        and MutableHeaders(scope=message).get("Content-Type", "").startswith("text/plain")
    )


async def _send_json(send: Send, response_start: Message, body: bytes) -> None:
    MutableHeaders(scope=response_start).update({"Content-Type": "application/json", "Content-Length": str(len(body))})
    await send(response_start)
    await send({"type": "http.response.body", "body": body})
