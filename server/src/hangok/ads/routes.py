from datetime import timedelta

from fastapi import APIRouter, status

from hangok.ads.reports import record_report
from hangok.ads.schemas import AdReport, CampaignList, Placement
from hangok.ads.service import find_active_campaigns
from hangok.dependencies import ClientAddress, CurrentTime, DatabaseDependency
from hangok.errors import NotFoundError, document_errors
from hangok.rate_limits.service import RateLimit, RateLimitedError, enforce_rate_limit
from hangok.schemas import Language

REPORT_LIMIT_PER_CLIENT = RateLimit("ad_reports_per_client", 100, timedelta(hours=1))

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


@router.post(
    "/ads/reports",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=document_errors(NotFoundError, RateLimitedError),
)
def report_ad(
    report: AdReport, database: DatabaseDependency, client_address: ClientAddress, now: CurrentTime
) -> None:
    """Count a user's report of an ad, for `hangok ad-reports`."""
    enforce_rate_limit(database, REPORT_LIMIT_PER_CLIENT, key=client_address, now=now)
    record_report(database, report, now)
