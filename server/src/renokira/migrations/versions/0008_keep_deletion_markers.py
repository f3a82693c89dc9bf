"""Keep deletion markers without an expiry"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.drop_column("deletion_markers", "expires_at")


def downgrade() -> None:
    op.add_column(
        "deletion_markers",
        sa.Column(
            "expires_at",
            sa.DateTime(timezone=True),
            nullable=False,
            server_default=sa.text("now() + interval '91 days'"),
        ),
    )
