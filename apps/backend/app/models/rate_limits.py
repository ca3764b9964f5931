from datetime import datetime

from sqlmodel import Field, SQLModel


class RateLimitWindow(SQLModel, table=True):
    __tablename__ = "rate_limit_windows"

    key: str = Field(primary_key=True)
    ends_at: datetime = Field(primary_key=True)
    request_count: int
