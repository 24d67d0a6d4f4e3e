"""Sends an alert over the app socket, for a running app, and by mail, for a closed one."""

from collections.abc import Sequence
from uuid import uuid4

from sqlalchemy.orm import Session

from tepore.accounts.models import TemperatureUnit, User
from tepore.alerts.models import AlertKind
from tepore.alerts.rules import LOW_TEMPERATURE_C
from tepore.alerts.schemas import Notification, NotificationMessage
from tepore.devices.models import Device
from tepore.installations.models import Installation
from tepore.mail.models import MailKind
from tepore.mail.service import queue_mail
from tepore.names import get_natural_sort_key
from tepore.realtime.events import publish_to_account

MAX_DEVICE_NAMES_IN_MAIL = 10

SINGULAR_MAILS = {AlertKind.DEVICE_OFFLINE: MailKind.DEVICE_OFFLINE, AlertKind.LOW_TEMPERATURE: MailKind.ROOM_COLD}
PLURAL_MAILS = {AlertKind.DEVICE_OFFLINE: MailKind.DEVICES_OFFLINE, AlertKind.LOW_TEMPERATURE: MailKind.ROOMS_COLD}


def deliver_alert(session: Session, owner: User, kind: AlertKind, devices: Sequence[Device]) -> None:
    """Send one notification and one mail about `devices`, which share an installation or have none."""
    installation_id = devices[0].installation_id
    installation_name = session.get_one(Installation, installation_id).name if installation_id else None
    is_single_device = len(devices) == 1

    message = NotificationMessage(
        kind=kind,
        installation_id=installation_id,
        installation_name=installation_name,
        device_ids=[device.id for device in devices],
        device_name=devices[0].name if is_single_device else None,
    )
    publish_notification(session, owner, message)

    mail_kind = SINGULAR_MAILS[kind] if is_single_device else PLURAL_MAILS[kind]
    details = _format_device_list(installation_name, devices)
    queue_mail(session, owner, mail_kind, count=str(len(devices)), threshold=_format_threshold(owner), details=details)


def publish_notification(session: Session, user: User, message: NotificationMessage) -> None:
    if user.notifications_enabled:
        notification = Notification(id=uuid4(), **dict(message))
        publish_to_account(session, user.id, "notification", notification.model_dump(mode="json"))


def _format_device_list(installation_name: str | None, devices: Sequence[Device]) -> str:
    """Return a text such as "Hotel: Room 1, Room 2, +238", which needs no translation."""
    names = sorted((device.name for device in devices), key=get_natural_sort_key)
    if len(names) > MAX_DEVICE_NAMES_IN_MAIL:
        names = [*names[:MAX_DEVICE_NAMES_IN_MAIL], f"+{len(names) - MAX_DEVICE_NAMES_IN_MAIL}"]
    prefix = f"{installation_name}: " if installation_name else ""
    return prefix + ", ".join(names)


def _format_threshold(user: User) -> str:
    if user.unit is TemperatureUnit.FAHRENHEIT:
        return f"{LOW_TEMPERATURE_C * 9 / 5 + 32:.0f} °F"
    return f"{LOW_TEMPERATURE_C} °C"
