"""Runs the periodic jobs. Every worker runs all of them, so each must be safe to run twice."""

import asyncio
from collections.abc import AsyncIterator, Coroutine
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import UTC, timedelta
from functools import partial

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from liaise.calls.jobs import HEARTBEAT_INTERVAL, expire_call_rows, renew_call_heartbeats
from liaise.calls.sessions import CallRegistry
from liaise.core.clock import get_current_time
from liaise.core.database import SessionFactory
from liaise.core.settings import Settings
from liaise.events.jobs import create_due_reminders
from liaise.files.jobs import clean_up_storage
from liaise.notifications.jobs import delete_old_notifications, push_notifications
from liaise.notifications.push import PushSender
from liaise.rate_limits.jobs import delete_expired_counters
from liaise.tasks.jobs import notify_tasks_due_today


@dataclass(frozen=True)
class Job:
    interval: timedelta
    function: partial[Coroutine[None, None, None]]
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)

    async def run(self) -> None:
        """Skip this run if the previous one is still working through a backlog."""
        if not self.lock.locked():
            async with self.lock:
                await self.function()


def list_jobs(
    settings: Settings,
    session_factory: SessionFactory,
    push_sender: PushSender,
    call_registry: CallRegistry,
) -> list[Job]:
    return [
        Job(timedelta(seconds=1), partial(push_notifications, session_factory, push_sender)),
        Job(timedelta(seconds=5), partial(create_due_reminders, session_factory)),
        Job(HEARTBEAT_INTERVAL, partial(renew_call_heartbeats, call_registry)),
        Job(HEARTBEAT_INTERVAL, partial(expire_call_rows, session_factory)),
        Job(timedelta(minutes=5), partial(notify_tasks_due_today, session_factory)),
        Job(timedelta(hours=1), partial(delete_old_notifications, session_factory)),
        Job(timedelta(hours=1), partial(delete_expired_counters, session_factory)),
        Job(
            timedelta(minutes=1),
            partial(clean_up_storage, session_factory, settings.storage_directory),
        ),
    ]


@asynccontextmanager
async def run_scheduler(jobs: list[Job]) -> AsyncIterator[None]:
    """Run each job at once and then at its interval. On exit, wait for those that are running."""
    # Job.run prevents overlap. With max_instances=1, APScheduler would log each skipped run.
    job_defaults = {"misfire_grace_time": None, "max_instances": 2}
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults=job_defaults)
    for job in jobs:
        scheduler.add_job(
            job.run,
            "interval",
            seconds=job.interval.total_seconds(),
            next_run_time=get_current_time(),
            name=job.function.func.__name__,
        )
    scheduler.start()
    try:
        yield
    finally:
        # shutdown() cancels running jobs, which would drop the pushes that they have claimed.
        scheduler.pause()
        for job in jobs:
            await job.lock.acquire()
        scheduler.shutdown()
