from fastapi import APIRouter, Request, Response

from hangok.auth.sessions import CurrentPrincipal, InvalidTokenError
from hangok.backup.schemas import BackupBlob, BackupMeta
from hangok.backup.service import (
    BackupNotFoundError,
    read_backup_meta,
    read_compressed_blob,
    save_backup,
)
from hangok.backup.uploads import FileDocument, JsonDocument, describe_file_body, describe_json_body
from hangok.dependencies import CurrentTime, DatabaseDependency
from hangok.errors import document_errors
from hangok.gzip_response import build_gzip_response
from hangok.rate_limits.service import RateLimitedError

# The HTTP clients of both phones would otherwise keep the response in a disk cache.
NO_STORE_HEADERS = {"Cache-Control": "no-store"}

router = APIRouter(tags=["backup"], responses=document_errors(InvalidTokenError))


@router.put(
    "/backup", responses=document_errors(RateLimitedError), openapi_extra=describe_json_body()
)
def put_backup(
    principal: CurrentPrincipal,
    document: JsonDocument,
    database: DatabaseDependency,
    now: CurrentTime,
) -> BackupMeta:
    """Replace the user's backup. An invalid document leaves the old one."""
    return save_backup(database, principal.user_id, document, now)


@router.put(
    "/backup/file", responses=document_errors(RateLimitedError), openapi_extra=describe_file_body()
)
def put_backup_file(
    principal: CurrentPrincipal,
    document: FileDocument,
    database: DatabaseDependency,
    now: CurrentTime,
) -> BackupMeta:
    """Replace the user's backup with an uploaded file, such as a saved response of GET /backup."""
    return save_backup(database, principal.user_id, document, now)


@router.get("/backup", response_model=BackupBlob, responses=document_errors(BackupNotFoundError))
def get_backup(
    request: Request, principal: CurrentPrincipal, database: DatabaseDependency
) -> Response:
    compressed_blob = read_compressed_blob(database, principal.user_id)
    return build_gzip_response(request, compressed_blob, NO_STORE_HEADERS)


@router.get("/backup/meta", responses=document_errors(BackupNotFoundError))
def get_backup_meta(
    response: Response, principal: CurrentPrincipal, database: DatabaseDependency
) -> BackupMeta:
    response.headers.update(NO_STORE_HEADERS)
    return read_backup_meta(database, principal.user_id)
