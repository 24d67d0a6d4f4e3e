"""Create the warranties table."""

import sqlalchemy as sa
from alembic import op

from tepore.database import TABLE_OPTIONS, UtcDateTime

revision = "0005"
down_revision = "0004"

UUID = sa.Uuid(native_uuid=False)


def upgrade() -> None:
    op.create_table(
        "warranties",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("owner_id", UUID, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False),
        sa.Column("serial", sa.String(40), nullable=False),
        sa.Column("purchase_date", sa.Date, nullable=False),
        sa.Column("seller", sa.String(80), nullable=False),
        sa.Column("invoice_content_type", sa.String(32)),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("rejection_reason", sa.String(500)),
        sa.Column("created_at", UtcDateTime, nullable=False),
        sa.Column("decided_at", UtcDateTime),
        sa.Column("has_unpublished_decision", sa.Boolean, nullable=False, index=True),
        sa.UniqueConstraint("owner_id", "serial"),
        **TABLE_OPTIONS,
    )


def downgrade() -> None:
    op.drop_table("warranties")
