from tests.support.waiting import wait_until


def test_preference_change_reaches_other_phones(app_socket, second_login):
    second_login.client.patch("/account", json={"locale": "de"})

    assert app_socket.wait_for_event("resource_changed") == {"resource": "account", "installationId": None}


def test_logout_closes_only_its_own_socket(client, app_socket, second_login, connect_app):
    second_socket = connect_app(second_login)

    client.post("/auth/logout", json={"refreshToken": second_login.refresh_token})

    assert wait_until(lambda: not second_socket.is_connected)
    assert app_socket.is_connected


def test_password_change_closes_sockets_of_other_phones(account, app_socket, second_login, connect_app):
    second_socket = connect_app(second_login)

    account.change_password()

    assert wait_until(lambda: not second_socket.is_connected)
    assert app_socket.is_connected


def test_deletion_closes_app_and_heater_sockets(account, app_socket, heater):
    account.request_deletion()

    assert wait_until(lambda: not app_socket.is_connected)
    assert wait_until(lambda: not heater.is_connected)
