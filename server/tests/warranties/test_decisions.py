from uuid import uuid4

import pytest
from click.testing import CliRunner

from tepore.database import begin_transaction
from tepore.warranties.__main__ import cli
from tepore.warranties.decisions import publish_decisions
from tests.support.waiting import wait_until


def run_command(*arguments):
    return CliRunner().invoke(cli, arguments, catch_exceptions=False)


@pytest.fixture
def warranty_id(submit_warranty):
    return submit_warranty(b"%PDF-1.7", serial="TP-1234").json()["id"]


def test_list_shows_only_pending_warranties(account, submit_warranty, warranty_id, invoice_directory):
    run_command("accept", submit_warranty(serial="TP-9999").json()["id"])

    assert run_command("list").output.splitlines() == [
        f"{warranty_id}  TP-1234  {account.email}",
        "  purchased 2025-03-01 from 'Ferramenta Caffè'",
        f"  invoice: {invoice_directory / account.id / warranty_id}.pdf",
        "1 pending",
    ]


def test_acceptance_is_shown_and_mailed(account, warranty_id, deliver_mails):
    run_command("accept", warranty_id)

    assert account.client.get(f"/warranties/{warranty_id}").json()["status"] == "accepted"
    assert [mail["Subject"] for mail in deliver_mails()] == ["Your warranty is registered"]


def test_rejection_reason_is_shown_and_mailed(account, warranty_id, deliver_mails):
    run_command("reject", warranty_id, "--reason", "The invoice is unreadable.")

    warranty = account.client.get(f"/warranties/{warranty_id}").json()
    assert (warranty["status"], warranty["rejectionReason"]) == ("rejected", "The invoice is unreadable.")
    assert "The invoice is unreadable." in deliver_mails()[0].get_body("plain").get_content()


@pytest.mark.parametrize("arguments", [["accept"], ["reject", "--reason", "Unreadable"]], ids=["accept", "reject"])
def test_decision_tells_phones_to_refetch_warranties(warranty_id, app_socket, arguments):
    run_command(*arguments, warranty_id)

    assert app_socket.wait_for_event("resource_changed") == {"resource": "warranties", "installationId": None}


def test_decision_is_published_once(account, warranty_id, app_socket):
    run_command("accept", warranty_id)

    for _ in range(2):
        with begin_transaction() as session:
            publish_decisions(session)
    # Events are ordered, so this one follows every earlier one.
    account.client.patch("/account", json={"unit": "F"})
    app_socket.wait_for_event("resource_changed", resource="account")

    assert len(wait_until(lambda: app_socket.list_payloads("resource_changed", resource="warranties"))) == 1


def test_rejected_warranty_is_replaced_with_its_invoice(account, submit_warranty, warranty_id, invoice_directory):
    run_command("reject", warranty_id, "--reason", "The invoice is unreadable.")

    submit_warranty(serial="TP-1234")

    assert [warranty["status"] for warranty in account.client.get("/warranties").json()] == ["pending"]
    assert list(invoice_directory.rglob("*.pdf")) == []


def test_decision_is_final(warranty_id):
    run_command("accept", warranty_id)

    result = run_command("reject", warranty_id, "--reason", "Too late")

    assert (result.exit_code, result.output) == (1, f"Error: Warranty {warranty_id} is already accepted\n")


def test_unknown_id_is_reported():
    unknown_id = uuid4()

    assert run_command("accept", str(unknown_id)).output == f"Error: Warranty {unknown_id} does not exist\n"
