from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from tepore.accounts.models import Locale, TemperatureUnit
from tepore.names import normalize_text
from tepore.schemas import ApiModel

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


def _normalize_email(email: str) -> str:
    """Return the canonical, lower-case form of `email`; raise ValueError if it is not an address."""
    # test_environment skips the DNS lookup and admits the reserved .test domain.
    return validate_email(normalize_text(email).lower(), test_environment=True).normalized


Email = Annotated[str, Field(json_schema_extra={"format": "email"}), AfterValidator(_normalize_email)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]
CurrentPassword = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH)]


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword
    locale: Locale = Locale.ENGLISH
    unit: TemperatureUnit = TemperatureUnit.CELSIUS


class LoginRequest(ApiModel):
    email: Email
    password: CurrentPassword


class RefreshTokenRequest(ApiModel):
    refresh_token: str


class ForgotPasswordRequest(ApiModel):
    email: Email


class ChangePasswordRequest(ApiModel):
    current_password: CurrentPassword
    new_password: NewPassword


class CodeExchangeRequest(ApiModel):
    code: str
    code_verifier: str
    redirect_uri: str


class Tokens(ApiModel):
    access_token: str
    refresh_token: str
