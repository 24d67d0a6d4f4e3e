"""Samples stay with the installation and zone that their device was in when they arrived."""

import pytest

from tepore.statistics.tasks import purge_orphaned_series
from tests.support.database_dump import dump_database
from tests.support.samples import build_samples

# Monday 00:00 to 01:00 in Rome, which is still Sunday in UTC.
SAMPLES = build_samples("2027-01-11T00:00+01:00", sample_count=4)


@pytest.fixture(autouse=True)
def reported_samples(metered_device, report_samples):
    report_samples(metered_device, SAMPLES)


def test_moved_device_leaves_its_past_in_the_old_zone(
    account, zone, create_zone, metered_device, report_samples, get_statistics
):
    new_zone = create_zone("Kitchen")
    account.client.patch(f"/devices/{metered_device['id']}", json={"zoneId": new_zone["id"]}).raise_for_status()

    report_samples(metered_device, SAMPLES + build_samples("2027-01-11T12:00Z"))

    assert get_statistics("zone", zone, "week")["totalKWh"] == 1
    assert get_statistics("zone", new_zone, "week")["totalKWh"] == 0.25
    assert get_statistics("device", metered_device, "week")["totalKWh"] == 1.25


def test_moved_device_leaves_its_past_in_the_old_installation(
    account, installation, create_installation, metered_device, get_statistics
):
    office = create_installation(name="Office", timeZone="America/New_York")

    account.client.patch(f"/devices/{metered_device['id']}", json={"installationId": office["id"]}).raise_for_status()

    assert get_statistics("installation", installation, "month")["totalKWh"] == 1
    assert get_statistics("installation", office, "month")["totalKWh"] is None


def test_removing_a_device_keeps_the_installation_total(account, installation, metered_device, get_statistics):
    account.client.delete(f"/devices/{metered_device['id']}").raise_for_status()

    assert get_statistics("installation", installation, "week")["totalKWh"] == 1


def test_deleting_a_zone_keeps_the_installation_total(account, installation, zone, get_statistics):
    account.client.delete(f"/zones/{zone['id']}").raise_for_status()

    assert get_statistics("installation", installation, "week")["totalKWh"] == 1


def test_device_keeps_its_history_and_time_zone_without_an_installation(
    account, installation, metered_device, report_samples, get_statistics
):
    account.client.delete(f"/installations/{installation['id']}").raise_for_status()

    report_samples(metered_device, build_samples("2027-01-11T12:00Z"))

    assert get_statistics("device", metered_device, "week")["totalKWh"] == 1.25


@pytest.mark.parametrize(
    ("deleted_resources", "expected_sample_count"),
    [(["devices"], 4), (["installations"], 4), (["devices", "installations"], 0)],
)
def test_purge_deletes_samples_without_device_and_installation(
    account, installation, metered_device, deleted_resources, expected_sample_count
):
    ids = {"devices": metered_device["id"], "installations": installation["id"]}
    for resource in deleted_resources:
        account.client.delete(f"/{resource}/{ids[resource]}").raise_for_status()

    purge_orphaned_series()

    assert len(dump_database().get("energy_samples", [])) == expected_sample_count
