import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from tepore.settings import settings

CERTIFICATE_AUTHORITY = trustme.CA()


@pytest.fixture
def received_credentials():
    return []


@pytest.fixture
def smtp_server_options(encryption, received_credentials):
    def record_credentials(server, session, envelope, mechanism, credentials):
        received_credentials.append(credentials)
        return AuthResult(success=True)

    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    CERTIFICATE_AUTHORITY.issue_cert("127.0.0.1").configure_cert(context)
    tls_options = {"none": {}, "starttls": {"tls_context": context}, "implicit": {"ssl_context": context}}
    return {
        "authenticator": record_credentials,
        "auth_require_tls": encryption == "starttls",
        **tls_options[encryption],
    }


@pytest.fixture
def send_reset_mail(client, account, deliver_mails, encryption, monkeypatch):
    """Send a mail, logging in if there is a `password`, and return what the SMTP server has received."""
    if encryption == "implicit":
        monkeypatch.setattr("tepore.mail.tasks.IMPLICIT_TLS_PORT", settings.smtp_port)

    def request_and_deliver(password):
        monkeypatch.setattr(settings, "smtp_username", password and "user")
        monkeypatch.setattr(settings, "smtp_password", password)
        client.post("/auth/forgot-password", json={"email": account.email})
        return deliver_mails()

    return request_and_deliver


@pytest.mark.parametrize("encryption", ["starttls", "implicit"])
def test_trusted_server_receives_password_and_mail(send_reset_mail, received_credentials, monkeypatch):
    with CERTIFICATE_AUTHORITY.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)

        assert len(send_reset_mail(password="secret")) == 1
    assert received_credentials == [(b"user", b"secret")]


@pytest.mark.parametrize("encryption", ["none", "starttls", "implicit"])
def test_untrusted_server_receives_no_password(send_reset_mail, received_credentials):
    assert send_reset_mail(password="secret") == []
    assert received_credentials == []


@pytest.mark.parametrize("encryption", ["starttls"])
def test_untrusted_server_receives_mail_without_password(send_reset_mail):
    assert len(send_reset_mail(password=None)) == 1
