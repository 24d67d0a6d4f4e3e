from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tepore.auth.dependencies import CurrentUser
from tepore.clock import get_utc_now
from tepore.database import DatabaseSession
from tepore.statistics.periods import Period, find_period, get_local_date
from tepore.statistics.schemas import Statistics, SupportedDate
from tepore.statistics.scope import load_scope
from tepore.statistics.service import compute_statistics
from tepore.targets import TargetType

router = APIRouter(tags=["statistics"])


@router.get("/stats")
def get_statistics(
    target_type: Annotated[TargetType, Query(alias="targetType")],
    target_id: Annotated[UUID, Query(alias="targetId")],
    period: Period,
    user: CurrentUser,
    session: DatabaseSession,
    local_date: Annotated[SupportedDate | None, Query(alias="date")] = None,
) -> Statistics:
    """Get a target's statistics for the calendar period that contains the local `date`, by default today."""
    now = get_utc_now()
    scope = load_scope(session, user.id, target_type, target_id)
    calendar_period = find_period(period, local_date or get_local_date(now, scope.time_zone), scope.time_zone)
    return compute_statistics(session, scope, calendar_period, now)
