from datetime import UTC, datetime
from unittest.mock import ANY

import pytest

from tepore.warranties import service


def test_new_warranty_is_pending(submit_warranty):
    response = submit_warranty()

    assert response.status_code == 201
    assert response.json() == {
        "id": ANY,
        "deviceId": None,
        "serial": "TP-1234",
        "purchaseDate": "2025-03-01",
        "seller": "Ferramenta Caffè",
        "invoiceUri": None,
        "invoiceContentType": None,
        "status": "pending",
        "rejectionReason": None,
        "createdAt": ANY,
        "decidedAt": None,
    }


def test_list_has_own_warranties_newest_first(account, other_account, submit_warranty):
    submit_warranty(serial="TP-0001")
    submit_warranty(serial="TP-0002")
    submit_warranty(serial="TP-0003", owner=other_account)

    assert [warranty["serial"] for warranty in account.client.get("/warranties").json()] == ["TP-0002", "TP-0001"]


@pytest.mark.parametrize("serial", [" tp-12 34\u00a0", "TP\u20131234", "TP-1234\u200b\r\n"])
def test_serial_is_normalized(submit_warranty, serial):
    assert submit_warranty(serial=serial).json()["serial"] == "TP-1234"


def test_seller_is_normalized(submit_warranty):
    assert submit_warranty(seller=" Ferramenta\nCaffe\u0300 ").json()["seller"] == "Ferramenta Caffè"


@pytest.mark.parametrize("serial", ["  ", "X" * 41, "https://example.com/a?b"])
def test_malformed_serial_is_refused(submit_warranty, serial):
    assert submit_warranty(serial=serial).json()["code"] == "serial_invalid"


def test_short_serial_of_paired_device_is_accepted(register_device, submit_warranty):
    device = register_device(serial="A1")

    assert submit_warranty(serial="A1").json()["deviceId"] == device["id"]


def test_duplicate_serial_is_refused(submit_warranty):
    submit_warranty(serial="TP-1234")

    response = submit_warranty(serial="tp-1234 ")

    assert (response.status_code, response.json()["code"]) == (409, "warranty_exists")


def test_serial_of_another_account_is_unrelated(other_account, register_device, submit_warranty):
    register_device(serial="TP-1234")
    submit_warranty(serial="TP-1234")

    response = submit_warranty(serial="TP-1234", owner=other_account)

    assert (response.status_code, response.json()["deviceId"]) == (201, None)


def test_warranty_links_to_device_paired_later(account, register_device, submit_warranty):
    warranty = submit_warranty(serial="TP-1234").json()

    device = register_device(serial="tp-1234")

    assert account.client.get(f"/warranties/{warranty['id']}").json()["deviceId"] == device["id"]


@pytest.mark.parametrize(
    ("purchase_date", "utc_offset_minutes", "expected_error_code"),
    [
        ("2026-03-01", 0, None),
        ("2026-03-02", 0, "purchase_date_in_future"),
        ("2026-03-02", 60, None),
        ("2026-03-03", 60, "purchase_date_in_future"),
    ],
)
def test_future_starts_after_local_today(
    time_machine, create_account, submit_warranty, purchase_date, utc_offset_minutes, expected_error_code
):
    time_machine.move_to(datetime(2026, 3, 1, 23, 30, tzinfo=UTC))

    response = submit_warranty(owner=create_account(), purchaseDate=purchase_date, utcOffsetMinutes=utc_offset_minutes)

    assert response.json().get("code") == expected_error_code


@pytest.mark.parametrize("utc_offset_minutes", [-720, 840])
def test_offset_does_not_shift_purchase_date(account, submit_warranty, utc_offset_minutes):
    submit_warranty(purchaseDate="2025-03-01", utcOffsetMinutes=utc_offset_minutes)

    assert account.client.get("/warranties").json()[0]["purchaseDate"] == "2025-03-01"


@pytest.mark.parametrize(("field", "value"), [("seller", " "), ("seller", "x" * 81), ("purchaseDate", "2025-02-30")])
def test_invalid_field_is_named(submit_warranty, field, value):
    assert submit_warranty(**{field: value}).json()["params"]["field"] == field


def test_warranty_count_is_limited(submit_warranty, monkeypatch):
    monkeypatch.setattr(service, "MAX_WARRANTIES_PER_ACCOUNT", 1)
    submit_warranty(serial="TP-0001")

    assert submit_warranty(serial="TP-0002").json()["code"] == "warranty_limit_reached"
