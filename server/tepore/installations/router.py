from uuid import UUID

from fastapi import APIRouter

from tepore.accounts.locking import LockedOwnerId
from tepore.accounts.models import Locale
from tepore.auth.dependencies import CurrentUser
from tepore.database import DatabaseSession
from tepore.installations import queries, schemas, service, time_zones
from tepore.installations.models import Installation

router = APIRouter(tags=["installations"])


@router.get("/installations", response_model=list[schemas.Installation])
def list_installations(user: CurrentUser, session: DatabaseSession) -> list[Installation]:
    return queries.list_owned_installations(session, user.id)


@router.post("/installations", status_code=201, response_model=schemas.Installation)
def create_installation(
    request: schemas.InstallationCreate, owner_id: LockedOwnerId, session: DatabaseSession
) -> Installation:
    """Create an installation in Comfort at 20 °C, with the default schedule."""
    return service.create_installation(session, owner_id, request)


@router.get("/installations/{installation_id}", response_model=schemas.Installation)
def get_installation(installation_id: UUID, user: CurrentUser, session: DatabaseSession) -> Installation:
    return queries.get_owned_installation(session, user.id, installation_id)


@router.patch("/installations/{installation_id}", response_model=schemas.Installation)
def update_installation(
    installation_id: UUID, changes: schemas.InstallationUpdate, owner_id: LockedOwnerId, session: DatabaseSession
) -> Installation:
    installation = queries.get_owned_installation(session, owner_id, installation_id)
    service.update_installation(session, installation, changes)
    return installation


@router.delete("/installations/{installation_id}", status_code=204)
def delete_installation(installation_id: UUID, owner_id: LockedOwnerId, session: DatabaseSession) -> None:
    """Delete an installation and unassign its devices."""
    service.delete_installation(session, queries.get_owned_installation(session, owner_id, installation_id))


@router.get("/time-zones")
def list_time_zones(locale: Locale = Locale.ENGLISH) -> list[schemas.TimeZone]:
    """List the IANA time zones, each with its city and country in `locale`."""
    return time_zones.list_time_zones(locale)
