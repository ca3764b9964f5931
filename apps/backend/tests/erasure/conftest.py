import pytest
from sqlalchemy import text

# A word that stemming leaves unchanged, so that the search also finds it in a full-text index.
ERASED_WORD = "zorblax"
TABLE_NAMES_QUERY = text("SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename")


@pytest.fixture
def word():
    return ERASED_WORD


@pytest.fixture
def find_tables(context):
    """Lists the tables in which any column contains the word, as text or as bytes."""

    async def find_tables():
        parameters = {"pattern": f"{ERASED_WORD}|{ERASED_WORD.encode().hex()}"}
        async with context.database.engine.connect() as connection:
            return [
                name
                for name in await connection.scalars(TABLE_NAMES_QUERY)
                if await connection.scalar(
                    text(f'SELECT true FROM "{name}" AS record WHERE record::text ~* :pattern'), parameters
                )
            ]

    return find_tables
