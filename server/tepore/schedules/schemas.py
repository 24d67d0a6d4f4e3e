from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tepore.schedules.slots import SLOTS_PER_WEEK, SlotMode
from tepore.schemas import ApiModel, SocketPayload
from tepore.targets import TargetType

WeekSlots = Annotated[
    list[SlotMode],
    Field(
        min_length=SLOTS_PER_WEEK,
        max_length=SLOTS_PER_WEEK,
        fail_fast=True,
        description="One mode for each 15 minutes, from Monday 00:00 local time.",
    ),
]


class ScheduleUpdate(ApiModel):
    slots: WeekSlots


class Schedule(ApiModel):
    """`targetType` and `targetId` name the owner of the schedule."""

    id: UUID
    target_type: TargetType
    target_id: UUID
    slots: WeekSlots
    time_zone: str
    updated_at: datetime


class ScheduleEvent(SocketPayload):
    """The `schedule` event: a heater's effective schedule."""

    slots: WeekSlots
    time_zone: str
