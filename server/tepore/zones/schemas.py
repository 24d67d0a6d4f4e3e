from uuid import UUID

from pydantic import Field

from tepore.commands.heating_settings import CurrentBoost, Mode
from tepore.names import Name
from tepore.schemas import OMITTED, ApiModel


class ZoneCreate(ApiModel):
    installation_id: UUID
    parent_zone_id: UUID | None = None
    name: Name


class ZoneBatchCreate(ApiModel):
    installation_id: UUID
    parent_zone_id: UUID | None = None
    names: list[Name] = Field(min_length=1, fail_fast=True)


class ZoneUpdate(ApiModel):
    installation_id: UUID = Field(default=OMITTED, description="Cannot be changed.")
    name: Name = OMITTED
    parent_zone_id: UUID | None = OMITTED


class Zone(ApiModel):
    id: UUID
    installation_id: UUID
    parent_zone_id: UUID | None
    name: str
    mode: Mode
    setpoint_c: float
    lock_all: bool
    hotel_all: bool
    boost: CurrentBoost
