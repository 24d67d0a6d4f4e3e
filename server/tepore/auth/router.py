from fastapi import APIRouter, BackgroundTasks, Depends

from tepore.auth import password_changes, service
from tepore.auth.authorization_codes import redeem_authorization_code
from tepore.auth.dependencies import CurrentAuthentication
from tepore.auth.rate_limits import limit_client_requests
from tepore.auth.schemas import (
    ChangePasswordRequest,
    CodeExchangeRequest,
    ForgotPasswordRequest,
    LoginRequest,
    RefreshTokenRequest,
    SignUpRequest,
    Tokens,
)
from tepore.client_address import ClientAddress
from tepore.database import DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201, dependencies=[Depends(limit_client_requests)])
def sign_up(request: SignUpRequest, session: DatabaseSession) -> Tokens:
    user = service.create_user(session, request)
    return service.start_login_session(session, user.id)


@router.post("/login", dependencies=[Depends(limit_client_requests)])
def log_in(credentials: LoginRequest, client_address: ClientAddress, session: DatabaseSession) -> Tokens:
    user = service.authenticate_credentials(session, credentials, client_address)
    return service.start_login_session(session, user.id)


@router.post("/token")
def exchange_authorization_code(request: CodeExchangeRequest, session: DatabaseSession) -> Tokens:
    """Finish a hosted login, which starts in the browser at `GET /auth/authorize`."""
    user_id = redeem_authorization_code(session, request)
    return service.start_login_session(session, user_id)


@router.post("/refresh")
def refresh_tokens(request: RefreshTokenRequest, session: DatabaseSession) -> Tokens:
    """Exchange a refresh token for new tokens. The old one can be retried for 60 seconds."""
    return service.rotate_refresh_token(session, request.refresh_token)


@router.post("/logout", status_code=204)
def log_out(request: RefreshTokenRequest, session: DatabaseSession) -> None:
    """Revoke the tokens of this sign-in and close its sockets."""
    service.end_login_session(session, request.refresh_token)


@router.post("/forgot-password", status_code=204, dependencies=[Depends(limit_client_requests)])
def request_password_reset(
    request: ForgotPasswordRequest, background_tasks: BackgroundTasks, session: DatabaseSession
) -> None:
    """Mail a reset link. The response is the same whether or not the address has an account."""
    password_changes.request_password_reset(session, request.email, background_tasks)


@router.post("/change-password", status_code=204)
def change_password(
    request: ChangePasswordRequest,
    authentication: CurrentAuthentication,
    client_address: ClientAddress,
    session: DatabaseSession,
) -> None:
    """Set a new password and end the account's other sign-ins."""
    password_changes.confirm_password(session, authentication.user, request.current_password, client_address)
    password_changes.set_password(session, authentication.user, request.new_password, authentication.login_session_id)
