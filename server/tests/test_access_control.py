"""Walks openapi.json, so a new route is checked without a new test."""

import json
from dataclasses import dataclass

import pytest
from pydantic.alias_generators import to_camel

from tepore.openapi import OUTPUT_PATH
from tests.support.database_dump import dump_database

DOCUMENT = json.loads(OUTPUT_PATH.read_text(encoding="utf-8"))

VALID_VALUES = {
    "name": "Kitchen",
    "names": ["Room 1"],
    "period": "week",
    "slots": ["eco"] * 672,
    "message": {
        "kind": "device_offline",
        "installationId": None,
        "installationName": None,
        "deviceIds": [],
        "deviceName": None,
    },
}


def holds_id(field_name):
    return to_camel(field_name).endswith("Id") or field_name == "entries"


def build_values(ids, target_type):
    """Return a valid value for each request field, by its camelCase name."""
    entries = [{"zoneId": ids["zoneId"], "mode": "eco", "setpointC": 20}]
    return VALID_VALUES | ids | {"targetType": target_type, "targetId": ids[f"{target_type}Id"], "entries": entries}


@dataclass
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method.upper()} {self.path}"

    def list_fields(self):
        """Return `(location, name)` for each parameter and body field that is required or holds an id."""
        fields = [(field["in"], field["name"], field["required"]) for field in self.definition.get("parameters", [])]
        for content in self.definition.get("requestBody", {}).get("content", {}).values():
            schema = DOCUMENT["components"]["schemas"][content["schema"]["$ref"].split("/")[-1]]
            fields += [("body", name, name in schema.get("required", [])) for name in schema["properties"]]
        return [(location, name) for location, name, is_required in fields if is_required or holds_id(name)]

    def list_id_names(self):
        return [to_camel(name) for _, name in self.list_fields() if holds_id(name)]

    def send_request(self, client, values):
        parts = {"path": {}, "query": {}, "body": {}}
        for location, name in self.list_fields():
            parts[location][name] = values.get(to_camel(name), "unknown")
        url = self.path.format(**parts["path"])
        return client.request(self.method, url, params=parts["query"], json=parts["body"])


OPERATIONS = [
    Operation(method, path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if "security" in operation.definition]
OPERATIONS_WITH_IDS = [operation for operation in PRIVATE_OPERATIONS if operation.list_id_names()]


def send_with_each_id_replaced(client, values, replacements):
    """Send every request once for each of its id fields, and return the status codes by route and field."""
    return {
        f"{operation}: {name}": operation.send_request(client, values | {name: replacements[name]}).status_code
        for operation in OPERATIONS_WITH_IDS
        for name in operation.list_id_names()
    }


def test_only_expected_routes_are_public():
    assert {str(operation) for operation in OPERATIONS if operation not in PRIVATE_OPERATIONS} == {
        "GET /health",
        "GET /time-zones",
        "POST /auth/forgot-password",
        "POST /auth/login",
        "POST /auth/logout",
        "POST /auth/refresh",
        "POST /auth/signup",
        "POST /auth/token",
        "POST /devices/register",
    }


def test_every_private_route_refuses_missing_token(client):
    status_codes = {str(operation): operation.send_request(client, {}).status_code for operation in PRIVATE_OPERATIONS}

    assert status_codes == dict.fromkeys(status_codes, 401)


@pytest.mark.parametrize("target_type", ["device", "zone", "installation"])
def test_every_route_refuses_each_id_of_another_account(account, other_account, populate_account, target_type):
    own_values = build_values(populate_account(account), target_type)
    foreign_values = build_values(populate_account(other_account), target_type)
    expected_tables = dump_database()

    status_codes = send_with_each_id_replaced(account.client, own_values, foreign_values)

    assert status_codes == dict.fromkeys(status_codes, 404)
    assert dump_database() == expected_tables


def test_every_route_treats_malformed_id_as_missing(account, populate_account):
    ids = populate_account(account)
    malformed_values = build_values(dict.fromkeys(ids, "abc"), "device")

    status_codes = send_with_each_id_replaced(account.client, build_values(ids, "device"), malformed_values)

    assert status_codes == dict.fromkeys(status_codes, 404)


def test_same_requests_succeed_with_own_ids(account, populate_account):
    own_values = build_values(populate_account(account), "installation")
    # A DELETE would remove what the following requests need.
    operations = [operation for operation in OPERATIONS_WITH_IDS if operation.method != "delete"]

    responses = {str(operation): operation.send_request(account.client, own_values) for operation in operations}

    assert {label: response.text for label, response in responses.items() if response.is_error} == {}


def test_lists_exclude_other_accounts(account, other_account, populate_account):
    populate_account(account)
    paths = ["/installations", "/zones", "/devices", "/schedules", "/warranties"]

    assert [path for path in paths if other_account.client.get(path).json() != []] == []
