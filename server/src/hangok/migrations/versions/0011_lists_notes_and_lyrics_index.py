"""Add browse lists, highest notes and the text index of the lyrics.

Every object of the index is named `lyrics_trigrams…`, by which env.py hides it from autogenerate.
"""

import sqlalchemy as sa
from alembic import op

from hangok.catalog.lyrics_text import normalize_lyrics

revision = "0011"
down_revision = "0010"

COPY_BATCH_SIZE = 1000

# An import deletes and inserts lyrics and never updates them, so there is no UPDATE trigger.
SQLITE_INDEX_STATEMENTS = [
    """CREATE VIRTUAL TABLE lyrics_trigrams USING fts5(
        search_text, content='lyrics', content_rowid='id', tokenize='trigram case_sensitive 1'
    )""",
    """CREATE TRIGGER lyrics_trigrams_insert AFTER INSERT ON lyrics BEGIN
        INSERT INTO lyrics_trigrams (rowid, search_text) VALUES (new.id, new.search_text);
    END""",
    """CREATE TRIGGER lyrics_trigrams_delete AFTER DELETE ON lyrics BEGIN
        INSERT INTO lyrics_trigrams (lyrics_trigrams, rowid, search_text)
        VALUES ('delete', old.id, old.search_text);
    END""",
]
# pg_trgm would need the right to create an extension, and ignores Hangul in the C locale.
POSTGRESQL_INDEX_STATEMENTS = [
    """CREATE FUNCTION lyrics_trigrams(text) RETURNS tsvector
    LANGUAGE sql IMMUTABLE STRICT
    AS $$ SELECT array_to_tsvector(ARRAY(
        SELECT (regexp_matches(substr($1, start), '...', 'g'))[1] FROM generate_series(1, 3) start
    )) $$""",
    "CREATE INDEX lyrics_trigrams_index ON lyrics USING gin (lyrics_trigrams(search_text))",
]

previous_lyrics = sa.table("previous_lyrics", sa.column("song_id"), sa.column("text"))


def upgrade() -> None:
    op.add_column("songs", sa.Column("imported_highest_note", sa.Integer))
    op.add_column("songs", sa.Column("highest_note", sa.Integer))
    op.add_column(
        "catalog_state", sa.Column("browse_lists", sa.String, nullable=False, server_default="[]")
    )
    op.create_table(
        "imported_lists",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("position", sa.Integer, nullable=False),
        sa.Column("name_ko", sa.String, nullable=False),
        sa.Column("name_en", sa.String, nullable=False),
        sa.Column("ranks_by_song_id", sa.JSON, nullable=False),
    )
    set_lyrics_aside()
    # FTS5 refers to a row by an integer key, which SQLite cannot add to an existing table.
    lyrics = op.create_table(
        "lyrics",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("song_id", sa.String, sa.ForeignKey("songs.id"), nullable=False, unique=True),
        sa.Column("search_text", sa.String, nullable=False),
        sa.Column("text", sa.String, nullable=False),
    )
    for statement in SQLITE_INDEX_STATEMENTS if is_sqlite() else POSTGRESQL_INDEX_STATEMENTS:
        op.execute(statement)
    for rows in op.get_bind().execute(sa.select(previous_lyrics)).partitions(COPY_BATCH_SIZE):
        values = [row._asdict() | {"search_text": normalize_lyrics(row.text)} for row in rows]
        op.bulk_insert(lyrics, values)
    op.drop_table("previous_lyrics")


def is_sqlite() -> bool:
    return op.get_bind().dialect.name == "sqlite"


def set_lyrics_aside() -> None:
    op.execute("CREATE TABLE previous_lyrics AS SELECT song_id, text FROM lyrics")
    op.drop_table("lyrics")


def downgrade() -> None:
    set_lyrics_aside()
    op.execute("DROP TABLE lyrics_trigrams" if is_sqlite() else "DROP FUNCTION lyrics_trigrams")
    lyrics = op.create_table(
        "lyrics",
        sa.Column("song_id", sa.String, sa.ForeignKey("songs.id"), primary_key=True),
        sa.Column("text", sa.String, nullable=False),
    )
    op.execute(lyrics.insert().from_select(["song_id", "text"], sa.select(previous_lyrics)))
    op.drop_table("previous_lyrics")
    op.drop_table("imported_lists")
    op.drop_column("catalog_state", "browse_lists")
    op.drop_column("songs", "highest_note")
    op.drop_column("songs", "imported_highest_note")
