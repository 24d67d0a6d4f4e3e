"""The pages that open in a browser. Each form posts to its own URL, which keeps the query."""

from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Form, Query, Request, Response
from fastapi.datastructures import URL
from fastapi.responses import HTMLResponse, RedirectResponse
from pydantic import ValidationError

from tepore.auth import password_changes
from tepore.auth.authorization_codes import AuthorizationRequest, create_authorization_code
from tepore.auth.errors import InvalidCredentialsError
from tepore.auth.rate_limits import limit_client_requests
from tepore.auth.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, ForgotPasswordRequest, LoginRequest
from tepore.auth.service import authenticate_credentials
from tepore.client_address import get_client_address
from tepore.database import DatabaseSession
from tepore.errors import RateLimitedError
from tepore.pages.rendering import render_page

router = APIRouter(prefix="/auth", default_response_class=HTMLResponse, include_in_schema=False)

AuthorizationQuery = Annotated[AuthorizationRequest, Query()]
FormText = Annotated[str, Form()]


@router.get("/authorize")
def show_login_form(request: Request, authorization: AuthorizationQuery) -> Response:
    """Declaring `authorization` refuses a bad link before anyone types a password into it."""
    return render_page(request, "login")


@router.post("/authorize")
def submit_login_form(
    request: Request,
    authorization: AuthorizationQuery,
    session: DatabaseSession,
    email: FormText = "",
    password: FormText = "",
) -> Response:
    try:
        limit_client_requests(request)
        credentials = LoginRequest(email=email, password=password)
        user = authenticate_credentials(session, credentials, get_client_address(request))
    except (ValidationError, InvalidCredentialsError):
        return render_page(request, "login", 422, email=email, error="invalid_credentials")
    except RateLimitedError:
        return render_page(request, "login", 429, email=email, error="rate_limited")
    code = create_authorization_code(session, user.id, authorization)
    redirect_url = URL(authorization.redirect_uri).include_query_params(code=code, state=authorization.state)
    return RedirectResponse(redirect_url, 303)


@router.get("/recover")
def show_forgot_password_form(request: Request) -> Response:
    return render_page(request, "forgot_password")


@router.post("/recover")
def submit_forgot_password_form(
    request: Request, background_tasks: BackgroundTasks, session: DatabaseSession, email: FormText = ""
) -> Response:
    try:
        limit_client_requests(request)
        password_changes.request_password_reset(session, ForgotPasswordRequest(email=email).email, background_tasks)
    except ValidationError:
        return render_page(request, "forgot_password", 422, email=email, error="invalid_email")
    except RateLimitedError:
        return render_page(request, "forgot_password", 429, email=email, error="rate_limited")
    return render_page(request, "notice", notice="link_sent")


@router.get("/reset-password")
def show_reset_password_form(request: Request, token: str, session: DatabaseSession) -> Response:
    user = password_changes.get_user_by_reset_token(session, token)
    return render_page(request, "reset_password", email=user.email)


@router.post("/reset-password")
def submit_reset_password_form(
    request: Request, token: str, session: DatabaseSession, password: FormText = ""
) -> Response:
    user = password_changes.get_user_by_reset_token(session, token)
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        return render_page(request, "reset_password", 422, email=user.email, error="invalid_password_length")
    password_changes.set_password(session, user, password)
    return render_page(request, "notice", notice="password_changed")
