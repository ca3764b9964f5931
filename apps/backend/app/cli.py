"""Operator commands: python -m app.cli --help"""

import json
from pathlib import Path

import typer

from app.api import create_routed_api
from app.commands import configuration, feedback, organizations, token_keys, triage_evaluation
from app.config.logging import configure_logging

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
for module in (organizations, configuration, feedback, token_keys, triage_evaluation):
    cli.add_typer(module.commands)


@cli.command()
def write_openapi(output_path: Path) -> None:
    """Write the API description from which the app's types are generated."""
    output_path.write_text(json.dumps(create_routed_api().openapi(), indent=2) + "\n")


if __name__ == "__main__":
    configure_logging()
    cli()
