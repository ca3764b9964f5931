"""Operator commands: python -m app.cli --help"""

import json
from pathlib import Path

import typer

from app.api import create_routed_api

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.callback()
def describe_commands() -> None:
    """Clearday's operator commands."""


@cli.command()
def write_openapi(output_path: Path) -> None:
    """Write the API description from which the app's types are generated."""
    output_path.write_text(json.dumps(create_routed_api().openapi(), indent=2) + "\n")


if __name__ == "__main__":
    cli()
