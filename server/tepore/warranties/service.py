import re
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tepore.accounts.models import User
from tepore.clock import get_utc_now
from tepore.database import run_after_commit
from tepore.devices.models import MAX_SERIAL_LENGTH
from tepore.errors import NotFoundError
from tepore.mail.models import MailKind
from tepore.mail.service import queue_mail
from tepore.realtime.events import Resource, publish_resource_changed
from tepore.warranties.errors import (
    PurchaseDateInFutureError,
    SerialInvalidError,
    WarrantyExistsError,
    WarrantyLimitReachedError,
)
from tepore.warranties.invoices import delete_invoice, validate_invoice, write_invoice
from tepore.warranties.models import Warranty, WarrantyStatus
from tepore.warranties.schemas import WarrantyCreate

MAX_WARRANTIES_PER_ACCOUNT = 5000
SERIAL_PATTERN = re.compile(rf"[A-Z0-9._:-]{{4,{MAX_SERIAL_LENGTH}}}")


def list_warranties(session: Session, owner_id: UUID) -> Sequence[Warranty]:
    return session.scalars(select(Warranty).filter_by(owner_id=owner_id).order_by(Warranty.created_at.desc())).all()


def get_owned_warranty(session: Session, owner_id: UUID, warranty_id: UUID) -> Warranty:
    warranty = session.scalar(select(Warranty).filter_by(id=warranty_id, owner_id=owner_id))
    if warranty is None:
        raise NotFoundError
    return warranty


def create_warranty(session: Session, owner_id: UUID, request: WarrantyCreate) -> Warranty:
    serial = _normalize_serial(request.serial)
    local_today = (get_utc_now() + timedelta(minutes=request.utc_offset_minutes)).date()
    if request.purchase_date > local_today:
        raise PurchaseDateInFutureError
    invoice_content = request.invoice.file.read() if request.invoice else b""
    invoice_content_type = validate_invoice(invoice_content) if request.invoice else None
    _release_serial(session, owner_id, serial)
    _check_warranty_limit(session, owner_id)

    warranty = Warranty(
        owner_id=owner_id,
        serial=serial,
        purchase_date=request.purchase_date,
        seller=request.seller,
        invoice_content_type=invoice_content_type,
    )
    session.add(warranty)
    session.flush()
    write_invoice(warranty, invoice_content)
    publish_resource_changed(session, owner_id, Resource.WARRANTIES)
    return warranty


def accept_warranty(session: Session, warranty: Warranty) -> None:
    warranty.status = WarrantyStatus.ACCEPTED
    warranty.decided_at = get_utc_now()
    owner = session.get_one(User, warranty.owner_id)
    queue_mail(session, owner, MailKind.WARRANTY_ACCEPTED, serial=warranty.serial)


def reject_warranty(session: Session, warranty: Warranty, reason: str) -> None:
    warranty.status = WarrantyStatus.REJECTED
    warranty.decided_at = get_utc_now()
    warranty.rejection_reason = reason
    owner = session.get_one(User, warranty.owner_id)
    queue_mail(session, owner, MailKind.WARRANTY_REJECTED, serial=warranty.serial, details=reason)


def _normalize_serial(typed_serial: str) -> str:
    serial = "".join(typed_serial.split()).upper()
    if not SERIAL_PATTERN.fullmatch(serial):
        raise SerialInvalidError
    return serial


def _release_serial(session: Session, owner_id: UUID, serial: str) -> None:
    """Delete a rejected warranty for `serial`, so that it can be sent again; any other is a duplicate."""
    previous = session.scalar(select(Warranty).filter_by(owner_id=owner_id, serial=serial))
    if previous is None:
        return
    if previous.status is not WarrantyStatus.REJECTED:
        raise WarrantyExistsError(serial=serial)
    session.delete(previous)
    session.flush()
    run_after_commit(session, lambda: delete_invoice(previous))


def _check_warranty_limit(session: Session, owner_id: UUID) -> None:
    warranty_count = session.scalars(select(func.count()).where(Warranty.owner_id == owner_id)).one()
    if warranty_count >= MAX_WARRANTIES_PER_ACCOUNT:
        raise WarrantyLimitReachedError(max_count=MAX_WARRANTIES_PER_ACCOUNT)
