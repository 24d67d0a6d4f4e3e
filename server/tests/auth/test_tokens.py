import jwt
import pytest

from tests.support.database_dump import dump_database


@pytest.fixture
def refresh_tokens(client):
    return lambda refresh_token: client.post("/auth/refresh", json={"refreshToken": refresh_token})


@pytest.fixture
def get_account(client):
    return lambda access_token: client.get("/account", headers={"Authorization": f"Bearer {access_token}"})


def test_access_token_expires_after_15_minutes(account, advance_clock):
    advance_clock(minutes=15)

    response = account.client.get("/account")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


def test_token_signed_with_another_key_is_refused(account, get_account):
    claims = jwt.decode(account.access_token, options={"verify_signature": False})

    assert get_account(jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"))).status_code == 401


def test_refresh_token_is_not_an_access_token(account, get_account):
    assert get_account(account.refresh_token).status_code == 401


def test_access_token_is_not_a_refresh_token(account, refresh_tokens):
    assert refresh_tokens(account.access_token).status_code == 401


def test_refresh_after_200_days_returns_new_tokens(account, advance_clock, refresh_tokens, get_account):
    advance_clock(days=200)

    tokens = refresh_tokens(account.refresh_token).json()

    assert tokens["refreshToken"] != account.refresh_token
    assert get_account(tokens["accessToken"]).json()["id"] == account.id


def test_unused_refresh_token_expires(account, advance_clock, refresh_tokens):
    advance_clock(days=270)

    assert refresh_tokens(account.refresh_token).status_code == 401


def test_retry_within_60_seconds_keeps_user_signed_in(account, advance_clock, refresh_tokens):
    refresh_tokens(account.refresh_token)
    advance_clock(seconds=55)

    tokens = refresh_tokens(account.refresh_token).json()

    advance_clock(hours=1)
    assert refresh_tokens(tokens["refreshToken"]).status_code == 200


def test_retry_does_not_extend_grace_period(account, advance_clock, refresh_tokens):
    refresh_tokens(account.refresh_token)
    advance_clock(seconds=40)
    refresh_tokens(account.refresh_token)

    advance_clock(seconds=21)

    assert refresh_tokens(account.refresh_token).status_code == 401


def test_logout_revokes_both_tokens(client, account, refresh_tokens):
    client.post("/auth/logout", json={"refreshToken": account.refresh_token})

    assert account.client.get("/account").status_code == 401
    assert refresh_tokens(account.refresh_token).status_code == 401


def test_logout_keeps_other_phones_signed_in(client, account, second_login):
    client.post("/auth/logout", json={"refreshToken": account.refresh_token})

    assert second_login.client.get("/account").status_code == 200


def test_logout_can_be_repeated(client, account):
    responses = [client.post("/auth/logout", json={"refreshToken": account.refresh_token}) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]


def test_database_holds_no_password_or_refresh_token(account):
    dump = str(dump_database())

    assert account.email in dump
    assert account.password not in dump
    assert account.refresh_token not in dump
