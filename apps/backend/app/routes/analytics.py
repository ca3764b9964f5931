from typing import Annotated

from fastapi import APIRouter, Query

from app.routes.dependencies import Context, CurrentUser
from app.schemas.analytics import AnalyticsPublic, ChartDayCount
from app.services import analytics

router = APIRouter(tags=["analytics"])


@router.get("/analytics")
async def get_analytics(
    context: Context,
    user: CurrentUser,
    day_count: Annotated[ChartDayCount, Query(alias="dayCount")] = ChartDayCount.MONTH,
    org: Annotated[bool, Query(description="Sum the organization's members. Admins only.")] = False,
) -> AnalyticsPublic:
    return await analytics.get_analytics(context, user, day_count=day_count, is_organization_view=org)
