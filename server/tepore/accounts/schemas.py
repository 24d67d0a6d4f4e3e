from datetime import datetime
from uuid import UUID

from tepore.accounts.models import Locale, TemperatureUnit
from tepore.auth.schemas import CurrentPassword
from tepore.schemas import ApiModel


class Account(ApiModel):
    id: UUID
    email: str
    locale: Locale
    unit: TemperatureUnit
    notifications_enabled: bool
    created_at: datetime


class AccountUpdate(ApiModel):
    locale: Locale | None = None
    unit: TemperatureUnit | None = None
    notifications_enabled: bool | None = None


class AccountDeletion(ApiModel):
    password: CurrentPassword
