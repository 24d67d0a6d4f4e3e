import socket

import pytest
from fastapi.testclient import TestClient

from tepore.auth.rate_limits import create_limiters
from tepore.main import app
from tepore.settings import settings


@pytest.fixture
def blocked_account(account, log_in):
    for _ in range(20):
        log_in(account.email, "wrong password")
    return account


@pytest.fixture
def redis_outage(monkeypatch):
    """Configure Redis on a port that this test holds without listening, so connections are refused."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{bound_socket.getsockname()[1]}"
        monkeypatch.setattr("tepore.auth.rate_limits._limiters", create_limiters(redis_url))
        yield


@pytest.mark.parametrize("path", ["/auth/signup", "/auth/login", "/auth/forgot-password", "/auth/recover"])
def test_route_is_limited_by_client_address(client, monkeypatch, path):
    monkeypatch.setattr(settings, "auth_rate_limit", "2/minute")

    assert [client.post(path, json={}).status_code for _ in range(3)] == [422, 422, 429]


def test_hotel_staff_sign_in_together_from_one_address(account, log_in):
    assert {log_in(account.email, account.password).status_code for _ in range(40)} == {200}


def test_twenty_wrong_passwords_block_login(blocked_account, log_in):
    response = log_in(blocked_account.email, blocked_account.password)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) == pytest.approx(600, abs=60)


def test_block_ends_after_ten_minutes(blocked_account, log_in, advance_clock):
    advance_clock(minutes=10)

    assert log_in(blocked_account.email, blocked_account.password).status_code == 200


def test_block_does_not_apply_to_another_address(blocked_account):
    other_client = TestClient(app, client=("127.0.0.2", 50000))
    body = {"email": blocked_account.email, "password": blocked_account.password}

    assert other_client.post("/auth/login", json=body).status_code == 200


def test_block_applies_to_deletion_password(blocked_account):
    assert blocked_account.request_deletion().json()["code"] == "rate_limited"


@pytest.mark.parametrize("email", ["known@example.com", "unknown@example.com"])
def test_reset_requests_are_limited_by_email(client, create_account, email):
    create_account(email="known@example.com")

    responses = [client.post("/auth/forgot-password", json={"email": email}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204, 204, 204, 204, 204, 429]


def test_login_works_during_redis_outage(redis_outage, account, log_in):
    assert log_in(account.email, account.password).status_code == 200


def test_wrong_passwords_block_login_during_redis_outage(redis_outage, blocked_account, log_in):
    assert log_in(blocked_account.email, blocked_account.password).json()["code"] == "rate_limited"
