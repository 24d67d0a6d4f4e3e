"""The per-account write lock.

Writers cannot deadlock, because they lock in one order: the account, device states by id, then devices and commands.
"""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import select
from sqlalchemy.orm import Session

from tepore.accounts.models import User
from tepore.auth.dependencies import CurrentUser
from tepore.database import DatabaseSession
from tepore.errors import UnauthorizedError


def lock_account(session: Session, owner_id: UUID, *, shared: bool = False) -> None:
    """Block other writers of the account's heating data until the transaction ends. Call it before reading."""
    if session.scalar(select(User.id).where(User.id == owner_id).with_for_update(read=shared)) is None:
        raise UnauthorizedError


def _lock_current_account(user: CurrentUser, session: DatabaseSession) -> UUID:
    lock_account(session, user.id)
    return user.id


LockedOwnerId = Annotated[UUID, Depends(_lock_current_account)]
