"""Every release must read the data of each earlier migration. Never edit a sample."""

import json
import re
import shutil

import pytest
from alembic.script import ScriptDirectory

from haulslip.config import Settings
from haulslip.database import create_pool
from haulslip.models import metadata
from tests.support.clients import Client, DriverClient, get_error, read_csv_rows, read_json
from tests.support.databases import create_database
from tests.support.factories import PASSWORD
from tests.support.samples import SAMPLE_API_KEY, SAMPLE_SETTINGS, SAMPLES_DIRECTORY
from tests.support.servers import SERVER_DIRECTORY, migrate_database, run_server

REVISIONS = sorted(path.parent.name for path in SAMPLES_DIRECTORY.glob("*/rows.sql"))


def read_rows_sql(revision):
    return (SAMPLES_DIRECTORY / revision / "rows.sql").read_text(encoding="utf-8")


def remove_newer_fields(actual, expected):
    """A later release may add a field to a response, but not change or remove one."""
    if isinstance(actual, dict) and isinstance(expected, dict):
        return {name: remove_newer_fields(actual[name], expected[name]) for name in expected}
    if isinstance(actual, list) and isinstance(expected, list):
        return [remove_newer_fields(*pair) for pair in zip(actual, expected, strict=True)]
    return actual


@pytest.fixture(scope="module", params=REVISIONS)
def revision(request):
    return request.param


@pytest.fixture(scope="module")
def expected(revision):
    return json.loads((SAMPLES_DIRECTORY / revision / "expected.json").read_text())


@pytest.fixture(scope="module")
async def upgraded_database_url(revision):
    async with create_database() as database_url:
        await migrate_database(database_url, revision)
        async with create_pool(database_url, 1) as pool:
            await pool.execute(read_rows_sql(revision))
        await migrate_database(database_url)
        yield database_url


@pytest.fixture
async def sample_url(revision, upgraded_database_url, tmp_path):
    """The URL of a server on its own copy of the upgraded sample."""
    media_directory = shutil.copytree(SAMPLES_DIRECTORY / revision / "media", tmp_path / "media")
    async with create_database(upgraded_database_url) as database_url:
        settings = Settings(database_url=database_url, media_dir=media_directory, **SAMPLE_SETTINGS)
        async with run_server(settings) as url:
            yield url


@pytest.fixture
def dispatch(http, sample_url):
    return Client(http, sample_url, SAMPLE_API_KEY)


@pytest.fixture
async def driver(http, sample_url, expected):
    credentials = expected["account"] | {"password": PASSWORD}
    login = await Client(http, sample_url).post("/auth/login", credentials)
    return DriverClient(http, sample_url, read_json(login))


def test_newest_migration_has_a_sample_with_rows_in_every_table():
    head_revision = ScriptDirectory(SERVER_DIRECTORY / "migrations").get_current_head()

    table_names = re.findall(r"INSERT INTO public\.(\w+)", read_rows_sql(head_revision))

    assert set(table_names) == set(metadata.tables)


async def test_every_list_and_the_export_read_as_they_did(dispatch, driver, expected):
    actual = {
        name: {path: await client.get_json(path) for path in expected[name]}
        for name, client in (("dispatchResponses", dispatch), ("driverResponses", driver))
    }
    actual["exportRows"] = read_csv_rows(await dispatch.get("/dispatch/tickets.csv"))

    recorded = {name: expected[name] for name in actual}
    assert remove_newer_fields(actual, recorded) == recorded


async def test_every_photo_reads_back_byte_for_byte(driver, expected, revision):
    tickets = [*await driver.get_items("/tickets"), expected["partialTicket"]]
    tickets_by_key = {key: ticket for ticket in tickets for key in ticket["photoKeys"]}

    for key, path in expected["photoPaths"].items():
        response = await driver.get(f"/tickets/{tickets_by_key[key]['id']}/photos/{key}")

        assert response.content == (SAMPLES_DIRECTORY / revision / "media" / path).read_bytes()


async def test_partial_upload_resumes(driver, expected):
    assert (await driver.send_photo(expected["partialTicket"], 1)).json()["status"] == "submitted"


async def test_deleted_ticket_stays_deleted(driver, expected):
    assert get_error(await driver.post("/tickets", expected["deletedTicket"])) == (404, "not_found")
