import pymysql
import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from tepore.database import engine
from tepore.devices.queries import get_device_response
from tepore.main import app

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def database_outage():
    """Refuse new database connections until `undo()` is called."""

    def refuse_connection(*args, **kwargs):
        raise pymysql.OperationalError(2003, "Can't connect to MySQL server")

    engine.dispose()
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(pymysql, "connect", refuse_connection)
        yield patch


def test_unknown_path_has_error_body(client):
    response = client.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "This item no longer exists.", "params": {}}


def test_unsupported_method_has_error_body(client):
    response = client.put("/health")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")


@pytest.mark.parametrize(("byte_range", "expected_status"), [("bytes=8-", 416), ("bytes=x", 400)])
def test_invalid_range_has_error_body(account, submit_warranty, byte_range, expected_status):
    invoice_uri = submit_warranty(b"%PDF-1.7").json()["invoiceUri"]

    response = account.client.get(invoice_uri, headers={"Range": byte_range})

    assert (response.status_code, response.json()["code"]) == (expected_status, "validation_failed")


def test_refused_preflight_has_error_body(client):
    response = client.options(
        "/zones", headers={"Origin": "https://example.com", "Access-Control-Request-Method": "GET"}
    )

    assert response.json()["params"] == {"field": "request", "reason": "Disallowed CORS origin"}


def test_validation_error_names_field(account):
    response = account.client.patch("/account", json={"colour": "red"})

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")
    assert response.json()["params"]["field"] == "colour"


@pytest.mark.parametrize(
    "body",
    [b"{", b"[]", b"\xff\xfe\xfd", b"[" * 100_000, b'{"refreshToken": "\\ud800"}', b'{"\\ud800": 1}'],
    ids=["truncated", "array", "binary", "deeply nested", "surrogate value", "surrogate key"],
)
def test_malformed_body_is_refused(client, body):
    response = client.post("/auth/logout", content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


@pytest.mark.parametrize("build_content", [bytes, lambda body: iter([body])], ids=["content length", "chunked"])
def test_body_over_one_megabyte_is_refused(client, build_content):
    response = client.post("/auth/login", content=build_content(b" " * 1_048_577), headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
    assert response.json()["params"] == {"maxMegabytes": 1}


def test_row_deleted_during_read_is_not_found(account, register_device, monkeypatch):
    path = f"/devices/{register_device()['id']}"

    def get_response_after_deletion(session, device):
        account.client.delete(path)
        return get_device_response(session, device)

    monkeypatch.setattr("tepore.devices.queries.get_device_response", get_response_after_deletion)

    assert account.client.get(path).json()["code"] == "not_found"


def test_database_outage_gives_service_unavailable(client, database_outage):
    response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_server_recovers_after_database_outage(client, database_outage):
    client.get("/health")

    database_outage.undo()

    assert client.get("/health").json() == {"status": "ok"}


def test_failed_commit_is_not_reported_as_success(monkeypatch):
    def fail_commit(session):
        raise RuntimeError("commit failed")

    monkeypatch.setattr(Session, "commit", fail_commit)
    client = TestClient(app, raise_server_exceptions=False)

    response = client.post("/auth/signup", json={"email": "name@example.com", "password": "long enough"})

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
