def test_account_data_is_not_cached(account):
    assert account.client.get("/account").headers["Cache-Control"] == "no-store"


def test_static_file_may_be_cached(client):
    assert "Cache-Control" not in client.get("/static/pages.css").raise_for_status().headers
