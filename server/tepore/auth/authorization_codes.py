"""The hosted login's authorization code flow, with PKCE (RFC 7636)."""

import base64
import hashlib
from datetime import timedelta
from typing import Literal
from uuid import UUID

from pydantic import BaseModel, Field, field_validator
from sqlalchemy.orm import Session

from tepore.auth.errors import InvalidAuthorizationCodeError
from tepore.auth.models import MAX_REDIRECT_URI_LENGTH, AuthorizationCode
from tepore.auth.schemas import CodeExchangeRequest
from tepore.auth.tokens import generate_secret, hash_secret
from tepore.clock import get_utc_now
from tepore.settings import settings

AUTHORIZATION_CODE_LIFETIME = timedelta(seconds=60)


class AuthorizationRequest(BaseModel):
    """The query of the hosted login page, under its OAuth names. Other parameters are ignored."""

    redirect_uri: str = Field(max_length=MAX_REDIRECT_URI_LENGTH)
    state: str = Field(min_length=1, max_length=512)
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")
    code_challenge_method: Literal["S256"]

    @field_validator("redirect_uri")
    @classmethod
    def validate_redirect_uri(cls, redirect_uri: str) -> str:
        if not settings.login_redirect_uri_regex.fullmatch(redirect_uri):
            raise ValueError("redirect_uri does not match LOGIN_REDIRECT_URI_REGEX")
        return redirect_uri


def create_authorization_code(session: Session, user_id: UUID, request: AuthorizationRequest) -> str:
    code = generate_secret()
    session.add(
        AuthorizationCode(
            code_hash=hash_secret(code),
            user_id=user_id,
            code_challenge=request.code_challenge,
            redirect_uri=request.redirect_uri,
            expires_at=get_utc_now() + AUTHORIZATION_CODE_LIFETIME,
        )
    )
    return code


def redeem_authorization_code(session: Session, request: CodeExchangeRequest) -> UUID:
    """Delete the code and return the id of the user who signed in."""
    stored_code = session.get(AuthorizationCode, hash_secret(request.code), with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_utc_now()
        or stored_code.redirect_uri != request.redirect_uri
        or stored_code.code_challenge != _compute_code_challenge(request.code_verifier)
    ):
        raise InvalidAuthorizationCodeError
    session.delete(stored_code)
    return stored_code.user_id


def _compute_code_challenge(code_verifier: str) -> str:
    digest = hashlib.sha256(code_verifier.encode()).digest()
    return base64.urlsafe_b64encode(digest).decode().rstrip("=")
