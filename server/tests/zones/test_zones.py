import pytest


@pytest.fixture
def post_zones(account, installation):
    def post_batch(names, parent=None):
        body = {"installationId": installation["id"], "parentZoneId": parent and parent["id"], "names": names}
        return account.client.post("/zones/batch", json=body)

    return post_batch


@pytest.fixture
def move_zone(account):
    return lambda zone, parent: account.client.patch(f"/zones/{zone['id']}", json={"parentZoneId": parent["id"]})


@pytest.fixture
def create_nested_zones(create_zone):
    def create_levels(prefix, depth):
        zones = []
        for level in range(depth):
            zones.append(create_zone(f"{prefix} {level}", zones[-1] if zones else None))
        return zones

    return create_levels


def list_zone_names(account):
    return [zone["name"] for zone in account.client.get("/zones").json()]


def test_zones_are_listed_in_natural_order(account, post_zones):
    post_zones(["Room 10", "attic", "Room 2"])

    assert list_zone_names(account) == ["attic", "Room 2", "Room 10"]


def test_order_ignores_accents(account, post_zones):
    post_zones(["Extension", "Étage"])

    assert list_zone_names(account) == ["Étage", "Extension"]


def test_list_is_filtered_by_installation(account, installation, zone, create_installation, create_zone):
    create_zone("Living room", installation=create_installation())

    assert account.client.get("/zones", params={"installationId": installation["id"]}).json() == [zone]


def test_top_level_zone_takes_installation_settings(app_socket, installation, create_zone):
    app_socket.apply_settings({"mode": "auto", "setpointC": 18}, installationId=installation["id"])

    zone = create_zone("Attic")

    assert (zone["mode"], zone["setpointC"]) == ("auto", 18)


def test_sub_zone_takes_parent_settings(app_socket, zone, create_zone):
    app_socket.apply_settings({"mode": "eco", "setpointC": 22, "lock": True, "hotelMode": True}, zoneId=zone["id"])

    sub_zone = create_zone("Alcove", zone)

    assert [sub_zone[field] for field in ("mode", "setpointC", "lockAll", "hotelAll")] == ["eco", 22, True, True]


@pytest.mark.parametrize("duplicate_name", [" SALA  PAPÀ ", "Sala Papa\u0300", "\u202aSala Pa\u00adpà\u200b"])
def test_name_is_unique_ignoring_case_and_invisible_differences(post_zones, duplicate_name):
    post_zones(["Sala Papà"])

    assert post_zones([duplicate_name]).json()["code"] == "zone_name_taken"


def test_invisible_name_is_refused(post_zones):
    assert post_zones(["\u200b"]).json()["code"] == "validation_failed"


def test_name_keeps_joined_emoji(create_zone):
    assert create_zone("Kitchen 🧑\u200d🍳")["name"] == "Kitchen 🧑\u200d🍳"


def test_accent_distinguishes_names(post_zones):
    assert post_zones(["Papa", "Papà"]).status_code == 201


def test_batch_with_duplicate_creates_nothing(account, post_zones):
    response = post_zones(["Room 101", "Room 102", "room 102"])

    assert response.json()["params"] == {"name": "room 102"}
    assert list_zone_names(account) == []


def test_installation_holds_2000_zones_at_most(post_zones):
    assert post_zones([f"Room {number}" for number in range(2000)]).status_code == 201
    assert post_zones(["Attic"]).json()["code"] == "zone_limit_reached"


def test_rename_to_name_of_other_zone_is_refused(account, zone, create_zone):
    create_zone("Kitchen")

    assert account.client.patch(f"/zones/{zone['id']}", json={"name": "kitchen"}).json()["code"] == "zone_name_taken"


def test_update_may_repeat_the_installation_id(account, zone):
    body = {"installationId": zone["installationId"], "parentZoneId": None, "name": "Lounge"}

    assert account.client.patch(f"/zones/{zone['id']}", json=body).json() == zone | body


def test_rename_may_change_only_case(account, zone):
    account.client.patch(f"/zones/{zone['id']}", json={"name": "LIVING ROOM"})

    assert list_zone_names(account) == ["LIVING ROOM"]


def test_sixth_level_is_refused(post_zones, create_nested_zones):
    error = post_zones(["Cupboard"], create_nested_zones("Level", 5)[-1]).json()

    assert (error["code"], error["params"]) == ("zone_too_deep", {"maxDepth": 5})


def test_move_counts_levels_of_sub_zones(move_zone, create_nested_zones):
    east_zones, west_zones = create_nested_zones("East", 3), create_nested_zones("West", 3)

    assert move_zone(east_zones[0], west_zones[2]).json()["code"] == "zone_too_deep"
    assert move_zone(east_zones[0], west_zones[1]).status_code == 200


def test_move_into_own_subtree_is_refused(move_zone, create_nested_zones):
    zones = create_nested_zones("Level", 3)

    assert [move_zone(zones[0], parent).json()["code"] for parent in zones] == ["zone_cycle"] * 3


def test_parent_in_other_installation_is_not_found(move_zone, post_zones, zone, create_zone, create_installation):
    parent = create_zone("Reception", installation=create_installation())

    assert [move_zone(zone, parent).status_code, post_zones(["Desk"], parent).status_code] == [404, 404]


def test_moved_zone_keeps_its_settings(app_socket, move_zone, zone, create_zone, get_zone):
    parent = create_zone("Floor 1")
    app_socket.apply_settings({"mode": "eco", "lock": True}, zoneId=parent["id"])

    move_zone(zone, parent)

    assert get_zone(zone["id"]) == zone | {"parentZoneId": parent["id"]}
    assert get_zone(parent["id"])["lockAll"] is False


def test_zone_with_sub_zones_cannot_be_deleted(account, zone, create_zone):
    create_zone("Alcove", zone)

    assert account.client.delete(f"/zones/{zone['id']}").json()["code"] == "zone_has_sub_zones"


def test_deletion_unassigns_devices_and_keeps_their_settings(account, app_socket, zone, register_device, get_device):
    device_id = register_device(zone)["id"]
    app_socket.apply_settings({"setpointC": 23}, zoneId=zone["id"])

    account.client.delete(f"/zones/{zone['id']}")

    device = get_device(device_id)
    assert (device["installationId"], device["zoneId"]) == (zone["installationId"], None)
    assert (device["setpointC"], device["individual"]) == (23, True)
