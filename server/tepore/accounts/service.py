from fastapi import BackgroundTasks
from sqlalchemy.orm import Session

from tepore.accounts.models import User
from tepore.accounts.schemas import AccountUpdate
from tepore.database import run_after_commit
from tepore.installations.service import delete_heating_data
from tepore.mail.models import MailKind
from tepore.mail.service import queue_mail
from tepore.realtime.events import Resource, close_revoked_app_sockets, publish_resource_changed
from tepore.statistics.series import list_owned_series_ids, purge_series
from tepore.warranties.invoices import delete_owner_invoices


def update_account(session: Session, user: User, changes: AccountUpdate) -> None:
    for field in changes.model_fields_set:
        setattr(user, field, getattr(changes, field))
    publish_resource_changed(session, user.id, Resource.ACCOUNT)


def delete_account(session: Session, user: User, background_tasks: BackgroundTasks) -> None:
    """Delete `user`, whose rows follow by cascade, then close their sockets and remove their files and samples."""
    delete_heating_data(session, user.id)
    # If this process stops first, the worker purges the remaining series as orphans.
    background_tasks.add_task(purge_series, list_owned_series_ids(session, user.id))
    queue_mail(session, user, MailKind.ACCOUNT_DELETED)
    session.delete(user)
    close_revoked_app_sockets(session)
    run_after_commit(session, lambda: delete_owner_invoices(user.id))
