"""The If-Match and If-None-Match headers of an upload (RFC 9110, section 13.1)."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Header

from hangok.errors import ApiError


class BackupChangedError(ApiError):
    status_code = 412
    code = "backup_changed"


@dataclass(frozen=True)
class Preconditions:
    if_match: Annotated[
        str | None, Header(description="Upload only if the stored backup has this ETag.")
    ] = None
    if_none_match: Annotated[
        str | None, Header(description="With `*`, upload only if no backup is stored.")
    ] = None

    def check_etag(self, stored_etag: str | None) -> None:
        """Raise `BackupChangedError` if a header excludes `stored_etag` (None: no backup)."""
        if self.if_match is not None and not _matches_etag(self.if_match, stored_etag):
            raise BackupChangedError(f"If-Match does not match the stored etag={stored_etag}")
        # Only If-None-Match uses the weak comparison, which ignores the W/ prefix.
        if self.if_none_match and _matches_etag(self.if_none_match.replace("W/", ""), stored_etag):
            raise BackupChangedError(f"If-None-Match matches the stored etag={stored_etag}")


PreconditionsDependency = Annotated[Preconditions, Depends()]


def _matches_etag(header: str, etag: str | None) -> bool:
    listed_etags = {item.strip() for item in header.split(",")}
    return etag is not None and (etag in listed_etags or "*" in listed_etags)
