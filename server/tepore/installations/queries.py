from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tepore.errors import NotFoundError
from tepore.installations.models import Installation
from tepore.names import get_natural_sort_key


def get_owned_installation(session: Session, owner_id: UUID, installation_id: UUID) -> Installation:
    installation = session.scalar(select(Installation).filter_by(id=installation_id, owner_id=owner_id))
    if installation is None:
        raise NotFoundError
    return installation


def list_owned_installations(session: Session, owner_id: UUID) -> list[Installation]:
    installations = session.scalars(select(Installation).filter_by(owner_id=owner_id).order_by(Installation.created_at))
    return sorted(installations, key=lambda installation: get_natural_sort_key(installation.name))
