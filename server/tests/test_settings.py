import pytest
from pydantic import ValidationError

from tepore.settings import Settings


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("JWT_SECRET", ""),
        ("JWT_SECRET", "x" * 31),
        ("PUBLIC_URL", "tepore.example.com"),
        ("LOGIN_REDIRECT_URI_REGEX", "(tepore://sign-in"),
        ("AUTH_RATE_LIMIT", "120"),
    ],
)
def test_invalid_setting_is_refused_by_name(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


def test_refusal_does_not_print_the_secret(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "short-secret")

    with pytest.raises(ValidationError, match="at least 32 characters") as refusal:
        Settings()

    assert "short-secret" not in str(refusal.value)
