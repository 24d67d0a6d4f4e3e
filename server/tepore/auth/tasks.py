from sqlalchemy import delete

from tepore.auth.models import AuthorizationCode, LoginSession, PasswordResetToken, RefreshToken
from tepore.clock import get_utc_now
from tepore.database import begin_transaction
from tepore.worker import celery_app


@celery_app.task
def purge_expired_tokens() -> None:
    for model in (AuthorizationCode, PasswordResetToken, RefreshToken, LoginSession):
        # Separate transactions, because a logout locks a login session before its refresh tokens.
        with begin_transaction() as session:
            session.execute(delete(model).where(model.expires_at <= get_utc_now()))
