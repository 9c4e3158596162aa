"""The database or the photo storage fails under a running server, and then returns."""

import asyncio
import errno
import os
from unittest.mock import Mock

import asyncpg
import httpx2
import pytest

from haulslip.config import Settings
from haulslip.database import begin_transaction, create_pool
from tests.support.clients import get_error, receive_type
from tests.support.databases import build_proxied_url, open_postgresql_stream
from tests.support.factories import build_photo, build_ticket
from tests.support.proxy import run_proxy
from tests.support.servers import run_server
from tests.support.waiting import WAIT_TIMEOUT_SECONDS, wait_for_blocked_queries, wait_until

UNAVAILABLE = (503, "service_unavailable")
POOL_SIZE = 4


@pytest.fixture
async def database_proxy():
    async with run_proxy(open_postgresql_stream) as proxy:
        yield proxy


@pytest.fixture
async def client(driver, database_proxy, setting_values):
    """The driver, on a server that reaches PostgreSQL through the proxy."""
    database_url = build_proxied_url(setting_values["database_url"], database_proxy.port)
    overrides = {"database_url": database_url, "database_pool_size": POOL_SIZE}
    async with run_server(Settings(**setting_values | overrides)) as url:
        yield driver.use_server(url)


@pytest.fixture
async def commit_lock(pool):
    """Return a statement whose lock holds back the COMMIT of every photo."""
    lock_statement = "SELECT pg_advisory_xact_lock(1)"
    await pool.execute(
        "CREATE FUNCTION block_commit() RETURNS trigger LANGUAGE plpgsql "
        f"AS $$ BEGIN EXECUTE '{lock_statement}'; RETURN NULL; END $$; "
        "CREATE CONSTRAINT TRIGGER block_commit AFTER INSERT ON ticket_photos INITIALLY DEFERRED "
        "FOR EACH ROW EXECUTE FUNCTION block_commit()"
    )
    yield lock_statement
    await pool.execute("DROP FUNCTION block_commit CASCADE")


async def test_upload_is_503_during_a_database_outage_and_succeeds_after_it(client, database_proxy):
    ticket = await client.start_ticket()

    database_proxy.start_outage()
    refusals = [await client.post("/tickets", build_ticket()), await client.send_photo(ticket)]
    database_proxy.end_outage()

    assert [get_error(response) for response in refusals] == [UNAVAILABLE, UNAVAILABLE]
    assert (await client.send_photo(ticket)).json()["status"] == "submitted"


async def test_ready_follows_the_database(client, database_proxy):
    async def is_ready():
        return (await client.get("/ready")).status_code == 204

    database_proxy.start_outage()
    assert not await is_ready()

    database_proxy.end_outage()
    assert await wait_until(is_ready)


async def test_outage_inside_every_pooled_transaction_frees_the_pool(client, database_proxy, pool):
    tickets = [await client.start_ticket() for _ in range(POOL_SIZE)]

    async with begin_transaction(pool) as connection:
        await connection.execute("SELECT FROM drivers WHERE id = $1 FOR NO KEY UPDATE", client.id)
        uploads = asyncio.gather(*(client.send_photo(ticket) for ticket in tickets))
        await wait_for_blocked_queries(pool, POOL_SIZE)
        database_proxy.start_outage()
        assert {get_error(response) for response in await uploads} == {UNAVAILABLE}
    database_proxy.end_outage()

    for ticket in tickets:
        assert (await client.send_photo(ticket)).json()["status"] == "submitted"


async def test_shutdown_notice_on_an_idle_connection_costs_no_pool_slot(
    database_url, database_proxy, pool
):
    """In a restart, PostgreSQL sends an error to each connection, and closes it afterwards."""
    proxied_pool = await create_pool(build_proxied_url(database_url, database_proxy.port), 1)
    backend_pid = await proxied_pool.fetchval("SELECT pg_backend_pid()")
    database_proxy.may_forward_close.clear()
    timeout_ms = WAIT_TIMEOUT_SECONDS * 1000
    await pool.execute("SELECT pg_terminate_backend($1, $2)", backend_pid, timeout_ms)
    # The notice passes the proxy during this round trip.
    await pool.execute("SELECT 1")

    with pytest.raises(asyncpg.InternalClientError):
        await proxied_pool.fetchval("SELECT 1")
    database_proxy.may_forward_close.set()

    assert await asyncio.wait_for(proxied_pool.fetchval("SELECT 1"), WAIT_TIMEOUT_SECONDS) == 1
    await proxied_pool.close()


async def test_photo_whose_commit_reply_is_lost_keeps_its_file(
    commit_lock, client, database_proxy, pool
):
    ticket, photo = await client.start_ticket(), build_photo()

    async with begin_transaction(pool) as connection:
        await connection.execute(commit_lock)
        upload = asyncio.create_task(client.send_photo(ticket, content=photo))
        await wait_for_blocked_queries(pool)
        database_proxy.start_outage()
        assert get_error(await upload) == UNAVAILABLE
    database_proxy.end_outage()

    assert (await client.post("/tickets", ticket)).json()["status"] == "submitted"
    assert (await client.get_photo(ticket)).content == photo


async def test_open_socket_delivers_again_after_a_database_outage(dispatch, client, database_proxy):
    async with client.open_socket() as socket:
        database_proxy.start_outage()
        await dispatch.send_message(client, title="During the outage")
        database_proxy.end_outage()

        # "ready" makes the app sync, which fetches the message whose event was lost.
        assert await receive_type(socket) == "ready"
        await dispatch.send_message(client, title="After the outage")
        assert await receive_type(socket) == "messages"


async def test_export_that_loses_the_database_never_looks_complete(
    dispatch, client, database_proxy, pool
):
    async with begin_transaction(pool) as connection:
        await connection.execute("LOCK TABLE loads")
        export = asyncio.create_task(dispatch.use_server(client.url).get("/dispatch/tickets.csv"))
        await wait_for_blocked_queries(pool)
        database_proxy.start_outage()

        with pytest.raises(httpx2.TransportError):
            await export


@pytest.mark.parametrize("failed_call_index", [0, 1, 2], ids=["file", "directory", "MEDIA_DIR"])
async def test_failed_fsync_is_503_and_stores_nothing(
    driver, list_new_files, monkeypatch, failed_call_index
):
    ticket = await driver.start_ticket()
    results = [None] * failed_call_index + [OSError(errno.ENOSPC, "No space left on device")]
    monkeypatch.setattr(os, "fsync", Mock(side_effect=results))

    response = await driver.send_photo(ticket)

    assert (get_error(response), list_new_files()) == (UNAVAILABLE, [])
    assert (await driver.post("/tickets", ticket)).json()["missingPhotoKeys"] == ticket["photoKeys"]
