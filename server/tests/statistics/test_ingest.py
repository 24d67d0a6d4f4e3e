from uuid import UUID, uuid4

import pytest

from tests.support.samples import build_samples


def test_energy_event_is_acknowledged_after_the_commit(heater, get_statistics):
    response = heater.call("energy", {"samples": build_samples("2025-01-06T00:00+01:00", sample_count=672)})

    assert response == {"ok": True}
    assert get_statistics("device", {"id": heater.id}, "week", "2025-01-06")["totalKWh"] == 168


def test_energy_event_ignores_unknown_fields(heater, get_statistics):
    [sample] = build_samples("2025-01-06T07:00Z")

    heater.call("energy", {"samples": [sample | {"deviceId": heater.id}], "fieldOfNewerFirmware": 1})

    assert get_statistics("device", {"id": heater.id}, "week", "2025-01-06")["totalKWh"] == 0.25


def test_energy_event_refuses_more_than_672_samples(heater):
    response = heater.call("energy", {"samples": build_samples("2025-01-06T00:00Z", sample_count=673)})

    assert response["error"]["code"] == "validation_failed"


@pytest.mark.parametrize("period", ["day", "year"])
def test_repeated_sample_counts_once(metered_device, report_samples, get_statistics, period):
    samples = build_samples("2027-01-11T07:00+01:00")

    report_samples(metered_device, samples + samples)
    report_samples(metered_device, samples)

    assert get_statistics("device", metered_device, period, "2027-01-11")["totalKWh"] == 0.25


def test_same_instant_with_another_offset_is_the_same_sample(metered_device, report_samples, get_statistics):
    report_samples(metered_device, build_samples("2027-01-11T07:00+01:00") + build_samples("2027-01-11T06:00Z"))

    assert get_statistics("device", metered_device, "week")["totalKWh"] == 0.25


def test_late_sample_is_in_the_bucket_of_its_period_start(metered_device, report_samples, get_statistics):
    report_samples(metered_device, build_samples("2027-01-13T08:45+01:00", kwh=0.1))
    report_samples(metered_device, build_samples("2027-01-13T07:00+01:00", kwh=0.25))

    buckets = get_statistics("device", metered_device, "day")["buckets"]

    assert buckets[7] == {"periodStart": "2027-01-13T07:00:00+01:00", "kWh": 0.25, "avgTempC": 20, "cost": None}


def test_late_samples_update_their_days_and_keep_those_between(metered_device, report_samples, get_statistics):
    report_samples(metered_device, build_samples("2027-01-11T12:00Z") + build_samples("2027-01-12T12:00Z"))
    report_samples(metered_device, build_samples("2027-01-11T06:00Z") + build_samples("2027-01-13T06:00Z"))

    buckets = get_statistics("device", metered_device, "week")["buckets"]

    assert [bucket["kWh"] for bucket in buckets[:3]] == [0.5, 0.25, 0.25]


@pytest.mark.parametrize(
    "fields",
    [
        {"kWh": -0.01},
        {"kWh": 0.376},
        {"periodStart": "2027-01-13T11:15Z"},
        {"periodStart": "0001-01-01T00:00+14:00"},
        {"avgTempC": 400},
    ],
    ids=["negative", "above 1.5 times the rated power", "future", "before 1970", "temperature"],
)
def test_implausible_sample_is_dropped_and_logged(metered_device, report_samples, get_statistics, caplog, fields):
    valid_sample, next_sample = build_samples("2027-01-13T06:00Z", sample_count=2, kwh=0.375)

    report_samples(metered_device, [next_sample | fields, valid_sample])

    assert get_statistics("device", metered_device, "week")["totalKWh"] == 0.375
    assert f"Dropped 1 energy samples of device {metered_device['id']}" in caplog.text


def test_batch_keeps_the_totals_of_its_devices_apart(metered_device, register_device, report_batch, get_statistics):
    other_device = register_device()

    report_batch(
        (metered_device, build_samples("2027-01-12T06:00Z", kwh=0.1)),
        (other_device, build_samples("2027-01-12T06:00Z", kwh=0.2)),
    )

    assert get_statistics("device", metered_device, "week")["totalKWh"] == 0.1
    assert get_statistics("device", other_device, "week")["totalKWh"] == 0.2


def test_batch_skips_a_deleted_device(metered_device, report_batch, get_statistics):
    samples = build_samples("2027-01-12T06:00Z")

    existing_ids = report_batch(({"id": str(uuid4())}, samples), (metered_device, samples))

    assert existing_ids == {UUID(metered_device["id"])}
    assert get_statistics("device", metered_device, "week")["totalKWh"] == 0.25
