from typing import Any

from fastapi import APIRouter, Request, Response, status

from hangok.auth.sessions import CurrentPrincipal, InvalidTokenError
from hangok.backup.models import Backup
from hangok.backup.preconditions import BackupChangedError, PreconditionsDependency
from hangok.backup.schemas import BackupBlob, BackupMeta
from hangok.backup.service import BackupNotFoundError, read_backup, save_backup
from hangok.backup.uploads import FileUpload, JsonUpload, describe_file_body, describe_json_body
from hangok.dependencies import DatabaseDependency
from hangok.errors import document_errors
from hangok.gzip_response import build_gzip_response
from hangok.rate_limits.service import RateLimitedError

ETAG_RESPONSE: dict[int | str, dict[str, Any]] = {
    status.HTTP_200_OK: {
        "headers": {
            "ETag": {"description": "Changes with every upload.", "schema": {"type": "string"}}
        }
    }
}
UPLOAD_RESPONSES = document_errors(BackupChangedError, RateLimitedError)

router = APIRouter(tags=["backup"], responses=ETAG_RESPONSE | document_errors(InvalidTokenError))


@router.put("/backup", responses=UPLOAD_RESPONSES, openapi_extra=describe_json_body())
def put_backup(
    response: Response,
    backup: JsonUpload,
    preconditions: PreconditionsDependency,
    database: DatabaseDependency,
) -> BackupMeta:
    """Replace the user's backup. A refused upload leaves the old one."""
    save_backup(database, backup, preconditions)
    return _build_meta(response, backup)


@router.put("/backup/file", responses=UPLOAD_RESPONSES, openapi_extra=describe_file_body())
def put_backup_file(
    response: Response,
    backup: FileUpload,
    preconditions: PreconditionsDependency,
    database: DatabaseDependency,
) -> BackupMeta:
    """Replace the user's backup with an uploaded file, such as a saved response of GET /backup."""
    save_backup(database, backup, preconditions)
    return _build_meta(response, backup)


@router.get("/backup", response_model=BackupBlob, responses=document_errors(BackupNotFoundError))
def get_backup(
    request: Request, principal: CurrentPrincipal, database: DatabaseDependency
) -> Response:
    backup = read_backup(database, principal.user_id, include_blob=True)
    return build_gzip_response(request, backup.compressed_blob, _build_headers(backup))


@router.get("/backup/meta", responses=document_errors(BackupNotFoundError))
def get_backup_meta(
    response: Response, principal: CurrentPrincipal, database: DatabaseDependency
) -> BackupMeta:
    return _build_meta(response, read_backup(database, principal.user_id))


def _build_meta(response: Response, backup: Backup) -> BackupMeta:
    response.headers.update(_build_headers(backup))
    return BackupMeta.model_validate(backup)


def _build_headers(backup: Backup) -> dict[str, str]:
    # Without no-store, the HTTP clients of both phones keep the response in a disk cache.
    return {"ETag": backup.etag, "Cache-Control": "no-store"}
