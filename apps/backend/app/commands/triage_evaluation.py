from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError

from app.commands.runtime import run_with_context
from app.services.triage.evaluation import LabelledMail, evaluate_model

commands = typer.Typer()


@commands.command()
def evaluate_triage(
    path: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="JSONL rows of {id, text, label}.")
    ],
) -> None:
    """Print the configured model's precision, recall and F1 for Needs Action, using the production prompt."""
    rows = read_labelled_mails(path)
    scores = run_with_context(lambda context: evaluate_model(context.model, rows))
    if scores.failure_count == len(rows):
        raise SystemExit("Every model call failed; run check-config to find the cause.")
    typer.echo(f"rows       {len(rows)}")
    typer.echo(f"precision  {scores.precision:.3f}")
    typer.echo(f"recall     {scores.recall:.3f}")
    typer.echo(f"F1         {scores.f1:.3f}")
    typer.echo(f"failed     {scores.failure_count} (counted as needs_action, as in the inbox)")


def read_labelled_mails(path: Path) -> list[LabelledMail]:
    try:
        lines = path.read_text(encoding="utf-8-sig").split("\n")
    except UnicodeDecodeError:
        raise SystemExit(f"{path} is not UTF-8 text; save it as UTF-8.") from None
    rows = [_parse_row(line, f"{path}:{number}") for number, line in enumerate(lines, 1) if line.strip()]
    if not rows:
        raise SystemExit(f"{path} has no rows.")
    return rows


def _parse_row(line: str, location: str) -> LabelledMail:
    try:
        return LabelledMail.model_validate_json(line)
    except ValidationError as error:
        detail = error.errors()[0]
        raise SystemExit(": ".join([location, *map(str, detail["loc"]), detail["msg"]])) from None
