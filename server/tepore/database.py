"""The engine, the declarative base and the transaction boundaries."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated, Any, Concatenate, ParamSpec, TypeVar
from uuid import UUID, uuid4

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from pydantic_core import from_json, to_json
from sqlalchemy import Dialect, Double, Enum, MetaData, TypeDecorator, Uuid, create_engine
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column, registry, sessionmaker

from tepore.request_concurrency import limit_request_concurrency
from tepore.settings import settings

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

# A binary collation, because the default ones equate "Papa" with "Papà".
TABLE_OPTIONS: dict[str, Any] = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime, stored as UTC because DATETIME has no offset."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    registry = registry(
        type_annotation_map={
            UUID: Uuid(native_uuid=False),
            datetime: UtcDateTime,
            float: Double,
            StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=lambda enum: list(map(str, enum))),
        }
    )


engine = create_engine(
    settings.database_url,
    # Under REPEATABLE READ, a transaction that waited for a row lock would still read its older snapshot.
    isolation_level="READ COMMITTED",
    pool_pre_ping=True,
    # A session ends its own transaction, so a second ROLLBACK on release would only add a round trip.
    pool_reset_on_return=None,
    pool_size=10,
    max_overflow=30,
    pool_timeout=10,
    connect_args={"connect_timeout": 5},
    json_serializer=lambda value: to_json(value).decode(),
    json_deserializer=from_json,
    hide_parameters=True,
)
session_factory = sessionmaker(engine, expire_on_commit=False)


@contextmanager
def begin_transaction() -> Iterator[Session]:
    """Yield a session that commits when the block ends and rolls back when it raises."""
    with session_factory() as session:
        yield session
        session.commit()
    for callback in session.info.get("after_commit_callbacks", []):
        callback()


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Call `callback` once the enclosing `begin_transaction` block has committed; a rollback discards it."""
    session.info.setdefault("after_commit_callbacks", []).append(callback)


async def run_in_transaction(
    function: Callable[Concatenate[Session, Parameters], Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Call `function(session, *args, **kwargs)` in a transaction of its own, off the event loop."""

    def run_function() -> Result:
        with begin_transaction() as session:
            return function(session, *args, **kwargs)

    return await run_in_threadpool(run_function)


def _open_request_session(
    _: Annotated[None, Depends(limit_request_concurrency, scope="function")],
) -> Iterator[Session]:
    with begin_transaction() as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit is never reported as a success.
DatabaseSession = Annotated[Session, Depends(_open_request_session, scope="function")]
