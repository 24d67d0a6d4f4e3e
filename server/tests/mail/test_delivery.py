import pytest
from kombu.exceptions import OperationalError

from tepore.mail.tasks import requeue_undelivered_mails, send_mail


@pytest.fixture
def request_reset(client):
    return lambda account: client.post("/auth/forgot-password", json={"email": account.email})


@pytest.fixture
def run_requeue_task(enable_eager_tasks):
    def run_task_eagerly():
        enable_eager_tasks()
        requeue_undelivered_mails()

    return run_task_eagerly


@pytest.fixture
def broker_outage():
    def refuse_task(*args, **kwargs):
        raise OperationalError("Connection refused")

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(send_mail, "apply_async", refuse_task)
        yield patch


def test_mail_is_in_language_of_account(create_account, request_reset, deliver_mails):
    request_reset(create_account(locale="de"))

    [mail] = deliver_mails()

    assert mail["Subject"] == "Setze dein Tepore-Passwort zurück"
    assert "locale=de" in mail.get_body("plain").get_content()
    assert ">Passwort wählen</a>" in mail.get_body("html").get_content()


def test_accented_domain_is_sent_as_ascii(create_account, request_reset, deliver_mails):
    request_reset(create_account(email="info@müller.test"))

    assert [mail["To"] for mail in deliver_mails()] == ["info@xn--mller-kva.test"]


def test_mail_is_sent_once(account, request_reset, deliver_mails, run_requeue_task, smtp_sink):
    request_reset(account)
    deliver_mails()

    run_requeue_task()

    assert len(smtp_sink.messages) == 1


def test_refused_mail_is_retried(account, request_reset, smtp_sink, deliver_mails):
    smtp_sink.refusal_count = 3

    request_reset(account)

    assert [mail["To"] for mail in deliver_mails()] == [account.email]


@pytest.mark.parametrize(("refusal", "expected_mail_count"), [("450 Greylisted", 1), ("550 No such user", 0)])
def test_only_temporary_recipient_refusal_is_retried(
    account, request_reset, smtp_sink, deliver_mails, refusal, expected_mail_count
):
    smtp_sink.recipient_refusal = refusal
    request_reset(account)
    deliver_mails()

    smtp_sink.recipient_refusal = None

    assert len(deliver_mails()) == expected_mail_count


def test_broker_outage_does_not_fail_request(account, broker_outage):
    assert account.request_deletion().status_code == 204


def test_mail_is_delivered_after_broker_outage(account, request_reset, broker_outage, run_requeue_task, smtp_sink):
    request_reset(account)
    broker_outage.undo()

    run_requeue_task()

    assert [mail["To"] for mail in smtp_sink.messages] == [account.email]


def test_mail_is_dropped_after_one_day(account, request_reset, advance_clock, run_requeue_task, deliver_mails):
    request_reset(account)
    advance_clock(hours=25)

    run_requeue_task()

    assert deliver_mails() == []
