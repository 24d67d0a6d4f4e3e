"""Schemathesis on openapi.json. For a longer run, set FUZZ_EXAMPLES (for each route) and FUZZ_SEED."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, settings
from pydantic.alias_generators import to_camel
from schemathesis import GenerationMode
from schemathesis.checks import content_type_conformance, not_a_server_error, response_schema_conformance

from tepore.openapi import OUTPUT_PATH
from tepore.settings import settings as server_settings
from tests.support.database_dump import dump_database

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "8"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
# A password reset writes these after its response, so possibly during the next request.
BACKGROUND_TABLE_NAMES = {"password_reset_tokens", "outgoing_mails", "kombu_message", "kombu_queue"}

OPERATIONS = [result.ok() for result in schemathesis.openapi.from_path(OUTPUT_PATH).get_all_operations()]


def dump_request_tables():
    return {name: rows for name, rows in dump_database().items() if name not in BACKGROUND_TABLE_NAMES}


def substitute_ids(fields, ids):
    """Replace generated ids with existing ones, so that the request gets past the 404."""
    if isinstance(fields, list):
        return [substitute_ids(item, ids) for item in fields]
    if not isinstance(fields, dict):
        return fields
    target_type = fields.get("targetType") or fields.get("target_type")
    ids = ids | {"targetId": ids.get(f"{target_type}Id", ids["deviceId"])}
    return {
        name: ids.get(to_camel(name), value) if isinstance(value, str) else substitute_ids(value, ids)
        for name, value in fields.items()
    }


def fuzz_operation(operation, base_url, account, ids):
    valid_cases = operation.as_strategy(generation_mode=GenerationMode.POSITIVE)
    invalid_cases = operation.as_strategy(generation_mode=GenerationMode.NEGATIVE)

    @seed(SEED)
    @settings(max_examples=EXAMPLE_COUNT, deadline=None, database=None, suppress_health_check=list(HealthCheck))
    @given(valid_cases | invalid_cases)
    def check_case(case):
        case.path_parameters, case.query, case.body = substitute_ids([case.path_parameters, case.query, case.body], ids)
        tables_before = dump_request_tables()

        headers = {"Authorization": f"Bearer {account.access_token}"}
        response = case.call_and_validate(base_url, headers=headers, checks=CHECKS)

        assert response.status_code < 400 or dump_request_tables() == tables_before

    check_case()


@pytest.mark.parametrize("tag", sorted({tag for operation in OPERATIONS for tag in operation.tags}))
def test_no_server_error_and_no_change_on_refusal(live_server_url, account, populate_account, monkeypatch, tag):
    monkeypatch.setattr(server_settings, "auth_rate_limit", "100000/minute")
    ids = populate_account(account)

    for operation in sorted(OPERATIONS, key=lambda operation: operation.method == "delete"):
        if tag in operation.tags:
            fuzz_operation(operation, live_server_url, account, ids)
