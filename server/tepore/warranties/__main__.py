"""The operator's command: `python -m tepore.warranties --help`."""

from uuid import UUID

import click
from sqlalchemy import select
from sqlalchemy.orm import Session

from tepore.accounts.models import User
from tepore.database import begin_transaction
from tepore.warranties import decisions
from tepore.warranties.invoices import get_invoice_path
from tepore.warranties.models import MAX_REJECTION_REASON_LENGTH, Warranty, WarrantyStatus


@click.group()
def cli() -> None:
    """Review warranty registrations. The owner is told of each decision in the app and by mail."""


@cli.command("list")
def list_pending_warranties() -> None:
    """List the pending warranties, oldest first."""
    query = select(Warranty, User.email).join(User).where(Warranty.status == WarrantyStatus.PENDING)
    with begin_transaction() as session:
        rows = session.execute(query.order_by(Warranty.created_at)).all()
    for warranty, email in rows:
        click.echo(f"{warranty.id}  {warranty.serial}  {email}")
        # repr() keeps control characters in the user's text away from the terminal.
        click.echo(f"  purchased {warranty.purchase_date} from {warranty.seller!r}")
        click.echo(f"  invoice: {get_invoice_path(warranty) or 'none'}")
    click.echo(f"{len(rows)} pending")


@cli.command("accept")
@click.argument("warranty_id", type=click.UUID)
def accept_warranty(warranty_id: UUID) -> None:
    """Accept a pending warranty."""
    with begin_transaction() as session:
        warranty = _get_pending_warranty(session, warranty_id)
        decisions.accept_warranty(session, warranty)
    click.echo(f"Accepted {warranty.serial}")


@cli.command("reject")
@click.argument("warranty_id", type=click.UUID)
@click.option("--reason", required=True, help="Shown to the owner as written.")
def reject_warranty(warranty_id: UUID, reason: str) -> None:
    """Reject a pending warranty. The owner can correct it and send it again."""
    if not reason.strip() or len(reason) > MAX_REJECTION_REASON_LENGTH:
        raise click.BadParameter(f"expected 1 to {MAX_REJECTION_REASON_LENGTH} characters", param_hint="--reason")
    with begin_transaction() as session:
        warranty = _get_pending_warranty(session, warranty_id)
        decisions.reject_warranty(session, warranty, reason)
    click.echo(f"Rejected {warranty.serial}")


def _get_pending_warranty(session: Session, warranty_id: UUID) -> Warranty:
    warranty = session.get(Warranty, warranty_id, with_for_update=True)
    if warranty is None:
        raise click.ClickException(f"Warranty {warranty_id} does not exist")
    if warranty.status is not WarrantyStatus.PENDING:
        raise click.ClickException(f"Warranty {warranty_id} is already {warranty.status}")
    return warranty


if __name__ == "__main__":
    cli()
