from zoneinfo import available_timezones

from tepore.installations.errors import UnknownTimeZoneError

_AREAS = {"Africa", "America", "Antarctica", "Arctic", "Asia", "Atlantic", "Australia", "Europe", "Indian", "Pacific"}
# These two files of a system's time zone database are not names that phones or heaters can resolve.
_TIME_ZONES = available_timezones() - {"Factory", "localtime"}
_TIME_ZONES_BY_LOWERCASE_NAME = {name.lower(): name for name in _TIME_ZONES}


def list_time_zones() -> list[str]:
    """Return the names to choose from. Aliases such as "US/Eastern" are accepted but not listed."""
    return sorted(name for name in _TIME_ZONES if name == "UTC" or name.partition("/")[0] in _AREAS)


def resolve_time_zone(name: str) -> str:
    """Return the IANA spelling of `name`, ignoring case and surrounding spaces."""
    time_zone = _TIME_ZONES_BY_LOWERCASE_NAME.get(name.strip().lower())
    if time_zone is None:
        raise UnknownTimeZoneError
    return time_zone
