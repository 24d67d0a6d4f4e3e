from fastapi import APIRouter, BackgroundTasks

from tepore.accounts import service
from tepore.accounts.schemas import Account, AccountDeletion, AccountUpdate
from tepore.auth.dependencies import CurrentUser
from tepore.auth.password_changes import confirm_password
from tepore.client_address import ClientAddress
from tepore.database import DatabaseSession

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(user: CurrentUser) -> Account:
    return Account.model_validate(user)


@router.patch("")
def update_account(changes: AccountUpdate, user: CurrentUser, session: DatabaseSession) -> Account:
    service.update_account(session, user, changes)
    return Account.model_validate(user)


@router.delete("", status_code=204)
def delete_account(
    request: AccountDeletion,
    user: CurrentUser,
    client_address: ClientAddress,
    background_tasks: BackgroundTasks,
    session: DatabaseSession,
) -> None:
    """Delete every row and file of the account, and close its app and heater sockets."""
    confirm_password(session, user, request.password, client_address)
    service.delete_account(session, user, background_tasks)
