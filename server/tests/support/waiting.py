import asyncio
import inspect

WAIT_TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.02


async def wait_until(get_result):
    """Poll `get_result`, which may be async, and return its first truthy result."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            result = get_result()
            if result := await result if inspect.isawaitable(result) else result:
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_for_blocked_queries(pool, query_count=1):
    """Wait until `query_count` statements of the test database wait for a lock."""
    await wait_until(
        lambda: pool.fetchval(
            "SELECT count(*) >= $1 FROM pg_stat_activity "
            "WHERE datname = current_database() AND wait_event_type = 'Lock'",
            query_count,
        )
    )
