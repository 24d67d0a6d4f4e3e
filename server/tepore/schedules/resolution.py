"""Finds effective schedules: the device's, then the nearest zone's, then the installation's."""

from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, func, select
from sqlalchemy.orm import Session

from tepore.devices.models import Device
from tepore.installations.models import Installation
from tepore.schedules.models import Schedule
from tepore.zones.models import Zone


@dataclass(frozen=True)
class EffectiveSchedule:
    """Two instances are equal when a heater would run them identically."""

    encoded_slots: str
    time_zone: str
    source: Schedule = field(compare=False)


def resolve_group_schedules(
    session: Session, installation_ids: Collection[UUID], *zone_filters: ColumnElement[bool]
) -> dict[UUID, EffectiveSchedule]:
    """Return the effective schedule of each installation and of its zones that match `zone_filters`, by id."""
    installation_rows = session.execute(
        select(Installation.id, Installation.time_zone, Schedule)
        .join(Schedule, Schedule.installation_id == Installation.id)
        .where(Installation.id.in_(installation_ids))
    )
    schedules = {
        installation_id: EffectiveSchedule(schedule.encoded_slots, time_zone, schedule)
        for installation_id, time_zone, schedule in installation_rows
    }

    zones = _select_zones_with_ancestors(Zone.installation_id.in_(list(schedules)), *zone_filters)
    zone_rows = session.execute(select(zones, Schedule).outerjoin(Schedule, Schedule.zone_id == zones.c.id))
    parent_ids: dict[UUID, UUID] = {}
    for zone_id, parent_zone_id, installation_id, schedule in zone_rows:
        parent_ids[zone_id] = parent_zone_id or installation_id
        if schedule:
            time_zone = schedules[installation_id].time_zone
            schedules[zone_id] = EffectiveSchedule(schedule.encoded_slots, time_zone, schedule)

    for zone_id in parent_ids:
        source_id = zone_id
        while source_id not in schedules:
            source_id = parent_ids[source_id]
        schedules[zone_id] = schedules[source_id]
    return schedules


def resolve_device_schedules(session: Session, device_filter: ColumnElement[bool]) -> dict[UUID, EffectiveSchedule]:
    """Return the effective schedule of each device that matches `device_filter`, by id."""
    time_zone_column = func.coalesce(Installation.time_zone, Schedule.retained_time_zone)
    rows = session.execute(
        select(Device.id, Device.zone_id, Device.installation_id, time_zone_column, Schedule)
        .outerjoin(Installation, Installation.id == Device.installation_id)
        .outerjoin(Schedule, Schedule.device_id == Device.id)
        .where(device_filter)
    ).all()
    installation_ids = {row.installation_id for row in rows if row.installation_id}
    zone_ids = {row.zone_id for row in rows if row.zone_id}
    group_schedules = resolve_group_schedules(session, installation_ids, Zone.id.in_(zone_ids))

    schedules = {}
    for device_id, zone_id, installation_id, time_zone, schedule in rows:
        if schedule:
            schedules[device_id] = EffectiveSchedule(schedule.encoded_slots, time_zone, schedule)
        elif (group_id := zone_id or installation_id) in group_schedules:
            schedules[device_id] = group_schedules[group_id]
    return schedules


def _select_zones_with_ancestors(*zone_filters: ColumnElement[bool]) -> CTE:
    query = select(Zone.id, Zone.parent_zone_id, Zone.installation_id)
    zones = query.where(*zone_filters).cte(recursive=True)
    return zones.union(query.join(zones, Zone.id == zones.c.parent_zone_id))
