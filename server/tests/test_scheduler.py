import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

from haulslip.config import Settings
from haulslip.main import build_jobs
from haulslip.scheduler import Job, run_job_if_due, run_scheduler
from tests.support.factories import create_number
from tests.support.waiting import wait_until


def build_job(run, interval=timedelta(hours=1)):
    return Job(create_number("job"), interval, run)


async def test_one_of_many_workers_claims_a_run(pool):
    job = build_job(AsyncMock())

    await asyncio.gather(*(run_job_if_due(pool, job) for _ in range(8)))

    assert job.run.await_count == 1


async def test_job_runs_again_after_its_interval(pool):
    job = build_job(AsyncMock())
    await run_job_if_due(pool, job)
    await pool.execute(
        "UPDATE job_runs SET started_at = started_at - $2::interval WHERE name = $1",
        job.name,
        job.interval,
    )

    await run_job_if_due(pool, job)

    assert job.run.await_count == 2


async def test_failed_job_is_logged_and_scheduled_again(pool, caplog):
    job = build_job(AsyncMock(side_effect=RuntimeError), timedelta(milliseconds=20))

    async with run_scheduler(pool, [job]):
        await wait_until(lambda: job.run.await_count >= 2)

    assert f"Job {job.name} failed" in caplog.text


async def test_shutdown_waits_for_a_running_job(pool):
    has_started, may_finish, has_finished = asyncio.Event(), asyncio.Event(), asyncio.Event()

    async def run():
        has_started.set()
        await may_finish.wait()
        await pool.execute("SELECT 1")
        has_finished.set()

    async with run_scheduler(pool, [build_job(run, timedelta(milliseconds=20))]):
        await wait_until(has_started.is_set)
        may_finish.set()

    assert has_finished.is_set()


def test_mail_jobs_need_smtp_settings(pool, settings, setting_values):
    mail_settings = Settings(**setting_values, smtp_host="127.0.0.1", smtp_from="a@example.com")

    purge_jobs = ["purge_uploads", "purge_credentials", "purge_temporary_files"]
    all_jobs = [*purge_jobs, "send_mail", "enqueue_digests"]
    assert [job.name for job in build_jobs(pool, settings)] == purge_jobs
    assert [job.name for job in build_jobs(pool, mail_settings)] == all_jobs
