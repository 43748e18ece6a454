from fastapi import APIRouter

from hangok.ads.schemas import CampaignList, Placement
from hangok.ads.service import find_active_campaigns
from hangok.dependencies import CurrentTime, DatabaseDependency
from hangok.schemas import Language

router = APIRouter(tags=["ads"])


@router.get("/ads")
def list_campaigns(
    database: DatabaseDependency,
    now: CurrentTime,
    language: Language = "ko",
    placement: Placement = "banner",
) -> CampaignList:
    """List the operator's campaigns that run today."""
    campaigns = find_active_campaigns(database, language=language, placement=placement, now=now)
    return CampaignList(campaigns=campaigns)
