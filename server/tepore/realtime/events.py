"""Queues socket output on a database session. It is sent after the commit, and only by an API process."""

from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy.orm import Session

from tepore.schemas import SocketPayload

Payload = dict[str, Any]


class Resource(StrEnum):
    INSTALLATIONS = "installations"
    ZONES = "zones"
    DEVICES = "devices"
    SCHEDULES = "schedules"
    ENVIRONMENTS = "environments"
    WARRANTIES = "warranties"
    ACCOUNT = "account"


class ResourceChanged(SocketPayload):
    """`resource_changed`, to the phones of the account."""

    resource: Resource
    installation_id: UUID | None


class OutgoingEvent(NamedTuple):
    name: str
    payload: Payload
    rooms: list[str]


@dataclass
class Outbox:
    """The socket output of one transaction."""

    heater_events: list[OutgoingEvent] = field(default_factory=list)
    app_events: list[OutgoingEvent] = field(default_factory=list)
    closed_heater_connection_ids: set[str] = field(default_factory=set)
    has_revoked_logins: bool = False


def get_account_room(owner_id: UUID) -> str:
    return f"account:{owner_id.hex}"


def publish_to_account(session: Session, owner_id: UUID, event: str, payload: Payload) -> None:
    _get_outbox(session).app_events.append(OutgoingEvent(event, payload, [get_account_room(owner_id)]))


def publish_resource_changed(
    session: Session, owner_id: UUID, resource: Resource, installation_id: UUID | None = None
) -> None:
    payload = ResourceChanged(resource=resource, installation_id=installation_id)
    publish_to_account(session, owner_id, "resource_changed", payload.model_dump(mode="json"))


def publish_to_heaters(session: Session, connection_ids: list[str], event: str, payload: Payload) -> None:
    # socket.io treats an empty list of rooms as a broadcast.
    if connection_ids:
        _get_outbox(session).heater_events.append(OutgoingEvent(event, payload, connection_ids))


def close_heater_socket(session: Session, connection_id: str) -> None:
    _get_outbox(session).closed_heater_connection_ids.add(connection_id)


def close_revoked_app_sockets(session: Session) -> None:
    """Close the app sockets whose login session this transaction deletes."""
    _get_outbox(session).has_revoked_logins = True


def pop_outbox(session: Session) -> Outbox | None:
    outbox: Outbox | None = session.info.pop("outbox", None)
    return outbox


def _get_outbox(session: Session) -> Outbox:
    if "outbox" not in session.info:
        session.info["outbox"] = Outbox()
    outbox: Outbox = session.info["outbox"]
    return outbox
