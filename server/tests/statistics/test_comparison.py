from datetime import datetime

from tests.support.samples import build_samples


def test_current_week_is_compared_with_the_same_elapsed_part(metered_device, report_samples, get_statistics):
    report_samples(metered_device, build_samples("2027-01-04T00:00+01:00", sample_count=7 * 96, kwh=0.25))
    report_samples(metered_device, build_samples("2027-01-11T00:00+01:00", sample_count=2 * 96 + 48, kwh=0.2))

    assert get_statistics("device", metered_device, "week")["changePct"] == -20


def test_finished_month_is_compared_with_the_whole_longer_month(metered_device, report_samples, get_statistics):
    report_samples(metered_device, build_samples("2026-01-31T12:00Z", kwh=0.2))
    report_samples(metered_device, build_samples("2026-02-10T12:00Z", kwh=0.3))

    assert get_statistics("device", metered_device, "month", "2026-02-01")["changePct"] == 50


def test_elapsed_part_stops_at_the_end_of_a_shorter_month(metered_device, report_samples, get_statistics):
    report_samples(metered_device, build_samples("2026-02-28T12:00Z", kwh=0.2))
    report_samples(metered_device, build_samples("2026-03-01T12:00Z", kwh=0.1))

    statistics = get_statistics("device", metered_device, "month", now=datetime.fromisoformat("2026-03-31T12:00Z"))

    assert statistics["changePct"] == -50


def test_no_change_is_given_against_zero_energy(metered_device, report_samples, get_statistics):
    report_samples(metered_device, build_samples("2027-01-04T12:00Z", kwh=0) + build_samples("2027-01-11T12:00Z"))

    assert get_statistics("device", metered_device, "week")["changePct"] is None


def test_no_change_is_given_against_a_period_that_is_mostly_a_gap(metered_device, report_samples, get_statistics):
    report_samples(metered_device, build_samples("2027-01-04T12:00Z"))
    report_samples(metered_device, build_samples("2027-01-11T12:00Z", sample_count=3))

    assert get_statistics("device", metered_device, "week")["changePct"] is None
