import socketio
from socketio.packet import EVENT, Packet

from tepore.realtime.events import Payload


class SingleProcessManager(socketio.AsyncManager):  # type: ignore[misc]
    """The in-memory client manager, for JSON events without a callback.

    The default `emit` creates and awaits a task for each recipient, so every event takes several iterations of the
    event loop. Sending only appends to the socket's queue, which needs no task.
    """

    async def emit(self, event: str, data: Payload, namespace: str, room: str | list[str], **options: object) -> None:
        message = Packet(EVENT, [event, data], namespace, binary=False).encode()
        for _, engineio_sid in self.get_participants(namespace, room):
            await self.server.eio.send(engineio_sid, message)
