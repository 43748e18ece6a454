"""Reads an uploaded document only after authentication and the rate limit.

FastAPI parses a declared body before it runs any dependency, which would let anonymous clients
have megabytes parsed. These routes therefore declare none, and describe it to OpenAPI here.
"""

import asyncio
from concurrent.futures import Executor
from datetime import datetime, timedelta
from tempfile import SpooledTemporaryFile
from typing import IO, Annotated, Any
from uuid import UUID

from fastapi import Depends, Request
from starlette.datastructures import UploadFile

from hangok.auth.sessions import CurrentPrincipal
from hangok.backup.encoding import encode_backup
from hangok.backup.models import Backup
from hangok.backup.schemas import BackupUpload
from hangok.dependencies import CurrentTime, SessionFactoryDependency
from hangok.errors import InvalidRequestError
from hangok.rate_limits.service import RateLimit, enforce_rate_limit

MAX_BACKUP_BYTES = 12_000_000
MAX_BACKUP_BYTES_BY_PATH = {"/backup": MAX_BACKUP_BYTES, "/backup/file": MAX_BACKUP_BYTES}
# A larger body is written to a temporary file, as a multipart file is.
MAX_BUFFERED_BYTES = 1_000_000
# Form fields other than the file are ignored, but held in memory.
MAX_FORM_FIELD_COUNT = 10
MAX_FORM_FIELD_BYTES = 10_000
UPLOAD_LIMIT_PER_USER = RateLimit("backup_uploads_per_user", 120, timedelta(hours=1))


def authorize_upload(
    principal: CurrentPrincipal, session_factory: SessionFactoryDependency, now: CurrentTime
) -> UUID:
    with session_factory() as database:
        enforce_rate_limit(database, UPLOAD_LIMIT_PER_USER, key=str(principal.user_id), now=now)
    return principal.user_id


UploaderId = Annotated[UUID, Depends(authorize_upload)]


async def read_json_body(request: Request, user_id: UploaderId, now: CurrentTime) -> Backup:
    with SpooledTemporaryFile(MAX_BUFFERED_BYTES) as file:
        async for chunk in request.stream():
            file.write(chunk)
        file.seek(0)
        return await _encode_in_thread(request, file, user_id, now)


async def read_file_part(request: Request, user_id: UploaderId, now: CurrentTime) -> Backup:
    async with request.form(
        max_files=1, max_fields=MAX_FORM_FIELD_COUNT, max_part_size=MAX_FORM_FIELD_BYTES
    ) as form:
        part = form.get("file")
        if not isinstance(part, UploadFile):
            raise InvalidRequestError("Expected multipart/form-data with a file part named 'file'")
        return await _encode_in_thread(request, part.file, user_id, now)


JsonUpload = Annotated[Backup, Depends(read_json_body)]
FileUpload = Annotated[Backup, Depends(read_file_part)]


async def _encode_in_thread(
    request: Request, file: IO[bytes], user_id: UUID, now: datetime
) -> Backup:
    """Encode one upload at a time, so that parallel uploads do not multiply the parser's memory.

    It is always the same thread, because the allocator keeps freed memory for each thread.
    """
    executor: Executor = request.app.state.backup_encoding_executor
    return await asyncio.wrap_future(executor.submit(encode_backup, file, user_id, now))


def describe_json_body() -> dict[str, Any]:
    schema = BackupUpload.model_json_schema(ref_template="#/components/schemas/{model}")
    # The response of GET /backup already registers the nested models as components.
    del schema["$defs"]
    return _describe_body("application/json", schema)


def describe_file_body() -> dict[str, Any]:
    file_schema = {"type": "string", "format": "binary"}
    schema = {"type": "object", "required": ["file"], "properties": {"file": file_schema}}
    return _describe_body("multipart/form-data", schema)


def _describe_body(media_type: str, schema: dict[str, Any]) -> dict[str, Any]:
    return {"requestBody": {"required": True, "content": {media_type: {"schema": schema}}}}
