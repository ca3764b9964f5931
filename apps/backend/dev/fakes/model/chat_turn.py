"""Reads a chat request back into the parts that the chat prompt wrote."""

import re
from dataclasses import dataclass

from app.ai.keywords import extract_stems
from dev.fakes.model.exchange import ModelRequest, UntrustedBlock, parse_blocks

NEEDS_ACTION = "needs action"
WAITING = "waiting for a reply"
QUESTION_HEADING = "## The user's message"
MEETING_HEADING = "## The meeting that the user is preparing for"
SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?])\s+|\n")
GREETING_PATTERN = re.compile(r"(?:hi|hello|dear|hey|olá|good \w+)\b.{0,25}[,!]$", re.IGNORECASE)
MARKDOWN_SYNTAX_PATTERN = re.compile(r"([\\`*_\[\]<])")
MIN_SENTENCE_LENGTH = 25
MAX_SENTENCE_LENGTH = 220


def escape_markdown(text: str) -> str:
    return MARKDOWN_SYNTAX_PATTERN.sub(r"\\\1", text)


@dataclass(frozen=True)
class ChatSource:
    id: str
    is_mail: bool
    title: str
    first_name: str
    status: str
    date: str
    is_due: bool
    text: str

    def count_shared_stems(self, query: str) -> int:
        own_stems = extract_stems(f"{self.first_name} {self.title} {self.text}")
        return len(set(extract_stems(query)).intersection(own_stems))

    def select_sentence(self, query: str = "") -> str:
        """Return the sentence that best matches `query`, preferring a request."""
        parts = [part.strip() for part in SENTENCE_BOUNDARY.split(self.text)]
        sentences = [part for part in parts if part and not GREETING_PATTERN.match(part)]
        query_stems = set(extract_stems(query)) - set(extract_stems(self.first_name))
        sentence = max(
            sentences,
            key=lambda sentence: (len(query_stems.intersection(extract_stems(sentence))), "?" in sentence),
            default=self.title,
        )
        if len(sentence) < MIN_SENTENCE_LENGTH and sentence in sentences[1:]:
            sentence = f"{sentences[sentences.index(sentence) - 1]} {sentence}"
        return escape_markdown(sentence[:MAX_SENTENCE_LENGTH])


@dataclass(frozen=True)
class ChatTurn:
    question: str
    memories: list[str]
    events: list[UntrustedBlock]
    meeting: UntrustedBlock | None
    sources: list[ChatSource]
    has_tool_results: bool

    def list_by_status(self, status: str) -> list[ChatSource]:
        sources = [source for source in self.sources if source.status == status]
        return sorted(sources, key=lambda source: not source.is_due)

    def list_matches(self, query: str) -> list[ChatSource]:
        matches = [source for source in self.sources if source.count_shared_stems(query)]
        return sorted(
            matches, key=lambda source: (-source.count_shared_stems(query), source.status != NEEDS_ACTION)
        )


def parse_chat_turn(request: ModelRequest) -> ChatTurn:
    context, _, question = request.last_user_text.rpartition(QUESTION_HEADING)
    calendar, _, after_calendar = context.partition(MEETING_HEADING)
    sources = [_parse_source(block) for block in (*request.find_blocks("mail"), *request.find_blocks("note"))]
    return ChatTurn(
        question=question.strip(),
        memories=[block.text for block in parse_blocks(context, "memory")],
        events=parse_blocks(calendar, "event"),
        meeting=next(iter(parse_blocks(after_calendar, "event")), None),
        sources=list({source.id: source for source in sources}.values()),
        has_tool_results=request.messages[-1].role == "tool",
    )


def _parse_source(block: UntrustedBlock) -> ChatSource:
    attributes = block.attributes
    person = attributes.get("to") or attributes.get("sender", "")
    return ChatSource(
        id=attributes["id"],
        is_mail=attributes["kind"] == "mail",
        title=attributes.get("subject") or attributes.get("title", "Untitled"),
        first_name=re.split(r"[ @,]", person.strip(" <"))[0],
        status=attributes.get("status", ""),
        date=attributes["date"],
        is_due="due" in attributes,
        text=block.text,
    )
