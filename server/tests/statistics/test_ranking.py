import pytest

from tests.support.samples import build_samples


def summarize_entries(entries):
    return [(entry["targetType"], entry["name"], entry["kWh"]) for entry in entries]


@pytest.fixture
def add_consumption(account, register_device, report_samples):
    def register_and_report(name, zone, kwh):
        device = register_device(zone)
        account.client.patch(f"/devices/{device['id']}", json={"name": name}).raise_for_status()
        report_samples(device, build_samples("2027-01-11T06:00Z", sample_count=4 * kwh))
        return device

    return register_and_report


@pytest.fixture
def floor(create_zone, add_consumption):
    """A zone of 3 kWh in an installation of 12 kWh."""
    floor = create_zone("Floor 1")
    add_consumption("Landing", floor, kwh=1)
    add_consumption("Window", create_zone("Bedroom", floor), kwh=2)
    add_consumption("Workbench", create_zone("Cellar"), kwh=4)
    add_consumption("Spare", None, kwh=5)
    return floor


@pytest.mark.usefixtures("floor")
def test_installation_ranks_top_level_zones_then_unassigned_devices(installation, get_statistics):
    statistics = get_statistics("installation", installation, "week")

    assert statistics["totalKWh"] == 12
    assert summarize_entries(statistics["ranking"]) == [("zone", "Cellar", 4), ("zone", "Floor 1", 3), (None, None, 5)]


@pytest.mark.usefixtures("floor")
def test_flat_ranking_separates_sub_zones_from_their_parents(installation, get_statistics):
    entries = summarize_entries(get_statistics("installation", installation, "week")["flatRanking"])

    assert entries == [("zone", "Cellar", 4), ("zone", "Bedroom", 2), ("zone", "Floor 1", 1), (None, None, 5)]


def test_zone_ranks_its_sub_zones_and_its_own_devices(floor, get_statistics):
    statistics = get_statistics("zone", floor, "week")

    assert statistics["totalKWh"] == 3
    assert summarize_entries(statistics["ranking"]) == [("zone", "Bedroom", 2), ("device", "Landing", 1)]


def test_removed_device_stays_in_the_ranking_of_its_zone(account, zone, add_consumption, get_statistics):
    device = add_consumption("Window", zone, kwh=2)

    account.client.delete(f"/devices/{device['id']}").raise_for_status()

    assert summarize_entries(get_statistics("zone", zone, "week")["ranking"]) == [(None, None, 2)]


def test_device_has_no_ranking(zone, add_consumption, get_statistics):
    assert get_statistics("device", add_consumption("Window", zone, kwh=2), "week")["ranking"] == []
