from uuid import UUID

from fastapi import APIRouter

from tepore.accounts.locking import LockedOwnerId
from tepore.auth.dependencies import CurrentUser
from tepore.database import DatabaseSession
from tepore.schedules import queries, service
from tepore.schedules.schemas import Schedule, ScheduleUpdate
from tepore.targets import TargetType

router = APIRouter(prefix="/schedules", tags=["schedules"])


@router.get("")
def list_schedules(user: CurrentUser, session: DatabaseSession) -> list[Schedule]:
    """List the own schedules of the account's installations, zones and devices."""
    return queries.list_account_schedules(session, user.id)


@router.get("/{target_type}/{target_id}")
def get_schedule(target_type: TargetType, target_id: UUID, user: CurrentUser, session: DatabaseSession) -> Schedule:
    """Return the target's effective schedule: its own, or the one that it inherits."""
    target = queries.get_owned_target(session, user.id, target_type, target_id)
    return queries.get_effective_schedule(session, target)


@router.put("/{target_type}/{target_id}")
def save_schedule(
    target_type: TargetType, target_id: UUID, changes: ScheduleUpdate, owner_id: LockedOwnerId, session: DatabaseSession
) -> Schedule:
    """Store the target's own schedule and send it to the heaters that run it."""
    target = queries.get_owned_target(session, owner_id, target_type, target_id)
    service.save_schedule(session, owner_id, target, changes.slots)
    return queries.get_effective_schedule(session, target)


@router.delete("/{target_type}/{target_id}", status_code=204)
def delete_schedule(
    target_type: TargetType, target_id: UUID, owner_id: LockedOwnerId, session: DatabaseSession
) -> None:
    """Remove the own schedule of a device or zone, so that it inherits one again."""
    target = queries.get_owned_target(session, owner_id, target_type, target_id)
    service.delete_schedule(session, owner_id, target)
