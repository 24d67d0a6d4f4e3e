"""Invoice files, stored as INVOICE_DIRECTORY/<owner id>/<warranty id>.<extension>."""

import shutil
from pathlib import Path
from uuid import UUID

import filetype

from tepore.errors import PayloadTooLargeError
from tepore.schemas import BYTES_PER_MEGABYTE
from tepore.settings import settings
from tepore.warranties.errors import InvoiceTypeUnsupportedError
from tepore.warranties.models import Warranty

MAX_INVOICE_MEGABYTES = 10
MAX_INVOICE_BYTES = MAX_INVOICE_MEGABYTES * BYTES_PER_MEGABYTE

EXTENSIONS_BY_CONTENT_TYPE = {"application/pdf": "pdf", "image/jpeg": "jpg", "image/png": "png", "image/heic": "heic"}


def validate_invoice(content: bytes) -> str:
    """Return the content type, detected from `content` because a client can declare any name and type."""
    if len(content) > MAX_INVOICE_BYTES:
        raise PayloadTooLargeError(max_megabytes=MAX_INVOICE_MEGABYTES)
    content_type = _detect_content_type(content)
    if content_type not in EXTENSIONS_BY_CONTENT_TYPE:
        raise InvoiceTypeUnsupportedError
    return content_type


def get_invoice_path(warranty: Warranty) -> Path | None:
    if warranty.invoice_content_type is None:
        return None
    extension = EXTENSIONS_BY_CONTENT_TYPE[warranty.invoice_content_type]
    return _get_owner_directory(warranty.owner_id) / f"{warranty.id}.{extension}"


def write_invoice(warranty: Warranty, content: bytes) -> None:
    if path := get_invoice_path(warranty):
        path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
        path.write_bytes(content)


def delete_invoice(warranty: Warranty) -> None:
    if path := get_invoice_path(warranty):
        path.unlink(missing_ok=True)


def delete_owner_invoices(owner_id: UUID) -> None:
    directory = _get_owner_directory(owner_id)
    if directory.exists():
        shutil.rmtree(directory)


def _detect_content_type(content: bytes) -> str | None:
    # filetype knows neither 10-bit HEIC nor a PDF after blank lines, which PDF readers accept.
    if content[4:12] == b"ftypheix":
        return "image/heic"
    if content.lstrip().startswith(b"%PDF-"):
        return "application/pdf"
    content_type: str | None = filetype.guess_mime(content)
    return content_type


def _get_owner_directory(owner_id: UUID) -> Path:
    return settings.invoice_directory / str(owner_id)
