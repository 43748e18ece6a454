"""Reads an uploaded document only after authentication and the rate limit.

FastAPI parses a declared body before it runs any dependency, which would let anonymous clients
have megabytes parsed. These routes therefore declare none, and describe it to OpenAPI here.
"""

from datetime import timedelta
from typing import Annotated, Any

from fastapi import Depends, Request
from starlette.datastructures import UploadFile

from hangok.auth.sessions import CurrentPrincipal
from hangok.backup.schemas import BackupUpload
from hangok.dependencies import CurrentTime, SessionFactoryDependency
from hangok.errors import InvalidRequestError
from hangok.rate_limits.service import RateLimit, enforce_rate_limit

MAX_BACKUP_BYTES = 12_000_000
MAX_BACKUP_BYTES_BY_PATH = {"/backup": MAX_BACKUP_BYTES, "/backup/file": MAX_BACKUP_BYTES}
UPLOAD_LIMIT_PER_USER = RateLimit("backup_uploads_per_user", 120, timedelta(hours=1))


def authorize_upload(
    principal: CurrentPrincipal,
    session_factory: SessionFactoryDependency,
    now: CurrentTime,
) -> None:
    with session_factory() as database:
        enforce_rate_limit(database, UPLOAD_LIMIT_PER_USER, key=str(principal.user_id), now=now)


UploadAuthorization = Annotated[None, Depends(authorize_upload)]


async def read_json_body(request: Request, _authorization: UploadAuthorization) -> bytes:
    return await request.body()


async def read_file_part(request: Request, _authorization: UploadAuthorization) -> bytes:
    async with request.form(max_files=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidRequestError("Expected multipart/form-data with a file part named 'file'")
        return await file.read()


JsonDocument = Annotated[bytes, Depends(read_json_body)]
FileDocument = Annotated[bytes, Depends(read_file_part)]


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
