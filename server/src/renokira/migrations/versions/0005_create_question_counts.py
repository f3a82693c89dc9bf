"""Create the daily question counts"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "question_counts",
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("question_count", sa.Integer(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("question_counts")
