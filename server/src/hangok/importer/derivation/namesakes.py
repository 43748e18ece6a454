"""Tells apart artists of one name by what their credits add: 지민(AOA) and 지민(방탄소년단)."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping, Sequence
from enum import IntEnum
from itertools import combinations
from typing import NamedTuple

from hangok.importer.derivation.credits import Mention, normalize_name
from hangok.importer.derivation.disjoint_sets import DisjointSets
from hangok.importer.derivation.listings import Listing
from hangok.importer.derivation.name_groups import has_other_name_in_script
from hangok.importer.derivation.name_index import NameIndex, count_titles_on_several_brands
from hangok.importer.derivation.name_pairs import are_similar_names
from hangok.importer.derivation.transliteration import are_transliterations
from hangok.importer.text import contains_hangul

Appearance = tuple[Listing, Mention]
# More labels than this are not compared in pairs, since that takes quadratic time.
MAX_COMPARED_LABEL_COUNT = 20
# Rarer unknown labels do not make two singers of one who is nearly always credited without them.
MIN_UNKNOWN_LABEL_SHARE = 0.2


class LabelKind(IntEnum):
    NONE = 0
    # A genre, or a namesake's own alias. A list adds it only because the name alone is taken.
    DISTINCTION = 1
    # A text that the catalog has nowhere else: a little-known group, a real name or a typo.
    UNKNOWN = 2
    GROUP = 3


class Label(NamedTuple):
    """A qualifier or tag that is not another name of the artist."""

    kind: LabelKind
    text: str


NO_LABEL = Label(LabelKind.NONE, "")


class Namesake(NamedTuple):
    appearances: Sequence[Appearance]
    # Whether the name alone usually means this artist.
    is_primary: bool
    # Tells the artist's ID from those of the other namesakes.
    suffix: str = ""


def separate_namesakes(
    appearances: Sequence[Appearance], groups: DisjointSets[str], index: NameIndex
) -> list[Namesake]:
    """Divide the appearances of one group of names among the artists that they mean.

    A credit without a label follows a labeled credit of the same title, and else the majority.
    """
    own_labels = _label_appearances(appearances, groups, index)
    if not own_labels:
        return [Namesake(appearances, is_primary=True)]
    labels_by_title = {listing.title.key: label for (listing, _), label in own_labels.items()}
    unlabeled_by_key: defaultdict[str, list[Listing]] = defaultdict(list)
    for listing, mention in appearances:
        if (listing, mention) not in own_labels:
            unlabeled_by_key[mention.key].append(listing)
    primary_label = _choose_primary_label(unlabeled_by_key, labels_by_title)
    # Of the names 지민 and 신지민, the second means only one of the namesakes.
    labels_by_key = {
        key: _count_votes(listings, labels_by_title) for key, listings in unlabeled_by_key.items()
    }
    appearances_by_label: defaultdict[Label, list[Appearance]] = defaultdict(list)
    for listing, mention in appearances:
        label = own_labels.get((listing, mention)) or labels_by_title.get(listing.title.key)
        label = label or labels_by_key[mention.key] or primary_label
        appearances_by_label[label].append((listing, mention))
    if primary_label not in appearances_by_label:
        primary_label = max(appearances_by_label, key=lambda key: len(appearances_by_label[key]))

    has_several_groups = sum(label.kind >= LabelKind.UNKNOWN for label in appearances_by_label) > 1
    return [
        Namesake(
            own_appearances,
            is_primary=label == primary_label,
            suffix=label.text if has_several_groups or label != primary_label else "",
        )
        for label, own_appearances in appearances_by_label.items()
    ]


def _list_labels(
    appearance: Appearance, groups: DisjointSets[str], index: NameIndex
) -> list[Label]:
    listing, mention = appearance
    # In 지민,유나(AOA) the group is also that of 지민, whom other credits name as its member.
    texts = (*mention.qualifiers, *mention.tags) or [
        qualifier
        for other in listing.mentions
        for qualifier in other.qualifiers
        if mention.key in index.list_qualified_keys(normalize_name(qualifier))
    ]
    labels = (Label(_classify_text(text, mention, groups, index), text) for text in texts)
    return [label for label in labels if label.kind is not LabelKind.NONE]


def _classify_text(
    text: str, mention: Mention, groups: DisjointSets[str], index: NameIndex
) -> LabelKind:
    key = normalize_name(text)
    own_keys = groups.list_members(mention.key)
    if key in own_keys:
        return LabelKind.NONE
    has_other_members = len(index.list_qualified_keys(key)) > 1
    if are_transliterations(mention.name, text) and not has_other_members:
        # A Latin spelling that is another artist's name: 리사(LISA) is neither 리사 nor LiSA.
        is_taken = contains_hangul(mention.name) and index.count_confirmed_titles(key) > 0
        is_distinction = is_taken or has_other_name_in_script(key, own_keys)
        return LabelKind.DISTINCTION if is_distinction else LabelKind.NONE
    # SS501(형준) names a member: SS501 is the group in other credits, and has more songs.
    is_member = index.list_qualified_keys(mention.key) and (
        index.count_listings(mention.key) > index.count_listings(key)
    )
    if is_member and text in mention.qualifiers:
        return LabelKind.NONE
    if index.is_credited(key) or len(groups.list_members(key)) > 1:
        return LabelKind.GROUP
    return LabelKind.DISTINCTION if text in mention.tags else LabelKind.UNKNOWN


def _label_appearances(
    appearances: Sequence[Appearance], groups: DisjointSets[str], index: NameIndex
) -> dict[Appearance, Label]:
    """Return the label of each appearance that has one. All labels of one artist are made equal."""
    labeled = [
        (appearance, label)
        for appearance in appearances
        for label in _list_labels(appearance, groups, index)
    ]
    unknown_count = sum(label.kind is LabelKind.UNKNOWN for _, label in labeled)
    if unknown_count < MIN_UNKNOWN_LABEL_SHARE * len(appearances):
        labeled = [pair for pair in labeled if pair[1].kind is not LabelKind.UNKNOWN]
    artists: DisjointSets[Label] = DisjointSets()
    first_labels_by_title: dict[str, Label] = {}
    for (listing, _), label in labeled:
        first_label = first_labels_by_title.setdefault(listing.title.key, label)
        if min(first_label.kind, label.kind) < LabelKind.GROUP:
            artists.join(first_label, label)
    distinct_labels = list(dict.fromkeys(label for _, label in labeled))
    for first, second in combinations(distinct_labels[:MAX_COMPARED_LABEL_COUNT], 2):
        if _are_same_group(first.text, second.text, groups, index):
            artists.join(first, second)
    return {appearance: _merge_labels(artists.list_members(label)) for appearance, label in labeled}


def _merge_labels(labels: Sequence[Label]) -> Label:
    """Use the group's name. A distinction still says that the name alone means another artist."""
    is_distinction = any(label.kind is LabelKind.DISTINCTION for label in labels)
    return Label(LabelKind.DISTINCTION, max(labels).text) if is_distinction else max(labels)


def _are_same_group(first: str, second: str, groups: DisjointSets[str], index: NameIndex) -> bool:
    """Recognize two spellings, a unit (NCT, NCT 127) and a renamed group (비스트, 하이라이트)."""
    keys = sorted(map(normalize_name, (first, second)), key=len)
    first_members, second_members = (index.list_qualified_keys(key) for key in keys)
    if groups.find_root(keys[0]) == groups.find_root(keys[1]) or keys[1].startswith(keys[0]):
        return True
    if all(map(index.is_credited, keys)):
        return len(first_members & second_members) > 1
    return are_similar_names(first, second)


def _choose_primary_label(
    unlabeled_by_key: Mapping[str, list[Listing]], labels_by_title: Mapping[str, Label]
) -> Label:
    listings = [listing for listings in unlabeled_by_key.values() for listing in listings]
    if label := _count_votes(listings, labels_by_title):
        return label
    group_labels = {label for label in labels_by_title.values() if label.kind >= LabelKind.UNKNOWN}
    return group_labels.pop() if len(group_labels) == 1 else NO_LABEL


def _count_votes(
    unlabeled: Iterable[Listing], labels_by_title: Mapping[str, Label]
) -> Label | None:
    """Return the label that other credits most often give to the titles of `unlabeled`."""
    title_keys = dict.fromkeys(listing.title.key for listing in unlabeled)
    votes = Counter(labels_by_title[key] for key in title_keys if key in labels_by_title)
    # A title that no brand labels is a vote for an artist without a label.
    unlabeled_vote_count = count_titles_on_several_brands(
        listing for listing in unlabeled if listing.title.key not in labels_by_title
    )
    for label, vote_count in votes.most_common():
        if label.kind >= LabelKind.UNKNOWN or vote_count > unlabeled_vote_count:
            return label
    return None
