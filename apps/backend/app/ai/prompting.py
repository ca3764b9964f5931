"""Renders the Jinja2 files in `prompts/`."""

import json
import re
from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined

from app.ai.language_model import PromptMessage

# Zero-width, bidirectional, tag and variation characters: a model reads them, and the user cannot see them.
INVISIBLE_PATTERN = re.compile(
    "[\u00ad\u034f\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\U000e0000-\U000e01ef]"
)
# Any closing tag, because a model also reads a misspelled one as the end of the data, and the control
# tokens of chat templates, such as <|im_start|> and <start_of_turn>, which model servers parse in any text.
DELIMITER_START_PATTERN = re.compile(r"<(?=[^\w<]*(?:[/|｜]|untrusted)|[a-z]+(?:_[a-z]+)+>)", re.IGNORECASE)


def delimit_untrusted(text: str, kind: str, **attributes: object) -> str:
    """Wrap `text` in an `<untrusted>` element that neither it nor an attribute value can close.

    Attributes that are None or empty are omitted.
    """
    header = " ".join(
        f"{name}={json.dumps(_escape_delimiters(str(value)), ensure_ascii=False)}"
        for name, value in {"kind": kind, **attributes}.items()
        if value not in (None, "")
    )
    return f"<untrusted {header}>\n{_escape_delimiters(text).strip()}\n</untrusted>"


def _escape_delimiters(text: str) -> str:
    return DELIMITER_START_PATTERN.sub("&lt;", INVISIBLE_PATTERN.sub("", text))


_environment = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "prompts"),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)
_environment.filters["untrusted"] = delimit_untrusted


def render_prompt(name: str, /, **variables: object) -> list[PromptMessage]:
    """Render the `system` block and, if present, the `user` block of `prompts/<name>.md`."""
    template = _environment.get_template(f"{name}.md")
    return [
        PromptMessage(role, "".join(template.blocks[role](template.new_context(variables))).strip())
        for role in ("system", "user")
        if role in template.blocks
    ]
