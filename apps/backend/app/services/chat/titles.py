MAX_AUTOMATIC_TITLE_LENGTH = 60
MIN_TRUNCATED_TITLE_LENGTH = 20


def build_title(first_message: str) -> str:
    """Return the message's first line, shortened at a word boundary if there is one."""
    first_line = " ".join(first_message.strip().partition("\n")[0].split())
    if len(first_line) <= MAX_AUTOMATIC_TITLE_LENGTH:
        return first_line
    prefix = first_line[:MAX_AUTOMATIC_TITLE_LENGTH]
    # Without a space, the index is -1, which makes room for the ellipsis.
    end_index = prefix.rfind(" ", MIN_TRUNCATED_TITLE_LENGTH)
    return f"{prefix[:end_index].rstrip('.,;:')}…"
