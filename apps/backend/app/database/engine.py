from selectors import EVENT_READ, DefaultSelector

from sqlalchemy import URL, event, make_url
from sqlalchemy.engine import AdaptedConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine


def build_engine_url(database_url: str) -> URL:
    """Select psycopg 3 for a plain postgresql:// URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, pool_size: int) -> AsyncEngine:
    engine = create_async_engine(
        build_engine_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        hide_parameters=True,
        # A prepared statement gets a generic plan that ignores the search words, and runs five times slower.
        connect_args={"prepare_threshold": None},
    )
    event.listen(engine.sync_engine, "checkout", _replace_closed_connection)
    return engine


def _replace_closed_connection(connection: AdaptedConnection, *_pool_objects: object) -> None:
    """An idle connection is readable only once PostgreSQL has closed it. pool_pre_ping would cost a query."""
    with DefaultSelector() as selector:
        selector.register(connection.driver_connection.fileno(), EVENT_READ)
        if selector.select(timeout=0):
            raise DisconnectionError
