from datetime import datetime

import pytest

from tests.support.samples import build_samples


@pytest.mark.parametrize(
    ("first_start", "date", "expected_kwh"),
    [("2026-03-28T00:00Z", "2026-03-29", 23), ("2026-10-24T00:00Z", "2026-10-25", 25)],
)
def test_day_of_a_clock_change_has_its_real_length(
    metered_device, report_samples, get_statistics, first_start, date, expected_kwh
):
    report_samples(metered_device, build_samples(first_start, sample_count=3 * 96))

    day_buckets = get_statistics("device", metered_device, "day", date)["buckets"]
    week_buckets = get_statistics("device", metered_device, "week", date)["buckets"]

    assert [bucket["kWh"] for bucket in day_buckets] == [1] * expected_kwh
    assert week_buckets[6]["kWh"] == expected_kwh


@pytest.mark.parametrize(
    ("period", "date", "expected_start", "expected_bucket_count"),
    [
        ("day", "2026-07-15", "2026-07-15T00:00:00+02:00", 24),
        ("week", "2027-01-03", "2026-12-28T00:00:00+01:00", 7),
        ("month", "2024-02-29", "2024-02-01T00:00:00+01:00", 29),
        ("year", "2026-12-31", "2026-01-01T00:00:00+01:00", 12),
    ],
)
def test_period_is_the_calendar_period_of_the_date(
    installation, get_statistics, period, date, expected_start, expected_bucket_count
):
    buckets = get_statistics("installation", installation, period, date)["buckets"]

    assert (buckets[0]["periodStart"], len(buckets)) == (expected_start, expected_bucket_count)


def test_date_that_a_time_zone_skipped_has_no_buckets(create_installation, get_statistics):
    installation = create_installation(timeZone="Pacific/Apia")

    assert get_statistics("installation", installation, "day", "2011-12-30")["buckets"] == []


def test_date_defaults_to_today_in_the_installation_time_zone(installation, get_statistics):
    statistics = get_statistics("installation", installation, "day", now=datetime.fromisoformat("2027-01-13T23:30Z"))

    assert statistics["startDate"] == "2027-01-14"


def test_gap_is_null_and_idle_heater_is_zero(metered_device, report_samples, get_statistics):
    report_samples(metered_device, build_samples("2027-01-12T12:00Z", kwh=0))

    buckets = get_statistics("device", metered_device, "week")["buckets"]

    assert [(bucket["kWh"], bucket["avgTempC"]) for bucket in buckets[:2]] == [(None, None), (0, 20)]


def test_period_without_samples_has_null_totals(installation, get_statistics):
    statistics = get_statistics("installation", installation, "week")

    assert (statistics["totalKWh"], statistics["avgTempC"], statistics["ranking"]) == (None, None, [])


def test_average_temperature_is_weighted_by_samples(metered_device, report_samples, get_statistics):
    report_samples(metered_device, build_samples("2027-01-11T12:00Z", sample_count=3, temp_c=20))
    report_samples(metered_device, build_samples("2027-01-12T12:00Z", sample_count=1, temp_c=16))

    assert get_statistics("device", metered_device, "week")["avgTempC"] == 19


def test_cost_uses_the_price_of_the_installation(account, installation, metered_device, report_samples, get_statistics):
    account.client.patch(f"/installations/{installation['id']}", json={"pricePerKWh": 0.28, "currency": "EUR"})
    report_samples(metered_device, build_samples("2027-01-11T12:00Z", sample_count=10))

    statistics = get_statistics("device", metered_device, "week")

    assert (statistics["cost"], statistics["currency"]) == (0.7, "EUR")


@pytest.mark.parametrize("params", [{"period": "decade"}, {"date": "2027-02-30"}, {"date": "9999-12-31"}])
def test_invalid_period_is_refused(account, installation, params):
    valid_params = {"targetType": "installation", "targetId": installation["id"], "period": "year"}

    assert account.client.get("/stats", params=valid_params | params).json()["code"] == "validation_failed"
