from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from tepore.accounts.models import MAX_EMAIL_LENGTH, Locale
from tepore.clock import get_utc_now
from tepore.database import Base, UuidPrimaryKey


class MailKind(StrEnum):
    """Each value names a `mail` section of the locale files."""

    PASSWORD_RESET = auto()
    DEVICE_OFFLINE = auto()
    DEVICES_OFFLINE = auto()
    ROOM_COLD = auto()
    ROOMS_COLD = auto()
    WARRANTY_ACCEPTED = auto()
    WARRANTY_REJECTED = auto()
    ACCOUNT_DELETED = auto()


class OutgoingMail(Base):
    """A mail that has not been delivered yet. The row commits with its cause and is deleted on delivery."""

    __tablename__ = "outgoing_mails"

    id: Mapped[UuidPrimaryKey]
    # Null for the confirmation of a deletion, which outlives its account.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    recipient: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH))
    locale: Mapped[Locale]
    kind: Mapped[MailKind]
    params: Mapped[dict[str, str]] = mapped_column(JSON)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
