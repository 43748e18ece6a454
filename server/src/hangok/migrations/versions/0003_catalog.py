"""Create the catalog: its state, songs, imported charts and aliases, and lyrics."""

from uuid import uuid4

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    catalog_state = op.create_table(
        "catalog_state",
        sa.Column("catalog_id", sa.String, primary_key=True),
        sa.Column("version", sa.Integer, nullable=False),
        sa.Column("song_count", sa.Integer, nullable=False),
        sa.Column("brands", sa.JSON, nullable=False),
        sa.Column("import_count", sa.Integer, nullable=False),
    )
    op.bulk_insert(
        catalog_state,
        [
            {
                "catalog_id": str(uuid4()),
                "version": 0,
                "song_count": 0,
                "brands": [],
                "import_count": 0,
            }
        ],
    )
    op.create_table(
        "songs",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("brand", sa.String, nullable=False),
        sa.Column("number", sa.Integer, nullable=False),
        sa.Column("title", sa.String, nullable=False),
        sa.Column("artist", sa.String, nullable=False),
        sa.Column("release_date", sa.Date),
        sa.Column("artwork_url", sa.String),
        sa.Column("title_aliases", sa.String, nullable=False),
        sa.Column("imported_artist_aliases", sa.String, nullable=False),
        sa.Column("added_date", sa.Date),
        sa.Column("artist_aliases", sa.String, nullable=False),
        sa.Column("equivalent_song_ids", sa.String, nullable=False),
        sa.Column("new_rank", sa.Integer),
        sa.Column("popular_rank", sa.Integer),
        sa.Column("classic_rank", sa.Integer),
        sa.Column("delta_priority", sa.Integer, nullable=False),
        sa.Column("version", sa.Integer, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_removed", sa.Boolean, nullable=False),
        sa.Index(
            "ix_songs_delta_order", "delta_priority", "brand", "number", "version", "is_removed"
        ),
    )
    op.create_table(
        "imported_charts",
        sa.Column("brand", sa.String, primary_key=True),
        sa.Column("chart", sa.String, primary_key=True),
        sa.Column("ranks_by_song_id", sa.JSON, nullable=False),
    )
    op.create_table(
        "imported_artist_aliases",
        sa.Column("artist", sa.String, primary_key=True),
        sa.Column("alias", sa.String, primary_key=True),
    )
    op.create_table(
        "lyrics",
        sa.Column("song_id", sa.String, sa.ForeignKey("songs.id"), primary_key=True),
        sa.Column("text", sa.String, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("lyrics")
    op.drop_table("imported_artist_aliases")
    op.drop_table("imported_charts")
    op.drop_table("songs")
    op.drop_table("catalog_state")
