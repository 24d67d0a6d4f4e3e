from uuid import UUID

from tepore.alerts.models import AlertKind
from tepore.names import Name
from tepore.schemas import ApiModel, SocketPayload


class NotificationMessage(ApiModel):
    kind: AlertKind
    installation_id: UUID | None
    installation_name: Name | None
    device_ids: list[UUID]
    device_name: Name | None


class Notification(NotificationMessage, SocketPayload):
    """`notification`, to the phones of the account. `deviceName` is null when it is about several devices."""

    id: UUID


class NotificationCreate(ApiModel):
    user_id: UUID
    message: NotificationMessage
