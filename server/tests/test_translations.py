import re

import pytest

from tepore.accounts.models import Locale
from tepore.mail.models import MailKind
from tepore.translations import load_translations


def get_structure(translations):
    """Return the tree of keys, with each text replaced by its placeholders."""
    if isinstance(translations, str):
        return set(re.findall(r"{\w+}", translations))
    return {key: get_structure(value) for key, value in translations.items()}


@pytest.mark.parametrize("locale", sorted(set(Locale) - {Locale.ENGLISH}))
def test_locale_has_same_keys_and_placeholders_as_english(locale):
    assert get_structure(load_translations(locale)) == get_structure(load_translations(Locale.ENGLISH))


def test_every_mail_kind_has_text():
    assert set(load_translations(Locale.ENGLISH)["mail"]) == set(MailKind)
