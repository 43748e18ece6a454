from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from hangok.catalog.models import CatalogState, StoredLyrics, StoredSong
from hangok.catalog.schemas import CatalogMeta, Lyrics
from hangok.errors import NotFoundError


def read_catalog_meta(database: Session) -> CatalogMeta:
    # Selecting the table bypasses the identity map, so a second call sees a newer import.
    return CatalogMeta.model_validate(database.execute(select(CatalogState.__table__)).one())


async def fetch_catalog_meta(session_factory: sessionmaker[Session]) -> CatalogMeta:
    """Like `read_catalog_meta`, in a worker thread and a session of its own."""

    def read_in_session() -> CatalogMeta:
        with session_factory() as database:
            return read_catalog_meta(database)

    return await run_in_threadpool(read_in_session)


def has_underived_songs(database: Session) -> bool:
    """Return whether `hangok migrate` was interrupted between the schema and the derivation."""
    query = select(StoredSong.id).filter_by(work_id="", is_removed=False).limit(1)
    return database.scalar(query) is not None


def read_lyrics(database: Session, song_id: str) -> Lyrics:
    stored_lyrics = database.get(StoredLyrics, song_id)
    if stored_lyrics is None:
        raise NotFoundError(f"No lyrics exist for song_id={song_id!r}")
    return Lyrics(lyrics=stored_lyrics.text)
