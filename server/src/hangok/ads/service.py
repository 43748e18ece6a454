from datetime import datetime, timedelta, timezone

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from hangok.ads.models import StoredCampaign
from hangok.ads.schemas import Campaign, Placement
from hangok.schemas import Language

KOREA_STANDARD_TIME = timezone(timedelta(hours=9))


def find_active_campaigns(
    database: Session, *, language: Language, placement: Placement, now: datetime
) -> list[Campaign]:
    """Return the matching campaigns. Their dates are inclusive days in Korea Standard Time."""
    today = now.astimezone(KOREA_STANDARD_TIME).date()
    query = (
        select(StoredCampaign)
        .where(
            func.coalesce(StoredCampaign.language, language) == language,
            func.coalesce(StoredCampaign.placement, placement) == placement,
            func.coalesce(StoredCampaign.start_date, today) <= today,
            func.coalesce(StoredCampaign.end_date, today) >= today,
        )
        .order_by(StoredCampaign.id)
    )
    return [Campaign.model_validate(campaign) for campaign in database.scalars(query)]
