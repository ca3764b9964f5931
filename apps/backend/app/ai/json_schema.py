from functools import cache

from pydantic import BaseModel
from pydantic.json_schema import JsonSchemaValue

# Some providers reject these in strict mode. The model reads them in the description instead.
CONSTRAINT_KEYWORDS = (
    "format",
    "pattern",
    "minLength",
    "maxLength",
    "minimum",
    "maximum",
    "minItems",
    "maxItems",
)


@cache
def build_strict_schema(model_type: type[BaseModel]) -> JsonSchemaValue:
    """Return the schema of `model_type` in the subset of JSON Schema that strict mode accepts."""
    return _convert_to_strict(model_type.model_json_schema())


def _convert_to_strict(schema: JsonSchemaValue) -> JsonSchemaValue:
    if "$ref" in schema:
        return {"$ref": schema["$ref"]}

    strict = {key: value for key, value in schema.items() if key not in ("title", "default")}
    constraints = [f"{key}: {strict.pop(key)}" for key in CONSTRAINT_KEYWORDS if key in strict]
    if constraints:
        strict["description"] = f"{strict.get('description', '')} ({', '.join(constraints)})".strip()
    for key in ("properties", "$defs"):
        if key in strict:
            strict[key] = {name: _convert_to_strict(child) for name, child in strict[key].items()}
    if "items" in strict:
        strict["items"] = _convert_to_strict(strict["items"])
    if "anyOf" in strict:
        strict["anyOf"] = [_convert_to_strict(child) for child in strict["anyOf"]]
    if "properties" in strict:
        strict["required"] = list(strict["properties"])
        strict["additionalProperties"] = False
    return strict
