"""Counts of what an import added, changed and removed."""

from collections.abc import Hashable, Mapping
from dataclasses import dataclass
from typing import TypeVar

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


@dataclass(frozen=True)
class ImportSummary:
    file_changes: ChangeCounts
    # Includes the songs of which only derived fields changed.
    affected_song_count: int
    version: int
    is_new_version: bool
    # Accepted data that the operator should check.
    warnings: tuple[str, ...] = ()


def count_changes(previous: Mapping[KeyT, object], current: Mapping[KeyT, object]) -> ChangeCounts:
    return ChangeCounts(
        added_count=len(current.keys() - previous.keys()),
        changed_count=sum(previous[key] != current[key] for key in previous if key in current),
        removed_count=len(previous.keys() - current.keys()),
    )
