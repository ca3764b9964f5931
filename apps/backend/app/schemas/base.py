"""Base classes for the API's camelCase JSON."""

from typing import Generic, TypeVar

from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

from app.text import clean_text

Item = TypeVar("Item")


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class RequestModel(ApiModel):
    @field_validator("*", mode="before")
    @classmethod
    def clean_text_field(cls, value: object) -> object:
        return clean_text(value) if isinstance(value, str) else value


class ResponseModel(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class SyncedResponse(ResponseModel):
    """A row of the change feed. Each field is a column of the row's table."""

    version: int


class Page(ResponseModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None = None


class ErrorResponse(ResponseModel):
    code: str
    message: str
