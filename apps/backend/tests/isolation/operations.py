"""Builds requests for every operation in the OpenAPI description, so that a new route cannot be left out."""

from dataclasses import dataclass
from urllib.parse import quote

import pytest

from app.api import create_routed_api
from tests.isolation.examples import PUBLIC_OPERATION_IDS, build_examples

OPENAPI = create_routed_api().openapi()


@dataclass(frozen=True)
class Call:
    operation_id: str
    method: str
    path: str
    arguments: dict

    async def send(self, client):
        return await client.request(self.method, self.path, **self.arguments)


def build_calls(ids):
    """Return the calls that need a token. Those that remove something come last, so the others find it."""
    examples = build_examples(ids)
    calls = []
    for path_template, operations in OPENAPI["paths"].items():
        for method, operation in operations.items():
            operation_id = operation["operationId"]
            if operation_id in PUBLIC_OPERATION_IDS:
                continue
            path = fill_path(path_template, ids)
            require_examples(operation, examples.get(operation_id, []))
            calls += [
                Call(operation_id, method, path, example) for example in examples.get(operation_id, [{}])
            ]
    return sorted(calls, key=lambda call: (call.operation_id == "sign_out", call.method == "delete"))


def fill_path(path_template, ids):
    try:
        return path_template.format_map({name: quote(value, safe="") for name, value in ids.items()})
    except KeyError as error:
        pytest.fail(
            f"{path_template}: create a record in tests/isolation/records.py and return its id as {error}."
        )


def require_examples(operation, examples):
    instruction = f"{operation['operationId']}: in tests/isolation/examples.py, add"
    if operation.get("requestBody", {}).get("required") and not examples:
        pytest.fail(f"{instruction} a valid request, or list the route in PUBLIC_OPERATION_IDS.")
    example_fields = {name for example in examples for part in example.values() for name in part}
    for name in list_input_names(operation):
        is_reference = name in ("id", "ids") or name.endswith(("Id", "Ids"))
        if is_reference and name not in example_fields:
            pytest.fail(f"{instruction} a request that sets {name} to one of the owner's records.")


def list_input_names(operation):
    query_names = [
        parameter["name"] for parameter in operation.get("parameters", []) if parameter["in"] == "query"
    ]
    body = operation.get("requestBody", {}).get("content", {}).get("application/json", {})
    schema_name = body.get("schema", {}).get("$ref", "").rpartition("/")[2]
    return [*query_names, *OPENAPI["components"]["schemas"].get(schema_name, {}).get("properties", {})]
