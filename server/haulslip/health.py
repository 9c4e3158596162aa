"""Liveness and readiness."""

import asyncio
import logging
import tempfile
import time
from pathlib import Path

from fastapi import APIRouter, Request, Response
from sqlmodel import select

from haulslip.companies.models import CompanyRow
from haulslip.database import Pool, Query
from haulslip.errors import ServiceUnavailableError, declare_errors

PROBE_CACHE_SECONDS = 1
PROBE_TIMEOUT_SECONDS = 5
# Reading a table also detects a database that is not migrated.
SELECT_ANY_COMPANY = Query(select(CompanyRow.id).limit(1))

logger = logging.getLogger(__name__)
router = APIRouter(tags=["health"])


def _write_probe_file(directory: Path) -> None:
    with tempfile.TemporaryFile(dir=directory, buffering=0) as file:
        file.write(b"\0")


class ReadinessProbe:
    """Checks the database and MEDIA_DIR at most once in PROBE_CACHE_SECONDS."""

    def __init__(self, pool: Pool, media_directory: Path) -> None:
        self._pool = pool
        self._media_directory = media_directory
        self._lock = asyncio.Lock()
        self._is_ready = False
        self._expiry_time = 0.0

    async def is_ready(self) -> bool:
        async with self._lock:
            if time.monotonic() >= self._expiry_time:
                self._is_ready = await self._check_dependencies()
                self._expiry_time = time.monotonic() + PROBE_CACHE_SECONDS
            return self._is_ready

    async def _check_dependencies(self) -> bool:
        try:
            async with asyncio.timeout(PROBE_TIMEOUT_SECONDS):
                await SELECT_ANY_COMPANY.execute(self._pool)
                await asyncio.to_thread(_write_probe_file, self._media_directory)
        except Exception as error:
            logger.warning("Readiness check failed: %r", error)
            return False
        return True


@router.get("/health", status_code=204)
async def check_health() -> Response:
    """The process is running. Needs no database."""
    return Response(status_code=204)


@router.get("/ready", status_code=204, responses={503: declare_errors()[503]})
async def check_readiness(request: Request) -> Response:
    """The database is readable and the photo storage is writable."""
    if not await request.app.state.readiness_probe.is_ready():
        raise ServiceUnavailableError
    return Response(status_code=204)
