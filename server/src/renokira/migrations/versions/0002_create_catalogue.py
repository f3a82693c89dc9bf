"""Create the catalogue"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "property_types",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("group", sa.Text(), nullable=False),
        sa.Column("size_factor", sa.Numeric(), nullable=False),
        sa.Column("min_area_sqm", sa.Integer(), nullable=False),
        sa.Column("max_area_sqm", sa.Integer(), nullable=False),
        sa.Column("is_extrapolated", sa.Boolean(), nullable=False),
    )
    op.create_table(
        "work_categories",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("default_duration_days", sa.Integer(), nullable=False),
        sa.Column("predecessor_category_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("milestone_name", sa.Text()),
        sa.Column("is_expense_only", sa.Boolean(), nullable=False),
    )
    op.create_table(
        "benchmarks",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "property_type_id", sa.Text(), sa.ForeignKey("property_types.id"), nullable=False
        ),
        sa.Column("category_id", sa.Text(), sa.ForeignKey("work_categories.id"), nullable=False),
        sa.Column("item", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("qty_per_sqm", sa.Numeric(), nullable=False),
        sa.Column("rate_budget", sa.Numeric(), nullable=False),
        sa.Column("rate_standard", sa.Numeric(), nullable=False),
        sa.Column("rate_premium", sa.Numeric(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
    )
    op.create_table(
        "scope_presets",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("group", sa.Text(), primary_key=True),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category_ids", sa.ARRAY(sa.Text()), nullable=False),
    )


def downgrade() -> None:
    for table_name in ("scope_presets", "benchmarks", "work_categories", "property_types"):
        op.drop_table(table_name)
