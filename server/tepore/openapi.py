"""Writes openapi.json, with the error codes and socket payloads: `python -m tepore.openapi`."""

import json
import os
import secrets
from pathlib import Path
from typing import Any, TypeVar

from pydantic.json_schema import models_json_schema

from tepore.errors import ApiError
from tepore.schemas import SocketPayload

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"
REFERENCE_TEMPLATE = "#/components/schemas/{model}"

Instance = TypeVar("Instance")


def _list_subclasses(base_class: type[Instance]) -> list[type[Instance]]:
    return [subclass for child in base_class.__subclasses__() for subclass in (child, *_list_subclasses(child))]


def _build_socket_schemas() -> dict[str, Any]:
    payload_models = _list_subclasses(SocketPayload)
    _, schema = models_json_schema([(model, "validation") for model in payload_models], ref_template=REFERENCE_TEMPLATE)
    return dict(schema.get("$defs", {}))


def write_document() -> None:
    # The application requires these two settings, but the document does not depend on them and nothing connects.
    os.environ.update(DATABASE_URL="mysql+pymysql://", JWT_SECRET=secrets.token_hex())
    from tepore.main import app

    document = app.openapi()
    schemas = _build_socket_schemas() | document["components"]["schemas"]
    schemas["ErrorCode"] = {"type": "string", "enum": sorted({error.code for error in _list_subclasses(ApiError)})}
    schemas["ErrorResponse"]["properties"]["code"] = {"$ref": REFERENCE_TEMPLATE.format(model="ErrorCode")}
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    OUTPUT_PATH.write_text(json.dumps(document, indent=2, ensure_ascii=False) + "\n", encoding="utf-8")


if __name__ == "__main__":
    write_document()
