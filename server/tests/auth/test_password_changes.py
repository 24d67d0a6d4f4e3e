import re

import pytest

from tepore.auth.passwords import verify_password
from tests.support.database_dump import dump_database

NEW_PASSWORD = "a new password"


@pytest.fixture
def reset_url(client, account, deliver_mails):
    client.post("/auth/forgot-password", json={"email": account.email})
    [mail] = deliver_mails()
    return re.search(r"http\S+", mail.get_body("plain").get_content()).group()


def test_change_replaces_password(account, log_in):
    account.change_password(newPassword=NEW_PASSWORD)

    assert log_in(account.email, account.password).status_code == 401
    assert log_in(account.email, NEW_PASSWORD).status_code == 200


def test_change_signs_out_only_other_phones(account, second_login):
    account.change_password()

    assert account.client.get("/account").status_code == 200
    assert second_login.client.get("/account").status_code == 401


def test_login_that_overlaps_change_is_refused(account, log_in, monkeypatch):
    def verify_during_change(password, password_hash):
        account.change_password()
        return verify_password(password, password_hash)

    monkeypatch.setattr("tepore.auth.service.verify_password", verify_during_change)

    assert log_in(account.email, account.password).status_code == 401


def test_change_that_overlaps_reset_is_refused(client, account, reset_url, log_in, monkeypatch):
    def verify_during_reset(password, password_hash):
        client.post(reset_url, data={"password": NEW_PASSWORD})
        return verify_password(password, password_hash)

    monkeypatch.setattr("tepore.auth.password_changes.verify_password", verify_during_reset)

    assert account.change_password(newPassword="another password").status_code == 403
    assert log_in(account.email, NEW_PASSWORD).status_code == 200


def test_change_requires_current_password(account, log_in):
    response = account.change_password(currentPassword="wrong password")

    assert (response.status_code, response.json()["code"]) == (403, "incorrect_password")
    assert log_in(account.email, account.password).status_code == 200


def test_reset_request_does_not_reveal_whether_email_exists(client, account, deliver_mails):
    emails = [account.email, "unknown@example.com"]

    responses = [client.post("/auth/forgot-password", json={"email": email}) for email in emails]

    assert [response.status_code for response in responses] == [204, 204]
    assert [mail["To"] for mail in deliver_mails()] == [account.email]


def test_hosted_form_requests_reset(client, account, deliver_mails):
    response = client.post("/auth/recover", data={"email": account.email.upper()})

    assert "Check your inbox" in response.text
    assert [mail["Subject"] for mail in deliver_mails()] == ["Reset your Tepore password"]


def test_reset_link_replaces_password(client, account, reset_url, log_in):
    response = client.post(reset_url, data={"password": NEW_PASSWORD})

    assert "Password changed" in response.text
    assert log_in(account.email, NEW_PASSWORD).status_code == 200


def test_reset_signs_out_only_its_account(client, account, other_account, reset_url):
    client.post(reset_url, data={"password": NEW_PASSWORD})

    assert account.client.get("/account").status_code == 401
    assert other_account.client.get("/account").status_code == 200


def test_reset_link_works_once(client, reset_url):
    client.post(reset_url, data={"password": NEW_PASSWORD})

    assert client.post(reset_url, data={"password": "another password"}).status_code == 404


def test_reset_link_expires_after_one_hour(client, reset_url, advance_clock):
    advance_clock(hours=1)

    assert "It may have expired or been used already." in client.get(reset_url).text


def test_short_password_keeps_reset_link_valid(client, reset_url):
    response = client.post(reset_url, data={"password": "short"})

    assert "Use between 8 and 128 characters." in response.text
    assert client.get(reset_url).status_code == 200


def test_database_holds_no_reset_token_after_delivery(reset_url):
    token = re.search(r"token=([\w-]+)", reset_url).group(1)

    assert token not in str(dump_database())
