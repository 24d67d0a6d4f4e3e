from functools import partial

from tests.support.samples import build_samples

SAMPLES = build_samples("2027-01-13T06:00Z")


def test_statement_count_of_a_request_is_independent_of_size(
    installation, zone, metered_device, create_zone, register_device, report_samples, get_statistics, count_statements
):
    requests = [
        partial(get_statistics, target_type, target, period)
        for target_type, target in [("installation", installation), ("zone", zone)]
        for period in ["day", "week", "month", "year"]
    ]
    report_samples(metered_device, SAMPLES)
    counts_with_one_room = [count_statements(request) for request in requests]

    for number in range(5):
        report_samples(register_device(create_zone(f"Room {number}", zone)), SAMPLES)

    assert [count_statements(request) for request in requests] == counts_with_one_room


def test_statement_count_of_a_report_is_independent_of_its_length(metered_device, report_samples, count_statements):
    report_samples(metered_device, SAMPLES)
    report_one_sample = partial(report_samples, metered_device, build_samples("2027-01-12T06:00Z"))
    report_one_week = partial(report_samples, metered_device, build_samples("2027-01-04T06:00Z", sample_count=672))

    assert count_statements(report_one_week) == count_statements(report_one_sample)


def test_statement_count_of_a_batch_is_independent_of_its_size(zone, register_device, report_batch, count_statements):
    report_one_device = partial(report_batch, (register_device(zone), SAMPLES))
    report_five_devices = partial(report_batch, *[(register_device(zone), SAMPLES) for _ in range(5)])

    assert count_statements(report_five_devices) == count_statements(report_one_device)
