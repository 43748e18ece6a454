"""Lists the aliases of a song's artist field."""

from hangok.catalog.schemas import MAX_ALIAS_COUNT, MAX_TEXT_LENGTH
from hangok.importer.derivation.alias_index import AliasIndex
from hangok.importer.derivation.credits import Performer, parse_performers
from hangok.importer.text import normalize_text


def list_artist_aliases(credit: str, alias_index: AliasIndex) -> tuple[str, ...]:
    """Return the other names of each performer in `credit`, and of `credit` as a whole."""
    aliases = _find_other_names(credit, alias_index)
    for performer in parse_performers(credit):
        aliases += _list_performer_aliases(performer, alias_index)
    aliases_by_key = {
        normalize_text(alias): alias for alias in aliases if len(alias) <= MAX_TEXT_LENGTH
    }
    return tuple(aliases_by_key.values())[:MAX_ALIAS_COUNT]


def _list_performer_aliases(performer: Performer, alias_index: AliasIndex) -> list[str]:
    """The aliases of a group or a guest get a prefix, so that a search ranks them lower."""
    aliases = _find_other_names(performer.name, alias_index)
    qualifier = performer.qualifier
    if qualifier and normalize_text(qualifier) not in map(normalize_text, aliases):
        group_aliases = _find_other_names(qualifier, alias_index)
        aliases += [f"{performer.name}({group_alias})" for group_alias in group_aliases]
    return [f"{performer.role} {alias}" for alias in aliases] if performer.role else aliases


def _find_other_names(name: str, alias_index: AliasIndex) -> list[str]:
    key = normalize_text(name)
    if key not in alias_index:
        return []
    return sorted(alias for alias in alias_index[key] if normalize_text(alias) != key)
