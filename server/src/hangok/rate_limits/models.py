from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from hangok.database import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    limit_name: Mapped[str] = mapped_column(primary_key=True)
    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
