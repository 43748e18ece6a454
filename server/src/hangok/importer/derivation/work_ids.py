"""Gives each work an ID that lasts through respellings and changes of number."""

import hashlib
from base64 import b32encode
from collections import Counter, defaultdict
from collections.abc import Container, Iterable, Mapping, Sequence
from itertools import count
from typing import NamedTuple

from hangok.importer.derivation.credits import Mention, Role, parse_credit
from hangok.importer.derivation.listings import Listing
from hangok.importer.derivation.titles import ParsedTitle, parse_title
from hangok.importer.derivation.works import Work
from hangok.importer.records import CatalogEdit, ImportedSong, StoredCatalog

WORK_ID_LENGTH = 7


class WorkIds(NamedTuple):
    ids_by_work: Mapping[Work, str]
    former_ids_by_song_id: Mapping[str, tuple[str, ...]]
    # The IDs of the removed songs that had each work's ID.
    removed_song_ids_by_work: Mapping[Work, list[str]]


def assign_work_ids(works: Sequence[Work], edit: CatalogEdit, previous: StoredCatalog) -> WorkIds:
    """Keep the ID that most of a work's listings had; hash the title and lead of a new work."""
    previous_ids = _collect_previous_ids(edit, previous)
    listing_counts = Counter(
        (work, previous_ids[listing.song.id][0])
        for work in works
        for listing in work.listings
        if listing.song.id in previous_ids
    )
    ids_by_work: dict[Work, str] = {}
    taken_ids: set[str] = set()
    for (work, work_id), _ in listing_counts.most_common():
        if work not in ids_by_work and work_id not in taken_ids:
            ids_by_work[work] = work_id
            taken_ids.add(work_id)
    for work in works:
        if work not in ids_by_work:
            ids_by_work[work] = _generate_id(work.listings[0], taken_ids)
            taken_ids.add(ids_by_work[work])

    former_ids = {}
    for work, work_id in ids_by_work.items():
        for listing in work.listings:
            ids = previous_ids.get(listing.song.id, ())
            if other_ids := tuple(other_id for other_id in ids if other_id != work_id):
                former_ids[listing.song.id] = other_ids
    return WorkIds(ids_by_work, former_ids, _group_removed_songs(ids_by_work, edit, previous))


def _group_removed_songs(
    ids_by_work: Mapping[Work, str], edit: CatalogEdit, previous: StoredCatalog
) -> dict[Work, list[str]]:
    song_ids_by_work_id = defaultdict(list)
    for song_id in edit.imported.removed_songs:
        song_ids_by_work_id[previous.derived_songs[song_id].work_id].append(song_id)
    return {
        work: song_ids_by_work_id[work_id]
        for work, work_id in ids_by_work.items()
        if work_id in song_ids_by_work_id
    }


def _collect_previous_ids(edit: CatalogEdit, previous: StoredCatalog) -> dict[str, tuple[str, ...]]:
    """Return each song's last work ID, followed by its former ones.

    A song with a new number inherits from a vacated number that had the same title and lead.
    """
    ids_by_song_id = {
        song_id: (derived.work_id, *derived.former_work_ids)
        for song_id, derived in previous.derived_songs.items()
        if derived.work_id
    }
    vacated_ids = {
        _parse_content_key(song): ids_by_song_id.pop(song_id)
        for song_id in sorted({*edit.reassigned_ids, *edit.imported.removed_songs})
        if song_id in ids_by_song_id and (song := previous.imported.find_song(song_id))
    }
    if vacated_ids:
        for song in edit.imported.songs.values():
            if song.id not in ids_by_song_id and (ids := vacated_ids.get(_parse_content_key(song))):
                ids_by_song_id[song.id] = ids
    return ids_by_song_id


def _parse_content_key(song: ImportedSong) -> str:
    return _build_content_key(parse_title(song.title), parse_credit(song.artist))


def _build_content_key(title: ParsedTitle, mentions: Iterable[Mention]) -> str:
    lead_keys = (mention.key for mention in mentions if mention.role is Role.LEAD)
    return "\n".join([title.key, *sorted(lead_keys)])


def _generate_id(listing: Listing, taken_ids: Container[str]) -> str:
    content = _build_content_key(listing.title, listing.mentions)
    digests = (hashlib.sha256(f"{content}\n{attempt}".encode()).digest() for attempt in count())
    ids = (b32encode(digest).decode()[:WORK_ID_LENGTH].lower() for digest in digests)
    return next(work_id for work_id in ids if work_id not in taken_ids)
