"""Photo files under MEDIA_DIR.

Every upload gets a new random name, so a file is never overwritten, and a late deletion can
never remove the file of a newer upload of the same key.
"""

import asyncio
import logging
import os
from collections.abc import Iterable
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import uuid4

import aiofiles
from starlette.datastructures import UploadFile

COPY_CHUNK_BYTES = 1024 * 1024
TEMPORARY_SUFFIX = ".tmp"
STALE_TEMPORARY_FILE_AGE = timedelta(days=1)

logger = logging.getLogger(__name__)


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def _open_in_day_directory(path: str, flags: int) -> int:
    # Without `parents`, so that a missing MEDIA_DIR fails instead of being recreated empty.
    Path(path).parent.mkdir(exist_ok=True)
    return os.open(path, flags, 0o666)


def _publish_file(descriptor: int, temporary_path: Path, path: Path) -> None:
    os.fsync(descriptor)
    temporary_path.rename(path)
    _sync_directory(path.parent)
    # Another worker may have created the day's directory and not yet synced its parent.
    _sync_directory(path.parent.parent)


async def store_file(media_directory: Path, upload: UploadFile) -> str:
    """Write `upload` durably, and return its path relative to `media_directory`."""
    relative_path = f"{datetime.now(UTC):%Y-%m-%d}/{uuid4().hex}.jpg"
    path = media_directory / relative_path
    temporary_path = path.with_suffix(TEMPORARY_SUFFIX)
    await upload.seek(0)
    try:
        async with aiofiles.open(temporary_path, "xb", opener=_open_in_day_directory) as file:
            while chunk := await upload.read(COPY_CHUNK_BYTES):
                await file.write(chunk)
            await file.flush()
            await asyncio.to_thread(_publish_file, file.fileno(), temporary_path, path)
    except OSError:
        await delete_files(
            media_directory, [temporary_path.relative_to(media_directory), relative_path]
        )
        raise
    return relative_path


async def delete_files(media_directory: Path, relative_paths: Iterable[str | Path]) -> None:
    """Delete files that no row refers to. A failure only wastes space, so it is not raised."""
    for relative_path in relative_paths:
        try:
            await asyncio.to_thread((media_directory / relative_path).unlink, missing_ok=True)
        except OSError as error:
            logger.warning("Unreferenced file %s was not deleted: %r", relative_path, error)


def _list_stale_temporary_files(media_directory: Path) -> list[Path]:
    cutoff_timestamp = (datetime.now(UTC) - STALE_TEMPORARY_FILE_AGE).timestamp()
    relative_paths = []
    for path in media_directory.glob(f"*/*{TEMPORARY_SUFFIX}"):
        # An upload in progress may have renamed the file since it was listed.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff_timestamp:
                relative_paths.append(path.relative_to(media_directory))
    return relative_paths


async def purge_temporary_files(media_directory: Path) -> None:
    """Delete the partial files of crashed uploads, which were never acknowledged.

    An unreferenced .jpg stays: after a restore, it can be the only copy of an acknowledged photo.
    """
    relative_paths = await asyncio.to_thread(_list_stale_temporary_files, media_directory)
    await delete_files(media_directory, relative_paths)
