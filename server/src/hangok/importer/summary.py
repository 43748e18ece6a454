"""Counts of what an import added, changed and removed."""

from collections.abc import Hashable, Mapping
from dataclasses import dataclass
from typing import TypeVar

KeyT = TypeVar("KeyT", bound=Hashable)


@dataclass(frozen=True)
class ChangeCounts:
    added: int = 0
    changed: int = 0
    removed: int = 0

    @property
    def total(self) -> int:
        return self.added + self.changed + self.removed

    def __str__(self) -> str:
        return f"{self.added:,} added, {self.changed:,} changed, {self.removed:,} removed"


@dataclass(frozen=True)
class ImportSummary:
    file_changes: ChangeCounts
    # Includes the songs of which only the aliases, links or chart ranks changed.
    affected_song_count: int
    version: int


def count_changes(previous: Mapping[KeyT, object], current: Mapping[KeyT, object]) -> ChangeCounts:
    removed_count = sum(key not in current for key in previous)
    return ChangeCounts(
        added=len(current) - (len(previous) - removed_count),
        changed=sum(current.get(key, value) != value for key, value in previous.items()),
        removed=removed_count,
    )
