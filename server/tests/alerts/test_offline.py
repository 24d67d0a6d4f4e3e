from concurrent.futures import ThreadPoolExecutor


def test_device_is_reported_after_ten_minutes(register_device, set_state, run_checks):
    set_state(register_device(), online=False)

    assert run_checks(9.9) == []
    assert run_checks(10) == ["A product is offline"]


def test_incident_is_reported_once(register_device, set_state, run_checks):
    set_state(register_device(), online=False)

    assert run_checks(10, 11, 600) == ["A product is offline"]


def test_concurrent_processes_report_once(register_device, set_state, run_checks):
    set_state(register_device(), online=False)

    with ThreadPoolExecutor() as executor:
        list(executor.map(run_checks, [10, 10, 10, 10]))

    assert run_checks() == ["A product is offline"]


def test_outage_after_recovery_is_new_incident(register_device, set_state, run_checks):
    device = register_device()
    set_state(device, online=False)
    run_checks(10)
    set_state(device, online=True, minute=20)
    run_checks(20)

    set_state(device, online=False, minute=30)

    assert run_checks(40) == ["A product is offline", "A product is offline"]


def test_router_outage_is_one_alert(register_device, set_state, run_checks):
    for minute in (0, 0.5, 1):
        set_state(register_device(), online=False, minute=minute)

    assert run_checks(10, 10.5, 11) == ["3 products are offline"]


def test_each_installation_has_its_own_alert(create_installation, register_device, set_state, run_checks):
    set_state(register_device(), online=False)
    set_state(register_device(installation=create_installation(name="Hotel")), online=False)

    assert run_checks(10) == ["A product is offline", "A product is offline"]


def test_device_without_installation_is_reported(account, installation, register_device, set_state, run_checks):
    set_state(register_device(), online=False)
    account.client.delete(f"/installations/{installation['id']}").raise_for_status()

    assert run_checks(10) == ["A product is offline"]


def test_disabled_notifications_suppress_alert(account, register_device, set_state, run_checks):
    account.client.patch("/account", json={"notificationsEnabled": False})
    set_state(register_device(), online=False)

    assert run_checks(10) == []


def test_mail_lists_ten_names(account, register_device, set_state, run_checks, smtp_sink):
    for number in range(1, 13):
        device = register_device()
        account.client.patch(f"/devices/{device['id']}", json={"name": f"R{number}"})
        set_state(device, online=False)

    run_checks(10)

    assert "Home: R1, R2, R3, R4, R5, R6, R7, R8, R9, R10, +2" in smtp_sink.messages[0].get_body("plain").get_content()


def test_markup_in_name_stays_text(account, register_device, set_state, run_checks, smtp_sink):
    device = register_device()
    account.client.patch(f"/devices/{device['id']}", json={"name": "<b>B&B {count}</b>"})
    set_state(device, online=False)

    run_checks(10)

    [mail] = smtp_sink.messages
    assert "Home: <b>B&B {count}</b>" in mail.get_body("plain").get_content()
    assert "Home: &lt;b&gt;B&amp;B {count}&lt;/b&gt;" in mail.get_body("html").get_content()
