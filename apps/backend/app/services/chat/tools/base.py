from abc import abstractmethod
from dataclasses import dataclass
from typing import ClassVar
from zoneinfo import ZoneInfo

from pydantic import BaseModel, field_validator

from app.database.database import Database
from app.models.emails import EmailItem
from app.models.users import User
from app.services.chat.progress import ReplyProgress
from app.text import clean_text


class ToolError(Exception):
    """The model receives the message as the call's result, and may correct the call."""


@dataclass(frozen=True)
class ToolContext:
    database: Database
    user: User
    progress: ReplyProgress
    # The user's own messages and memories: the only text that mail cannot have written.
    user_text: str

    @property
    def timezone(self) -> ZoneInfo:
        return ZoneInfo(self.user.timezone)

    def get_email(self, source_id: str) -> EmailItem:
        email = self.progress.sources.find_email(source_id)
        if email is None:
            raise ToolError("No mail has this id. Use the id of a mail that you were given, such as S1.")
        return email


class Tool(BaseModel):
    """The fields of a subclass are the arguments that the model supplies."""

    name: ClassVar[str]
    description: ClassVar[str]

    @field_validator("*")
    @classmethod
    def clean_text_argument(cls, value: object) -> object:
        return clean_text(value) if isinstance(value, str) else value

    @abstractmethod
    async def execute_call(self, context: ToolContext, max_result_tokens: int) -> str: ...
