from unittest.mock import ANY


def test_alert_reaches_phone(app_socket, installation, heater, get_device, run_checks):
    heater.report_state(tempC=4.5)
    app_socket.wait_for_event("state", tempC=4.5)

    run_checks(0)

    assert app_socket.wait_for_event("notification") == {
        "id": ANY,
        "kind": "low_temperature",
        "installationId": installation["id"],
        "installationName": "Home",
        "deviceIds": [heater.id],
        "deviceName": get_device(heater.id)["name"],
    }


def test_sent_message_reaches_other_phone(account, app_socket, second_login):
    message = {
        "kind": "device_offline",
        "installationId": None,
        "installationName": None,
        "deviceIds": [],
        "deviceName": "Bedroom",
    }

    second_login.client.post("/notifications", json={"userId": account.id, "message": message})

    assert app_socket.wait_for_event("notification") == {"id": ANY, **message}
