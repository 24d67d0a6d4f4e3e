"""Create the schedules and environments tables."""

import sqlalchemy as sa
from alembic import op

from tepore.database import TABLE_OPTIONS, UtcDateTime

revision = "0003"
down_revision = "0002"

UUID = sa.Uuid(native_uuid=False)


def upgrade() -> None:
    op.create_table(
        "schedules",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("installation_id", UUID, sa.ForeignKey("installations.id", ondelete="CASCADE"), unique=True),
        sa.Column("zone_id", UUID, sa.ForeignKey("zones.id", ondelete="CASCADE"), unique=True),
        sa.Column("device_id", UUID, sa.ForeignKey("devices.id", ondelete="CASCADE"), unique=True),
        sa.Column("encoded_slots", sa.String(672), nullable=False),
        sa.Column("updated_at", UtcDateTime, nullable=False),
        sa.Column("retained_time_zone", sa.String(64)),
        sa.Column("is_retained_copy", sa.Boolean, nullable=False),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "environments",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("installation_id", UUID, sa.ForeignKey("installations.id", ondelete="CASCADE"), nullable=False),
        sa.Column("name", sa.String(40), nullable=False),
        sa.Column("icon", sa.String(32), nullable=False),
        sa.Column("created_at", UtcDateTime, nullable=False),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "environment_entries",
        sa.Column("environment_id", UUID, sa.ForeignKey("environments.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("zone_id", UUID, sa.ForeignKey("zones.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("mode", sa.String(32), nullable=False),
        sa.Column("setpoint_c", sa.Double, nullable=False),
        **TABLE_OPTIONS,
    )


def downgrade() -> None:
    op.drop_table("environment_entries")
    op.drop_table("environments")
    op.drop_table("schedules")
