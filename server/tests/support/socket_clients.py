"""Blocking socket.io clients that act as a phone and as a heater."""

import asyncio
from datetime import UTC, datetime
from functools import partial
from uuid import uuid4

import socketio

from tests.support.waiting import TIMEOUT_SECONDS, wait_until


class SocketRefusedError(Exception):
    """The server refused the connection. The argument is the error code."""


class SocketClient:
    """Wraps the asyncio client, because the threaded one runs handlers out of order."""

    def __init__(self, portal, url, namespace, token):
        self.url = url
        self.token = token
        self.events = []
        self._portal = portal
        self._namespace = namespace
        self._client = None

    @property
    def is_connected(self):
        return self._namespace in self._client.namespaces

    def connect(self):
        self._portal.call(self._connect)
        return self

    def disconnect(self):
        self._portal.call(self._client.disconnect)

    def emit(self, event, payload):
        self._portal.call(self._client.emit, event, payload, self._namespace)

    def call(self, event, payload):
        """Emit `event` and return what the server passes to its callback."""
        return self._portal.call(self._client.call, event, payload, self._namespace, TIMEOUT_SECONDS)

    def list_payloads(self, event, **expected_fields):
        payloads = [payload for name, payload in self.events if name == event]
        return [payload for payload in payloads if expected_fields.items() <= payload.items()]

    def wait_for_event(self, event, **expected_fields):
        """Return the latest payload of `event` that has `expected_fields`, once there is one."""
        return wait_until(partial(self.list_payloads, event, **expected_fields))[-1]

    async def _connect(self):
        outcome = asyncio.get_running_loop().create_future()
        self._client = socketio.AsyncClient(reconnection=False, handle_sigint=False, request_timeout=TIMEOUT_SECONDS)
        self._client.on("*", self._handle_event, self._namespace)
        self._client.on("connect", partial(self._handle_connect, outcome), self._namespace)
        self._client.on("connect_error", outcome.set_result, self._namespace)
        await self._client.connect(self.url, auth={"token": self.token}, transports=["websocket"], wait=False)
        if error := await asyncio.wait_for(outcome, TIMEOUT_SECONDS):
            raise SocketRefusedError(error["data"]["code"])

    async def _handle_connect(self, outcome):
        outcome.set_result(None)

    async def _handle_event(self, event, payload):
        self.events.append((event, payload))


class AppSocket(SocketClient):
    def __init__(self, portal, url, access_token):
        super().__init__(portal, url, "/", access_token)

    def emit_command(self, values, **fields):
        """Emit a command whose `fields` name the target, such as `zoneId=...`, and return its id."""
        command = {"commandId": str(uuid4()), "set": values, **fields}
        self.emit("command", command)
        return command["commandId"]

    def send_command(self, values, **fields):
        """Emit a command and return its ack."""
        earlier_ack_count = len(self.list_payloads("ack", commandId=fields.get("commandId")))
        command_id = self.emit_command(values, **fields)
        return wait_until(lambda: self.list_payloads("ack", commandId=command_id)[earlier_ack_count:])[0]

    def apply_settings(self, values, **fields):
        """Send a command that must succeed."""
        ack = self.send_command(values, **fields)
        assert ack["ok"], ack


class FakeHeater(SocketClient):
    """Stores what commands set, reports it, and acknowledges. It has no heating rules."""

    def __init__(self, portal, url, device):
        super().__init__(portal, url, "/devices", device["deviceToken"])
        self.id = device["id"]
        self.values = {"tempC": 19.5, "powerW": 0, "setpointC": 20, "mode": "comfort"}
        self.ignores_commands = False
        self.refusal_code = None
        self._acks_by_command_id = {}

    def report_state(self, **values):
        """Change `values` locally, as a key press or a sensor does, and report them."""
        self._portal.call(self._report_state, values)

    async def _report_state(self, values):
        self.values |= values
        await self._client.emit("state", {**self.values, "ts": datetime.now(UTC).isoformat()}, self._namespace)

    async def _handle_connect(self, outcome):
        # The first report precedes every ack, so a confirmed heater has no event left in the server's queue.
        await self._report_state({})
        await super()._handle_connect(outcome)

    async def _handle_event(self, event, payload):
        if event == "command" and not self.ignores_commands:
            await self._handle_command(payload["commandId"], payload["set"])
        await super()._handle_event(event, payload)

    async def _handle_command(self, command_id, values):
        if command_id not in self._acks_by_command_id:
            self._acks_by_command_id[command_id] = {"ok": self.refusal_code is None, "error": self.refusal_code}
            await self._report_state({} if self.refusal_code else values)
        await self._client.emit(
            "ack", {"commandId": command_id, **self._acks_by_command_id[command_id]}, self._namespace
        )
