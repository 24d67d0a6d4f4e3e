from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import HealthCheck, example, given, seed, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from tepore.database import begin_transaction
from tepore.installations.time_zones import read_country_codes
from tepore.statistics.models import EnergySample
from tepore.statistics.tasks import rebuild_stale_rollups
from tests.support.samples import build_samples

PERIOD_KEY_FORMATS = {"day": "%Y-%m-%d", "week": "%G-%V", "month": "%Y-%m", "year": "%Y"}
SLOT_OFFSETS = range(-2 * 96, 2 * 96)
EVERY_SLOT = dict.fromkeys(SLOT_OFFSETS, 250)

time_zones = st.sampled_from(sorted(read_country_codes()))
dates = st.dates(date(2020, 1, 1), date(2027, 1, 1))
first_dates = dates.flatmap(lambda value: st.sampled_from([value.replace(day=1), value.replace(month=1, day=1)]))
watt_hours_by_slot_offset = st.dictionaries(st.sampled_from(SLOT_OFFSETS), st.integers(0, 375), min_size=40)


def set_time_zone(account, installation, time_zone):
    account.client.patch(f"/installations/{installation['id']}", json={"timeZone": time_zone}).raise_for_status()


def sum_period(watt_hours_by_start, period, local_date, time_zone):
    key_format = PERIOD_KEY_FORMATS[period]
    watt_hours = [
        value
        for start, value in watt_hours_by_start.items()
        if start.astimezone(ZoneInfo(time_zone)).strftime(key_format) == local_date.strftime(key_format)
    ]
    return sum(watt_hours) / 1000 if watt_hours else None


@seed(20270113)
@settings(max_examples=20, deadline=None, database=None, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(time_zone=time_zones, new_time_zone=time_zones, local_date=dates | first_dates, energy=watt_hours_by_slot_offset)
@example(time_zone="America/Santiago", new_time_zone="Asia/Kathmandu", local_date=date(2026, 9, 6), energy=EVERY_SLOT)
@example(
    time_zone="America/Havana", new_time_zone="Pacific/Kiritimati", local_date=date(2026, 11, 1), energy=EVERY_SLOT
)
@example(
    time_zone="Pacific/Chatham", new_time_zone="Australia/Lord_Howe", local_date=date(2026, 4, 5), energy=EVERY_SLOT
)
def test_each_period_total_is_the_sum_of_its_samples(
    account,
    register_device,
    create_installation,
    report_samples,
    get_statistics,
    time_zone,
    new_time_zone,
    local_date,
    energy,
):
    midnight = datetime.combine(local_date, time.min, UTC)
    watt_hours_by_start = {midnight + offset * timedelta(minutes=15): value for offset, value in energy.items()}
    samples = [
        {"periodStart": start, "kWh": value / 1000, "avgTempC": 20} for start, value in watt_hours_by_start.items()
    ]
    installation = create_installation(timeZone=time_zone)

    def assert_totals(expected_time_zone):
        for period in PERIOD_KEY_FORMATS:
            statistics = get_statistics("installation", installation, period, local_date.isoformat())
            assert statistics["totalKWh"] == sum_period(watt_hours_by_start, period, local_date, expected_time_zone)

    try:
        report_samples(register_device(installation=installation), samples)
        assert_totals(time_zone)

        set_time_zone(account, installation, new_time_zone)
        rebuild_stale_rollups()
        assert_totals(new_time_zone)
    finally:
        # Examples share one account, and shrinking would exceed its limit of installations.
        account.client.delete(f"/installations/{installation['id']}")


@pytest.fixture
def moved_installation(account, installation, metered_device, report_samples):
    """Has changed from Rome to New York, where its sample from Tuesday 02:00 falls on Monday."""
    report_samples(metered_device, build_samples("2027-01-12T02:00+01:00"))
    set_time_zone(account, installation, "America/New_York")
    return installation


def test_totals_follow_a_new_time_zone_before_the_rebuild(moved_installation, get_statistics):
    buckets = get_statistics("installation", moved_installation, "week")["buckets"]

    assert [bucket["kWh"] for bucket in buckets[:2]] == [0.25, None]


@pytest.fixture
def zero_scan_limit(monkeypatch):
    monkeypatch.setattr("tepore.settings.settings.statistics_scan_limit", 0)


@pytest.mark.usefixtures("zero_scan_limit")
def test_scan_beyond_the_limit_is_refused_until_the_rebuild(account, moved_installation):
    path = f"/stats?targetType=installation&targetId={moved_installation['id']}&period=year&date=2027-01-12"

    assert account.client.get(path).json()["code"] == "statistics_rebuilding"
    rebuild_stale_rollups()
    assert account.client.get(path).json()["totalKWh"] == 0.25


@pytest.mark.usefixtures("zero_scan_limit")
def test_time_zone_change_starts_a_rebuild_of_every_batch(
    account, installation, register_device, report_samples, get_statistics, enable_eager_tasks, monkeypatch
):
    monkeypatch.setattr("tepore.statistics.tasks.REBUILD_BATCH_SIZE", 2)
    enable_eager_tasks()
    for _ in range(3):
        report_samples(register_device(), build_samples("2027-01-12T12:00Z"))

    set_time_zone(account, installation, "America/New_York")

    assert get_statistics("installation", installation, "year")["totalKWh"] == 0.75


@pytest.mark.usefixtures("zero_scan_limit")
def test_device_from_another_time_zone_is_not_refused(
    account, create_installation, metered_device, report_samples, get_statistics
):
    report_samples(metered_device, build_samples("2027-01-12T12:00Z"))
    office = create_installation(timeZone="America/New_York")

    account.client.patch(f"/devices/{metered_device['id']}", json={"installationId": office["id"]}).raise_for_status()

    assert get_statistics("device", metered_device, "year")["totalKWh"] == 0.25


def test_rebuilt_rollup_includes_samples_that_arrived_while_it_was_stale(
    moved_installation, metered_device, report_samples, get_statistics
):
    report_samples(metered_device, build_samples("2027-01-12T03:00+01:00"))

    rebuild_stale_rollups()
    with begin_transaction() as session:
        # Without samples, only the rollup can produce the result.
        session.execute(delete(EnergySample))

    buckets = get_statistics("installation", moved_installation, "week")["buckets"]
    assert [bucket["kWh"] for bucket in buckets[:2]] == [0.5, None]
