"""Updates thousands of rows with one statement, whose only parameter is a JSON array of the rows.

A flush sends one UPDATE per row, and a bulk upsert would lock the parent of each row to check its foreign keys.
"""

from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any

from pydantic_core import to_json
from sqlalchemy import TextClause, text
from sqlalchemy.orm import Session

from tepore.database import TABLE_OPTIONS, Base, engine
from tepore.schemas import BYTES_PER_MEGABYTE

# The driver sends each byte as two hex digits, and MariaDB's default max_allowed_packet is 16 MB.
MAX_JSON_BYTES = 7 * BYTES_PER_MEGABYTE

_STRING_OPTIONS = "CHARACTER SET {mysql_charset} COLLATE {mysql_collate}".format_map(TABLE_OPTIONS)


def update_rows(session: Session, model: type[Base], rows: Sequence[Mapping[str, Any]]) -> None:
    """Write `rows` to the table of `model`. Each row names the same columns, and the first is the primary key."""
    if not rows:
        return
    values_by_column = [_list_database_values(model, name, rows) for name in rows[0]]
    for rows_json in _encode_in_chunks(list(zip(*values_by_column, strict=True))):
        session.connection().execute(_build_update(model, *rows[0]), {"rows_json": rows_json})


def _encode_in_chunks(rows: list[tuple[Any, ...]]) -> list[bytes]:
    rows_json = to_json(rows)
    if len(rows_json) <= MAX_JSON_BYTES or len(rows) == 1:
        return [rows_json]
    middle_index = len(rows) // 2
    return _encode_in_chunks(rows[:middle_index]) + _encode_in_chunks(rows[middle_index:])


def _list_database_values(model: type[Base], column_name: str, rows: Sequence[Mapping[str, Any]]) -> list[Any]:
    convert_value = model.__table__.columns[column_name].type.bind_processor(engine.dialect)
    return [convert_value(row[column_name]) if convert_value else row[column_name] for row in rows]


@cache
def _build_update(model: type[Base], key_name: str, *column_names: str) -> TextClause:
    definitions = ", ".join(
        f"`{name}` MEDIUMTEXT {_STRING_OPTIONS} PATH '$[{index}]' ERROR ON ERROR"
        for index, name in enumerate([key_name, *column_names])
    )
    assignments = ", ".join(f"old_row.`{name}` = new_row.`{name}`" for name in column_names)
    # The join order and the index are fixed, because a table scan would wait for the locks of unrelated rows.
    return text(f"""
        UPDATE JSON_TABLE(CONVERT(:rows_json USING utf8mb4), '$[*]' COLUMNS ({definitions})) AS new_row
        STRAIGHT_JOIN `{model.__tablename__}` AS old_row FORCE INDEX (PRIMARY)
            ON old_row.`{key_name}` = new_row.`{key_name}`
        SET {assignments}
    """)
