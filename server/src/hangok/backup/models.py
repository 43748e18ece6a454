from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hangok.auth.models import User
from hangok.database import Base


class Backup(Base):
    __tablename__ = "backups"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    # The ETag header's value, with its quotes.
    etag: Mapped[str]
    version: Mapped[int]
    created_at: Mapped[datetime]
    folder_count: Mapped[int]
    favorite_count: Mapped[int]
    size_bytes: Mapped[int]
    # The gzipped response body of GET /backup.
    compressed_blob: Mapped[bytes] = mapped_column(deferred=True)
