"""Each check exits with one line that names the cause and the fix."""

import errno
from socket import socket

import psycopg
from kombu import Connection
from kombu.exceptions import OperationalError
from psycopg.errors import InsufficientPrivilege

from dev.databases import create_database_if_absent, drop_database
from dev.serving import create_listener


def reserve_port(variable_name: str, address: str, port: int) -> socket:
    try:
        return create_listener(port, address)
    except OSError as error:
        if error.errno == errno.EADDRINUSE:
            message = f"Port {port} is in use. Stop that process, or set {variable_name} to another port."
        else:
            message = f"Port {port} cannot be opened ({error.strerror}). Set {variable_name} to another port."
        raise SystemExit(message) from None


def require_database(database_url: str, *, resets_database: bool) -> None:
    try:
        if resets_database:
            drop_database(database_url)
        create_database_if_absent(database_url)
    except InsufficientPrivilege:
        raise SystemExit(
            "The PostgreSQL role may not create databases. Create the one in DATABASE_URL, or grant CREATEDB."
        ) from None
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise SystemExit(
            f"Cannot connect to PostgreSQL ({cause}). Start it, or set DATABASE_URL to its address."
        ) from None


def require_broker(broker_url: str) -> None:
    try:
        with Connection(broker_url) as connection:
            connection.ensure_connection(max_retries=0)
    except OperationalError as error:
        raise SystemExit(f"Cannot connect to the broker ({error}). Start it, or unset BROKER_URL.") from None
