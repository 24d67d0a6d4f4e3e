from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tepore.accounts.models import UserForeignKey
from tepore.clock import get_utc_now
from tepore.database import Base, UuidPrimaryKey
from tepore.devices.models import MAX_SERIAL_LENGTH

MAX_SELLER_LENGTH = 80
MAX_REJECTION_REASON_LENGTH = 500


class WarrantyStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    REJECTED = auto()


class Warranty(Base):
    __tablename__ = "warranties"
    __table_args__ = (UniqueConstraint("owner_id", "serial"),)

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UserForeignKey]
    serial: Mapped[str] = mapped_column(String(MAX_SERIAL_LENGTH))
    purchase_date: Mapped[date]
    seller: Mapped[str] = mapped_column(String(MAX_SELLER_LENGTH))
    invoice_content_type: Mapped[str | None] = mapped_column(String(32))
    status: Mapped[WarrantyStatus] = mapped_column(default=WarrantyStatus.PENDING)
    rejection_reason: Mapped[str | None] = mapped_column(String(MAX_REJECTION_REASON_LENGTH))
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    decided_at: Mapped[datetime | None]
    has_unpublished_decision: Mapped[bool] = mapped_column(default=False, index=True)
