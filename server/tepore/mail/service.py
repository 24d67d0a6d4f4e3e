from sqlalchemy.orm import Session

from tepore.accounts.models import User
from tepore.mail.models import MailKind, OutgoingMail
from tepore.mail.tasks import send_mail
from tepore.worker import enqueue_after_commit


def queue_mail(session: Session, user: User, kind: MailKind, **params: str) -> None:
    """Have the worker mail `user` once `session` commits. `params` fill the translated text."""
    user_id = None if kind is MailKind.ACCOUNT_DELETED else user.id
    mail = OutgoingMail(user_id=user_id, recipient=user.email, locale=user.locale, kind=kind, params=params)
    session.add(mail)
    session.flush()
    enqueue_after_commit(session, send_mail, mail.id)
