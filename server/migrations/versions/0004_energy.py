"""Create the energy tables."""

import sqlalchemy as sa
from alembic import op

from tepore.database import TABLE_OPTIONS, UtcDateTime

revision = "0004"
down_revision = "0003"

UUID = sa.Uuid(native_uuid=False)


def upgrade() -> None:
    op.create_table(
        "energy_series",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("owner_id", UUID, sa.ForeignKey("users.id", ondelete="SET NULL")),
        sa.Column("device_id", UUID, sa.ForeignKey("devices.id", ondelete="SET NULL")),
        sa.Column("installation_id", UUID, sa.ForeignKey("installations.id", ondelete="SET NULL")),
        sa.Column("zone_id", UUID, sa.ForeignKey("zones.id", ondelete="SET NULL")),
        sa.Column("rollup_time_zone", sa.String(64), nullable=False),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "energy_samples",
        sa.Column("series_id", sa.Integer, sa.ForeignKey("energy_series.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("period_start", UtcDateTime, primary_key=True),
        sa.Column("device_id", UUID, nullable=False),
        sa.Column("milliwatt_hours", sa.Integer, nullable=False),
        sa.Column("centidegrees", sa.SmallInteger, nullable=False),
        sa.UniqueConstraint("device_id", "period_start"),
        **TABLE_OPTIONS,
    )
    op.create_table(
        "daily_energy",
        sa.Column("series_id", sa.Integer, sa.ForeignKey("energy_series.id", ondelete="CASCADE"), primary_key=True),
        sa.Column("local_date", sa.Date, primary_key=True),
        sa.Column("milliwatt_hours", sa.BigInteger, nullable=False),
        sa.Column("centidegree_sum", sa.BigInteger, nullable=False),
        sa.Column("sample_count", sa.Integer, nullable=False),
        **TABLE_OPTIONS,
    )


def downgrade() -> None:
    op.drop_table("daily_energy")
    op.drop_table("energy_samples")
    op.drop_table("energy_series")
