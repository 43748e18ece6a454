from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from hangok.auth.models import User, VerificationCode
from hangok.database import build_upsert


def get_or_create_user_id(database: Session, email: str, now: datetime) -> UUID:
    database.execute(
        build_upsert(database, User)
        .values(id=uuid4(), email=email, created_at=now)
        .on_conflict_do_nothing(index_elements=[User.email])
    )
    return database.scalars(select(User.id).filter_by(email=email)).one()


def delete_user(database: Session, email: str) -> None:
    """Delete the account of `email`, if any. Its sessions and backup are deleted by cascade."""
    database.execute(delete(VerificationCode).filter_by(email=email))
    database.execute(delete(User).filter_by(email=email))
