from fastapi import APIRouter

from app.routes.dependencies import Context
from app.schemas.health import HealthStatus
from app.services.health import check_readiness

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_readiness(context: Context) -> HealthStatus:
    """200 when this process can serve requests, 503 while PostgreSQL is unreachable."""
    await check_readiness(context)
    return HealthStatus()


@router.get("/health/live")
async def get_liveness() -> HealthStatus:
    """200 while this process runs."""
    return HealthStatus()
