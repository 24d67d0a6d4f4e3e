"""The display name of an installation, zone, device or environment."""

import re
import unicodedata
from typing import Annotated

from pydantic import BeforeValidator, StringConstraints

MAX_NAME_LENGTH = 40


def _normalize_name(value: object) -> object:
    return " ".join(unicodedata.normalize("NFC", value).split()) if isinstance(value, str) else value


Name = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH, pattern=r"^[^\x00-\x1f\x7f]+$"),
    BeforeValidator(_normalize_name),
]


def fold_name(name: str) -> str:
    """Return the uniqueness key of `name`, which ignores case and keeps accents."""
    return unicodedata.normalize("NFC", name.casefold())


def get_natural_sort_key(name: str) -> str:
    """Return a key that ignores case and accents, and orders "Room 2" before "Room 10"."""
    decomposed_name = unicodedata.normalize("NFD", name.casefold())
    unaccented_name = "".join(character for character in decomposed_name if not unicodedata.combining(character))
    return re.sub(r"\d+", lambda digits: digits.group().zfill(MAX_NAME_LENGTH), unaccented_name)
