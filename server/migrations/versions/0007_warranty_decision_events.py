"""Mark the warranty decisions that have not been published to phones."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("warranties", sa.Column("has_unpublished_decision", sa.Boolean, nullable=False, index=True))


def downgrade() -> None:
    op.drop_column("warranties", "has_unpublished_decision")
