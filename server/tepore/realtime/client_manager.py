from types import SimpleNamespace

import socketio
from pydantic_core import to_json
from socketio.packet import EVENT, Packet

from tepore.realtime.events import Payload


class _JsonPacket(Packet):  # type: ignore[misc]
    """Encodes with Pydantic, which is several times faster than the standard library."""

    uses_binary_events = False
    json = SimpleNamespace(dumps=lambda data, **options: to_json(data).decode())


class SingleProcessManager(socketio.AsyncManager):  # type: ignore[misc]
    """The in-memory client manager, for JSON events without a callback.

    The default `emit` creates and awaits a task for each recipient, so every event takes several iterations of the
    event loop. Sending only appends to the socket's queue, which needs no task.
    """

    async def emit(self, event: str, data: Payload, namespace: str, room: str | list[str], **options: object) -> None:
        message = _JsonPacket(EVENT, [event, data], namespace).encode()
        for _, engineio_sid in self.get_participants(namespace, room):
            await self.server.eio.send(engineio_sid, message)
