import pytest


def test_sign_up_returns_usable_tokens(client):
    response = client.post("/auth/signup", json={"email": "name@example.com", "password": "long enough"})

    headers = {"Authorization": f"Bearer {response.json()['accessToken']}"}
    assert response.status_code == 201
    assert client.get("/account", headers=headers).json()["email"] == "name@example.com"


def test_sign_up_refuses_taken_email_in_any_case(client, create_account):
    create_account(email="name@example.com")

    response = client.post("/auth/signup", json={"email": " Name@Example.com ", "password": "long enough"})

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("password", "x" * 7),
        ("password", "x" * 129),
        ("email", "name"),
        ("email", "a@example.com, b@example.com"),
        ("email", "a@example.com\r\nBcc: b@example.com"),
        ("email", "a" * 250 + "@example.com"),
    ],
)
def test_sign_up_refuses_invalid_field(client, field, value):
    response = client.post("/auth/signup", json={"email": "name@example.com", "password": "long enough", field: value})

    assert (response.status_code, response.json()["params"]["field"]) == (422, field)


@pytest.mark.parametrize("typed_email", [" Name@Example.com ", "\u202aname@example.com\u202c"])
def test_login_normalizes_email(create_account, log_in, typed_email):
    account = create_account(email="name@example.com")

    assert log_in(typed_email, account.password).status_code == 200


def test_login_accepts_either_encoding_of_accented_password(create_account, log_in):
    account = create_account(password="caff\u00e8 lungo")

    assert log_in(account.email, "caffe\u0300 lungo").status_code == 200


def test_login_checks_every_character_of_long_password(create_account, log_in):
    account = create_account(password="x" * 127 + "a")

    assert log_in(account.email, "x" * 127 + "b").status_code == 401


def test_login_does_not_reveal_whether_email_exists(account, log_in):
    known_response = log_in(account.email, "wrong password")
    unknown_response = log_in("unknown@example.com", "wrong password")

    assert (known_response.status_code, known_response.json()["code"]) == (401, "invalid_credentials")
    assert (unknown_response.status_code, unknown_response.json()) == (401, known_response.json())
