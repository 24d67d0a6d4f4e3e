from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form
from fastapi.responses import FileResponse

from tepore.accounts.locking import LockedOwnerId
from tepore.auth.dependencies import CurrentUser
from tepore.database import DatabaseSession
from tepore.errors import NotFoundError
from tepore.warranties import queries, service
from tepore.warranties.invoices import EXTENSIONS_BY_CONTENT_TYPE, MAX_INVOICE_BYTES, get_invoice_path
from tepore.warranties.schemas import Warranty, WarrantyCreate

MULTIPART_OVERHEAD_BYTES = 64 * 1024

router = APIRouter(prefix="/warranties", tags=["warranties"])


@router.get("")
def list_warranties(user: CurrentUser, session: DatabaseSession) -> list[Warranty]:
    """List the account's warranties, newest first."""
    return queries.list_warranty_responses(session, user.id)


@router.post("", status_code=201, max_body_size=MAX_INVOICE_BYTES + MULTIPART_OVERHEAD_BYTES)
def create_warranty(
    request: Annotated[WarrantyCreate, Form(media_type="multipart/form-data")],
    owner_id: LockedOwnerId,
    session: DatabaseSession,
) -> Warranty:
    """Register a warranty, which stays pending until an operator decides. It replaces a rejected one."""
    return queries.get_warranty_response(session, service.create_warranty(session, owner_id, request))


@router.get("/{warranty_id}")
def get_warranty(warranty_id: UUID, user: CurrentUser, session: DatabaseSession) -> Warranty:
    return queries.get_warranty_response(session, queries.get_owned_warranty(session, user.id, warranty_id))


@router.get(
    "/{warranty_id}/invoice",
    responses={200: {"content": {content_type: {} for content_type in EXTENSIONS_BY_CONTENT_TYPE}}},
)
def download_invoice(warranty_id: UUID, user: CurrentUser, session: DatabaseSession) -> FileResponse:
    warranty = queries.get_owned_warranty(session, user.id, warranty_id)
    path = get_invoice_path(warranty)
    if path is None:
        raise NotFoundError
    return FileResponse(
        path,
        media_type=warranty.invoice_content_type,
        filename=f"invoice-{warranty.serial}{path.suffix}",
        headers={"X-Content-Type-Options": "nosniff"},
    )
