"""Create the counts of ad reports."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "ad_report_counts",
        sa.Column("campaign_id", sa.String, primary_key=True),
        sa.Column("reason", sa.String, primary_key=True),
        sa.Column("headline", sa.String, nullable=False),
        sa.Column("link_url", sa.String, nullable=False),
        sa.Column("report_count", sa.Integer, nullable=False),
        sa.Column("last_reported_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("ad_report_counts")
