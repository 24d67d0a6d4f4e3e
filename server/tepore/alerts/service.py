"""Finds new incidents and alerts their owners, once for each installation."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, delete, exists, select
from sqlalchemy.orm import Session

from tepore.accounts.models import User
from tepore.alerts.delivery import deliver_alert
from tepore.alerts.models import AlertKind, Incident
from tepore.alerts.rules import AlertRule, build_alert_rules
from tepore.devices.models import Device, DeviceStateRow


class TriggeredAlert(NamedTuple):
    owner_id: UUID
    installation_id: UUID | None
    rule: AlertRule


def check_alerts(session: Session, now: datetime) -> None:
    """Every API process runs this periodically. The account lock keeps two of them from sending the same alert."""
    rules = build_alert_rules(now)
    alerts = [alert for rule in rules for alert in _list_triggered_alerts(session, rule)]
    # In the order of their ids, so that two processes cannot deadlock on the accounts.
    for alert in sorted(alerts, key=lambda alert: alert.owner_id):
        _open_incidents(session, alert, now)
    for rule in rules:
        _close_incidents(session, rule)


def _select_devices_without_incident(kind: AlertKind) -> Select[Device]:
    has_incident = exists().where(Incident.device_id == Device.id, Incident.kind == kind)
    return select(Device).join(DeviceStateRow).join(User).where(User.notifications_enabled, ~has_incident)


def _list_triggered_alerts(session: Session, rule: AlertRule) -> list[TriggeredAlert]:
    devices = _select_devices_without_incident(rule.kind).where(rule.triggers_alert)
    rows = session.execute(devices.with_only_columns(Device.owner_id, Device.installation_id).distinct())
    return [TriggeredAlert(owner_id, installation_id, rule) for owner_id, installation_id in rows]


def _open_incidents(session: Session, alert: TriggeredAlert, now: datetime) -> None:
    rule = alert.rule
    owner = session.get(User, alert.owner_id, with_for_update=True)
    is_in_installation = (Device.owner_id == alert.owner_id) & (Device.installation_id == alert.installation_id)
    recent_incidents = (
        select(Incident)
        .join(Device)
        .where(is_in_installation, Incident.kind == rule.kind, Incident.alerted_at > now - rule.min_interval)
    )
    if owner is None or session.scalar(select(recent_incidents.exists())):
        return

    query = _select_devices_without_incident(rule.kind).where(is_in_installation, rule.joins_alert)
    if devices := session.scalars(query).all():
        session.add_all(Incident(device_id=device.id, kind=rule.kind, alerted_at=now) for device in devices)
        deliver_alert(session, owner, rule.kind, devices)


def _close_incidents(session: Session, rule: AlertRule) -> None:
    # A DELETE with a subquery would lock the device states that it reads.
    device_ids = session.scalars(
        select(Incident.device_id)
        .join(DeviceStateRow, DeviceStateRow.device_id == Incident.device_id)
        .where(Incident.kind == rule.kind, rule.has_recovered)
    ).all()
    session.execute(delete(Incident).where(Incident.kind == rule.kind, Incident.device_id.in_(device_ids)))
