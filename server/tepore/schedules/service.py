"""Writes schedules. Callers hold the account lock."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from tepore.devices.models import Device
from tepore.installations.models import Installation
from tepore.schedules.delivery import redeliver_schedules
from tepore.schedules.errors import ScheduleRequiredError
from tepore.schedules.models import Schedule
from tepore.schedules.queries import Target
from tepore.schedules.slots import SlotMode, build_default_slots, encode_slots
from tepore.zones.models import Zone


def create_default_schedule(session: Session, installation: Installation) -> None:
    session.add(Schedule(installation_id=installation.id, encoded_slots=encode_slots(build_default_slots())))


def save_schedule(session: Session, owner_id: UUID, target: Target, slots: list[SlotMode]) -> None:
    foreign_key = _get_foreign_key(target)
    with redeliver_schedules(session, owner_id, _build_device_filter(target)):
        schedule = session.scalar(select(Schedule).filter_by(**foreign_key)) or Schedule(**foreign_key)
        schedule.encoded_slots = encode_slots(slots)
        schedule.is_retained_copy = False
        session.add(schedule)


def delete_schedule(session: Session, owner_id: UUID, target: Target) -> None:
    if isinstance(target, Installation) or target.installation_id is None:
        raise ScheduleRequiredError
    with redeliver_schedules(session, owner_id, _build_device_filter(target)):
        session.execute(delete(Schedule).filter_by(**_get_foreign_key(target)))


def _get_foreign_key(target: Target) -> dict[str, UUID]:
    column_names = {Device: "device_id", Zone: "zone_id", Installation: "installation_id"}
    return {column_names[type(target)]: target.id}


def _build_device_filter(target: Target) -> ColumnElement[bool]:
    """Match at least the devices that can run the schedule of `target`."""
    match target:
        case Device():
            return Device.id == target.id
        case Zone():
            return Device.installation_id == target.installation_id
        case Installation():
            return Device.installation_id == target.id
