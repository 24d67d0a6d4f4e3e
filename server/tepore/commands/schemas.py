from typing import Annotated, Literal, Self
from uuid import UUID, uuid4

from pydantic import Field, StrictBool, model_validator

from tepore.commands.heating_settings import PartialSettings
from tepore.commands.models import MAX_COMMAND_ID_LENGTH
from tepore.errors import ErrorResponse
from tepore.schemas import OMITTED, SocketPayload

CommandId = Annotated[str, Field(strict=True, pattern=r"^[!-~]+$", max_length=MAX_COMMAND_ID_LENGTH)]


def generate_command_id() -> str:
    return str(uuid4())


class HeaterSettings(PartialSettings):
    floor_probe: StrictBool = OMITTED


class CommandSettings(HeaterSettings):
    follow_zone: Literal[True] = Field(default=OMITTED, exclude=True)


class AppCommand(SocketPayload):
    """`command`, from a phone."""

    command_id: CommandId = Field(default_factory=generate_command_id)
    previous_command_id: CommandId | None = None
    device_id: UUID | None = None
    zone_id: UUID | None = None
    installation_id: UUID | None = None
    set: CommandSettings

    @model_validator(mode="after")
    def validate_target(self) -> Self:
        fields = self.set.model_fields_set
        if sum(target_id is not None for target_id in (self.device_id, self.zone_id, self.installation_id)) != 1:
            raise ValueError("exactly one of deviceId, zoneId and installationId is required")
        if not fields:
            raise ValueError("set must name at least one field")
        if "holiday" in fields and self.installation_id is None:
            raise ValueError("set.holiday requires installationId")
        if "follow_zone" in fields and (self.device_id is None or fields & {"mode", "setpoint_c"}):
            raise ValueError("set.followZone requires deviceId and excludes set.mode and set.setpointC")
        return self


class AckRequest(SocketPayload):
    """`ack_request`, from a phone."""

    command_id: CommandId


class CommandAck(SocketPayload):
    """`ack`, to the phones of the account."""

    command_id: str
    ok: bool
    error: ErrorResponse = OMITTED


class HeaterCommand(SocketPayload):
    """`command`, to a heater."""

    command_id: str
    set: HeaterSettings


class HeaterAck(SocketPayload, extra="ignore"):
    """`ack`, from a heater."""

    command_id: CommandId
    ok: StrictBool
    error: str | None = None
