from fastapi import APIRouter

from tepore.accounts import service
from tepore.accounts.schemas import Account, AccountUpdate
from tepore.auth.dependencies import CurrentUser
from tepore.database import DatabaseSession

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(user: CurrentUser) -> Account:
    return Account.model_validate(user)


@router.patch("")
def update_account(changes: AccountUpdate, user: CurrentUser, session: DatabaseSession) -> Account:
    service.update_account(session, user, changes)
    return Account.model_validate(user)
