from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from tepore.errors import NotFoundError
from tepore.installations.models import Installation
from tepore.names import get_natural_sort_key
from tepore.zones.models import Zone


def get_owned_zone(session: Session, owner_id: UUID, zone_id: UUID) -> Zone:
    zone = session.scalar(_select_owned_zones(owner_id).where(Zone.id == zone_id))
    if zone is None:
        raise NotFoundError
    return zone


def list_owned_zones(session: Session, owner_id: UUID, installation_id: UUID | None) -> list[Zone]:
    """Return the zones of `installation_id`, or of the whole account, in natural order."""
    query = _select_owned_zones(owner_id)
    if installation_id:
        query = query.where(Zone.installation_id == installation_id)
    return sorted(session.scalars(query), key=lambda zone: get_natural_sort_key(zone.name))


def list_zones(session: Session, installation_id: UUID) -> list[Zone]:
    return list(session.scalars(select(Zone).where(Zone.installation_id == installation_id)))


def _select_owned_zones(owner_id: UUID) -> Select[Zone]:
    return select(Zone).join(Installation).where(Installation.owner_id == owner_id)
