import textwrap
import unicodedata
from datetime import UTC
from typing import Annotated

import typer

from app.commands.runtime import run_with_context
from app.models.feedback import FeedbackType
from app.services import feedback

commands = typer.Typer()


@commands.command()
def list_feedback(
    feedback_type: Annotated[FeedbackType | None, typer.Option("--type", help="Only this type.")] = None,
    limit: Annotated[int, typer.Option(min=1, help="The maximum number of entries.")] = 50,
) -> None:
    """Print users' feedback, newest first."""
    entries = run_with_context(
        lambda context: feedback.list_feedback(context, feedback_type=feedback_type, limit=limit)
    )
    for entry, email in entries:
        typer.echo(f"{entry.created_at.astimezone(UTC):%Y-%m-%d %H:%M} UTC  {entry.type}  {email}")
        typer.echo(textwrap.indent(_remove_control_characters(entry.text), "    ") + "\n")
    if not entries:
        typer.echo("No feedback found.")


def _remove_control_characters(text: str) -> str:
    """A terminal would interpret an escape sequence in a user's text."""
    return "".join(
        character for character in text if character in "\n\t" or unicodedata.category(character) != "Cc"
    )
