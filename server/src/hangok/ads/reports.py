"""Users' reports of inappropriate ads, which App Review Guideline 2.5.18 requires."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from hangok.ads.models import AdReportCount, StoredCampaign
from hangok.ads.schemas import AdReport
from hangok.database import build_upsert
from hangok.errors import NotFoundError

PROMOTION = StoredCampaign(id="", headline="The app's ad-removal promotion", link_url="")


def record_report(database: Session, report: AdReport, now: datetime) -> None:
    campaign_id = report.campaign_id
    campaign = PROMOTION if campaign_id is None else database.get(StoredCampaign, campaign_id)
    if campaign is None:
        raise NotFoundError(f"No campaign has {campaign_id=}")
    latest = {"headline": campaign.headline, "link_url": campaign.link_url, "last_reported_at": now}
    database.execute(
        build_upsert(database, AdReportCount)
        .values(campaign_id=campaign.id, reason=report.reason, report_count=1, **latest)
        .on_conflict_do_update(
            index_elements=[AdReportCount.campaign_id, AdReportCount.reason],
            set_={"report_count": AdReportCount.report_count + 1, **latest},
        )
    )


def list_report_counts(database: Session) -> Sequence[AdReportCount]:
    query = select(AdReportCount).order_by(AdReportCount.last_reported_at.desc())
    return database.scalars(query).all()
