"""socket.io client managers whose `emit` takes a list of JSON payloads, and sends one event for each."""

from types import SimpleNamespace

import socketio
from pydantic_core import to_json
from socketio.packet import EVENT, Packet

from tepore.realtime.events import Payload


class _JsonPacket(Packet):  # type: ignore[misc]
    """Encodes with Pydantic, which is several times faster than the standard library."""

    uses_binary_events = False
    json = SimpleNamespace(dumps=lambda data, **options: to_json(data).decode())


class LocalManager(socketio.AsyncManager):  # type: ignore[misc]
    """Sends to the sockets of this process. Unlike the default manager, it creates no task for each recipient."""

    async def emit(
        self, event: str, data: list[Payload], namespace: str, room: str | list[str], **options: object
    ) -> None:
        messages = [_JsonPacket(EVENT, [event, payload], namespace).encode() for payload in data]
        for _, engineio_sid in self.get_participants(namespace, room):
            for message in messages:
                await self.server.eio.send(engineio_sid, message)


class RedisManager(socketio.AsyncRedisManager, LocalManager):  # type: ignore[misc]
    """Publishes each list as one Redis message, which `LocalManager` sends in every process."""
