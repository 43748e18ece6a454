from typing import Literal

from fastapi import APIRouter, Response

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
