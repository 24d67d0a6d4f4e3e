import re
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tepore.clock import get_utc_now
from tepore.database import run_after_commit
from tepore.devices.models import SERIAL_PATTERN
from tepore.names import normalize_text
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
TYPOGRAPHIC_DASHES = re.compile(r"[\u2010-\u2015]")


def create_warranty(session: Session, owner_id: UUID, request: WarrantyCreate) -> Warranty:
    serial = _normalize_serial(request.serial)
    local_today = (get_utc_now() + timedelta(minutes=request.utc_offset_minutes)).date()
    if request.purchase_date > local_today:
        raise PurchaseDateInFutureError
    invoice_content = request.invoice.file.read() if request.invoice else b""
    invoice_content_type = validate_invoice(invoice_content) if request.invoice else None
    _delete_rejected_warranty(session, owner_id, serial)
    _validate_warranty_capacity(session, owner_id)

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


def _normalize_serial(typed_serial: str) -> str:
    serial = TYPOGRAPHIC_DASHES.sub("-", normalize_text(typed_serial)).replace(" ", "").upper()
    if not re.fullmatch(SERIAL_PATTERN, serial):
        raise SerialInvalidError
    return serial


def _delete_rejected_warranty(session: Session, owner_id: UUID, serial: str) -> None:
    """Delete a rejected warranty for `serial`, so that it can be sent again; any other is a duplicate."""
    previous = session.scalar(select(Warranty).filter_by(owner_id=owner_id, serial=serial))
    if previous is None:
        return
    if previous.status is not WarrantyStatus.REJECTED:
        raise WarrantyExistsError(serial=serial)
    session.delete(previous)
    session.flush()
    run_after_commit(session, lambda: delete_invoice(previous))


def _validate_warranty_capacity(session: Session, owner_id: UUID) -> None:
    warranty_count = session.scalars(select(func.count()).where(Warranty.owner_id == owner_id)).one()
    if warranty_count >= MAX_WARRANTIES_PER_ACCOUNT:
        raise WarrantyLimitReachedError(max_count=MAX_WARRANTIES_PER_ACCOUNT)
