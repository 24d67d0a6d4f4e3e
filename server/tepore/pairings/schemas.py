from uuid import UUID

from pydantic import Field

from tepore.devices.models import MAX_FIRMWARE_LENGTH, MAX_SERIAL_LENGTH, DeviceModel
from tepore.schemas import ApiModel


class PairingCreate(ApiModel):
    installation_id: UUID


class PairingClaim(ApiModel):
    id: UUID
    claim_token: str


class PairingStatus(ApiModel):
    device_id: UUID | None


class DeviceRegistration(ApiModel):
    claim_token: str
    serial: str = Field(pattern=r"^[A-Za-z0-9._:-]+$", max_length=MAX_SERIAL_LENGTH)
    model: DeviceModel
    firmware: str = Field(pattern=r"^[ -~]+$", max_length=MAX_FIRMWARE_LENGTH)
    rated_power_w: int = Field(strict=True, gt=0, le=100_000)


class DeviceCredentials(ApiModel):
    device_id: UUID
    device_token: str
