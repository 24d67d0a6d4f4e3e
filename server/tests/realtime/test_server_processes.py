"""Runs the server as separate processes on the test database, so that one can be killed."""

import os
import socket
import subprocess
import sys
from dataclasses import dataclass

import pytest

from tests.support.socket_clients import AppSocket, FakeHeater

REDIS_URL = os.environ["TEST_REDIS_URL"]


@dataclass
class ServerProcess:
    url: str
    process: subprocess.Popen

    def kill(self):
        self.process.kill()
        self.process.wait()


@pytest.fixture
def start_server(pytestconfig):
    servers = []

    def start_process(redis_url=""):
        # Connections wait in the backlog of the inherited socket until uvicorn has started.
        with socket.create_server(("127.0.0.1", 0)) as listener:
            process = subprocess.Popen(
                [sys.executable, "-m", "uvicorn", "tepore.main:app", f"--fd={listener.fileno()}"],
                cwd=pytestconfig.rootpath,
                env=os.environ | {"REDIS_URL": redis_url},
                pass_fds=[listener.fileno()],
            )
            servers.append(ServerProcess(f"http://127.0.0.1:{listener.getsockname()[1]}", process))
        return servers[-1]

    yield start_process
    for server in servers:
        server.kill()


def test_heater_is_offline_after_server_crash(
    start_server, create_socket_client, account, register_device, wait_until_confirmed, get_device
):
    server = start_server()
    heater = create_socket_client(FakeHeater, server.url, register_device()).connect()
    wait_until_confirmed(heater)

    server.kill()
    create_socket_client(AppSocket, start_server().url, account.access_token).connect()

    assert get_device(heater.id)["online"] is False


@pytest.mark.skipif(not REDIS_URL, reason="REDIS_URL is not set")
def test_two_processes_lose_no_acknowledged_change_when_one_is_killed(
    start_server, create_socket_client, account, zone, register_device, wait_until_confirmed
):
    app_server, heater_server = start_server(REDIS_URL), start_server(REDIS_URL)
    app_socket = create_socket_client(AppSocket, app_server.url, account.access_token).connect()
    heaters = [create_socket_client(FakeHeater, heater_server.url, register_device(zone)).connect() for _ in range(5)]
    for heater in heaters:
        wait_until_confirmed(heater)
        app_socket.apply_settings({"brightnessPct": 30}, deviceId=heater.id)
        heater.ignores_commands = True

    app_socket.apply_settings({"setpointC": 23}, zoneId=zone["id"])
    heater_server.kill()
    app_socket.apply_settings({"mode": "eco"}, zoneId=zone["id"])

    for heater in heaters:
        heater.url, heater.ignores_commands = app_server.url, False
        wait_until_confirmed(heater.connect())
        assert {"brightnessPct": 30, "setpointC": 23, "mode": "eco"}.items() <= heater.values.items()
