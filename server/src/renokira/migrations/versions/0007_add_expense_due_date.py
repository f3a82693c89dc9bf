"""Add the derived due date of a payment stage"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("expenses", sa.Column("due_date", sa.Date(), nullable=True))


def downgrade() -> None:
    op.drop_column("expenses", "due_date")
