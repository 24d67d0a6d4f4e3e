from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from tepore.devices.models import DeviceStateRow
from tepore.devices.states import lock_device_states, save_device_states

# A heater reports at least every 60 s.
PRESENCE_TIMEOUT = timedelta(seconds=80)


def expire_presence(session: Session, now: datetime) -> None:
    """Mark as offline the heaters that went silent, or whose server process crashed."""
    mark_offline_unless_seen_since(session, now - PRESENCE_TIMEOUT)


def mark_offline_unless_seen_since(session: Session, cutoff: datetime) -> None:
    device_ids = session.scalars(
        select(DeviceStateRow.device_id).where(DeviceStateRow.online, DeviceStateRow.last_seen < cutoff)
    )
    # A report may arrive between the query and the lock, so the condition is checked again.
    silent_states = [
        state
        for state in lock_device_states(session, device_ids.all())
        if state.online and state.last_seen and state.last_seen < cutoff
    ]
    for state in silent_states:
        state.online = False
    save_device_states(session, silent_states)
