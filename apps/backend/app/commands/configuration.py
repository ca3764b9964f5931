from typing import Annotated
from uuid import UUID

import typer

from app.commands.runtime import run_with_context
from app.services.configuration_checks import run_configuration_checks

commands = typer.Typer()


@commands.command()
def check_config(
    tenant_id: Annotated[
        UUID | None,
        typer.Option(help="The tenant in which to test Entra. Default: the first organization's."),
    ] = None,
) -> None:
    """Test the database, broker, Entra registration, SMTP relay and model, and name each fix."""
    fixes_by_check = run_with_context(lambda context: run_configuration_checks(context, tenant_id))
    for check_name, fix in fixes_by_check.items():
        typer.echo(f"ok      {check_name}" if fix is None else f"FAILED  {check_name}: {fix}")
    if any(fixes_by_check.values()):
        raise typer.Exit(1)
