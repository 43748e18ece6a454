"""Add works, performers, title parts, popularity and the chart history.

The new derived columns start empty; `hangok migrate` fills them after the last revision.
"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

INITIAL_VALUES_BY_COLUMN = {
    "imported_title_aliases": "",
    "work_id": "",
    "former_work_ids": "",
    "performers": "[]",
    "title_readings": "",
    "series_aliases": "",
}
NULLABLE_COLUMNS = [
    "omitted_version_label",
    "main_title",
    "subtitle",
    "version_label",
    "korean_title",
    "series",
]
MAX_MONTHLY_ADDITION_COUNT = 600

songs = sa.table(
    "songs",
    *map(
        sa.column,
        ["brand", "title", "artist", "added_date", "title_aliases", "imported_title_aliases"],
    ),
)
imported_charts = sa.table(
    "imported_charts", sa.column("chart"), sa.column("ranks_by_song_id", sa.JSON)
)


def upgrade() -> None:
    for name, value in INITIAL_VALUES_BY_COLUMN.items():
        op.add_column("songs", sa.Column(name, sa.String, nullable=False, server_default=value))
    for name in NULLABLE_COLUMNS:
        op.add_column("songs", sa.Column(name, sa.String))
    op.add_column("songs", sa.Column("popularity", sa.Integer, nullable=False, server_default="0"))
    op.execute(songs.update().values(imported_title_aliases=songs.c.title_aliases))
    clean_imported_text()
    clear_added_dates_of_catch_up_imports()
    create_chart_history()


def clean_imported_text() -> None:
    """Store what an import now would, so that importing the same file again changes nothing."""
    for column in (songs.c.title, songs.c.artist):
        for old_text, new_text in [("&#39;", "'"), ("&#39", "'"), ("\ufe0f", "")]:
            cleaned_text = sa.func.trim(sa.func.replace(column, old_text, new_text))
            is_affected = sa.and_(cleaned_text != column, cleaned_text != "")
            op.execute(songs.update().where(is_affected).values({column: cleaned_text}))


def clear_added_dates_of_catch_up_imports() -> None:
    large_imports = (
        sa.select(songs.c.brand, songs.c.added_date)
        .where(songs.c.added_date.is_not(None))
        .group_by(songs.c.brand, songs.c.added_date)
        .having(sa.func.count() > MAX_MONTHLY_ADDITION_COUNT)
        .correlate(None)
    )
    is_catch_up = sa.tuple_(songs.c.brand, songs.c.added_date).in_(large_imports)
    op.execute(songs.update().where(is_catch_up).values(added_date=None))


def create_chart_history() -> None:
    chart_history = op.create_table(
        "chart_history",
        sa.Column("song_id", sa.String, primary_key=True),
        sa.Column("chart", sa.String, primary_key=True),
        sa.Column("best_rank", sa.Integer, nullable=False),
    )
    rows = [
        {"song_id": song_id, "chart": chart, "best_rank": rank}
        for chart, ranks_by_song_id in op.get_bind().execute(sa.select(imported_charts))
        for song_id, rank in ranks_by_song_id.items()
    ]
    op.bulk_insert(chart_history, rows)


def downgrade() -> None:
    op.drop_table("chart_history")
    op.execute(songs.update().values(title_aliases=songs.c.imported_title_aliases))
    for name in [*INITIAL_VALUES_BY_COLUMN, *NULLABLE_COLUMNS, "popularity"]:
        op.drop_column("songs", name)
