"""The Celery application: `celery -A tepore.worker worker --beat`."""

import logging
from typing import TYPE_CHECKING, Any

from celery import Celery
from sqlalchemy.orm import Session

from tepore.database import run_after_commit
from tepore.settings import settings

if TYPE_CHECKING:
    from celery import Task

logger = logging.getLogger(__name__)

celery_app = Celery(
    "tepore",
    broker=settings.redis_url or f"sqla+{settings.database_url}",
    include=[
        "tepore.models",
    ],
)
celery_app.conf.update(
    task_ignore_result=True,
    broker_connection_max_retries=None,
    beat_schedule={},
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
