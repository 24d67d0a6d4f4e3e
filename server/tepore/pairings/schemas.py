from typing import Annotated
from uuid import UUID

from pydantic import Field

from tepore.devices.models import MAX_FIRMWARE_LENGTH, SERIAL_PATTERN, DeviceModel
from tepore.schemas import AcceptIntegralFloat, ApiModel


class PairingCreate(ApiModel):
    installation_id: UUID
    device_id: UUID | None = Field(default=None, description="A device to pair again, even in a full installation.")


class PairingClaim(ApiModel):
    id: UUID
    claim_token: str


class PairingStatus(ApiModel):
    device_id: UUID | None


class DeviceRegistration(ApiModel):
    claim_token: str
    serial: str = Field(pattern=SERIAL_PATTERN)
    model: DeviceModel
    firmware: str = Field(pattern=r"^[ -~]+$", max_length=MAX_FIRMWARE_LENGTH)
    rated_power_w: Annotated[int, Field(strict=True, gt=0, le=100_000), AcceptIntegralFloat]


class DeviceCredentials(ApiModel):
    device_id: UUID
    device_token: str
