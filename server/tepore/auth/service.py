"""Sign-up, credentials and login sessions."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from tepore.accounts.models import User
from tepore.auth.errors import EmailTakenError, InvalidCredentialsError
from tepore.auth.models import LoginSession, RefreshToken
from tepore.auth.passwords import hash_password, verify_password
from tepore.auth.rate_limits import limit_password_attempts
from tepore.auth.schemas import LoginRequest, SignUpRequest, Tokens
from tepore.auth.tokens import TokenClaims, TokenType, decode_token, encode_token, hash_secret
from tepore.clock import get_utc_now
from tepore.errors import UnauthorizedError
from tepore.realtime.events import close_revoked_app_sockets

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=270)  # Heating apps stay closed all summer.
REFRESH_RETRY_GRACE_PERIOD = timedelta(seconds=60)


@dataclass(frozen=True)
class Authentication:
    user: User
    login_session_id: UUID
    expires_at: datetime


def create_user(session: Session, request: SignUpRequest) -> User:
    password_hash = hash_password(request.password)
    user = User(email=request.email, password_hash=password_hash, locale=request.locale, unit=request.unit)
    session.add(user)
    try:
        session.flush()
    except IntegrityError as error:
        raise EmailTakenError from error
    return user


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def authenticate_credentials(session: Session, credentials: LoginRequest, client_address: str) -> User:
    with limit_password_attempts(credentials.email, client_address):
        user = find_user_by_email(session, credentials.email)
        is_password_correct = verify_password(credentials.password, user.password_hash if user else None)
        if user is None or not is_password_correct or not lock_unchanged_password(session, user):
            raise InvalidCredentialsError
    return user


def authenticate_access_token(session: Session, access_token: str) -> Authentication:
    """Raise UnauthorizedError unless `access_token` is valid and its login session still exists."""
    claims = decode_token(TokenType.ACCESS, access_token)
    user = session.scalar(select(User).join(LoginSession).where(LoginSession.id == claims.login_session_id))
    if user is None:
        raise UnauthorizedError
    return Authentication(user, claims.login_session_id, claims.expires_at)


def filter_active_login_session_ids(session: Session, login_session_ids: Collection[UUID]) -> set[UUID]:
    return set(session.scalars(select(LoginSession.id).where(LoginSession.id.in_(login_session_ids))))


def start_login_session(session: Session, user_id: UUID) -> Tokens:
    login_session = LoginSession(user_id=user_id, expires_at=get_utc_now() + REFRESH_TOKEN_LIFETIME)
    session.add(login_session)
    session.flush()
    return _issue_tokens(session, login_session)


def rotate_refresh_token(session: Session, refresh_token: str) -> Tokens:
    """Issue new tokens. `refresh_token` stays valid for a grace period, in case the response is lost."""
    claims = decode_token(TokenType.REFRESH, refresh_token)
    login_session = session.get(LoginSession, claims.login_session_id, with_for_update=True)
    stored_token = session.get(RefreshToken, hash_secret(refresh_token))
    now = get_utc_now()
    if login_session is None or stored_token is None or stored_token.expires_at <= now:
        raise UnauthorizedError
    stored_token.expires_at = min(stored_token.expires_at, now + REFRESH_RETRY_GRACE_PERIOD)
    login_session.expires_at = now + REFRESH_TOKEN_LIFETIME
    return _issue_tokens(session, login_session)


def end_login_session(session: Session, refresh_token: str) -> None:
    """Revoke the login session of `refresh_token`. An unknown token is ignored, so a retry succeeds."""
    if stored_token := session.get(RefreshToken, hash_secret(refresh_token)):
        session.execute(delete(LoginSession).where(LoginSession.id == stored_token.login_session_id))
        close_revoked_app_sockets(session)


def lock_unchanged_password(session: Session, user: User) -> bool:
    """Return whether `user.password_hash` is still current, and block a change until the transaction ends.

    A request that overlaps a password change would otherwise succeed with the revoked password.
    """
    query = select(User.password_hash).filter_by(id=user.id).with_for_update()
    return session.scalar(query) == user.password_hash


def _issue_tokens(session: Session, login_session: LoginSession) -> Tokens:
    access_claims = TokenClaims(login_session.user_id, login_session.id, get_utc_now() + ACCESS_TOKEN_LIFETIME)
    refresh_claims = TokenClaims(login_session.user_id, login_session.id, login_session.expires_at)
    refresh_token = encode_token(TokenType.REFRESH, refresh_claims)
    session.add(
        RefreshToken(
            token_hash=hash_secret(refresh_token),
            login_session_id=login_session.id,
            expires_at=login_session.expires_at,
        )
    )
    return Tokens(access_token=encode_token(TokenType.ACCESS, access_claims), refresh_token=refresh_token)
