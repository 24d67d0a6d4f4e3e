from fastapi import APIRouter

from tepore.alerts.delivery import publish_notification
from tepore.alerts.schemas import NotificationCreate
from tepore.auth.dependencies import CurrentUser
from tepore.database import DatabaseSession
from tepore.errors import NotFoundError

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.post("", status_code=204)
def send_notification(request: NotificationCreate, user: CurrentUser, session: DatabaseSession) -> None:
    """Emit a `notification` event to the phones of the caller's own account."""
    if request.user_id != user.id:
        raise NotFoundError
    publish_notification(session, user, request.message)
