"""Drafts an email from a table of exchanges that fit the seed data, or else from the instruction."""

import re

from dev.fakes.model.exchange import FakeReply, ModelRequest

INSTRUCTION_PATTERN = re.compile(r"^Instruction: (.+)$", re.MULTILINE)
TONE_PATTERN = re.compile(r"^Tone: ([a-z ]+)\.", re.MULTILINE)
AMOUNT_PATTERN = re.compile(r"[€$£]\d[\d,]*\d")
LEADING_VERB_PATTERN = re.compile(r"^(?:say|tell (?:him|her|them)|write)(?: that)? ", re.IGNORECASE)

REPLIES_BY_KEYWORD = {
    "approv": "Approved{amount}. Please send me the updated schedule once the order is placed.",
    "sign-off": "Approved{amount}. Please send me the updated schedule once the order is placed.",
    "which suits": "The later date works for us. I'll send an invitation today.",
    "decline": "Thanks for thinking of me. I can't take this on at the moment.",
}
DEFAULT_TEXT_BY_KIND = {
    "reply": "Thanks for your message. I'll look into it and get back to you today.",
    "follow_up": "I'm following up on my last message. Could you let me know where this stands?",
    "forward": "Please see the message below. Let me know what you think.",
    "new": "I hope your week is going well. Do you have a few minutes to catch up?",
}
GREETINGS_BY_TONE = {"more formal": "Dear"}
SIGN_OFFS_BY_TONE = {"warmer": "Many thanks", "more formal": "Kind regards"}


def build_reply(request: ModelRequest) -> FakeReply:
    (draft,) = request.find_blocks("draft")
    tone = _find_group(TONE_PATTERN, request.last_user_text)
    instruction = _find_group(INSTRUCTION_PATTERN, request.last_user_text)
    text = _write_text(request, draft.attributes["kind_of_email"], instruction)
    recipient_name = draft.attributes.get("to", "").split(" ")[0].rstrip(",")

    paragraphs = [
        f"{GREETINGS_BY_TONE.get(tone, 'Hi')} {recipient_name}," if recipient_name else "Hello,",
        _apply_tone(text, tone),
    ]
    if "signature is appended" not in request.text:
        paragraphs.append(f"{SIGN_OFFS_BY_TONE.get(tone, 'Best')},\n{draft.attributes['author'].split()[0]}")
    if "`Subject: ...`" in request.text:
        paragraphs.insert(0, f"Subject: {' '.join(text.split()[:5]).rstrip('.,')}")
    return FakeReply(content="\n\n".join(paragraphs))


def _write_text(request: ModelRequest, kind: str, instruction: str) -> str:
    mail_text = "".join(block.text for block in request.find_blocks("mail")[-1:])
    if kind == "reply":
        amount = AMOUNT_PATTERN.search(mail_text)
        for keyword, reply in REPLIES_BY_KEYWORD.items():
            if keyword in (instruction or mail_text).lower():
                return reply.format(amount=f" at {amount[0]}" if amount else "")
    sentence = LEADING_VERB_PATTERN.sub("", instruction).rstrip(". ")
    if sentence and kind != "follow_up":
        return f"{sentence[0].upper()}{sentence[1:]}."
    return DEFAULT_TEXT_BY_KIND[kind]


def _apply_tone(text: str, tone: str) -> str:
    match tone:
        case "shorter":
            return f"{text.split('. ')[0].rstrip('.')}."
        case "warmer":
            return f"{text} I really appreciate your work on this."
        case "more formal":
            return text.replace("Thanks", "Thank you").replace("I'll", "I will").replace("I'm", "I am")
        case _:
            return text


def _find_group(pattern: re.Pattern[str], text: str) -> str:
    match = pattern.search(text)
    return match[1] if match else ""
