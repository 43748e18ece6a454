"""Validates an uploaded JSON document and turns it into the columns of a `Backup`."""

import gzip
from codecs import BOM_UTF8
from datetime import datetime
from typing import IO
from uuid import UUID, uuid4

from pydantic import ValidationError
from pydantic_core import from_json

from hangok.backup.models import Backup
from hangok.backup.schemas import BackupBlob, BackupUpload
from hangok.errors import BodyTooLargeError, InvalidRequestError, describe_validation_errors

# The parser builds every value before any is validated, so its memory and time follow these counts
# and not the size in bytes. 2,000 favorites with 5 videos and 50 folders each have about
# 45,000 and 390,000, and the longest history adds about 90,000 and 150,000.
MAX_OPENING_BRACKET_COUNT = 200_000
MAX_COMMA_COUNT = 1_500_000
# Level 9 is several times slower on repetitive text.
GZIP_LEVEL = 6
# It cannot match inside a string, where JSON escapes the quotation marks.
HISTORY_FIELD_START = b',"history":['


def encode_backup(file: IO[bytes], user_id: UUID, now: datetime) -> Backup:
    """Return an unsaved `Backup` for the JSON document in `file`."""
    document = file.read()
    _check_value_count(document)
    upload = _parse_upload(document)
    blob = BackupBlob(user_id=user_id, created_at=now, size_bytes=len(document), **dict(upload))
    blob_json = blob.model_dump_json(exclude_unset=True).encode()
    return Backup(
        user_id=user_id,
        etag=f'"{uuid4().hex}"',
        version=blob.version,
        created_at=blob.created_at,
        folder_count=len(blob.folders),
        favorite_count=len(blob.favorites),
        size_bytes=blob.size_bytes,
        compressed_blob=gzip.compress(blob_json, GZIP_LEVEL),
    )


def copy_history(source: Backup, target: Backup) -> None:
    """Give `target` the history and highest note of `source`, unless it has a history.

    The fields are copied as text, because parsing `source` would need many times its size.
    """
    target_json = gzip.decompress(target.compressed_blob)
    if HISTORY_FIELD_START in target_json:
        return
    source_json = gzip.decompress(source.compressed_blob)
    history_index = source_json.find(HISTORY_FIELD_START)
    if history_index != -1:
        blob_json = target_json.removesuffix(b"}") + source_json[history_index:]
        target.compressed_blob = gzip.compress(blob_json, GZIP_LEVEL)


def _check_value_count(document: bytes) -> None:
    bracket_count = document.count(b"[") + document.count(b"{")
    comma_count = document.count(b",")
    if bracket_count > MAX_OPENING_BRACKET_COUNT or comma_count > MAX_COMMA_COUNT:
        raise BodyTooLargeError(
            f"The document has {bracket_count} opening brackets and {comma_count} commas; "
            f"the limits are {MAX_OPENING_BRACKET_COUNT} and {MAX_COMMA_COUNT}"
        )


def _parse_upload(document: bytes) -> BackupUpload:
    try:
        # Text editors on Windows add a byte order mark to a saved copy. `model_validate_json`
        # would copy the enclosing object into the error of each missing field.
        return BackupUpload.model_validate(from_json(document.removeprefix(BOM_UTF8)))
    except ValidationError as error:
        message = describe_validation_errors(error.errors(), location_prefix=("body",))
    except ValueError as error:
        message = f"body: Invalid JSON: {error}"
    # Raised outside the `except` blocks, so that it keeps no reference to the parsed values.
    raise InvalidRequestError(message)
