from datetime import timedelta

from sqlalchemy import delete

from tepore.clock import get_utc_now
from tepore.commands.models import Command
from tepore.database import begin_transaction
from tepore.worker import celery_app

# Much longer than the 10 minutes during which a phone may resend a command.
COMMAND_RETENTION = timedelta(days=1)


@celery_app.task
def purge_commands() -> None:
    """Delete old commands. An unsettled one stays, because `expire_commands` needs it to drop its pending fields."""
    cutoff = get_utc_now() - COMMAND_RETENTION
    with begin_transaction() as session:
        session.execute(delete(Command).where(Command.created_at < cutoff, Command.expires_at.is_(None)))
