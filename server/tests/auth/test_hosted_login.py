from urllib.parse import parse_qsl, urlsplit

import pytest

# The example of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
QUERY = {
    "client_id": "tepore",
    "redirect_uri": "tepore://sign-in",
    "state": "a&b=c",
    "code_challenge": "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM",
    "code_challenge_method": "S256",
}


def get_redirect_query(response):
    return dict(parse_qsl(urlsplit(response.headers["Location"]).query))


@pytest.fixture
def submit_form(client, account):
    def post_form(query=QUERY, **fields):
        data = {"email": account.email, "password": account.password, **fields}
        return client.post("/auth/authorize", params=query, data=data)

    return post_form


@pytest.fixture
def exchange_code(client, submit_form):
    code = get_redirect_query(submit_form())["code"]
    body = {"code": code, "codeVerifier": CODE_VERIFIER, "redirectUri": "tepore://sign-in"}
    return lambda **fields: client.post("/auth/token", json=body | fields)


@pytest.mark.parametrize(("locale", "button_label"), [("it", "Accedi"), ("de-AT", "Anmelden"), ("ja", "Sign in")])
def test_page_is_in_requested_language(client, locale, button_label):
    response = client.get("/auth/authorize", params=QUERY | {"locale": locale})

    assert f">{button_label}</button>" in response.text


def test_login_redirects_to_app_with_state(submit_form):
    response = submit_form()

    assert response.headers["Location"].startswith("tepore://sign-in?")
    assert get_redirect_query(response)["state"] == "a&b=c"


@pytest.mark.parametrize(
    "query",
    [
        {"redirect_uri": "https://example.com/sign-in"},
        {"redirect_uri": "tepore://sign-in.example.com"},
        {"code_challenge_method": "plain"},
        {"code_challenge": ""},
        {"state": ""},
    ],
)
def test_invalid_query_shows_error_page_without_redirect(submit_form, query):
    response = submit_form(QUERY | query)

    assert response.status_code == 422
    assert "Open Tepore and start again." in response.text


def test_wrong_password_shows_error_and_keeps_email(submit_form, account):
    response = submit_form(password="wrong password")

    assert "The e-mail address or the password is wrong." in response.text
    assert f'value="{account.email}"' in response.text


def test_typed_markup_stays_text(submit_form):
    assert 'value="&#34;&gt;&lt;b&gt;"' in submit_form(email='"><b>').text


def test_page_cannot_be_framed(client):
    assert "frame-ancestors 'none'" in client.get("/auth/authorize", params=QUERY).headers["Content-Security-Policy"]


def test_code_is_exchanged_for_tokens(client, account, exchange_code):
    headers = {"Authorization": f"Bearer {exchange_code().json()['accessToken']}"}

    assert client.get("/account", headers=headers).json()["id"] == account.id


def test_code_works_once(exchange_code):
    exchange_code()

    assert exchange_code().json()["code"] == "invalid_authorization_code"


def test_code_expires_after_60_seconds(exchange_code, advance_clock):
    advance_clock(seconds=60)

    assert exchange_code().json()["code"] == "invalid_authorization_code"


@pytest.mark.parametrize("fields", [{"codeVerifier": "x" * 43}, {"redirectUri": "tepore://other"}])
def test_code_is_bound_to_its_request(exchange_code, fields):
    assert exchange_code(**fields).json()["code"] == "invalid_authorization_code"


def test_password_change_revokes_code(account, exchange_code):
    account.change_password()

    assert exchange_code().json()["code"] == "invalid_authorization_code"
