from datetime import datetime
from uuid import UUID

from tepore.accounts.models import Locale, TemperatureUnit
from tepore.auth.schemas import CurrentPassword
from tepore.schemas import OMITTED, ApiModel


class Account(ApiModel):
    id: UUID
    email: str
    locale: Locale
    unit: TemperatureUnit
    notifications_enabled: bool
    created_at: datetime


class AccountUpdate(ApiModel):
    locale: Locale = OMITTED
    unit: TemperatureUnit = OMITTED
    notifications_enabled: bool = OMITTED


class AccountDeletion(ApiModel):
    password: CurrentPassword
