"""Create the incidents table."""

import sqlalchemy as sa
from alembic import op

from tepore.database import TABLE_OPTIONS, UtcDateTime

revision = "0006"
down_revision = "0005"

UUID = sa.Uuid(native_uuid=False)


def upgrade() -> None:
    op.create_table(
        "incidents",
        sa.Column("device_id", UUID, sa.ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("kind", sa.String(32), primary_key=True),
        sa.Column("alerted_at", UtcDateTime, nullable=False),
        **TABLE_OPTIONS,
    )


def downgrade() -> None:
    op.drop_table("incidents")
