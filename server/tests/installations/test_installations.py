import pytest

VALID_BODY = {"name": "Home", "type": "home", "timeZone": "Europe/Rome"}


def test_new_installation_is_in_comfort_at_20_degrees(account, installation):
    assert account.client.get("/installations").json() == [
        {
            "id": installation["id"],
            "ownerId": account.id,
            "name": "Home",
            "type": "home",
            "timeZone": "Europe/Rome",
            "globalMode": "comfort",
            "setpointC": 20,
            "holiday": None,
            "pricePerKWh": None,
            "currency": None,
        }
    ]


def test_input_is_normalized(create_installation):
    installation = create_installation(name="  Caffe\u0300   Roma ", timeZone=" europe/rome", currency="eur")

    assert [installation[field] for field in ("name", "timeZone", "currency")] == ["Caffè Roma", "Europe/Rome", "EUR"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"name": "x" * 41}, "validation_failed"),
        ({"name": "   "}, "validation_failed"),
        ({"type": "castle"}, "validation_failed"),
        ({"pricePerKWh": -0.1}, "validation_failed"),
        ({"globalMode": "off"}, "validation_failed"),
        ({"name": "Renamed", "timeZone": "Europe/Atlantis"}, "unknown_time_zone"),
    ],
)
def test_invalid_input_is_refused_and_changes_nothing(account, installation, fields, expected_code):
    create_response = account.client.post("/installations", json=VALID_BODY | fields)
    update_response = account.client.patch(f"/installations/{installation['id']}", json=fields)

    assert [create_response.json()["code"], update_response.json()["code"]] == [expected_code] * 2
    assert account.client.get("/installations").json() == [installation]


def test_update_changes_only_named_fields(account, create_installation, get_installation):
    installation = create_installation(pricePerKWh=0.25, currency="EUR")
    changes = {"name": "x" * 40, "timeZone": "Asia/Calcutta", "pricePerKWh": None}

    account.client.patch(f"/installations/{installation['id']}", json=changes)

    assert get_installation(installation["id"]) == installation | changes


def test_installation_beyond_limit_is_refused(account, installation, monkeypatch):
    monkeypatch.setattr("tepore.installations.service.MAX_INSTALLATIONS_PER_ACCOUNT", 1)

    assert account.client.post("/installations", json=VALID_BODY).json()["code"] == "installation_limit_reached"


def test_deletion_removes_nested_zones_and_unassigns_devices(account, installation, zone, create_zone, register_device):
    register_device(create_zone("Alcove", zone))

    assert account.client.delete(f"/installations/{installation['id']}").status_code == 204

    [device] = account.client.get("/devices").json()
    assert (device["installationId"], device["zoneId"]) == (None, None)
    assert account.client.get("/zones").json() == []
