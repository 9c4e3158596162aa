"""Uploads to two supervised workers while they are killed and connections are cut.

FAULT_TICKET_COUNT and FAULT_SEED size and vary the run, and `pytest -s` prints its figures.
The seed fixes the sequence of faults. Scheduling decides which request meets each one.
"""

import asyncio
import json
import math
import os
import random
import re
import signal
from collections import Counter
from contextlib import AsyncExitStack
from functools import partial
from urllib.parse import urlsplit

import httpx2
import pytest

from tests.support.clients import DriverClient
from tests.support.databases import build_proxied_url, open_postgresql_stream
from tests.support.factories import build_ticket
from tests.support.proxy import NO_LIMITS, run_proxy
from tests.support.servers import run_workers
from tests.support.uploader import BASE_PHOTO, Uploader, build_keyed_photo
from tests.support.waiting import WAIT_TIMEOUT_SECONDS, wait_until

TICKET_COUNT = int(os.environ.get("FAULT_TICKET_COUNT", 40))
SEED = int(os.environ.get("FAULT_SEED", 1))
WORKER_COUNT, DRIVER_COUNT = 2, 10
# Each round has one kill, and ends when its tickets are acknowledged.
ROUND_TICKET_COUNT = 40
ROUND_TIMEOUT_SECONDS = 4 * WAIT_TIMEOUT_SECONDS
CUT_PROBABILITY = 0.2
MAX_HTTP_RESPONSE_CUT_OFFSET = 800
MAX_DATABASE_CUT_OFFSET = 60_000
# The supervisor kills a worker that is slower than this timeout, and waits as long for a worker
# that dies during a health check. So it is above the default, and below WAIT_TIMEOUT_SECONDS.
SUPERVISOR_OPTIONS = ("--workers", str(WORKER_COUNT), "--timeout-worker-healthcheck", "12")


def choose_http_limits(generator):
    if generator.random() >= CUT_PROBABILITY:
        return NO_LIMITS
    if generator.random() < 0.5:
        return math.inf, generator.randrange(MAX_HTTP_RESPONSE_CUT_OFFSET)
    # In a record or in the head of an upload, or else in the photo.
    return generator.randrange(generator.choice([800, len(BASE_PHOTO)])), math.inf


def choose_database_limits(generator):
    return [generator.randrange(MAX_DATABASE_CUT_OFFSET) for _ in ("request", "response")]


class FaultRun:
    def __init__(self, supervisor, http_proxy, database_proxy, media_directory, http):
        self.supervisor, self.media_directory, self.http = supervisor, media_directory, http
        self.http_proxy, self.database_proxy = http_proxy, database_proxy
        self.uploader = Uploader()
        self.killed_pids = []
        self._generator = random.Random(SEED)

    def _list_ready_pids(self):
        """Return the live workers, once each of them accepts requests."""
        log = "".join(self.supervisor.log_lines)
        pids = [int(pid) for pid in re.findall(r"Started server process \[(\d+)\]", log)]
        ready_count = log.count("Application startup complete") - len(self.killed_pids)
        return ready_count == WORKER_COUNT and [pid for pid in pids if pid not in self.killed_pids]

    async def _kill_workers(self, pids, request_count):
        await wait_until(lambda: self.uploader.counts["requests"] >= request_count)
        for pid in pids:
            os.kill(pid, signal.SIGKILL)
            self.killed_pids.append(pid)

    async def _upload_queue(self, driver, bodies):
        client = DriverClient(self.http, f"http://127.0.0.1:{self.http_proxy.port}", driver.login)
        for body in bodies:
            await self.uploader.upload_ticket(client, body)

    async def run_round(self, drivers, bodies, kill_count):
        pids = await wait_until(self._list_ready_pids)
        kill_request_count = self.uploader.counts["requests"] + self._generator.randint(
            len(bodies) // 2, 2 * len(bodies)
        )
        async with asyncio.timeout(ROUND_TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
            tasks.create_task(self._kill_workers(pids[:kill_count], kill_request_count))
            for index, driver in enumerate(drivers):
                tasks.create_task(self._upload_queue(driver, bodies[index :: len(drivers)]))

    def count_faults(self):
        counts = Counter({"workers killed": len(self.killed_pids)})
        for prefix, proxy in (("HTTP", self.http_proxy), ("database", self.database_proxy)):
            counts.update({f"{prefix} {name}": count for name, count in proxy.fault_counts.items()})
        return counts


@pytest.fixture
async def fault_run(setting_values, tmp_path):
    async with AsyncExitStack() as stack:
        enter = stack.enter_async_context
        choose_limits = partial(choose_database_limits, random.Random(SEED))
        database_proxy = await enter(run_proxy(open_postgresql_stream, choose_limits))
        database_url = build_proxied_url(setting_values["database_url"], database_proxy.port)
        values = setting_values | {"database_url": database_url, "media_dir": tmp_path}
        (supervisor,) = await enter(run_workers(1, values, *SUPERVISOR_OPTIONS))
        open_upstream = partial(asyncio.open_connection, "127.0.0.1", urlsplit(supervisor.url).port)
        choose_limits = partial(choose_http_limits, random.Random(SEED))
        http_proxy = await enter(run_proxy(open_upstream, choose_limits))
        # One request a connection, so that the proxy chooses a cut for each request.
        options = {"headers": {"Connection": "close"}, "timeout": WAIT_TIMEOUT_SECONDS}
        http = await enter(httpx2.AsyncClient(**options, trust_env=False))
        yield FaultRun(supervisor, http_proxy, database_proxy, tmp_path, http)


def summarize_tickets(tickets):
    return sorted(
        (ticket["id"], ticket["ticketNumber"], ticket["netTons"], ticket["photoKeys"])
        for ticket in tickets
    )


async def list_corrupt_photo_keys(dispatch, bodies):
    return [
        key
        for body in bodies
        for key in body["photoKeys"]
        if (await dispatch.get(f"/dispatch/tickets/{body['id']}/photos/{key}")).content
        != build_keyed_photo(key)
    ]


async def test_no_ticket_is_lost_or_doubled(fault_run, dispatch, start_server):
    drivers = [await dispatch.create_driver() for _ in range(DRIVER_COUNT)]
    bodies = [
        build_ticket(photo_count=1 + index % 3, netTons=(2000 + index) / 100)
        for index in range(TICKET_COUNT)
    ]

    for round_index, start in enumerate(range(0, TICKET_COUNT, ROUND_TICKET_COUNT)):
        kill_count = 1 if round_index % 2 else WORKER_COUNT
        await fault_run.run_round(drivers, bodies[start : start + ROUND_TICKET_COUNT], kill_count)

    faults, replies = fault_run.count_faults(), fault_run.uploader.counts
    file_counts = Counter(path.suffix for path in fault_run.media_directory.glob("*/*"))
    figures = {"tickets": TICKET_COUNT, "photos": len(fault_run.uploader.acknowledged_keys)}
    print(json.dumps(figures | replies | faults | {"files": file_counts}, indent=2))  # noqa: T201
    reader = dispatch.use_server(await start_server(media_dir=fault_run.media_directory))
    pages = await reader.get_all_pages("/dispatch/tickets", limit=200)
    assert summarize_tickets(item for page in pages for item in page) == summarize_tickets(bodies)
    assert await list_corrupt_photo_keys(reader, bodies) == []
    assert replies["status 500"] == 0, [
        line for line in fault_run.supervisor.log_lines if "Unhandled exception" in line
    ]
    # The faults met requests in flight. Only a killed worker leaves a request unanswered.
    assert min(faults["HTTP requests cut"], faults["HTTP responses cut"]) > 0
    assert min(faults["HTTP requests unanswered"], replies["status 503"]) > 0
