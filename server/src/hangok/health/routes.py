from typing import Literal

from fastapi import APIRouter, Response
from sqlalchemy import select

from hangok.catalog.models import CatalogState
from hangok.dependencies import DatabaseDependency
from hangok.errors import DatabaseUnavailableError, document_errors
from hangok.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
@router.head("/health", include_in_schema=False)
async def get_health(response: Response) -> Health:
    """Report that the server accepts requests. The app's reachability probe sends HEAD."""
    response.headers["Cache-Control"] = "no-store"
    return Health(status="ok")


@router.get("/ready", responses=document_errors(DatabaseUnavailableError))
@router.head("/ready", include_in_schema=False)
def get_readiness(response: Response, database: DatabaseDependency) -> Health:
    """Report that the database answers too. For load balancers and monitoring."""
    database.execute(select(CatalogState.version))
    response.headers["Cache-Control"] = "no-store"
    return Health(status="ok")
