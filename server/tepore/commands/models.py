from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, String
from sqlalchemy.orm import Mapped, mapped_column

from tepore.accounts.models import UserForeignKey
from tepore.database import Base

MAX_COMMAND_ID_LENGTH = 64


class Command(Base):
    """The outcome of a phone's command, stored so that a repeated id is not applied again."""

    __tablename__ = "commands"

    owner_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(String(MAX_COMMAND_ID_LENGTH), primary_key=True)
    device_id: Mapped[UUID | None]
    # Set while a device command waits for its heater; null once the command is settled.
    expires_at: Mapped[datetime | None] = mapped_column(index=True)
    error: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    created_at: Mapped[datetime] = mapped_column(index=True)
