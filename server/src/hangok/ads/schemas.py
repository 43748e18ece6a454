from typing import Literal

from pydantic import Field

from hangok.schemas import ApiModel

MAX_CAMPAIGN_ID_LENGTH = 50

Placement = Literal["banner", "interstitial"]


class Campaign(ApiModel):
    id: str
    headline: str
    body: str | None
    action_label: str | None
    link_url: str
    image_url: str | None


class CampaignList(ApiModel):
    campaigns: list[Campaign]


class AdReport(ApiModel):
    campaign_id: str | None = Field(
        max_length=MAX_CAMPAIGN_ID_LENGTH,
        pattern=r"^[^\x00]+$",
        description="Null for the app's own ad-removal promotion.",
    )
    reason: Literal["inappropriate", "age_inappropriate", "misleading", "other"]
