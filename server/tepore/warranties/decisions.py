"""An operator's decision on a warranty, and how it reaches the owner."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from tepore.accounts.models import User
from tepore.clock import get_utc_now
from tepore.mail.models import MailKind
from tepore.mail.service import queue_mail
from tepore.realtime.events import Resource, publish_resource_changed
from tepore.warranties.models import Warranty, WarrantyStatus


def accept_warranty(session: Session, warranty: Warranty) -> None:
    _record_decision(session, warranty, WarrantyStatus.ACCEPTED, MailKind.WARRANTY_ACCEPTED)


def reject_warranty(session: Session, warranty: Warranty, reason: str) -> None:
    warranty.rejection_reason = reason
    _record_decision(session, warranty, WarrantyStatus.REJECTED, MailKind.WARRANTY_REJECTED, details=reason)


def publish_decisions(session: Session) -> None:
    """Every API process runs this periodically, because the operator's command has no socket server."""
    query = select(Warranty).filter_by(has_unpublished_decision=True).with_for_update(skip_locked=True)
    for warranty in session.scalars(query):
        warranty.has_unpublished_decision = False
        publish_resource_changed(session, warranty.owner_id, Resource.WARRANTIES)


def _record_decision(
    session: Session, warranty: Warranty, status: WarrantyStatus, mail_kind: MailKind, **mail_params: str
) -> None:
    warranty.status = status
    warranty.decided_at = get_utc_now()
    warranty.has_unpublished_decision = True
    queue_mail(session, session.get_one(User, warranty.owner_id), mail_kind, serial=warranty.serial, **mail_params)
