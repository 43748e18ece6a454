"""Periodic jobs. Every worker runs its own scheduler, so each job is idempotent."""

from collections.abc import Callable
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy.orm import Session, sessionmaker

from hangok.auth.codes import delete_expired_codes
from hangok.auth.sessions import delete_expired_sessions
from hangok.database import AVAILABILITY_ERRORS, log_database_failure
from hangok.rate_limits.service import delete_expired_counters
from hangok.services import Services
from hangok.videos.cache import delete_expired_searches
from hangok.videos.provider_config import DEFAULT_MAX_AGE_DAYS

CleanupJob = Callable[[Session, datetime], None]

CLEANUP_INTERVAL_MINUTES = 5
CLEANUP_JOBS: list[CleanupJob] = [
    delete_expired_codes,
    delete_expired_sessions,
    delete_expired_counters,
]


def create_scheduler(
    session_factory: sessionmaker[Session], services: Services
) -> BackgroundScheduler:
    def delete_expired_videos(database: Session, now: datetime) -> None:
        provider = services.video_provider
        max_age = provider.config.max_age if provider else timedelta(days=DEFAULT_MAX_AGE_DAYS)
        delete_expired_searches(database, now, max_age)

    def run_job(job: CleanupJob) -> None:
        try:
            with session_factory.begin() as database:
                job(database, services.clock.get_current_time())
        except AVAILABILITY_ERRORS as error:
            log_database_failure(error)

    scheduler = BackgroundScheduler(timezone=UTC)
    for job in [*CLEANUP_JOBS, delete_expired_videos]:
        scheduler.add_job(
            run_job, "interval", args=[job], id=job.__name__, minutes=CLEANUP_INTERVAL_MINUTES
        )
    return scheduler
