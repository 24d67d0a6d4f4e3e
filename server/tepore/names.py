"""Names, and other single lines of text that users type or paste."""

import re
import unicodedata
from typing import Annotated

from pydantic import BeforeValidator, StringConstraints

MAX_NAME_LENGTH = 40

# Control characters, soft hyphens, zero-width spaces and direction marks, which come along with pasted text.
# The zero-width joiner and non-joiner stay, because emoji and some scripts need them.
_INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]"
)


def normalize_text(text: str) -> str:
    """Return `text` as one trimmed line, with composed accents, single spaces and no invisible characters."""
    return " ".join(unicodedata.normalize("NFC", _INVISIBLE_CHARACTERS.sub("", text)).split())


NormalizeText = BeforeValidator(lambda value: normalize_text(value) if isinstance(value, str) else value)

Name = Annotated[str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH), NormalizeText]


def fold_name(name: str) -> str:
    """Return the uniqueness key of `name`, which ignores case and keeps accents."""
    return unicodedata.normalize("NFC", name.casefold())


def get_natural_sort_key(name: str) -> str:
    """Return a key that ignores case and accents, and orders "Room 2" before "Room 10"."""
    decomposed_name = unicodedata.normalize("NFD", name.casefold())
    unaccented_name = "".join(character for character in decomposed_name if not unicodedata.combining(character))
    return re.sub(r"\d+", lambda digits: digits.group().zfill(MAX_NAME_LENGTH), unaccented_name)
