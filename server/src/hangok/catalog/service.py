from fastapi.concurrency import run_in_threadpool
from sqlalchemy import exists, select
from sqlalchemy.orm import Session, sessionmaker

from hangok.catalog.models import CatalogState, StoredLyrics, StoredSong
from hangok.catalog.schemas import BrowseLists, CatalogMeta, Lyrics
from hangok.errors import NotFoundError

# Selecting columns bypasses the identity map, so a second execution sees a newer import.
META_QUERY = select(
    CatalogState.catalog_id,
    CatalogState.version,
    CatalogState.song_count,
    CatalogState.brands,
    exists(select(StoredLyrics.id)).label("has_lyrics"),
)


def read_catalog_meta(database: Session) -> CatalogMeta:
    return CatalogMeta.model_validate(database.execute(META_QUERY).one())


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


def read_browse_lists(database: Session) -> BrowseLists:
    columns = (CatalogState.catalog_id, CatalogState.version, CatalogState.browse_lists)
    catalog_id, version, lists = database.execute(select(*columns)).one()
    return BrowseLists.model_validate({"catalogId": catalog_id, "version": version, "lists": lists})


def read_lyrics(database: Session, song_id: str) -> Lyrics:
    """Return the song's own lyrics, or else those of a linked song."""
    linked_ids = database.scalar(select(StoredSong.equivalent_song_ids).filter_by(id=song_id))
    for candidate_id in (song_id, *(linked_ids or ())):
        if text := database.scalar(select(StoredLyrics.text).filter_by(song_id=candidate_id)):
            return Lyrics(lyrics=text)
    raise NotFoundError(f"No lyrics exist for song_id={song_id!r}")
