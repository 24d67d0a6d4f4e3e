"""Base classes of everything that crosses the network."""

from typing import Any

from pydantic import BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel

BYTES_PER_MEGABYTE = 1024 * 1024
# Applies to a JSON body and to a socket message.
MAX_PAYLOAD_BYTES = BYTES_PER_MEGABYTE

# The default of a field that a payload may omit, whether or not it accepts null. Read `model_fields_set`.
OMITTED: Any = None


def _convert_integral_float(value: object) -> object:
    return int(value) if isinstance(value, float) and value.is_integer() else value


# For a strict `int` field: JSON Schema counts 70.0 as an integer, and some serializers write it so.
AcceptIntegralFloat = BeforeValidator(_convert_integral_float)


class ApiModel(BaseModel):
    """A JSON object with camelCase keys that refuses unknown fields, NaN and infinity."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        extra="forbid",
        allow_inf_nan=False,
        # Any length limit also makes Pydantic refuse lone surrogates, which cannot be encoded as UTF-8.
        str_max_length=4096,
    )


class SocketPayload(ApiModel):
    """The payload of a socket event. openapi.json includes every subclass."""
