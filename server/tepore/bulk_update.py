from collections.abc import Sequence

from sqlalchemy import inspect
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from tepore.database import Base


def save_in_bulk(session: Session, entities: Sequence[Base]) -> None:
    """Write locked, existing `entities` of one model in one statement, and detach them from `session`.

    A flush sends one UPDATE per row, whereas PyMySQL batches INSERT ... ON DUPLICATE KEY UPDATE.
    """
    if not entities:
        return
    mapper = inspect(type(entities[0]))
    column_names = mapper.columns.keys()
    rows = [{name: getattr(entity, name) for name in column_names} for entity in entities]
    for entity in entities:
        session.expunge(entity)
    upsert = insert(mapper)
    assignments = {column.key: upsert.inserted[column.key] for column in mapper.columns if not column.primary_key}
    session.connection().execute(upsert.on_duplicate_key_update(assignments), rows)
