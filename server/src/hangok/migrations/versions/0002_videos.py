"""Create the video search cache."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "cached_video_searches",
        sa.Column("cache_key", sa.String, primary_key=True),
        sa.Column("video_list_json", sa.String, nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )


def downgrade() -> None:
    op.drop_table("cached_video_searches")
