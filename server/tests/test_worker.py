from tepore.auth.tasks import purge_expired_tokens
from tepore.worker import celery_app, purge_consumed_messages
from tests.support.database_dump import dump_database


def test_every_periodic_task_is_registered():
    celery_app.loader.import_default_modules()

    assert {entry["task"] for entry in celery_app.conf.beat_schedule.values()} - set(celery_app.tasks) == set()


def test_purge_deletes_only_expired_tokens(client, account, advance_clock):
    client.post("/auth/forgot-password", json={"email": account.email})
    client.post("/auth/refresh", json={"refreshToken": account.refresh_token})
    advance_clock(hours=1)

    purge_expired_tokens()

    tables = dump_database()
    assert "password_reset_tokens" not in tables
    assert (len(tables["login_sessions"]), len(tables["refresh_tokens"])) == (1, 1)


def test_purge_deletes_only_consumed_broker_messages():
    with celery_app.connection() as connection, connection.SimpleQueue("test") as queue:
        queue.put("consumed")
        queue.put("pending")
        queue.get().ack()

        purge_consumed_messages()

        assert len(dump_database()["kombu_message"]) == 1
        message = queue.get()
        message.ack()
        assert message.payload == "pending"
