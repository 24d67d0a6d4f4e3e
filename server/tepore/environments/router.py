from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tepore.accounts.locking import LockedOwnerId
from tepore.auth.dependencies import CurrentUser
from tepore.database import DatabaseSession
from tepore.environments import service
from tepore.environments.schemas import Environment, EnvironmentCreate, EnvironmentUpdate
from tepore.installations.queries import get_owned_installation

router = APIRouter(prefix="/environments", tags=["environments"])


@router.get("")
def list_environments(
    installation_id: Annotated[UUID, Query(alias="installationId")], user: CurrentUser, session: DatabaseSession
) -> list[Environment]:
    """List an installation's environments in order of creation."""
    installation = get_owned_installation(session, user.id, installation_id)
    return [Environment.model_validate(environment) for environment in service.list_environments(session, installation)]


@router.post("", status_code=201)
def create_environment(request: EnvironmentCreate, owner_id: LockedOwnerId, session: DatabaseSession) -> Environment:
    return Environment.model_validate(service.create_environment(session, owner_id, request))


@router.patch("/{environment_id}")
def update_environment(
    environment_id: UUID, changes: EnvironmentUpdate, owner_id: LockedOwnerId, session: DatabaseSession
) -> Environment:
    """Change the given fields. `entries` replaces all entries."""
    environment = service.get_owned_environment(session, owner_id, environment_id)
    service.update_environment(session, owner_id, environment, changes)
    return Environment.model_validate(environment)


@router.delete("/{environment_id}", status_code=204)
def delete_environment(environment_id: UUID, owner_id: LockedOwnerId, session: DatabaseSession) -> None:
    environment = service.get_owned_environment(session, owner_id, environment_id)
    service.delete_environment(session, owner_id, environment)


@router.post("/{environment_id}/apply", status_code=204)
def apply_environment(environment_id: UUID, owner_id: LockedOwnerId, session: DatabaseSession) -> None:
    """Apply every entry in one transaction. A sub-zone's own entry takes precedence over its parent's."""
    environment = service.get_owned_environment(session, owner_id, environment_id)
    service.apply_environment(session, environment)
