import asyncio
from dataclasses import dataclass
from uuid import UUID

from app.models.conversations import ReplyActivity
from app.schemas.conversations import Citation
from app.schemas.proposals import Proposal
from app.services.chat.reply_text import remove_incomplete_markup, render_reply_text
from app.services.chat.sources import SourceRegistry


@dataclass(frozen=True)
class ReplySnapshot:
    content: str
    citations: list[Citation]
    activities: list[ReplyActivity]
    memory_ids: list[UUID]
    is_final: bool


class ReplyProgress:
    """The state of a reply, shared by the task that writes it and the task that publishes it."""

    def __init__(self) -> None:
        self.sources = SourceRegistry()
        self.memory_ids: list[UUID] = []
        self.proposals: list[Proposal] = []
        self.model_text = ""
        self.changed = asyncio.Event()
        self.finished = asyncio.Event()
        self._activities: list[ReplyActivity] = []

    def append_text(self, text: str) -> None:
        self.model_text += text
        self.changed.set()

    def start_paragraph(self) -> None:
        if self.model_text:
            self.model_text = f"{self.model_text.rstrip()}\n\n"

    def report_activity(self, activity: ReplyActivity) -> None:
        """List each activity once, with the latest last."""
        self._activities = [*(other for other in self._activities if other is not activity), activity]
        self.changed.set()

    def mark_finished(self) -> None:
        self.finished.set()
        self.changed.set()

    def take_snapshot(self) -> ReplySnapshot:
        self.changed.clear()
        is_final = self.finished.is_set()
        model_text = self.model_text if is_final else remove_incomplete_markup(self.model_text)
        content, citations = render_reply_text(model_text, self.sources)
        return ReplySnapshot(content, citations, self._activities, self.memory_ids, is_final)
