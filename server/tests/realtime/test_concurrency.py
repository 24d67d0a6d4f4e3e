"""Runs writers on parallel threads. A deadlock would surface as a 503 or as `service_unavailable`."""

from concurrent.futures import ThreadPoolExecutor

ROUND_COUNT = 8


def run_in_parallel(*functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(lambda function: function(), functions))


def test_opposite_zone_moves_form_no_cycle(account, create_zone):
    east, west = create_zone("East"), create_zone("West")

    def move_zone(zone, parent_id):
        return account.client.patch(f"/zones/{zone['id']}", json={"parentZoneId": parent_id}).status_code

    for _ in range(ROUND_COUNT):
        status_codes = run_in_parallel(lambda: move_zone(east, west["id"]), lambda: move_zone(west, east["id"]))

        assert sorted(status_codes) == [200, 409]
        move_zone([east, west][status_codes.index(200)], None)


def test_commands_edits_and_reports_do_not_deadlock(
    account, installation, create_zone, add_heater, connect_app, caplog
):
    floor = create_zone("Floor 1")
    rooms = [create_zone(name, floor) for name in ("Room 1", "Room 2")]
    heaters = [add_heater(room) for room in rooms * 2]

    def send_commands(**target):
        app_socket = connect_app(account)
        for index in range(ROUND_COUNT):
            app_socket.apply_settings({"setpointC": 15 + index, "lock": index % 2 == 0}, **target)

    def move_and_rename_device():
        for index in range(ROUND_COUNT):
            changes = {"name": f"Radiator {index}", "zoneId": rooms[index % 2]["id"]}
            account.client.patch(f"/devices/{heaters[1].id}", json=changes).raise_for_status()

    def send_reports_and_samples():
        for index in range(ROUND_COUNT):
            sample = {"periodStart": f"2026-01-01T0{index}:00:00Z", "kWh": 0.1, "avgTempC": 20}
            for heater in heaters:
                heater.report_state(tempC=index)
            assert heaters[1].call("energy", {"samples": [sample]}) == {"ok": True}

    run_in_parallel(
        lambda: send_commands(installationId=installation["id"]),
        lambda: send_commands(zoneId=floor["id"]),
        lambda: send_commands(zoneId=rooms[0]["id"]),
        lambda: send_commands(deviceId=heaters[0].id),
        move_and_rename_device,
        send_reports_and_samples,
    )

    assert "Deadlock" not in caplog.text


def test_same_command_id_from_two_sockets_is_applied_once(account, connect_app, heater):
    app_sockets = [connect_app(account), connect_app(account)]

    for app_socket in app_sockets:
        app_socket.emit_command({"setpointC": 21}, deviceId=heater.id, commandId="command-1")
    for app_socket in app_sockets:
        app_socket.apply_settings({"mode": "eco"}, deviceId=heater.id)

    assert len(heater.list_payloads("command", commandId="command-1")) == 1
