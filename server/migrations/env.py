from collections.abc import Mapping
from typing import Any

from alembic import context

from tepore.database import engine
from tepore.models import metadata


def is_application_object(name: str | None, object_type: str, parent_names: Mapping[Any, str | None]) -> bool:
    """Exclude the tables of Celery's MySQL broker, which Kombu defines."""
    return name not in {"kombu_message", "kombu_queue"}


with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=metadata, include_name=is_application_object)
    with context.begin_transaction():
        context.run_migrations()
