"""Create records"""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def create_content_table(name: str, *columns: sa.Column[Any]) -> None:
    op.create_table(
        name,
        sa.Column(
            "id", sa.Uuid(), sa.ForeignKey("records.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("project_id", sa.Uuid(), nullable=False, index=True),
        *columns,
    )


def upgrade() -> None:
    op.create_table(
        "sync_epoch",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reset_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id"),
    )
    op.execute("INSERT INTO sync_epoch (id) VALUES (gen_random_uuid())")
    op.create_table(
        "records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("entity", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("timestamps", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_records_owner_id_revision", "records", ["owner_id", "revision"])
    op.create_index("ix_records_project_id_entity", "records", ["project_id", "entity"])
    create_content_table(
        "change_orders",
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("cost_delta", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("days_delta", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    create_content_table(
        "chat_messages",
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=True),
        sa.Column("article_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_interrupted", sa.Boolean(), nullable=False),
        sa.Column("is_reported", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    create_content_table(
        "defects",
        sa.Column("room", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    create_content_table(
        "estimate_lines",
        sa.Column("benchmark_id", sa.Text(), nullable=True),
        sa.Column("property_type_id", sa.Text(), nullable=True),
        sa.Column("category_id", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("item", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("qty_per_sqm", sa.Numeric(), nullable=False),
        sa.Column("rate_budget", sa.Numeric(), nullable=False),
        sa.Column("rate_standard", sa.Numeric(), nullable=False),
        sa.Column("rate_premium", sa.Numeric(), nullable=False),
        sa.Column("quantity_override", sa.Numeric(), nullable=True),
        sa.Column("rate_override", sa.Numeric(), nullable=True),
        sa.Column("is_excluded", sa.Boolean(), nullable=False),
        sa.Column("quantity", sa.Numeric(), nullable=True),
        sa.Column("unit_rate", sa.Numeric(), nullable=True),
        sa.Column("amount", sa.Numeric(), nullable=True),
    )
    create_content_table(
        "expenses",
        sa.Column("amount", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("category_id", sa.Text(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("paid", sa.Boolean(), nullable=False),
        sa.Column("is_refund", sa.Boolean(), nullable=False),
        sa.Column("change_order_id", sa.Uuid(), nullable=True),
        sa.Column("quote_id", sa.Uuid(), nullable=True),
        sa.Column("task_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    create_content_table(
        "photos",
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=True),
        sa.Column("expense_id", sa.Uuid(), nullable=True),
        sa.Column("defect_id", sa.Uuid(), nullable=True),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("blob_url", sa.Text(), nullable=False),
        sa.Column("thumbnail_url", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
    )
    create_content_table(
        "projects",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("property_type_id", sa.Text(), nullable=False),
        sa.Column("age_years", sa.Integer(), nullable=False),
        sa.Column("floor_area_sqm", sa.Numeric(), nullable=False),
        sa.Column("tier", sa.Text(), nullable=False),
        sa.Column("category_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("budget_sgd", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("should_skip_public_holidays", sa.Boolean(), nullable=False),
        sa.Column("no_work_periods", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.Text(), nullable=True),
        sa.Column("forecast_sgd", sa.Numeric(), nullable=True),
        sa.Column("percent_complete", sa.Integer(), nullable=True),
        sa.Column("projected_handover_date", sa.Date(), nullable=True),
    )
    op.create_index("ix_projects_owner_id", "projects", ["owner_id"])
    create_content_table(
        "quotes",
        sa.Column("vendor_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("is_main_contract", sa.Boolean(), nullable=False),
        sa.Column("items", postgresql.JSONB(), nullable=False),
        sa.Column("lump_sum", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("discount", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("gst", sa.Text(), nullable=False),
        sa.Column("covered_line_ids", sa.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    create_content_table(
        "tasks",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category_id", sa.Text(), nullable=True),
        sa.Column("duration_days", sa.Integer(), nullable=False),
        sa.Column("predecessor_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("percent_done", sa.Integer(), nullable=False),
        sa.Column("is_milestone", sa.Boolean(), nullable=False),
        sa.Column("is_handover", sa.Boolean(), nullable=False),
        sa.Column("milestone_name", sa.Text(), nullable=True),
        sa.Column("earliest_start_date", sa.Date(), nullable=True),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("early_start", sa.Date(), nullable=True),
        sa.Column("early_finish", sa.Date(), nullable=True),
        sa.Column("slack_days", sa.Integer(), nullable=True),
        sa.Column("critical", sa.Boolean(), nullable=True),
    )
    create_content_table(
        "vendors",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("trade", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("vendors")
    op.drop_table("tasks")
    op.drop_table("quotes")
    op.drop_table("projects")
    op.drop_table("photos")
    op.drop_table("expenses")
    op.drop_table("estimate_lines")
    op.drop_table("defects")
    op.drop_table("chat_messages")
    op.drop_table("change_orders")
    op.drop_table("records")
    op.drop_table("sync_epoch")
