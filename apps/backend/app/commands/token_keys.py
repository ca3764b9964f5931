import typer
from cryptography.fernet import Fernet

from app.commands.runtime import run_with_context
from app.services.token_encryption import rotate_token_encryption

commands = typer.Typer()


@commands.command()
def generate_token_key() -> None:
    """Print a new key for TOKEN_ENCRYPTION_KEYS."""
    typer.echo(Fernet.generate_key().decode())


@commands.command()
def rotate_token_key() -> None:
    """Re-encrypt all mail tokens with the first key of TOKEN_ENCRYPTION_KEYS."""
    result = run_with_context(rotate_token_encryption)
    typer.echo(f"Tokens re-encrypted: {result.rotated_count}")
    if result.undecryptable_count:
        raise SystemExit(
            f"Tokens that no key decrypts: {result.undecryptable_count}. Append their key to "
            "TOKEN_ENCRYPTION_KEYS and repeat, or their users will be asked to reconnect."
        )
    typer.echo("The other keys can now be removed from TOKEN_ENCRYPTION_KEYS.")
