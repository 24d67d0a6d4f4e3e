"""Configuration, read from environment variables. docs/deployment.md describes each one."""

from pathlib import Path

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    jwt_secret: str = Field(min_length=1)
    redis_url: str | None = None

    public_url: str = "http://localhost:8000"
    cors_origin_regex: str | None = None
    login_redirect_uri_regex: str = "tepore://sign-in"
    invoice_directory: Path = Path("data/invoices")
    statistics_scan_limit: int = 1_000_000

    bcrypt_rounds: int = 12
    auth_rate_limit: str = "120/minute"

    smtp_host: str = "localhost"
    smtp_port: int = 25
    smtp_username: str | None = None
    smtp_password: str | None = None
    mail_sender: str = "Tepore <no-reply@localhost>"


settings = Settings()
