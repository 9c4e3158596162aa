"""Password rules and bcrypt, off the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import Annotated

import bcrypt
from pydantic import AfterValidator, Field

from haulslip.schemas import NoNul

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_BYTES = 72

# Its own threads, so that a burst of sign-ins delays no photo write.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="bcrypt")


def _check_byte_length(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"must have at most {MAX_PASSWORD_BYTES} bytes in UTF-8")
    return password


NewPassword = Annotated[
    str, Field(min_length=MIN_PASSWORD_LENGTH), NoNul, AfterValidator(_check_byte_length)
]


async def hash_password(password: str, rounds: int) -> str:
    password_hash = await asyncio.get_running_loop().run_in_executor(
        _executor, bcrypt.hashpw, password.encode(), bcrypt.gensalt(rounds)
    )
    return password_hash.decode()


async def verify_password(password: str, password_hash: str | None, rounds: int) -> bool:
    """Take the same time when `password_hash` is None, so that timing reveals no account."""
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        return False
    if password_hash is None:
        await hash_password(password, rounds)
        return False
    return await asyncio.get_running_loop().run_in_executor(
        _executor, bcrypt.checkpw, password.encode(), password_hash.encode()
    )
