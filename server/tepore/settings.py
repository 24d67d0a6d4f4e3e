"""Configuration, read from environment variables. docs/deployment.md describes each one."""

import re
from pathlib import Path

import limits
from pydantic import Field, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

# RFC 7518, section 3.2: an HS256 key has at least 256 bits.
MIN_JWT_SECRET_LENGTH = 32


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    jwt_secret: str = Field(min_length=MIN_JWT_SECRET_LENGTH)
    redis_url: str | None = None

    public_url: str = Field("http://localhost:8000", pattern=r"^https?://[^/]")
    cors_origin_regex: str | None = None
    login_redirect_uri_regex: re.Pattern[str] = re.compile("tepore://sign-in")
    invoice_directory: Path = Path("data/invoices")
    statistics_scan_limit: int = 1_000_000

    bcrypt_rounds: int = 12
    auth_rate_limit: str = "120/minute"

    smtp_host: str = "localhost"
    smtp_port: int = 25
    smtp_username: str | None = None
    smtp_password: str | None = None
    mail_sender: str = "Tepore <no-reply@localhost>"

    @field_validator("auth_rate_limit")
    @classmethod
    def validate_rate_limit(cls, rate_limit: str) -> str:
        limits.parse(rate_limit)
        return rate_limit


settings = Settings()
