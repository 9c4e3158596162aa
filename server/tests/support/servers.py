"""Runs the real server on loopback: in this process, or as a separate worker process."""

import asyncio
import os
import re
import sys
from contextlib import asynccontextmanager, nullcontext
from dataclasses import dataclass, field
from pathlib import Path

import uvicorn

from haulslip.config import Settings
from haulslip.main import build_app
from tests.support.waiting import WAIT_TIMEOUT_SECONDS, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
UVICORN_ARGUMENTS = ("uvicorn", "haulslip.main:create_app", "--factory", "--port", "0")


class InProcessServer(uvicorn.Server):
    def capture_signals(self):
        """Leave Ctrl-C to pytest."""
        return nullcontext()


@asynccontextmanager
async def run_server(settings):
    """Yield the URL of a server that runs on the test's event loop."""
    server = InProcessServer(uvicorn.Config(build_app(settings), port=0, log_config=None))
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    try:
        yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        await task


async def start_module(arguments, setting_values):
    """Start `python -m <arguments>` with `setting_values` as its only Haulslip settings."""
    variables = {name.upper(): str(value) for name, value in setting_values.items()}
    return await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", *arguments),
        cwd=SERVER_DIRECTORY,
        env=os.environ | variables,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )


async def run_module(*arguments, **setting_values):
    """Return the exit code and the output of `python -m <arguments>`."""
    process = await start_module(arguments, setting_values)
    try:
        output, _ = await asyncio.wait_for(process.communicate(), 2 * WAIT_TIMEOUT_SECONDS)
    finally:
        await stop_process(process)
    return process.returncode, output.decode()


async def migrate_database(database_url, revision="head"):
    exit_code, output = await run_module("alembic", "upgrade", revision, database_url=database_url)
    assert exit_code == 0, output


async def stop_process(process):
    if process.returncode is None:
        process.terminate()
    await process.wait()


@dataclass
class Worker:
    process: asyncio.subprocess.Process
    url: str = ""
    log_lines: list[str] = field(default_factory=list)

    async def collect_log(self):
        async for line in self.process.stdout:
            self.log_lines.append(line.decode())

    async def wait_for_log(self, pattern):
        return await wait_until(lambda: re.search(pattern, "".join(self.log_lines)))


@asynccontextmanager
async def run_workers(worker_count, setting_values, *options):
    """Yield worker processes, each on its own port, so that a test chooses which one it calls."""
    arguments = (*UVICORN_ARGUMENTS, *options)
    workers = [Worker(await start_module(arguments, setting_values)) for _ in range(worker_count)]
    log_tasks = [asyncio.create_task(worker.collect_log()) for worker in workers]
    try:
        for worker in workers:
            worker.url = (await worker.wait_for_log(r"running on (http://\S+)"))[1]
        yield workers
    finally:
        await asyncio.gather(*(stop_process(worker.process) for worker in workers), *log_tasks)


def remove_settings_from_environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
