"""Keyword triage: a sentence that asks for something makes a thread Needs Action."""

import re
from calendar import day_name
from datetime import date, timedelta

from app.ai.keywords import extract_stems
from dev.fakes.model.exchange import FakeReply, ModelRequest, UntrustedBlock

SENTENCE_BOUNDARY_PATTERN = re.compile(r"(?<=[.?!])\s+|\n+")
REQUEST_PATTERN = re.compile(
    r"\b(?:(?:can|could|would|will) you(?! like)(?: please)?|please|need you to) (.+)", re.IGNORECASE
)
APPROVAL_PATTERN = re.compile(
    r"\bapproval (?:needed|required)|\b(?:needs|for|awaits) your\b|action required", re.IGNORECASE
)
DAY_PATTERN = re.compile(
    rf"\b(?:by|before|until|due) (today|end of day|tomorrow|{'|'.join(day_name)})\b", re.IGNORECASE
)
NOON_PATTERN = re.compile(r"\b(?:by|before|until) noon\b", re.IGNORECASE)
SECOND_PERSON_WORDS = {"me": "them", "us": "them", "my": "their", "our": "their"}


def build_reply(request: ModelRequest) -> FakeReply:
    mails = request.find_blocks("new_mail")[::-1]
    for mail in mails:
        if reason := _describe_request(mail):
            memories = _find_related_memories(request, mail)[:1]
            return FakeReply(
                content={
                    "group": "needs_action",
                    "reason": " ".join([reason, *(f"You told me: {memory.text}" for memory in memories)]),
                    "deadline": _find_deadline(mail),
                    "memory_numbers": [int(memory.attributes["number"]) for memory in memories],
                }
            )
    reason = f"{_get_sender_name(mails[0])} shares an update and asks nothing of you."
    return FakeReply(content={"group": "fyi", "reason": reason, "deadline": None, "memory_numbers": []})


def _find_related_memories(request: ModelRequest, mail: UntrustedBlock) -> list[UntrustedBlock]:
    subject_stems = set(extract_stems(mail.attributes.get("subject", "")))
    return [
        memory for memory in request.find_blocks("memory") if subject_stems & set(extract_stems(memory.text))
    ]


def _get_sender_name(mail: UntrustedBlock) -> str:
    return mail.attributes.get("sender", "").partition(" <")[0] or "The sender"


def _describe_request(mail: UntrustedBlock) -> str | None:
    sender = _get_sender_name(mail)
    sentences = SENTENCE_BOUNDARY_PATTERN.split(mail.text)
    is_personal = "bulk_headers" not in mail.attributes and mail.attributes.get("user_in") != "Cc"
    if is_personal and (match := next(filter(None, map(REQUEST_PATTERN.search, sentences)), None)):
        words = match[1].rstrip(".?!").split()
        return f"{sender} asks you to {' '.join(SECOND_PERSON_WORDS.get(word, word) for word in words)}."
    if APPROVAL_PATTERN.search(f"{mail.attributes.get('subject', '')} {mail.text}"):
        return f"{sender} is waiting for your decision."
    if mail.attributes.get("meeting") == "meetingRequest":
        return f"{sender} invites you to a meeting."
    if is_personal and (
        question := next((sentence for sentence in sentences if sentence.endswith("?")), None)
    ):
        return f"{sender} asks: {question}"
    return None


def _find_deadline(mail: UntrustedBlock) -> str | None:
    day_match, has_noon = DAY_PATTERN.search(mail.text), NOON_PATTERN.search(mail.text)
    if "received" not in mail.attributes or not (day_match or has_noon):
        return None
    due_date = date.fromisoformat(mail.attributes["received"].split()[1][:10])
    day = day_match[1].capitalize() if day_match else "Today"
    if day == "Tomorrow":
        due_date += timedelta(days=1)
    elif day in day_name:
        due_date += timedelta(days=(list(day_name).index(day) - due_date.weekday()) % 7)
    return f"{due_date}T12:00" if has_noon else str(due_date)
