from fastapi import APIRouter

from tepore.auth import service
from tepore.auth.schemas import LoginRequest, RefreshTokenRequest, SignUpRequest, Tokens
from tepore.database import DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201)
def sign_up(request: SignUpRequest, session: DatabaseSession) -> Tokens:
    user = service.create_user(session, request)
    return service.start_login_session(session, user.id)


@router.post("/login")
def log_in(credentials: LoginRequest, session: DatabaseSession) -> Tokens:
    user = service.authenticate_credentials(session, credentials)
    return service.start_login_session(session, user.id)


@router.post("/refresh")
def refresh_tokens(request: RefreshTokenRequest, session: DatabaseSession) -> Tokens:
    """Exchange a refresh token for new tokens. The old one can be retried for 60 seconds."""
    return service.rotate_refresh_token(session, request.refresh_token)


@router.post("/logout", status_code=204)
def log_out(request: RefreshTokenRequest, session: DatabaseSession) -> None:
    """Revoke the tokens of this sign-in and close its sockets."""
    service.end_login_session(session, request.refresh_token)
