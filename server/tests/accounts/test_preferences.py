import pytest


def get_preferences(account):
    user = account.client.get("/account").json()
    return user["locale"], user["unit"], user["notificationsEnabled"]


def test_new_account_has_default_preferences(account):
    assert get_preferences(account) == ("en", "C", True)


def test_sign_up_takes_locale_and_unit(create_account):
    assert get_preferences(create_account(locale="fr", unit="F")) == ("fr", "F", True)


def test_update_changes_only_named_fields(create_account):
    account = create_account(locale="it")

    account.client.patch("/account", json={"unit": "F", "notificationsEnabled": False})

    assert get_preferences(account) == ("it", "F", False)


@pytest.mark.parametrize("changes", [{"locale": "xx"}, {"unit": "K"}, {"unit": None}, {"email": "other@example.com"}])
def test_invalid_update_changes_nothing(account, changes):
    response = account.client.patch("/account", json={"notificationsEnabled": False, **changes})

    assert response.json()["code"] == "validation_failed"
    assert get_preferences(account) == ("en", "C", True)
