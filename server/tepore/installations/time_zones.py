import csv
from functools import cache
from importlib.resources import files
from zoneinfo import available_timezones

import babel
from babel.dates import get_timezone_location

from tepore.accounts.models import Locale
from tepore.installations.errors import UnknownTimeZoneError
from tepore.installations.schemas import TimeZone

# These two files of a system's time zone database are not names that phones or heaters can resolve.
_TIME_ZONES = available_timezones() - {"Factory", "localtime"}
_TIME_ZONES_BY_LOWERCASE_NAME = {name.lower(): name for name in _TIME_ZONES}


@cache
def read_country_codes() -> dict[str, str]:
    """Map each current IANA name to its ISO 3166 country code."""
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text(encoding="utf-8").splitlines()
    rows = csv.reader((line for line in lines if not line.startswith("#")), delimiter="\t")
    return {name: country_code for country_code, _coordinates, name, *_comments in rows}


@cache
def list_time_zones(locale: Locale) -> list[TimeZone]:
    """Return the time zones to choose from. Aliases such as "US/Eastern" are accepted but not listed."""
    utc = TimeZone(name="UTC", city="UTC", country="", search_terms=["GMT"])
    return [*(_describe_time_zone(name, locale) for name in read_country_codes()), utc]


def resolve_time_zone(name: str) -> str:
    """Return the IANA spelling of `name`, ignoring case and surrounding spaces."""
    time_zone = _TIME_ZONES_BY_LOWERCASE_NAME.get(name.strip().lower())
    if time_zone is None:
        raise UnknownTimeZoneError
    return time_zone


def _describe_time_zone(name: str, locale: Locale) -> TimeZone:
    city, country = _translate_city_and_country(name, locale)
    search_terms = {term for any_locale in Locale for term in _translate_city_and_country(name, any_locale)}
    return TimeZone(name=name, city=city, country=country, search_terms=sorted(search_terms))


def _translate_city_and_country(name: str, locale: Locale) -> tuple[str, str]:
    cldr_locale = babel.Locale(locale.value)
    city = get_timezone_location(name, locale=cldr_locale, return_city=True)
    return city, cldr_locale.territories[read_country_codes()[name]]
