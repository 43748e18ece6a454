"""Selects the works of the browse lists that the catalog itself defines."""

import re
from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from typing import NamedTuple

from hangok.importer.derivation.artist_names import Artist
from hangok.importer.derivation.credits import Role
from hangok.importer.derivation.listings import Listing
from hangok.importer.derivation.repertoires import Repertoire
from hangok.importer.derivation.works import Work

MAX_WORK_COUNT = 200
# Each page of this many rows has at most `MAX_WORK_COUNT_PER_ARTIST` songs of one artist.
PAGE_SIZE = 50
MAX_WORK_COUNT_PER_ARTIST = 3
DUET_GUEST_PATTERN = re.compile(r"\((?:duet|with)[. ]", re.IGNORECASE)
# A series that is no drama or film: (원피스 OP), (웹툰"취향 저격 그녀").
OTHER_MEDIUM_PATTERN = re.compile(r"\b(?:OP|ED)\)|\((?:만화|애니|웹툰|게임)")


class GenreList(NamedTuple):
    id: str
    name_ko: str
    name_en: str
    works: list[Work]


def list_genres(
    ranked_works: Sequence[Work], repertoires: Mapping[Artist, Repertoire]
) -> list[GenreList]:
    """`ranked_works` are all works, the most popular first."""

    def filter_repertoire(repertoire: Repertoire) -> Iterable[Work]:
        return (
            work for work in ranked_works if set(map(repertoires.get, work.leads)) == {repertoire}
        )

    # A name that has no song alone is often a producer or a DJ, so such a pair comes last.
    soloists = {work.leads[0] for work in ranked_works if len(work.leads) == 1}
    duets = sorted(
        (work for work in ranked_works if all(map(_credits_duet, work.listings))),
        key=lambda work: not soloists.issuperset(work.leads),
    )
    soundtracks = (
        work
        for work in filter(_is_from_drama_or_film, ranked_works)
        if Repertoire.JAPANESE not in map(repertoires.get, work.leads)
    )
    genres = [
        ("duets", "듀엣", "Duets", duets),
        ("drama-film", "드라마·영화", "Drama and film", soundtracks),
        ("pop", "팝송", "Pop", filter_repertoire(Repertoire.WESTERN)),
        ("j-pop-anime", "J-POP·애니", "J-pop and anime", filter_repertoire(Repertoire.JAPANESE)),
    ]
    return [
        GenreList(list_id, name_ko, name_en, _limit_songs_per_artist(list(works)))
        for list_id, name_ko, name_en, works in genres
    ]


def _credits_duet(listing: Listing) -> bool:
    """Two leads, or a guest whom the credit calls a partner. `Feat.` is usually one rap verse."""
    roles = [mention.role for mention in listing.mentions]
    if roles == [Role.LEAD, Role.GUEST]:
        return DUET_GUEST_PATTERN.search(listing.song.title + listing.song.artist) is not None
    return roles.count(Role.LEAD) == 2


def _is_from_drama_or_film(work: Work) -> bool:
    titles = [listing.song.title for listing in work.listings if listing.title.series_names]
    return bool(titles) and not any(map(OTHER_MEDIUM_PATTERN.search, titles))


def _limit_songs_per_artist(works: list[Work]) -> list[Work]:
    """Return the first of `works`, with an artist's further songs moved to later pages."""
    selected_works: list[Work] = []
    while works and len(selected_works) < MAX_WORK_COUNT:
        page = _fill_page(works)
        selected_works += page
        works = [work for work in works if work not in page]
    return selected_works[:MAX_WORK_COUNT]


def _fill_page(works: Iterable[Work]) -> list[Work]:
    page: list[Work] = []
    work_counts: Counter[Artist] = Counter()
    for work in works:
        if all(work_counts[lead] < MAX_WORK_COUNT_PER_ARTIST for lead in work.leads):
            page.append(work)
            work_counts.update(work.leads)
        if len(page) == PAGE_SIZE:
            break
    return page
