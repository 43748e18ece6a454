from sqlalchemy import select
from sqlalchemy.orm import Session

from hangok.catalog.models import CatalogState, StoredLyrics
from hangok.catalog.schemas import CatalogMeta, Lyrics
from hangok.errors import NotFoundError


def read_catalog_meta(database: Session) -> CatalogMeta:
    # Selecting the table bypasses the identity map, so a second call sees a newer import.
    return CatalogMeta.model_validate(database.execute(select(CatalogState.__table__)).one())


def read_lyrics(database: Session, song_id: str) -> Lyrics:
    stored_lyrics = database.get(StoredLyrics, song_id)
    if stored_lyrics is None:
        raise NotFoundError(f"No lyrics exist for song_id={song_id!r}")
    return Lyrics(lyrics=stored_lyrics.text)
