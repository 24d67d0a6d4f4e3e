from sqlalchemy import inspect, text

from tepore.database import engine


def dump_database():
    """Return the rows of every table that has any, by table name. It includes tables that no model declares."""
    with engine.connect() as connection:
        table_names = inspect(connection).get_table_names()
        tables = {name: connection.execute(text(f"SELECT * FROM {name}")).all() for name in table_names}
    return {name: [tuple(row) for row in rows] for name, rows in tables.items() if rows}
