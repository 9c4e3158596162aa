"""Runs periodic jobs. Every worker schedules them, and one worker claims each run."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import Interval, bindparam, func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Field, col

from haulslip.database import UNAVAILABLE_ERRORS, Pool, Query
from haulslip.tables import Table

MAX_TICK_INTERVAL = timedelta(minutes=1)
# A tick that fires slightly early must still claim its run.
MIN_INTERVAL_FRACTION = 0.9
SHUTDOWN_TIMEOUT_SECONDS = 20

logger = logging.getLogger(__name__)


class JobRunRow(Table, table=True):
    __tablename__ = "job_runs"

    name: str = Field(primary_key=True)
    started_at: datetime


CLAIM_RUN = Query(
    insert(JobRunRow)
    .values(name=bindparam("name"), started_at=func.now())
    .on_conflict_do_update(
        index_elements=["name"],
        set_={"started_at": func.now()},
        where=func.now() - col(JobRunRow.started_at) >= bindparam("min_age", type_=Interval),
    )
    .returning(col(JobRunRow.name))
)


@dataclass(frozen=True)
class Job:
    name: str
    interval: timedelta
    run: Callable[[], Awaitable[None]]


async def run_job_if_due(pool: Pool, job: Job) -> None:
    min_age = job.interval * MIN_INTERVAL_FRACTION
    try:
        if await CLAIM_RUN.fetch_optional(pool, name=job.name, min_age=min_age):
            await job.run()
    except UNAVAILABLE_ERRORS as error:
        logger.warning("Job %s is postponed: %r", job.name, error)
    except Exception:
        logger.exception("Job %s failed", job.name)


@asynccontextmanager
async def run_scheduler(pool: Pool, jobs: list[Job]) -> AsyncIterator[None]:
    """Schedule `jobs` during the block. On exit, let the running ones finish."""
    running_tasks: set[asyncio.Task[None]] = set()

    async def run_tracked_job(job: Job) -> None:
        task = asyncio.create_task(run_job_if_due(pool, job))
        running_tasks.add(task)
        task.add_done_callback(running_tasks.discard)
        await task

    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in jobs:
        tick_seconds = min(job.interval, MAX_TICK_INTERVAL).total_seconds()
        scheduler.add_job(run_tracked_job, "interval", [job], name=job.name, seconds=tick_seconds)
    scheduler.start()
    try:
        yield
    finally:
        # shutdown() cancels running jobs, and a mail cancelled in transit would be sent twice.
        scheduler.pause()
        if running_tasks:
            await asyncio.wait(running_tasks, timeout=SHUTDOWN_TIMEOUT_SECONDS)
        scheduler.shutdown()
