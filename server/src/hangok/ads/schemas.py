from typing import Literal

from hangok.schemas import ApiModel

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
