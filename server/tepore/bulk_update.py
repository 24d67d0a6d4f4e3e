from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy.dialects.mysql import Insert, insert
from sqlalchemy.orm import Mapper, Session, object_mapper

from tepore.database import Base


def save_in_bulk(session: Session, entities: Sequence[Base]) -> None:
    """Write locked, existing `entities` of one model in one statement, and detach them from `session`.

    A flush sends one UPDATE per row, whereas PyMySQL batches INSERT ... ON DUPLICATE KEY UPDATE.
    """
    if not entities:
        return
    mapper = object_mapper(entities[0])
    column_names = mapper.columns.keys()
    rows = [{name: getattr(entity, name) for name in column_names} for entity in entities]
    for entity in entities:
        session.expunge(entity)
    session.connection().execute(_build_upsert(mapper), rows)


@cache
def _build_upsert(mapper: Mapper[Any]) -> Insert:
    statement = insert(mapper)
    return statement.on_duplicate_key_update(
        {column.key: statement.inserted[column.key] for column in mapper.columns if not column.primary_key}
    )
