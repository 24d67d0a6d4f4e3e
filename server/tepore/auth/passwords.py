import unicodedata

from passlib.context import CryptContext

from tepore.settings import settings

# Plain bcrypt ignores everything after the 72nd byte.
_context = CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=settings.bcrypt_rounds)


def hash_password(password: str) -> str:
    return _context.hash(_normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A `password_hash` of None fails just as slowly, which hides whether the user exists."""
    return _context.verify(_normalize_password(password), password_hash)


def _normalize_password(password: str) -> str:
    # Keyboards differ in whether "è" is one code point or two.
    return unicodedata.normalize("NFC", password)
