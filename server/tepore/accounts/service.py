from sqlalchemy.orm import Session

from tepore.accounts.models import User
from tepore.accounts.schemas import AccountUpdate


def update_account(session: Session, user: User, changes: AccountUpdate) -> None:
    for name, value in changes.model_dump(exclude_none=True, by_alias=False).items():
        setattr(user, name, value)
