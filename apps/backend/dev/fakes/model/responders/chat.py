"""A table of exchanges. Each answer is assembled from the context that the request contained."""

import re
from collections.abc import Callable
from datetime import date

from dev.fakes.model.chat_turn import (
    NEEDS_ACTION,
    WAITING,
    ChatSource,
    ChatTurn,
    escape_markdown,
    parse_chat_turn,
)
from dev.fakes.model.exchange import FakeReply, FakeToolCall, ModelRequest, UntrustedBlock

CLOCK_TIME_PATTERN = re.compile(r"\d\d:\d\d")


def build_reply(request: ModelRequest) -> FakeReply:
    turn = parse_chat_turn(request)
    for pattern, answer in EXCHANGES.items():
        if re.search(pattern, turn.question, re.IGNORECASE):
            return answer(turn)
    return answer_from_context(turn)


def draft_status_update(turn: ChatTurn) -> FakeReply:
    sections = _join_sections(
        _format_section(
            "Open items", [_format_source(source) for source in turn.list_by_status(NEEDS_ACTION)[:3]]
        ),
        _format_section(
            "Waiting on", [_format_waiting(source) for source in turn.list_by_status(WAITING)[:2]]
        ),
    )
    body = sections or "- **Done this week:** …\n- **Next:** …\n- **Risks:** none so far."
    proposal = FakeToolCall(
        name="propose_email", arguments={"to": [], "subject": "Status update", "body": body}
    )
    return FakeReply(content=f"Here is a status update that you can send:\n\n{body}", tool_calls=[proposal])


def plan_day(turn: ChatTurn) -> FakeReply:
    plan = _join_sections(
        _format_section(
            "Answer first", [_format_source(source) for source in turn.list_by_status(NEEDS_ACTION)[:3]]
        ),
        _format_section("Meetings", [_format_event(event) for event in turn.events]),
        _format_section(
            "Follow up", [_format_waiting(source) for source in turn.list_by_status(WAITING)[:2]]
        ),
    )
    if not plan:
        return FakeReply(content="Your day is clear: no meetings, and no mail that needs you.")
    proposal = FakeToolCall(name="propose_note", arguments={"title": "Plan for today", "body": plan})
    return FakeReply(content=f"Here is a plan for today.\n\n{plan}", tool_calls=[proposal])


def list_owed_replies(turn: ChatTurn) -> FakeReply:
    waiting = turn.list_by_status(WAITING)
    if not waiting:
        return FakeReply(content="Nobody owes you a reply right now.")
    body = f"Hi {waiting[0].first_name},\n\nFollowing up on my last message: is there any news?"
    return FakeReply(
        content=f"You are waiting for:\n\n{_format_list([_format_waiting(source) for source in waiting])}",
        tool_calls=[FakeToolCall(name="propose_reply", arguments={"mail_id": waiting[0].id, "body": body})],
    )


def list_open_items(turn: ChatTurn) -> FakeReply:
    topic = re.sub(r"what needs me|this morning|today", "", turn.question, flags=re.IGNORECASE)
    # Memories tie "the rollout" to "Lisbon", as they would for a real model.
    matches = turn.list_matches(" ".join([topic, *turn.memories]))
    all_open_items = turn.list_by_status(NEEDS_ACTION)
    open_items = [source for source in all_open_items if source in matches] or all_open_items
    if not open_items:
        return FakeReply(content="Nothing needs you right now.")
    notes = [source for source in matches if not source.is_mail]
    lines = [_format_source(source) for source in (*open_items[:2], *notes[:1])]
    return FakeReply(
        content=f"Start with these:\n\n{_format_list(lines)}", tool_calls=[_propose_reply(open_items[0])]
    )


def prepare_meeting(turn: ChatTurn) -> FakeReply:
    subject = (
        turn.meeting.text if turn.meeting else re.sub(r"(?i)prepare me( for)?", "", turn.question).strip(" .")
    )
    if subject and not turn.has_tool_results:
        searches = [
            FakeToolCall(name=name, arguments={"query": subject}) for name in ("search_mail", "search_notes")
        ]
        return FakeReply(tool_calls=searches)
    details = [_format_event(turn.meeting)] if turn.meeting else []
    background = [_format_source(source, subject) for source in turn.list_matches(subject)[:3]]
    return FakeReply(
        content=_join_sections(
            _format_section("The meeting", details),
            _format_section("Worth knowing", background) or "I found no mail or notes about it.",
        )
    )


def mark_done(turn: ChatTurn) -> FakeReply:
    emails = [
        source for source in turn.list_matches(turn.question) if source.is_mail and source.status != "done"
    ]
    if not emails:
        return FakeReply(content="I found no open mail that matches.")
    return FakeReply(
        content=f"This one matches: **{escape_markdown(emails[0].title)}** [{emails[0].id}]",
        tool_calls=[FakeToolCall(name="propose_mark_done", arguments={"mail_ids": [emails[0].id]})],
    )


def answer_from_context(turn: ChatTurn) -> FakeReply:
    is_question = "?" in turn.question or re.match(
        r"(?i)what|who|when|summari|tell|find|reply", turn.question
    )
    best = next(iter(turn.list_matches(turn.question)), None) if is_question else None
    answer = _join_sections(
        _format_section("From what you told me", [escape_markdown(fact) for fact in turn.memories]),
        _quote_source(best, turn.question) if best else "",
    )
    default_answer = (
        "I found nothing about that in your mail, notes or memories." if is_question else "Noted."
    )
    can_reply = best is not None and best.is_mail and best.status in (NEEDS_ACTION, "")
    proposals = [_propose_reply(best)] if best and can_reply and not turn.has_tool_results else []
    return FakeReply(content=answer or default_answer, tool_calls=proposals)


EXCHANGES: dict[str, Callable[[ChatTurn], FakeReply]] = {
    r"^prepare me": prepare_meeting,
    r"status update": draft_status_update,
    r"plan my day": plan_day,
    r"who owes me": list_owed_replies,
    r"what needs me": list_open_items,
    r"^mark .+ done": mark_done,
}


def _propose_reply(source: ChatSource) -> FakeToolCall:
    body = f"Hi {source.first_name},\n\nThanks, that works for me. I will confirm the details today."
    return FakeToolCall(name="propose_reply", arguments={"mail_id": source.id, "body": body})


def _quote_source(source: ChatSource, question: str) -> str:
    origin = "The email" if source.is_mail else "Your note"
    title = escape_markdown(source.title)
    return f"{origin} **{title}** says: “{source.select_sentence(question)}” [{source.id}]"


def _format_source(source: ChatSource, query: str = "") -> str:
    author = f"{source.first_name}: " if source.is_mail else "Your note: "
    return f"**{escape_markdown(source.title)}.** {author}“{source.select_sentence(query)}” [{source.id}]"


def _format_waiting(source: ChatSource) -> str:
    sent_on = date.fromisoformat(source.date.split()[1])
    title = escape_markdown(source.title)
    return f"**{source.first_name}**, on “{title}”, since {sent_on.day} {sent_on:%B} [{source.id}]"


def _format_event(event: UntrustedBlock) -> str:
    start = CLOCK_TIME_PATTERN.search(event.attributes["time"])
    location = f", {event.attributes['location']}" if "location" in event.attributes else ""
    return f"**{start[0] if start else 'All day'}** {escape_markdown(event.text + location)}"


def _format_list(lines: list[str]) -> str:
    return "\n".join(f"- {line}" for line in lines)


def _format_section(heading: str, lines: list[str]) -> str:
    return f"**{heading}**\n\n{_format_list(lines)}" if lines else ""


def _join_sections(*sections: str) -> str:
    return "\n\n".join(section for section in sections if section)
