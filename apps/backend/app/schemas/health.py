from typing import Literal

from app.schemas.base import ResponseModel


class HealthStatus(ResponseModel):
    status: Literal["ok"] = "ok"
