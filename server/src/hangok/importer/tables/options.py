from collections.abc import Mapping
from dataclasses import dataclass, field


@dataclass(frozen=True)
class ReadOptions:
    """The command's options for a file that cannot be read as it is."""

    # The name of each column in order, in place of a header. An empty name skips its column.
    columns: tuple[str, ...] = ()
    delimiter: str | None = None
    encoding: str | None = None
    sheet: str | None = None
    # The values of `--brand` and `--chart` by field, which hold for every row.
    fixed_values: Mapping[str, str] = field(default_factory=dict)


DEFAULT_READ_OPTIONS = ReadOptions()
