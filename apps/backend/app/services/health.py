from sqlmodel import select

from app.context import AppContext
from app.errors import AppError


class DatabaseUnavailableError(AppError):
    status_code = 503
    code = "database_unavailable"
    message = "PostgreSQL is unavailable; retry the request."


async def check_readiness(context: AppContext) -> None:
    if not context.events.is_listening.is_set():
        raise DatabaseUnavailableError
    async with context.database.open_session() as session:
        await session.exec(select(1))
