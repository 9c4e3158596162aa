import asyncio
import json
import shutil

import pytest

from haulslip.database import begin_transaction
from tests.support.clients import Client, get_error, wait_for_close_code
from tests.support.databases import build_database_url
from tests.support.factories import PASSWORD, build_ticket, create_number
from tests.support.servers import UVICORN_ARGUMENTS, run_module, run_workers
from tests.support.waiting import wait_for_blocked_queries, wait_until


@pytest.fixture
async def disconnected_url(start_server):
    """The URL of a server whose database does not exist."""
    return await start_server(database_url=build_database_url(create_number("absent")))


async def test_health_needs_no_database(http, disconnected_url):
    client = Client(http, disconnected_url)

    assert (await client.get("/health")).status_code == 204
    assert get_error(await client.get("/ready")) == (503, "service_unavailable")


async def test_database_outage_is_503_and_not_401(driver, disconnected_url):
    response = await driver.use_server(disconnected_url).get("/me")

    assert get_error(response) == (503, "service_unavailable")


async def test_database_outage_closes_a_socket_with_1013(driver, disconnected_url):
    async with driver.use_server(disconnected_url).connect_socket() as socket:
        await socket.send(json.dumps({"token": driver.token}))

        assert await wait_for_close_code(socket) == 1013


async def test_ready_follows_the_media_directory(http, start_server, tmp_path):
    client = Client(http, await start_server(media_dir=tmp_path))

    async def is_ready():
        return (await client.get("/ready")).status_code == 204

    shutil.rmtree(tmp_path)
    assert not await is_ready()

    tmp_path.mkdir()
    assert await wait_until(is_ready)


async def test_failed_commit_is_500_and_not_a_success(driver, pool):
    await pool.execute(
        "CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql "
        "AS $$ BEGIN RAISE 'commit failed'; END $$; "
        "CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON tickets INITIALLY DEFERRED "
        "FOR EACH ROW EXECUTE FUNCTION fail_commit()"
    )
    try:
        response = await driver.post("/tickets", build_ticket())
    finally:
        await pool.execute("DROP FUNCTION fail_commit CASCADE")

    assert get_error(response) == (500, "internal_error")


async def test_request_is_logged_under_the_id_in_its_response(driver, workers):
    response = await driver.use_server(workers[0].url).get("/me")

    match = await workers[0].wait_for_log(f".*{response.headers['X-Request-ID']}.*")

    entry = json.loads(match[0])
    assert (entry["method"], entry["path"], entry["status"]) == ("GET", "/me", 200)


@pytest.mark.parametrize(("request_id", "is_kept"), [("proxy-17", True), ('a "b"', False)])
async def test_only_a_plain_request_id_is_taken_from_the_proxy(anonymous, request_id, is_kept):
    response = await anonymous.request("GET", "/health", {"X-Request-ID": request_id})

    assert (response.headers["X-Request-ID"] == request_id) is is_kept


async def test_log_has_no_credentials(dispatch, workers):
    driver = await dispatch.use_server(workers[0].url).create_driver()
    reset = driver.identifier | {"code": "reset-code", "newPassword": PASSWORD}
    await driver.post("/auth/password-reset/confirm", reset)
    async with driver.open_socket():
        response = await driver.get("/me", token=driver.token)

    await workers[0].wait_for_log(response.headers["X-Request-ID"])

    log = "".join(workers[0].log_lines)
    secrets = (PASSWORD, "reset-code", driver.token, dispatch.token)
    assert [secret for secret in secrets if secret in log] == []


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("https://b.example", True), ("https://c.example", False)]
)
async def test_cors_allows_only_the_listed_origins(http, start_server, origin, is_allowed):
    client = Client(http, await start_server(cors_origins="https://a.example, https://b.example/"))

    response = await client.request("GET", "/me", {"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


async def test_shutdown_finishes_the_request_in_flight(driver, setting_values, pool):
    ticket = await driver.start_ticket()
    async with run_workers(1, setting_values) as (worker,):
        async with begin_transaction(pool) as connection:
            await connection.execute("SELECT FROM drivers WHERE id = $1 FOR UPDATE", driver.id)
            upload = asyncio.create_task(driver.use_server(worker.url).send_photo(ticket))
            await wait_for_blocked_queries(pool)

            worker.process.terminate()
            await worker.wait_for_log("Waiting for connections to close")

        assert (await upload).json()["status"] == "submitted"
        await worker.wait_for_log("Application shutdown complete")


async def test_server_with_two_workers_exits_and_names_the_missing_settings():
    _, output = await run_module(*UVICORN_ARGUMENTS, "--workers", "2")

    for name in ("DATABASE_URL", "JWT_SECRET", "MEDIA_DIR"):
        assert f"{name} is not set" in output
    assert "Traceback" not in output


async def test_json_responses_are_not_cacheable(driver):
    response = await driver.get("/me")

    assert response.headers["Cache-Control"] == "no-store"
