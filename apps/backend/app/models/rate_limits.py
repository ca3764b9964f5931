from datetime import datetime

from sqlmodel import Field, SQLModel


class RateLimitWindow(SQLModel, table=True):
    __tablename__ = "rate_limit_windows"
    # Losing the counts in a crash is harmless, and a request then waits for no disk flush.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    key: str = Field(primary_key=True)
    ends_at: datetime = Field(primary_key=True)
    request_count: int
