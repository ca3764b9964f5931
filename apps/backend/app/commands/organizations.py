from typing import Annotated
from uuid import UUID

import typer

from app.commands.runtime import run_with_context
from app.schemas.team import normalize_email
from app.services import organizations

commands = typer.Typer()


@commands.command()
def create_organization(
    name: Annotated[str, typer.Option(help="The name that invite emails show.")],
    tenant_id: Annotated[UUID, typer.Option(help="The organization's Entra directory (tenant) id.")],
    email: Annotated[str, typer.Option(help="The first admin's work email address.")],
) -> None:
    """Create an organization and invite its first admin. Repeat it to renew that invite or add an admin."""
    if not name.strip():
        raise typer.BadParameter("The name is empty.", param_hint="--name")
    try:
        admin_email = normalize_email(email)
    except ValueError as error:
        raise typer.BadParameter(str(error), param_hint="--email") from error
    invite = run_with_context(
        lambda context: organizations.create_organization(
            context, name=name.strip(), tenant_id=tenant_id, admin_email=admin_email
        )
    )
    typer.echo(f"{invite.email} can sign in as an admin until {invite.expires_at:%Y-%m-%d %H:%M} UTC.")
