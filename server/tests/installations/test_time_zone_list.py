import pytest


def fetch_time_zones(client, **params):
    return {time_zone["name"]: time_zone for time_zone in client.get("/time-zones", params=params).json()}


def test_list_holds_current_names_without_aliases(account):
    names = fetch_time_zones(account.client).keys()

    assert {"Europe/Rome", "Europe/Kyiv", "America/New_York", "UTC"} <= names
    assert names.isdisjoint({"Europe/Kiev", "US/Eastern", "Etc/GMT+1"})


@pytest.mark.parametrize(
    ("locale", "name", "expected_city", "expected_country"),
    [
        ("it", "Europe/Rome", "Roma", "Italia"),
        ("de", "Europe/Vienna", "Wien", "Österreich"),
        ("fr", "Europe/London", "Londres", "Royaume-Uni"),
        ("es", "America/New_York", "Nueva York", "Estados Unidos"),
    ],
)
def test_city_and_country_are_translated(account, locale, name, expected_city, expected_country):
    time_zone = fetch_time_zones(account.client, locale=locale)[name]

    assert (time_zone["city"], time_zone["country"]) == (expected_city, expected_country)


def test_search_terms_cover_every_language(account):
    rome = fetch_time_zones(account.client)["Europe/Rome"]

    assert rome["searchTerms"] == ["Italia", "Italie", "Italien", "Italy", "Rom", "Roma", "Rome"]
