"""Updates any number of rows with one statement, whose only parameter is a JSON array of the rows.

A flush sends one UPDATE per row, and PyMySQL escapes each value of a bulk upsert in pure Python.
"""

from collections.abc import Sequence
from functools import cache
from typing import Any

from pydantic_core import to_json
from sqlalchemy import JSON, Column, String, TextClause, Uuid, inspect, text
from sqlalchemy.orm import InstanceState, Session

from tepore.database import TABLE_OPTIONS, Base, engine

_STRING_OPTIONS = "CHARACTER SET {mysql_charset} COLLATE {mysql_collate}".format_map(TABLE_OPTIONS)


def save_in_bulk(session: Session, entities: Sequence[Base]) -> None:
    """Write the modified columns of locked, existing `entities` of one model, and detach them from `session`."""
    if not entities:
        return
    states = [inspect(entity) for entity in entities]
    mapper = states[0].mapper
    unmodified_names = set.intersection(*(state.unmodified for state in states))
    if modified_columns := [column for column in mapper.columns if column.name not in unmodified_names]:
        [key_column] = [column for column in mapper.columns if column.primary_key]
        columns = [key_column, *modified_columns]
        rows = list(zip(*(_list_database_values(column, states) for column in columns), strict=True))
        session.connection().execute(_build_update(*columns), {"rows_json": to_json(rows)})
    for entity in entities:
        session.expunge(entity)


def _list_database_values(column: Column[Any], states: Sequence[InstanceState[Base]]) -> list[Any]:
    values = [state.dict[column.name] for state in states]
    convert_value = None if isinstance(column.type, JSON) else column.type.bind_processor(engine.dialect)
    return list(map(convert_value, values)) if convert_value else values


@cache
def _build_update(key_column: Column[Any], *columns: Column[Any]) -> TextClause:
    definitions = ", ".join(_define_column(column, index) for index, column in enumerate([key_column, *columns]))
    assignments = ", ".join(f"old_row.`{column.name}` = new_row.`{column.name}`" for column in columns)
    # The join order and the index are fixed, because a table scan would wait for the locks of unrelated rows.
    return text(f"""
        UPDATE JSON_TABLE(CONVERT(:rows_json USING utf8mb4), '$[*]' COLUMNS ({definitions})) AS new_row
        STRAIGHT_JOIN `{key_column.table.name}` AS old_row FORCE INDEX (PRIMARY)
            ON old_row.`{key_column.name}` = new_row.`{key_column.name}`
        SET {assignments}
    """)


def _define_column(column: Column[Any], index: int) -> str:
    options = _STRING_OPTIONS if isinstance(column.type, String | Uuid) else ""
    return f"`{column.name}` {column.type.compile(engine.dialect)} {options} PATH '$[{index}]' ERROR ON ERROR"
