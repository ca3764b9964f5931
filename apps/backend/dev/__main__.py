"""The development entry point: python -m dev --help"""

from pathlib import Path
from typing import Annotated

import typer

from dev.mail_loading import load_mail_directory
from dev.stack.settings import load_stack_settings
from dev.stack.supervisor import run_stack

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.callback(invoke_without_command=True)
def start_stack(
    command_context: typer.Context,
    reset: Annotated[
        bool, typer.Option("--reset", help="Drop the database first, and seed it again.")
    ] = False,
) -> None:
    """Start the API, the workers, the scheduler and the fakes."""
    if command_context.invoked_subcommand is None:
        run_stack(load_stack_settings(), resets_database=reset)


@cli.command()
def load_mail(email: str, directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)]) -> None:
    """Deliver every .eml file under DIRECTORY to the fake Inbox of EMAIL, in the running stack."""
    message_count = load_mail_directory(load_stack_settings().fakes_url, email, directory)
    print(f"Messages delivered to {email}: {message_count}")


if __name__ == "__main__":
    cli()
