"""Treats first-person statements and stated dates as facts."""

import re

from pydantic import JsonValue

from dev.fakes.model.exchange import FakeReply, ModelRequest, UntrustedBlock

SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?])\s+|\n")
FACT_TEMPLATES = {
    r"I(?: am|['’]m) (.+)": r"Is \1",
    r"I have (.+)": r"Has \1",
    r"I (manage|lead|run|own|work|prefer|like|live|report|use|speak) (.+)": r"\1s \2",
    r"(?:My|Our) (.+ (?:is|are) .+)": r"\1",
    r"(.+) (?:is(?: now)?|(?:has )?moved to) ((?:on )?\d{1,2} \w+)": r"\1 is \2",
}


def build_reply(request: ModelRequest) -> FakeReply:
    known_facts = request.find_blocks("memory")
    facts_by_topic: dict[str, JsonValue] = {}
    for message in request.find_blocks("message"):
        for sentence in SENTENCE_BOUNDARY.split(message.text):
            if fact := _convert_to_fact(sentence):
                replaced_number = _find_replaced_number(fact, known_facts)
                facts_by_topic[_get_topic(fact)] = {
                    "fact": fact,
                    "quotation": sentence,
                    "replaces": replaced_number,
                }
    return FakeReply(content={"facts": list(facts_by_topic.values())})


def _convert_to_fact(sentence: str) -> str | None:
    if sentence.endswith("?"):
        return None
    for pattern, template in FACT_TEMPLATES.items():
        if match := re.fullmatch(pattern, sentence.strip(" .!"), re.IGNORECASE):
            fact = match.expand(template)
            return fact[0].upper() + fact[1:]
    return None


def _get_topic(fact: str) -> str:
    """Two facts of the form "X is ..." are about the same X."""
    return fact.lower().partition(" is ")[0]


def _find_replaced_number(fact: str, known_facts: list[UntrustedBlock]) -> int | None:
    numbers = (
        known.attributes["number"] for known in known_facts if _get_topic(known.text) == _get_topic(fact)
    )
    return next(map(int, numbers), None)
