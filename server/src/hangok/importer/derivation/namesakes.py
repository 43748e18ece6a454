"""Tells apart artists of one name by what their credits add: 지민(AOA) and 지민(방탄소년단)."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from typing import NamedTuple

from hangok.importer.derivation.credits import Mention, normalize_name
from hangok.importer.derivation.disjoint_sets import DisjointSets
from hangok.importer.derivation.listings import Listing
from hangok.importer.derivation.name_index import NameIndex, count_titles_on_several_brands
from hangok.importer.derivation.transliteration import are_transliterations

Appearance = tuple[Listing, Mention]


class Label(NamedTuple):
    """A qualifier or tag that is not another name of the artist."""

    key: str
    # False for a genre or for a namesake's alias, which a list adds only to tell artists apart.
    is_group: bool


# The label of the artist whose credits add nothing.
NO_LABEL = Label("", is_group=False)


class Namesakes(NamedTuple):
    # The label of the artist behind each appearance.
    labels: list[Label]
    # The artist that the name alone usually means.
    primary_label: Label


def list_labels(mention: Mention, groups: DisjointSets[str], index: NameIndex) -> list[Label]:
    # SS501(형준) names a member, because SS501 is the group in other credits.
    if len(index.qualified_keys.get(mention.key, ())) > 1 and not mention.tags:
        return []
    labels = []
    for text in (*mention.qualifiers, *mention.tags):
        key = normalize_name(text)
        if groups.find_root(key) != groups.find_root(mention.key):
            is_genre = text in mention.tags and not any(
                map(index.is_credited, groups.list_members(key))
            )
            is_group = not is_genre and not are_transliterations(mention.name, text)
            labels.append(Label(groups.find_root(key), is_group))
    return labels


def separate_namesakes(
    appearances: Sequence[Appearance], label_lists: Sequence[list[Label]]
) -> Namesakes:
    """Decide who is meant by each appearance of one name, given the labels of its credit.

    A credit without a label follows a labeled credit of the same title, and else the majority.
    """
    labels_by_title = _join_labels(appearances, label_lists)
    unlabeled = [
        appearance
        for appearance, labels in zip(appearances, label_lists, strict=True)
        if not labels
    ]
    primary_label = _choose_label(unlabeled, labels_by_title)
    if primary_label is None:
        group_labels = {label for label in labels_by_title.values() if label.is_group}
        primary_label = group_labels.pop() if len(group_labels) == 1 else NO_LABEL
    # Of the names 지민 and 신지민, the second means only one of the namesakes.
    unlabeled_by_key = defaultdict(list)
    for listing, mention in unlabeled:
        unlabeled_by_key[mention.key].append((listing, mention))
    labels_by_key = {
        key: _choose_label(key_appearances, labels_by_title) or primary_label
        for key, key_appearances in unlabeled_by_key.items()
    }
    labels = [
        labels_by_title.get(listing.title.key) or labels_by_key[mention.key]
        for listing, mention in appearances
    ]
    return Namesakes(labels, primary_label)


def _join_labels(
    appearances: Sequence[Appearance], label_lists: Sequence[list[Label]]
) -> dict[str, Label]:
    """Return one label per title. Labels that share a credit or a title mean one artist."""
    artists: DisjointSets[Label] = DisjointSets()
    labels_by_title: dict[str, Label] = {}
    for (listing, _), labels in zip(appearances, label_lists, strict=True):
        for label in labels:
            artists.join(labels_by_title.setdefault(listing.title.key, label), label)
    return {
        title_key: max(artists.list_members(label), key=lambda member: member.is_group)
        for title_key, label in labels_by_title.items()
    }


def _choose_label(
    unlabeled: Iterable[Appearance], labels_by_title: dict[str, Label]
) -> Label | None:
    """Return the label that other credits most often give to the titles of `unlabeled`."""
    listings = [listing for listing, _ in unlabeled]
    title_keys = dict.fromkeys(listing.title.key for listing in listings)
    votes = Counter(labels_by_title[key] for key in title_keys if key in labels_by_title)
    unlabeled_vote_count = count_titles_on_several_brands(
        listing for listing in listings if listing.title.key not in labels_by_title
    )
    for label, vote_count in votes.most_common():
        if label.is_group or vote_count > unlabeled_vote_count:
            return label
    return None
