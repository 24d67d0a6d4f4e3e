import pytest


def test_environments_are_listed_in_order_of_creation(zone, create_environment, list_environments):
    night = create_environment((zone, "eco", 20), name="Night", icon="moon")
    away = create_environment((zone, "antifrost", 20), name="Away")

    assert list_environments() == [night, away]


def test_rename_trims_the_name_and_keeps_other_fields(account, zone, create_environment, list_environments):
    environment = create_environment((zone, "eco", 20.5), icon="moon")

    account.client.patch(f"/environments/{environment['id']}", json={"name": "  Late night "})

    assert list_environments() == [environment | {"name": "Late night"}]


def test_update_may_repeat_the_installation_id(account, installation, create_environment):
    path = f"/environments/{create_environment()['id']}"

    response = account.client.patch(path, json={"installationId": installation["id"], "name": "Away", "entries": []})

    assert response.json()["name"] == "Away"


def test_update_replaces_all_entries(account, create_zone, create_environment, list_environments):
    hall, kitchen, study = create_zone("Hall"), create_zone("Kitchen"), create_zone("Study")
    environment = create_environment((hall, "eco", 20), (kitchen, "eco", 20))
    entries = [
        {"zoneId": kitchen["id"], "mode": "comfort", "setpointC": 21},
        {"zoneId": study["id"], "mode": "off", "setpointC": 22},
    ]

    account.client.patch(f"/environments/{environment['id']}", json={"entries": entries})

    assert sorted(list_environments()[0]["entries"], key=lambda entry: entry["setpointC"]) == entries


def test_deleted_environment_leaves_the_list(account, zone, create_environment, list_environments):
    environment = create_environment((zone, "eco", 20))

    account.client.delete(f"/environments/{environment['id']}")

    assert list_environments() == []


def test_zone_deletion_removes_its_entries(account, zone, create_zone, create_environment, list_environments):
    kitchen = create_zone("Kitchen")
    create_environment((zone, "eco", 20), (kitchen, "off", 18))

    account.client.delete(f"/zones/{zone['id']}")

    assert list_environments()[0]["entries"] == [{"zoneId": kitchen["id"], "mode": "off", "setpointC": 18}]


@pytest.fixture
def foreign_entry(create_installation, create_zone):
    foreign_zone = create_zone("Sauna", installation=create_installation(name="Chalet"))
    return {"zoneId": foreign_zone["id"], "mode": "eco", "setpointC": 20}


def test_creation_with_zone_of_another_installation_is_refused(account, installation, foreign_entry, list_environments):
    body = {"installationId": installation["id"], "name": "Night", "entries": [foreign_entry]}

    response = account.client.post("/environments", json=body)

    assert (response.status_code, response.json()["code"]) == (404, "environment_zone_unknown")
    assert list_environments() == []


def test_update_with_zone_of_another_installation_changes_nothing(
    account, zone, foreign_entry, create_environment, list_environments
):
    environment = create_environment((zone, "eco", 20))

    response = account.client.patch(
        f"/environments/{environment['id']}", json={"name": "Away", "entries": [foreign_entry]}
    )

    assert response.json()["code"] == "environment_zone_unknown"
    assert list_environments() == [environment]


@pytest.mark.parametrize(
    "settings",
    [[("eco", 30.5)], [("eco", 20.2)], [("boost", 20)], [("eco", 20), ("off", 20)]],
    ids=["setpoint_above_range", "setpoint_between_steps", "unknown_mode", "repeated_zone"],
)
def test_invalid_entries_are_refused(account, installation, zone, settings):
    entries = [{"zoneId": zone["id"], "mode": mode, "setpointC": setpoint_c} for mode, setpoint_c in settings]
    body = {"installationId": installation["id"], "name": "Night", "entries": entries}

    response = account.client.post("/environments", json=body)

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


def test_environment_beyond_the_limit_is_refused(account, installation, create_environment):
    for _ in range(100):
        create_environment()

    response = account.client.post(
        "/environments", json={"installationId": installation["id"], "name": "Away", "entries": []}
    )

    assert (response.json()["code"], response.json()["params"]) == ("environment_limit_reached", {"limit": 100})
