"""What an import changed, as counts and examples."""

from collections.abc import Callable, Collection, Hashable, Iterable, Mapping
from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple, TypeVar

MAX_EXAMPLE_COUNT = 3

KeyT = TypeVar("KeyT", bound=Hashable)


@dataclass(frozen=True)
class ChangeCounts:
    added_count: int = 0
    changed_count: int = 0
    removed_count: int = 0

    def __str__(self) -> str:
        return (
            f"{self.added_count:,} added, {self.changed_count:,} changed, "
            f"{self.removed_count:,} removed"
        )


class ChangeGroup(NamedTuple):
    """All changes of one kind."""

    label: str
    change_count: int
    examples: tuple[str, ...]


@dataclass(frozen=True)
class ImportSummary:
    file_changes: ChangeCounts
    groups: tuple[ChangeGroup, ...]
    version: int
    is_new_version: bool = False
    # Includes the songs of which only derived fields changed.
    affected_song_count: int = 0
    # Accepted data that the operator should check.
    warnings: tuple[str, ...] = ()


def count_changes(previous: Mapping[KeyT, object], current: Mapping[KeyT, object]) -> ChangeCounts:
    return ChangeCounts(*map(len, _compare_keys(previous, current)))


def build_group(label: str, keys: Collection[KeyT], describe: Callable[[KeyT], str]) -> ChangeGroup:
    return ChangeGroup(label, len(keys), tuple(map(describe, islice(keys, MAX_EXAMPLE_COUNT))))


def group_changes(
    noun: str,
    previous: Mapping[KeyT, object],
    current: Mapping[KeyT, object],
    describe: Callable[[KeyT], str] = str,
) -> tuple[ChangeGroup, ...]:
    """Return the groups `Added NOUN`, `Changed NOUN` and `Removed NOUN`."""
    pairs = zip(["Added", "Changed", "Removed"], _compare_keys(previous, current), strict=True)
    return tuple(build_group(f"{verb} {noun}", keys, describe) for verb, keys in pairs)


def format_groups(groups: Iterable[ChangeGroup]) -> list[str]:
    """Return the lines for the groups that are not empty."""
    return [
        line
        for label, change_count, examples in groups
        if change_count
        for line in [f"{label}: {change_count:,}", *(f"  {example}" for example in examples)]
    ]


def _compare_keys(
    previous: Mapping[KeyT, object], current: Mapping[KeyT, object]
) -> tuple[list[KeyT], list[KeyT], list[KeyT]]:
    """Return the added, the changed and the removed keys."""
    return (
        [key for key in current if key not in previous],
        [key for key in current if key in previous and previous[key] != current[key]],
        [key for key in previous if key not in current],
    )
