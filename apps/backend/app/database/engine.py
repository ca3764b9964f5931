from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine


def build_engine_url(database_url: str) -> URL:
    """Select psycopg 3 for a plain postgresql:// URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, pool_size: int) -> AsyncEngine:
    return create_async_engine(
        build_engine_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        hide_parameters=True,
        # A prepared statement gets a generic plan that ignores the search words, and runs five times slower.
        connect_args={"prepare_threshold": None},
    )
