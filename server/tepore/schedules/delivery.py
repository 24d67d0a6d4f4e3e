"""Sends effective schedules to heaters."""

from collections import defaultdict
from collections.abc import Collection, Iterator, Mapping
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from tepore.devices.models import Device
from tepore.devices.states import publish_to_devices
from tepore.realtime.events import Resource, publish_resource_changed
from tepore.schedules.models import Schedule
from tepore.schedules.resolution import EffectiveSchedule, resolve_device_schedules
from tepore.schedules.schemas import ScheduleEvent
from tepore.schedules.slots import decode_slots


def deliver_schedules(session: Session, device_ids: Collection[UUID]) -> None:
    _publish_schedules(session, resolve_device_schedules(session, Device.id.in_(device_ids)))


@contextmanager
def redeliver_schedules(session: Session, owner_id: UUID, device_filter: ColumnElement[bool]) -> Iterator[None]:
    """Wrap a change, then deliver to the heaters whose slots or time zone it altered.

    `device_filter` is evaluated before the change. The caller holds the account's lock.
    """
    previous_schedules = resolve_device_schedules(session, device_filter)
    yield
    _update_retained_schedules(session, previous_schedules)
    current_schedules = resolve_device_schedules(session, Device.id.in_(list(previous_schedules)))
    changed_schedules = {
        device_id: schedule
        for device_id, schedule in current_schedules.items()
        if schedule != previous_schedules[device_id]
    }
    _publish_schedules(session, changed_schedules)
    publish_resource_changed(session, owner_id, Resource.SCHEDULES)


def _publish_schedules(session: Session, schedules: Mapping[UUID, EffectiveSchedule]) -> None:
    device_ids_by_schedule = defaultdict(list)
    for device_id, schedule in schedules.items():
        device_ids_by_schedule[schedule].append(device_id)

    deliveries = []
    for schedule, device_ids in device_ids_by_schedule.items():
        event = ScheduleEvent(slots=decode_slots(schedule.encoded_slots), time_zone=schedule.time_zone)
        deliveries.append((device_ids, event.model_dump(mode="json")))
    publish_to_devices(session, "schedule", deliveries)


def _update_retained_schedules(session: Session, previous_schedules: Mapping[UUID, EffectiveSchedule]) -> None:
    """Keep the previous schedule of each device without an installation, and of no other."""
    unassigned_ids = session.scalars(
        select(Device.id).where(Device.id.in_(list(previous_schedules)), Device.installation_id.is_(None))
    ).all()
    assigned_ids = previous_schedules.keys() - unassigned_ids
    session.execute(
        delete(Schedule).where(Schedule.device_id.in_(assigned_ids), Schedule.is_retained_copy),
        execution_options={"synchronize_session": False},
    )
    if not unassigned_ids:
        return

    statement = insert(Schedule)
    session.execute(
        # The duplicate key is a device's own schedule, which lacks only the time zone.
        statement.on_duplicate_key_update(retained_time_zone=statement.inserted.retained_time_zone),
        [
            {
                "device_id": device_id,
                "encoded_slots": previous_schedules[device_id].encoded_slots,
                "retained_time_zone": previous_schedules[device_id].time_zone,
                "is_retained_copy": True,
            }
            for device_id in unassigned_ids
        ],
    )
