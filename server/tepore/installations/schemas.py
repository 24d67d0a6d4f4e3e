from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from tepore.commands.heating_settings import CurrentHoliday, Mode
from tepore.installations.models import InstallationType
from tepore.names import Name
from tepore.schemas import OMITTED, ApiModel

PricePerKWh = Annotated[float, Field(strict=True, ge=0, le=1_000_000)]
CurrencyCode = Annotated[str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z]{3}$")]
TimeZoneName = Annotated[str, Field(max_length=64, examples=["Europe/Rome"])]


class InstallationCreate(ApiModel):
    name: Name
    type: InstallationType
    time_zone: TimeZoneName
    price_per_kwh: PricePerKWh | None = Field(default=None, alias="pricePerKWh")
    currency: CurrencyCode | None = None


class InstallationUpdate(ApiModel):
    name: Name = OMITTED
    type: InstallationType = OMITTED
    time_zone: TimeZoneName = OMITTED
    price_per_kwh: PricePerKWh | None = Field(default=OMITTED, alias="pricePerKWh")
    currency: CurrencyCode | None = OMITTED


class Installation(ApiModel):
    id: UUID
    owner_id: UUID
    name: str
    type: InstallationType
    time_zone: str
    global_mode: Mode
    setpoint_c: float
    holiday: CurrentHoliday
    price_per_kwh: float | None = Field(alias="pricePerKWh")
    currency: str | None


class TimeZone(ApiModel):
    name: TimeZoneName
    city: str
    country: str
    search_terms: list[str] = Field(description="The city and the country in every supported language.")
