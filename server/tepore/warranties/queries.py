from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tepore.devices.models import Device
from tepore.errors import NotFoundError
from tepore.warranties import schemas
from tepore.warranties.models import Warranty


def get_owned_warranty(session: Session, owner_id: UUID, warranty_id: UUID) -> Warranty:
    warranty = session.scalar(select(Warranty).filter_by(id=warranty_id, owner_id=owner_id))
    if warranty is None:
        raise NotFoundError
    return warranty


def get_warranty_response(session: Session, warranty: Warranty) -> schemas.Warranty:
    return _build_response(warranty, _load_device_ids_by_serial(session, warranty.owner_id))


def list_warranty_responses(session: Session, owner_id: UUID) -> list[schemas.Warranty]:
    device_ids_by_serial = _load_device_ids_by_serial(session, owner_id)
    warranties = session.scalars(select(Warranty).filter_by(owner_id=owner_id).order_by(Warranty.created_at.desc()))
    return [_build_response(warranty, device_ids_by_serial) for warranty in warranties]


def _load_device_ids_by_serial(session: Session, owner_id: UUID) -> dict[str, UUID]:
    """A warranty stores no device id, because the device may be paired or removed after the registration."""
    rows = session.execute(select(Device.serial, Device.id).filter_by(owner_id=owner_id))
    return {serial.upper(): device_id for serial, device_id in rows}


def _build_response(warranty: Warranty, device_ids_by_serial: dict[str, UUID]) -> schemas.Warranty:
    return schemas.Warranty(
        id=warranty.id,
        device_id=device_ids_by_serial.get(warranty.serial),
        serial=warranty.serial,
        purchase_date=warranty.purchase_date,
        seller=warranty.seller,
        invoice_uri=f"/warranties/{warranty.id}/invoice" if warranty.invoice_content_type else None,
        invoice_content_type=warranty.invoice_content_type,
        status=warranty.status,
        rejection_reason=warranty.rejection_reason,
        created_at=warranty.created_at,
        decided_at=warranty.decided_at,
    )
