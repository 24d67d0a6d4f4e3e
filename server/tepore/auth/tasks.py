from sqlalchemy import delete

from tepore.auth.models import AuthorizationCode, LoginSession, PasswordResetToken, RefreshToken
from tepore.clock import get_utc_now
from tepore.database import begin_transaction
from tepore.worker import celery_app


@celery_app.task
def purge_expired_tokens() -> None:
    with begin_transaction() as session:
        for model in (AuthorizationCode, PasswordResetToken, RefreshToken, LoginSession):
            session.execute(delete(model).where(model.expires_at <= get_utc_now()))
