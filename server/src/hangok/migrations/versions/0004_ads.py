"""Create the ad campaigns."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "ad_campaigns",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("headline", sa.String, nullable=False),
        sa.Column("body", sa.String),
        sa.Column("action_label", sa.String),
        sa.Column("link_url", sa.String, nullable=False),
        sa.Column("image_url", sa.String),
        sa.Column("language", sa.String),
        sa.Column("placement", sa.String),
        sa.Column("start_date", sa.Date),
        sa.Column("end_date", sa.Date),
    )


def downgrade() -> None:
    op.drop_table("ad_campaigns")
