"""The Celery application: `celery -A tepore.worker worker --beat`."""

import logging
from datetime import timedelta
from typing import TYPE_CHECKING, Any

from celery import Celery
from sqlalchemy import text
from sqlalchemy.orm import Session

from tepore.database import begin_transaction, run_after_commit
from tepore.settings import settings

if TYPE_CHECKING:
    from celery import Task

logger = logging.getLogger(__name__)

PERIODIC_TASK_INTERVALS = {
    "tepore.auth.tasks.purge_expired_tokens": timedelta(hours=1),
    "tepore.commands.tasks.purge_commands": timedelta(hours=1),
    "tepore.mail.tasks.requeue_undelivered_mails": timedelta(minutes=5),
    "tepore.pairings.tasks.purge_pairings": timedelta(hours=1),
    "tepore.statistics.tasks.purge_orphaned_series": timedelta(hours=1),
    "tepore.statistics.tasks.rebuild_stale_rollups": timedelta(minutes=1),
    "tepore.worker.purge_consumed_messages": timedelta(minutes=5),
}

MYSQL_BROKER_URL = f"sqla+{settings.database_url}"
REDIS_OPTIONS = {"socket_connect_timeout": 1, "socket_timeout": 5}
MYSQL_OPTIONS = {"pool_pre_ping": True}

celery_app = Celery(
    "tepore",
    broker=settings.redis_url or MYSQL_BROKER_URL,
    include=[
        "tepore.models",
        "tepore.auth.tasks",
        "tepore.commands.tasks",
        "tepore.mail.tasks",
        "tepore.pairings.tasks",
        "tepore.statistics.tasks",
    ],
)
celery_app.conf.update(
    task_ignore_result=True,
    broker_connection_max_retries=None,
    worker_cancel_long_running_tasks_on_connection_loss=True,
    # Without max_retries, queuing a task would keep its request waiting for as long as the broker is down.
    broker_transport_options={"max_retries": 0, **(REDIS_OPTIONS if settings.redis_url else MYSQL_OPTIONS)},
    beat_schedule={name: {"task": name, "schedule": interval} for name, interval in PERIODIC_TASK_INTERVALS.items()},
)


def enqueue_after_commit(session: Session, task: "Task[..., Any]", *args: object) -> None:
    """Queue `task` once `session` commits. A broker outage is logged and does not fail the caller.

    Pass ids only: the MySQL broker keeps consumed messages until they are purged.
    """

    def enqueue_task() -> None:
        try:
            task.apply_async(args, retry=False)
        except Exception:
            logger.exception("Could not queue task %s", task.name)

    run_after_commit(session, enqueue_task)


@celery_app.task
def purge_consumed_messages() -> None:
    if settings.redis_url is None:
        with begin_transaction() as session:
            session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
