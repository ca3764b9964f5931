"""Summarizes a thread by quoting the longest line of each of its last messages."""

import textwrap

from dev.fakes.model.exchange import FakeReply, ModelRequest

MAX_MAIL_COUNT = 4
MAX_QUOTATION_LENGTH = 160


def build_reply(request: ModelRequest) -> FakeReply:
    lines = []
    for mail in request.find_blocks("mail")[-MAX_MAIL_COUNT:]:
        quotation = textwrap.shorten(
            max(mail.text.split("\n"), key=len), MAX_QUOTATION_LENGTH, placeholder="…"
        )
        lines.append(f"{mail.attributes['sender'].partition(' <')[0]}: {quotation}")
    return FakeReply(content="\n".join(lines))
