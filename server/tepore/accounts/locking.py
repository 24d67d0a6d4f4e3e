"""The per-account write lock.

Writers cannot deadlock, because they lock in one order: the account, device states by id, then devices and commands.
A command is inserted before its device is locked, but no other writer sees that row until the commit.
"""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from tepore.accounts.models import User
from tepore.auth.dependencies import CurrentUser
from tepore.database import DatabaseSession
from tepore.errors import UnauthorizedError

_EXCLUSIVE_LOCK_QUERY = select(User.id).where(User.id == bindparam("owner_id")).with_for_update()
_SHARED_LOCK_QUERY = _EXCLUSIVE_LOCK_QUERY.with_for_update(read=True)


def lock_account(session: Session, owner_id: UUID, *, shared: bool = False) -> None:
    """Block other writers of the account's heating data until the transaction ends. Call it before reading."""
    query = _SHARED_LOCK_QUERY if shared else _EXCLUSIVE_LOCK_QUERY
    if session.connection().scalar(query, {"owner_id": owner_id}) is None:
        raise UnauthorizedError


def _lock_current_account(user: CurrentUser, session: DatabaseSession) -> UUID:
    lock_account(session, user.id)
    return user.id


LockedOwnerId = Annotated[UUID, Depends(_lock_current_account)]
