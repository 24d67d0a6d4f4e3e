from uuid import UUID

from sqlalchemy.orm import Session

from tepore.devices.models import Device
from tepore.devices.queries import get_owned_device
from tepore.errors import NotFoundError
from tepore.installations.models import Installation
from tepore.installations.queries import get_owned_installation, list_owned_installations
from tepore.schedules import schemas
from tepore.schedules.resolution import EffectiveSchedule, resolve_device_schedules, resolve_group_schedules
from tepore.schedules.slots import decode_slots
from tepore.targets import TargetType
from tepore.zones.models import Zone
from tepore.zones.queries import get_owned_zone

Target = Device | Zone | Installation


def get_owned_target(session: Session, owner_id: UUID, target_type: TargetType, target_id: UUID) -> Target:
    match target_type:
        case TargetType.DEVICE:
            return get_owned_device(session, owner_id, target_id)
        case TargetType.ZONE:
            return get_owned_zone(session, owner_id, target_id)
        case TargetType.INSTALLATION:
            return get_owned_installation(session, owner_id, target_id)


def get_effective_schedule(session: Session, target: Target) -> schemas.Schedule:
    match target:
        case Device():
            schedules = resolve_device_schedules(session, Device.id == target.id)
        case Zone():
            schedules = resolve_group_schedules(session, [target.installation_id])
        case Installation():
            schedules = resolve_group_schedules(session, [target.id])
    # A read holds no lock, so another request can have deleted the target since it was loaded.
    if target.id not in schedules:
        raise NotFoundError
    return _build_response(schedules[target.id])


def list_account_schedules(session: Session, owner_id: UUID) -> list[schemas.Schedule]:
    installation_ids = [installation.id for installation in list_owned_installations(session, owner_id)]
    schedules = resolve_group_schedules(session, installation_ids)
    schedules |= resolve_device_schedules(session, Device.owner_id == owner_id)
    return [
        _build_response(schedule) for target_id, schedule in schedules.items() if schedule.source.target_id == target_id
    ]


def _build_response(schedule: EffectiveSchedule) -> schemas.Schedule:
    return schemas.Schedule(
        id=schedule.source.id,
        target_type=schedule.source.target_type,
        target_id=schedule.source.target_id,
        slots=decode_slots(schedule.encoded_slots),
        time_zone=schedule.time_zone,
        updated_at=schedule.source.updated_at,
    )
