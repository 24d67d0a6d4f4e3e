from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from tepore.accounts.models import UserForeignKey
from tepore.database import Base, UuidPrimaryKey

MAX_REDIRECT_URI_LENGTH = 255

HashPrimaryKey = Annotated[str, mapped_column(String(64), primary_key=True)]


class LoginSession(Base):
    """One sign-in on one phone. Deleting it revokes its access and refresh tokens."""

    __tablename__ = "login_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[HashPrimaryKey]
    login_session_id: Mapped[UUID] = mapped_column(ForeignKey("login_sessions.id", ondelete="CASCADE"))
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AuthorizationCode(Base):
    """The single-use result of a hosted login, which the app exchanges for tokens."""

    __tablename__ = "authorization_codes"

    code_hash: Mapped[HashPrimaryKey]
    user_id: Mapped[UserForeignKey]
    code_challenge: Mapped[str] = mapped_column(String(43))
    redirect_uri: Mapped[str] = mapped_column(String(MAX_REDIRECT_URI_LENGTH))
    expires_at: Mapped[datetime]


class PasswordResetToken(Base):
    __tablename__ = "password_reset_tokens"

    token_hash: Mapped[HashPrimaryKey]
    user_id: Mapped[UserForeignKey]
    expires_at: Mapped[datetime]
