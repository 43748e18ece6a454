"""Maps the labels of a header to the fields of a row model."""

from collections.abc import Collection, Sequence

from hangok.importer.errors import InvalidCellError
from hangok.importer.text import normalize_text

# A column is also recognized by its field name. Case, spaces and punctuation are ignored.
LABELS_BY_FIELD = {
    "number": ["곡번호", "노래번호", "반주번호", "songnumber", "songno"],
    "title": ["제목", "곡명", "곡제목", "노래제목", "songtitle"],
    "artist": ["가수", "가수명", "아티스트", "singer"],
    "release_date": ["발매일", "발매일자", "출시일"],
    "title_aliases": ["제목별칭", "titlealias"],
    "artist_aliases": ["가수별칭", "별칭", "artistalias", "aliases", "alias"],
    "artwork_url": ["앨범이미지", "artwork"],
    "brand": ["브랜드", "반주기"],
    "chart": ["차트"],
    "rank": ["순위"],
    "lyrics": ["가사"],
    "highest_note": ["최고음"],
    "list": ["목록"],
    "name_ko": ["한국어이름"],
    "name_en": ["영어이름"],
}
# These can mean something else, so the first that a header has counts only if it has none above.
FALLBACK_LABELS_BY_FIELD = {
    "number": ["songnum", "code", "번호", "no", "num"],
    "title": ["songname", "song", "노래", "노래명"],
    "artist": ["artistname", "singername", "artists", "singers", "가수이름", "아티스트명"],
    "release_date": ["released", "release", "date"],
}


def match_labels(labels: Sequence[str], fields: Collection[str], row_number: int) -> dict[str, int]:
    """Return the index of each field's column."""
    fields_by_key = {
        key: field
        for field in fields
        for key in (normalize_text(field), *LABELS_BY_FIELD.get(field, ()))
    }
    keys = list(map(normalize_text, labels))
    column_indexes: dict[str, int] = {}
    for column_index, key in enumerate(keys):
        field = fields_by_key.get(key)
        if field in column_indexes:
            reason = (
                f"the header already has {labels[column_indexes[field]]!r} for this column; "
                "choose one with --columns"
            )
            raise InvalidCellError(row_number, field, labels[column_index], reason)
        if field:
            column_indexes[field] = column_index
    for field in fields:
        for key in filter(keys.__contains__, FALLBACK_LABELS_BY_FIELD.get(field, ())):
            column_indexes.setdefault(field, keys.index(key))
    return column_indexes


def may_label_row_counter(label: str) -> bool:
    return normalize_text(label) in FALLBACK_LABELS_BY_FIELD["number"]
