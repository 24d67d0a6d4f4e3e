from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from tepore.accounts.models import UserForeignKey
from tepore.database import Base, UuidPrimaryKey


class Pairing(Base):
    """Permission for one heater to register in an installation."""

    __tablename__ = "pairings"

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UserForeignKey]
    installation_id: Mapped[UUID] = mapped_column(ForeignKey("installations.id", ondelete="CASCADE"))
    claim_token_hash: Mapped[str] = mapped_column(String(64), unique=True)
    expires_at: Mapped[datetime]
    device_id: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"))
