from datetime import date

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
