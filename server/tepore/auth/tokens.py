"""Signed tokens (JWT) and random secrets."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID

import jwt

from tepore.errors import UnauthorizedError
from tepore.settings import settings

JWT_ALGORITHM = "HS256"

_signing_key = jwt.Key.load(settings.jwt_secret, JWT_ALGORITHM)


class TokenType(StrEnum):
    ACCESS = "access"
    REFRESH = "refresh"


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    login_session_id: UUID
    expires_at: datetime


def encode_token(token_type: TokenType, claims: TokenClaims) -> str:
    payload = {
        "aud": token_type,
        "sub": str(claims.user_id),
        "sid": str(claims.login_session_id),
        "exp": claims.expires_at,
        "jti": secrets.token_urlsafe(16),
    }
    return jwt.encode(payload, _signing_key, JWT_ALGORITHM)


def decode_token(token_type: TokenType, token: str) -> TokenClaims:
    """Return the claims of `token`; raise UnauthorizedError if it is forged, expired or of another type."""
    try:
        payload = jwt.decode(token, _signing_key, [JWT_ALGORITHM], audience=token_type)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]), datetime.fromtimestamp(payload["exp"], UTC))


def generate_secret() -> str:
    return secrets.token_urlsafe(32)


def hash_secret(secret: str) -> str:
    """Return the 64-character digest under which a high-entropy `secret` is stored."""
    return hashlib.sha256(secret.encode()).hexdigest()
