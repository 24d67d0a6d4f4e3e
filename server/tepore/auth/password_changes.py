"""Changing a known password and resetting a forgotten one."""

from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID

from fastapi import BackgroundTasks
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tepore.accounts.models import User
from tepore.auth.errors import IncorrectPasswordError
from tepore.auth.models import AuthorizationCode, LoginSession, PasswordResetToken
from tepore.auth.passwords import hash_password, verify_password
from tepore.auth.rate_limits import limit_password_attempts, limit_reset_mails
from tepore.auth.service import find_user_by_email, lock_unchanged_password
from tepore.auth.tokens import generate_secret, hash_secret
from tepore.clock import get_utc_now
from tepore.database import run_in_transaction
from tepore.errors import NotFoundError
from tepore.mail.models import MailKind
from tepore.mail.service import queue_mail
from tepore.realtime.events import close_revoked_app_sockets
from tepore.settings import settings

RESET_TOKEN_LIFETIME = timedelta(hours=1)


def confirm_password(session: Session, user: User, password: str, client_address: str) -> None:
    """Raise IncorrectPasswordError unless `password` is that of the signed-in `user`."""
    with limit_password_attempts(user.email, client_address):
        if not verify_password(password, user.password_hash) or not lock_unchanged_password(session, user):
            raise IncorrectPasswordError


def set_password(session: Session, user: User, password: str, kept_login_session_id: UUID | None = None) -> None:
    """Store `password` and revoke all access to the account, apart from `kept_login_session_id`."""
    user.password_hash = hash_password(password)
    session.execute(delete(PasswordResetToken).where(PasswordResetToken.user_id == user.id))
    session.execute(delete(AuthorizationCode).where(AuthorizationCode.user_id == user.id))
    session.execute(
        delete(LoginSession).where(LoginSession.user_id == user.id, LoginSession.id != kept_login_session_id)
    )
    close_revoked_app_sockets(session)


def request_password_reset(session: Session, email: str, background_tasks: BackgroundTasks) -> None:
    limit_reset_mails(email)
    if user := find_user_by_email(session, email):
        # After the response, so that its duration does not reveal that the account exists.
        background_tasks.add_task(run_in_transaction, _queue_reset_mail, user)


def get_user_by_reset_token(session: Session, token: str) -> User:
    """Raise NotFoundError if `token` is unknown, used or expired. The row lock makes it single-use."""
    user = session.scalar(
        select(User)
        .join(PasswordResetToken)
        .where(PasswordResetToken.token_hash == hash_secret(token), PasswordResetToken.expires_at > get_utc_now())
        .with_for_update()
    )
    if user is None:
        raise NotFoundError
    return user


def _queue_reset_mail(session: Session, user: User) -> None:
    token = generate_secret()
    expires_at = get_utc_now() + RESET_TOKEN_LIFETIME
    session.add(PasswordResetToken(token_hash=hash_secret(token), user_id=user.id, expires_at=expires_at))
    query = urlencode({"token": token, "locale": user.locale})
    url = f"{settings.public_url.rstrip('/')}/auth/reset-password?{query}"
    queue_mail(session, user, MailKind.PASSWORD_RESET, url=url)
