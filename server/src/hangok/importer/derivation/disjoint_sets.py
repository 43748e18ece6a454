from collections.abc import Hashable
from typing import Generic, TypeVar

ItemT = TypeVar("ItemT", bound=Hashable)


class DisjointSets(Generic[ItemT]):
    """A union-find structure. An item that was never joined is a set of its own."""

    def __init__(self) -> None:
        self._members_by_item: dict[ItemT, list[ItemT]] = {}

    def list_members(self, item: ItemT) -> list[ItemT]:
        return self._members_by_item.get(item) or [item]

    def find_root(self, item: ItemT) -> ItemT:
        """Return the member that represents the set of `item`."""
        return self.list_members(item)[0]

    def join(self, first_item: ItemT, second_item: ItemT) -> None:
        if self.find_root(first_item) == self.find_root(second_item):
            return
        smaller, larger = sorted(map(self.list_members, (second_item, first_item)), key=len)
        larger += smaller
        for item in (larger[0], *smaller):
            self._members_by_item[item] = larger
