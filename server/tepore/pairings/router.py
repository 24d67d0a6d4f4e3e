from uuid import UUID

from fastapi import APIRouter

from tepore.accounts.locking import LockedOwnerId
from tepore.auth.dependencies import CurrentUser
from tepore.database import DatabaseSession
from tepore.pairings import service
from tepore.pairings.schemas import DeviceCredentials, DeviceRegistration, PairingClaim, PairingCreate, PairingStatus

router = APIRouter(tags=["pairings"])


@router.post("/pairings", status_code=201)
def create_pairing(request: PairingCreate, owner_id: LockedOwnerId, session: DatabaseSession) -> PairingClaim:
    """Issue a claim token, with which one heater can register during the next 15 minutes."""
    return service.create_pairing(session, owner_id, request)


@router.get("/pairings/{pairing_id}")
def get_pairing(pairing_id: UUID, user: CurrentUser, session: DatabaseSession) -> PairingStatus:
    return PairingStatus(device_id=service.get_owned_pairing(session, user.id, pairing_id).device_id)


@router.post("/devices/register", status_code=201)
def register_device(registration: DeviceRegistration, session: DatabaseSession) -> DeviceCredentials:
    """Exchange a claim token for a device token. The heater calls this, without a Bearer header."""
    return service.register_device(session, registration)
