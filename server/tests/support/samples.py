"""Samples of stored data, one directory for each migration, in tests/samples/.

`python -m tests.support.samples` adds the sample of the newest migration. It needs `pg_dump`.
"""

import asyncio
import json
import re
import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx2

from haulslip.companies.schemas import CompanyCreate
from haulslip.companies.service import create_company
from haulslip.config import Settings
from haulslip.database import begin_transaction, create_pool
from haulslip.main import build_jobs
from haulslip.scheduler import run_job_if_due
from tests.support import factories, servers
from tests.support.clients import DispatchClient, read_json
from tests.support.databases import create_database
from tests.support.smtp_server import SmtpServer, write_certificate

SAMPLES_DIRECTORY = Path(__file__).parents[1] / "samples"
SAMPLE_SETTINGS = {"jwt_secret": "the public secret of the stored samples", "bcrypt_rounds": 4}
SAMPLE_API_KEY = "hs_sample"
DUMP_OPTIONS = ("--data-only", "--column-inserts", "--rows-per-insert=100")


async def _add_tickets(dispatch, driver, load):
    weights = {"grossTons": 39.98, "tareTons": 14.3595, "truckNumber": "14"}
    original = await driver.submit_ticket(ticketNumber="00481", loadId=load["id"], **weights)
    await dispatch.approve_ticket(original)
    correction = await driver.submit_ticket(
        ticketNumber="00481", loadId=load["id"], correctsTicketId=original["id"], netTons=25.5
    )
    await dispatch.approve_ticket(correction)
    unscheduled = await driver.submit_ticket(
        pickupText="Cantera Peñón", deliveryText="O'Neil yard", note='=1+1 "wet"\n🚚 \\'
    )
    await dispatch.reject_ticket(unscheduled)
    await dispatch.set_digital_flag(True)
    read_json(await driver.post("/tickets", factories.build_digital_ticket(material="Sand")))
    await dispatch.set_digital_flag(False)


async def _add_loads_and_messages(dispatch, driver):
    other_driver = await dispatch.create_driver(username="dana", language="es")
    await dispatch.update_driver(other_driver, active=False)
    delivered, cancelled, reassigned, assigned = [
        await dispatch.create_load(driver, loadNumber=f"L-{number}") for number in range(1, 5)
    ]
    await driver.set_load_status(delivered, "loaded")
    await driver.set_load_status(delivered, "delivered")
    await dispatch.update_load(cancelled, status="cancelled", cancelReason="Rained out")
    await dispatch.update_load(reassigned, driverId=other_driver.id)
    await dispatch.update_load(assigned, dispatchNote="Tarp the load.")
    message = await dispatch.send_message(driver, loadId=assigned["id"])
    await driver.post(f"/messages/{message['id']}/read")
    return delivered


async def _record_responses(dispatch, driver, load_cursor):
    dispatch_paths = ["company", "drivers", "loads", "messages", "tickets"]
    # A full list of loads depends on the date, and a delta does not.
    driver_paths = [f"/loads?since={load_cursor}", "/tickets", "/messages"]
    return {
        "dispatchResponses": {
            f"/dispatch/{path}": await dispatch.get_json(f"/dispatch/{path}")
            for path in dispatch_paths
        },
        "driverResponses": {path: await driver.get_json(path) for path in driver_paths},
        "exportRows": await dispatch.export_rows(),
    }


async def _populate_company(dispatch):
    driver = await dispatch.create_driver(username="ray", email="ray@example.com")
    load_cursor = await driver.get_sync_cursor("/loads")
    await _add_tickets(dispatch, driver, await _add_loads_and_messages(dispatch, driver))
    partial_ticket = await driver.start_ticket(photo_count=2)
    await driver.send_photo(partial_ticket, 0)
    deleted_ticket = await driver.start_ticket()
    await driver.delete(f"/tickets/{deleted_ticket['id']}")
    await driver.post("/devices", {"pushToken": factories.create_id(), "language": "en"})
    await driver.post("/auth/password-reset", driver.identifier)
    return {
        "account": driver.identifier,
        "partialTicket": partial_ticket,
        "deletedTicket": deleted_ticket,
        **await _record_responses(dispatch, driver, load_cursor),
    }


def _dump_rows(database_url):
    """Return only the INSERT statements, which any PostgreSQL version can run."""
    command = ["pg_dump", *DUMP_OPTIONS, "--exclude-table=alembic_version", database_url]
    dump = subprocess.run(command, capture_output=True, check=True, encoding="utf-8").stdout
    return "\n".join(re.findall(r"^INSERT INTO .*?\);\n", dump, re.DOTALL | re.MULTILINE))


async def create_sample():
    async with create_database() as database_url, create_pool(database_url, 2) as pool:
        await servers.migrate_database(database_url)
        directory = SAMPLES_DIRECTORY / await pool.fetchval("TABLE alembic_version")
        # Fails if the sample exists: a sample never changes.
        (directory / "media").mkdir(parents=True)
        values = {"database_url": database_url, "media_dir": directory / "media"}
        # This SMTP server never listens, so the mail stays in the outbox.
        with TemporaryDirectory() as certificate_directory:
            smtp_server = SmtpServer(write_certificate(Path(certificate_directory, "smtp.pem")))
            settings = Settings(**values, **SAMPLE_SETTINGS, **smtp_server.setting_values)
        await run_job_if_due(pool, build_jobs(pool, settings)[0])
        async with begin_transaction(pool) as connection:
            company = await create_company(connection, CompanyCreate(code="SAMPLE", name="Sample"))
        company.api_key = SAMPLE_API_KEY
        await pool.execute(
            "UPDATE companies SET api_key_hash = sha256($1)", SAMPLE_API_KEY.encode()
        )
        async with servers.run_server(settings) as url, httpx2.AsyncClient(trust_env=False) as http:
            expected = await _populate_company(DispatchClient(http, url, company))
        expected["photoPaths"] = dict(
            await pool.fetch("SELECT key::text, file_path FROM ticket_photos")
        )
        (directory / "expected.json").write_text(json.dumps(expected, indent=2) + "\n")
        (directory / "rows.sql").write_text(_dump_rows(database_url), encoding="utf-8")


if __name__ == "__main__":
    asyncio.run(create_sample())
