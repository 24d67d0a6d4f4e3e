"""Create the tables and the queue of Celery's MySQL broker.

Kombu would create them on first use, where the worker, beat and the API race each other.
"""

from kombu import Connection

from tepore.worker import MYSQL_BROKER_URL, celery_app

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    with Connection(MYSQL_BROKER_URL) as connection:
        # clear() ends with a commit, whereas the declaration leaves a transaction open.
        connection.SimpleQueue(celery_app.conf.task_default_queue).clear()


def downgrade() -> None:
    """Keep the tables, which a running worker may be using."""
