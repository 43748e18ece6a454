from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from hangok.database import Base


class CachedVideoSearch(Base):
    __tablename__ = "cached_video_searches"

    cache_key: Mapped[str] = mapped_column(primary_key=True)
    video_list_json: Mapped[str]
    fetched_at: Mapped[datetime] = mapped_column(index=True)
