import logging
from datetime import timedelta
from email.message import EmailMessage
from uuid import UUID

import aiosmtplib
from sqlalchemy import select

from tepore.clock import get_utc_now
from tepore.database import begin_transaction
from tepore.mail.models import OutgoingMail
from tepore.mail.rendering import build_message
from tepore.settings import settings
from tepore.worker import celery_app, enqueue_after_commit

logger = logging.getLogger(__name__)

IMPLICIT_TLS_PORT = 465
SMTP_TIMEOUT_SECONDS = 15
MIN_PERMANENT_FAILURE_CODE = 500
MAX_MAIL_AGE = timedelta(days=1)


@celery_app.task(autoretry_for=(aiosmtplib.SMTPException, OSError), retry_backoff=5, max_retries=3)
def send_mail(mail_id: UUID) -> None:
    with begin_transaction() as session:
        # The row lock keeps two workers from sending the same mail.
        if mail := session.get(OutgoingMail, mail_id, with_for_update={"skip_locked": True}):
            _deliver_mail(mail)
            session.delete(mail)


@celery_app.task
def requeue_undelivered_mails() -> None:
    """Queue again the mails that a broker outage or a long SMTP outage left behind."""
    with begin_transaction() as session:
        for mail in session.scalars(select(OutgoingMail)).all():
            if mail.created_at < get_utc_now() - MAX_MAIL_AGE:
                logger.error("Dropping %s mail %s: undelivered after %s", mail.kind, mail.id, MAX_MAIL_AGE)
                session.delete(mail)
            else:
                enqueue_after_commit(session, send_mail, mail.id)


def _deliver_mail(mail: OutgoingMail) -> None:
    """Raise only for a failure that a retry can overcome."""
    try:
        _send_message(build_message(mail))
    except aiosmtplib.SMTPRecipientsRefused as error:
        [refusal] = error.recipients
        if refusal.code < MIN_PERMANENT_FAILURE_CODE:
            raise
        logger.error("Dropping %s mail %s: recipient refused with SMTP code %d", mail.kind, mail.id, refusal.code)


def _send_message(message: EmailMessage) -> None:
    uses_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
    requires_start_tls = settings.smtp_password is not None and not uses_implicit_tls
    aiosmtplib.send_sync(
        message,
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password,
        use_tls=uses_implicit_tls,
        # None uses STARTTLS if the server offers it.
        start_tls=requires_start_tls or None,
        # Where plain text is accepted, so is the self-signed certificate of a local mail server (RFC 7435).
        validate_certs=uses_implicit_tls or requires_start_tls,
        timeout=SMTP_TIMEOUT_SECONDS,
    )
