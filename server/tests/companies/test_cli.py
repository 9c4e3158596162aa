import asyncio
import json

import pytest
from typer.testing import CliRunner

from haulslip.cli import app
from tests.support.clients import Client, get_error
from tests.support.databases import build_database_url
from tests.support.factories import create_number


@pytest.fixture
def run_cli(database_url):
    async def run(*arguments, url=database_url):
        return await asyncio.to_thread(
            CliRunner().invoke, app, arguments, env={"DATABASE_URL": url}
        )

    return run


async def get_company_with(anonymous, result):
    api_key = json.loads(result.stdout)["apiKey"]
    return await Client(anonymous.http, anonymous.url, api_key).get_json("/dispatch/company")


async def test_create_company_prints_a_working_api_key(run_cli, anonymous):
    code = create_number("co")

    result = await run_cli("create-company", "--code", code, "--name", "Red Rock")

    company = await get_company_with(anonymous, result)
    assert (company["code"], company["name"]) == (code.upper(), "Red Rock")


async def test_api_key_is_not_stored(dispatch, pool):
    query = "SELECT c::text || encode(api_key_hash, 'escape') FROM companies c WHERE id = $1"

    assert dispatch.token not in await pool.fetchval(query, dispatch.company.id)


async def test_existing_code_is_refused(run_cli, dispatch):
    code = dispatch.company.code

    result = await run_cli("create-company", "--code", code.lower(), "--name", "Other")

    assert result.exit_code == 1
    assert result.stderr == f"A company with the code {code} already exists.\n"


async def test_invalid_code_names_the_option(run_cli):
    result = await run_cli("create-company", "--code", "red rock", "--name", "Red Rock")

    assert result.exit_code == 1
    assert result.stderr.startswith("--code: ")


async def test_rotation_replaces_the_api_key(run_cli, dispatch, anonymous):
    result = await run_cli("rotate-api-key", "--code", dispatch.company.code)

    assert (await get_company_with(anonymous, result))["code"] == dispatch.company.code
    assert get_error(await dispatch.get("/dispatch/company")) == (401, "invalid_token")


async def test_deactivation_refuses_the_api_key(run_cli, dispatch):
    await run_cli("deactivate-company", "--code", dispatch.company.code)

    assert get_error(await dispatch.get("/dispatch/company")) == (401, "company_inactive")


async def test_activation_restores_access(run_cli, dispatch, driver):
    await run_cli("deactivate-company", "--code", dispatch.company.code)

    await run_cli("activate-company", "--code", dispatch.company.code)

    assert (await driver.get("/me")).status_code == 200


async def test_unknown_code_is_named(run_cli):
    result = await run_cli("deactivate-company", "--code", "UNKNOWN")

    assert (result.exit_code, result.stderr) == (1, "No company has the code UNKNOWN.\n")


async def test_invalidate_cursors_forces_a_full_sync(run_cli, driver):
    cursor = await driver.get_sync_cursor("/loads")

    await run_cli("invalidate-cursors")

    assert get_error(await driver.get("/loads", since=cursor)) == (422, "invalid_cursor")


async def test_missing_database_url_is_named(run_cli):
    result = await run_cli("invalidate-cursors", url=None)

    assert result.exit_code == 1
    assert "DATABASE_URL is not set" in result.stderr


async def test_missing_database_is_reported_in_one_line(run_cli):
    result = await run_cli("invalidate-cursors", url=build_database_url(create_number("absent")))

    assert result.exit_code == 1
    assert result.stderr.startswith("Cannot use the database in DATABASE_URL: ")
