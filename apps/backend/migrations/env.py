from alembic import context
from sqlalchemy import create_engine
from sqlmodel import SQLModel

import app.models  # noqa: F401
from app.config.settings import DatabaseSettings
from app.database.engine import build_engine_url

database_url = (
    context.config.attributes.get("database_url") or DatabaseSettings().database_url.get_secret_value()
)
engine = create_engine(build_engine_url(database_url))
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
