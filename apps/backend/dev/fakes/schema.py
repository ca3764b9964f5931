from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

JsonObject = dict[str, object]

CAMEL_CASE_CONFIG = ConfigDict(
    alias_generator=to_camel, populate_by_name=True, ser_json_bytes="base64", val_json_bytes="base64"
)


class CamelCaseModel(BaseModel):
    model_config = CAMEL_CASE_CONFIG
