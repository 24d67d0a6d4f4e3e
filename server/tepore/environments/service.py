from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session, selectinload

from tepore.commands.propagation import apply_zone_settings
from tepore.environments import schemas
from tepore.environments.errors import EnvironmentLimitReachedError, EnvironmentZoneUnknownError
from tepore.environments.models import Environment, EnvironmentEntry
from tepore.errors import NotFoundError
from tepore.installations.models import Installation
from tepore.installations.queries import get_owned_installation
from tepore.realtime.events import Resource, publish_resource_changed
from tepore.schemas import OMITTED
from tepore.zones.queries import list_zones

MAX_ENVIRONMENTS_PER_INSTALLATION = 100


def get_owned_environment(session: Session, owner_id: UUID, environment_id: UUID) -> Environment:
    environment = session.scalar(
        select(Environment)
        .join(Installation)
        .where(Environment.id == environment_id, Installation.owner_id == owner_id)
    )
    if environment is None:
        raise NotFoundError
    return environment


def list_environments(session: Session, installation: Installation) -> list[Environment]:
    query = select(Environment).filter_by(installation_id=installation.id).order_by(Environment.created_at)
    return list(session.scalars(query.options(selectinload(Environment.entries))))


def create_environment(session: Session, owner_id: UUID, request: schemas.EnvironmentCreate) -> Environment:
    installation = get_owned_installation(session, owner_id, request.installation_id)
    count_query = select(func.count()).where(Environment.installation_id == installation.id)
    if session.scalars(count_query).one() >= MAX_ENVIRONMENTS_PER_INSTALLATION:
        raise EnvironmentLimitReachedError(limit=MAX_ENVIRONMENTS_PER_INSTALLATION)

    environment = Environment(
        installation_id=installation.id,
        name=request.name,
        icon=request.icon,
        entries=_build_entries(session, installation.id, request.entries),
    )
    session.add(environment)
    session.flush()
    publish_resource_changed(session, owner_id, Resource.ENVIRONMENTS, installation.id)
    return environment


def update_environment(
    session: Session, owner_id: UUID, environment: Environment, changes: schemas.EnvironmentUpdate
) -> None:
    if changes.installation_id not in (OMITTED, environment.installation_id):
        raise NotFoundError
    if "name" in changes.model_fields_set:
        environment.name = changes.name
    if "icon" in changes.model_fields_set:
        environment.icon = changes.icon
    if "entries" in changes.model_fields_set:
        # Left to the relationship, each replaced entry would cost its own UPDATE.
        session.execute(delete(EnvironmentEntry).filter_by(environment_id=environment.id))
        environment.entries = _build_entries(session, environment.installation_id, changes.entries)
    publish_resource_changed(session, owner_id, Resource.ENVIRONMENTS, environment.installation_id)


def delete_environment(session: Session, owner_id: UUID, environment: Environment) -> None:
    session.delete(environment)
    publish_resource_changed(session, owner_id, Resource.ENVIRONMENTS, environment.installation_id)


def apply_environment(session: Session, environment: Environment) -> None:
    values_by_zone_id = {
        entry.zone_id: {"mode": entry.mode.value, "setpointC": entry.setpoint_c} for entry in environment.entries
    }
    apply_zone_settings(session, session.get_one(Installation, environment.installation_id), values_by_zone_id)


def _build_entries(
    session: Session, installation_id: UUID, entries: list[schemas.EnvironmentEntry]
) -> list[EnvironmentEntry]:
    zone_ids = {zone.id for zone in list_zones(session, installation_id)}
    if any(entry.zone_id not in zone_ids for entry in entries):
        raise EnvironmentZoneUnknownError
    return [EnvironmentEntry(zone_id=entry.zone_id, mode=entry.mode, setpoint_c=entry.setpoint_c) for entry in entries]
