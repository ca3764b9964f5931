import tomllib
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ConfigDict

DATA_DIRECTORY = Path(__file__).parent / "data"


class SeedModel(BaseModel):
    model_config = ConfigDict(extra="forbid")


Model = TypeVar("Model", bound=SeedModel)


def read_data_file(file_name: str, model: type[Model]) -> Model:
    return model.model_validate(tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8")))
