from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tepore.accounts.locking import LockedOwnerId
from tepore.auth.dependencies import CurrentUser
from tepore.database import DatabaseSession
from tepore.devices import queries, schemas, service
from tepore.installations.queries import get_owned_installation

router = APIRouter(prefix="/devices", tags=["devices"])


@router.get("")
def list_devices(
    user: CurrentUser,
    session: DatabaseSession,
    installation_id: Annotated[UUID | None, Query(alias="installationId")] = None,
) -> list[schemas.Device]:
    """List the devices of an installation, or of the whole account."""
    if installation_id:
        get_owned_installation(session, user.id, installation_id)
    return queries.list_device_responses(session, user.id, installation_id)


@router.get("/{device_id}")
def get_device(device_id: UUID, user: CurrentUser, session: DatabaseSession) -> schemas.Device:
    return queries.get_device_response(session, queries.get_owned_device(session, user.id, device_id))


@router.patch("/{device_id}")
def update_device(
    device_id: UUID, changes: schemas.DeviceUpdate, owner_id: LockedOwnerId, session: DatabaseSession
) -> schemas.Device:
    """Rename a device, or move it. It takes the settings of a zone or installation that it enters."""
    device = queries.get_owned_device(session, owner_id, device_id)
    service.update_device(session, device, changes)
    return queries.get_device_response(session, device)


@router.delete("/{device_id}", status_code=204)
def delete_device(device_id: UUID, owner_id: LockedOwnerId, session: DatabaseSession) -> None:
    """Remove a device from the account and revoke its token."""
    service.delete_device(session, queries.get_owned_device(session, owner_id, device_id))
