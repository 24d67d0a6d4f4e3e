from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, StringConstraints

from tepore.names import NormalizeText
from tepore.schemas import ApiModel
from tepore.warranties.models import MAX_SELLER_LENGTH, WarrantyStatus

EARLIEST_PURCHASE_DATE = date(2000, 1, 1)


class Warranty(ApiModel):
    id: UUID
    device_id: UUID | None
    serial: str
    purchase_date: date
    seller: str
    invoice_uri: str | None
    invoice_content_type: str | None
    status: WarrantyStatus
    rejection_reason: str | None
    created_at: datetime
    decided_at: datetime | None


class WarrantyCreate(ApiModel):
    serial: str
    purchase_date: date = Field(ge=EARLIEST_PURCHASE_DATE)
    seller: Annotated[str, StringConstraints(min_length=1, max_length=MAX_SELLER_LENGTH), NormalizeText]
    invoice: UploadFile | None = None
    utc_offset_minutes: int = Field(0, ge=-12 * 60, le=14 * 60, description="Decides which date is today for the user.")
