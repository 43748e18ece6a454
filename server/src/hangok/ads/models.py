from datetime import date, datetime

from sqlalchemy.orm import Mapped, mapped_column

from hangok.database import Base


class StoredCampaign(Base):
    __tablename__ = "ad_campaigns"

    id: Mapped[str] = mapped_column(primary_key=True)
    headline: Mapped[str]
    body: Mapped[str | None]
    action_label: Mapped[str | None]
    link_url: Mapped[str]
    image_url: Mapped[str | None]
    # NULL in a targeting column means no restriction.
    language: Mapped[str | None]
    placement: Mapped[str | None]
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]


class AdReportCount(Base):
    """The reports of one ad for one reason. It outlives the campaign and names no user."""

    __tablename__ = "ad_report_counts"

    # Empty for the app's own ad-removal promotion.
    campaign_id: Mapped[str] = mapped_column(primary_key=True)
    reason: Mapped[str] = mapped_column(primary_key=True)
    # An import can change or delete the campaign, so these are its values at the last report.
    headline: Mapped[str]
    link_url: Mapped[str]
    report_count: Mapped[int]
    last_reported_at: Mapped[datetime]
