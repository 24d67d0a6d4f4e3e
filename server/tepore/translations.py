"""The text of the web pages and mails, from locales/."""

import tomllib
from functools import cache
from pathlib import Path
from typing import Any

from tepore.accounts.models import Locale

LOCALES_DIRECTORY = Path(__file__).parent / "locales"


@cache
def load_translations(locale: Locale) -> dict[str, Any]:
    return tomllib.loads((LOCALES_DIRECTORY / f"{locale}.toml").read_text(encoding="utf-8"))
