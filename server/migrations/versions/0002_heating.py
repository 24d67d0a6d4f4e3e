"""Create the installation, zone, device, pairing and command tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.mysql import MEDIUMTEXT

from tepore.database import TABLE_OPTIONS, UtcDateTime

revision = "0002"
down_revision = "0001"

UUID = sa.Uuid(native_uuid=False)


def upgrade() -> None:
    op.create_table(
        "installations",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("owner_id", UUID, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False),
        sa.Column("name", sa.String(40), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("time_zone", sa.String(64), nullable=False),
        sa.Column("global_mode", sa.String(32), nullable=False),
        sa.Column("setpoint_c", sa.Double, nullable=False),
        sa.Column("holiday", sa.JSON),
        sa.Column("price_per_kwh", sa.Double),
        sa.Column("currency", sa.String(3)),
        sa.Column("created_at", UtcDateTime, nullable=False),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "zones",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("installation_id", UUID, sa.ForeignKey("installations.id", ondelete="CASCADE"), nullable=False),
        sa.Column("parent_zone_id", UUID, sa.ForeignKey("zones.id")),
        sa.Column("name", sa.String(40), nullable=False),
        sa.Column("name_key", sa.String(120), nullable=False),
        sa.Column("mode", sa.String(32), nullable=False),
        sa.Column("setpoint_c", sa.Double, nullable=False),
        sa.Column("lock_all", sa.Boolean, nullable=False),
        sa.Column("hotel_all", sa.Boolean, nullable=False),
        sa.Column("boost", sa.JSON),
        sa.UniqueConstraint("installation_id", "name_key"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "devices",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("owner_id", UUID, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False),
        sa.Column("installation_id", UUID, sa.ForeignKey("installations.id", ondelete="SET NULL")),
        sa.Column("zone_id", UUID, sa.ForeignKey("zones.id", ondelete="SET NULL")),
        sa.Column("serial", sa.String(40), nullable=False),
        sa.Column("model", sa.String(32), nullable=False),
        sa.Column("name", sa.String(40), nullable=False),
        sa.Column("firmware", sa.String(40), nullable=False),
        sa.Column("rated_power_w", sa.Integer, nullable=False),
        sa.Column("token_hash", sa.String(64), nullable=False, unique=True),
        sa.UniqueConstraint("owner_id", "serial"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "device_states",
        sa.Column("device_id", UUID, sa.ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("state", MEDIUMTEXT, nullable=False),
        sa.Column("online", sa.Boolean, nullable=False),
        sa.Column("last_seen", UtcDateTime),
        sa.Column("temp_c", sa.Double),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "pairings",
        sa.Column("id", UUID, primary_key=True),
        sa.Column("owner_id", UUID, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False),
        sa.Column("installation_id", UUID, sa.ForeignKey("installations.id", ondelete="CASCADE"), nullable=False),
        sa.Column("claim_token_hash", sa.String(64), nullable=False, unique=True),
        sa.Column("expires_at", UtcDateTime, nullable=False),
        sa.Column("device_id", UUID, sa.ForeignKey("devices.id", ondelete="CASCADE")),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "commands",
        sa.Column("owner_id", UUID, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("id", sa.String(64), primary_key=True),
        sa.Column("device_id", UUID),
        sa.Column("expires_at", UtcDateTime, index=True),
        sa.Column("error", sa.JSON),
        sa.Column("created_at", UtcDateTime, nullable=False, index=True),
        **TABLE_OPTIONS,
    )


def downgrade() -> None:
    op.drop_table("commands")
    op.drop_table("pairings")
    op.drop_table("device_states")
    op.drop_table("devices")
    op.drop_table("zones")
    op.drop_table("installations")
