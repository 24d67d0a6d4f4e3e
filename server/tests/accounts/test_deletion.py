from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import update

from tepore.alerts.service import check_alerts
from tepore.auth.authorization_codes import AuthorizationRequest, create_authorization_code
from tepore.clock import get_utc_now
from tepore.database import begin_transaction
from tepore.devices.models import DeviceStateRow
from tepore.models import metadata
from tepore.statistics.tasks import purge_orphaned_series
from tepore.worker import celery_app
from tests.support.database_dump import dump_database

AUTHORIZATION = AuthorizationRequest(
    redirect_uri="tepore://sign-in", state="state", code_challenge="x" * 43, code_challenge_method="S256"
)


def dump_application_tables():
    return {name: rows for name, rows in dump_database().items() if name in metadata.tables}


def drain_broker_messages():
    with celery_app.connection() as connection, connection.SimpleQueue("celery", no_ack=True) as queue:
        return [queue.get().payload for _ in range(queue.qsize())]


@pytest.fixture
def fill_every_table(client, populate_account, connect_app):
    def create_rows(owner):
        ids = populate_account(owner)
        connect_app(owner).apply_settings({"mode": "eco"}, zoneId=ids["zoneId"])
        client.post("/auth/forgot-password", json={"email": owner.email})
        with begin_transaction() as session:
            create_authorization_code(session, UUID(owner.id), AUTHORIZATION)
            session.execute(update(DeviceStateRow).filter_by(last_seen=None).values(last_seen=get_utc_now()))
            check_alerts(session, get_utc_now() + timedelta(minutes=10))
        return ids

    return create_rows


def test_deletion_leaves_only_rows_of_other_accounts(account, create_account, fill_every_table, deliver_mails):
    fill_every_table(account)
    assert set(dump_application_tables()) == set(metadata.tables), "fill_every_table must cover each table"
    deliver_mails()
    expected_tables = dump_application_tables()
    deleted_account = create_account()
    fill_every_table(deleted_account)

    deleted_account.request_deletion()
    deliver_mails()

    assert dump_application_tables() == expected_tables


def test_worker_purges_samples_that_an_interrupted_deletion_leaves(account, populate_account, monkeypatch):
    populate_account(account)
    monkeypatch.setattr("tepore.accounts.service.purge_series", lambda series_ids: None)
    account.request_deletion().raise_for_status()
    assert "energy_samples" in dump_application_tables()

    purge_orphaned_series()

    assert set(dump_application_tables()) == {"outgoing_mails"}


def test_broker_holds_nothing_of_deleted_account(account, fill_every_table):
    ids = fill_every_table(account)

    account.request_deletion()

    messages = drain_broker_messages()
    assert len(messages) == 3
    assert [value for value in (account.email, *ids.values()) if value in str(messages)] == []


def test_deletion_leaves_only_files_of_other_accounts(account, other_account, submit_warranty, invoice_directory):
    submit_warranty(b"%PDF-1.7", owner=other_account)
    expected_paths = list(invoice_directory.rglob("*"))
    submit_warranty(b"%PDF-1.7", owner=account)

    account.request_deletion()

    assert list(invoice_directory.rglob("*")) == expected_paths


def test_deletion_requires_password(account):
    response = account.request_deletion(password="wrong password")

    assert (response.status_code, response.json()["code"]) == (403, "incorrect_password")
    assert account.client.get("/account").status_code == 200


def test_deletion_signs_out_every_phone(account, second_login):
    account.request_deletion()

    assert second_login.client.get("/account").status_code == 401


def test_deletion_is_confirmed_by_mail(create_account, deliver_mails):
    account = create_account(locale="es")

    account.request_deletion()

    [mail] = deliver_mails()
    assert (mail["To"], mail["Subject"]) == (account.email, "Tu cuenta de Tepore se ha eliminado")
