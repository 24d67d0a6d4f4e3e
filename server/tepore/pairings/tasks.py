from datetime import timedelta

from sqlalchemy import delete

from tepore.clock import get_utc_now
from tepore.database import begin_transaction
from tepore.pairings.models import Pairing
from tepore.worker import celery_app

# A phone may still poll a pairing whose claim token has just expired.
EXPIRED_PAIRING_RETENTION = timedelta(hours=1)


@celery_app.task
def purge_pairings() -> None:
    with begin_transaction() as session:
        session.execute(delete(Pairing).where(Pairing.expires_at < get_utc_now() - EXPIRED_PAIRING_RETENTION))
