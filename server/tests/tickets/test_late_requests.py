"""A request that the app gave up on can still reach the server, after the driver's DELETE."""

import asyncio

from haulslip.database import begin_transaction
from haulslip.tickets.jobs import purge_abandoned_uploads
from tests.support.clients import get_error
from tests.support.factories import build_digital_ticket, build_ticket
from tests.support.waiting import wait_for_blocked_queries


async def test_digital_ticket_that_arrives_after_its_delete_is_refused(dispatch, driver):
    await dispatch.set_digital_flag(True)
    body = build_digital_ticket()
    await driver.delete(f"/tickets/{body['id']}")

    response = await driver.post("/tickets", body)

    assert get_error(response) == (404, "not_found")
    assert await dispatch.get_items("/dispatch/tickets") == []


async def test_replayed_record_and_photo_do_not_restore_a_deleted_ticket(dispatch, driver):
    body = await driver.start_ticket()
    await driver.delete(f"/tickets/{body['id']}")

    await driver.post("/tickets", body | {"revision": 2})
    await driver.send_photo(body)

    assert await dispatch.get_items("/dispatch/tickets") == []


async def test_late_record_raises_no_duplicate_question_for_the_new_capture(driver):
    body = build_ticket(ticketNumber="T-100")
    await driver.delete(f"/tickets/{body['id']}")
    await driver.post("/tickets", body)

    response = await driver.post("/tickets", build_ticket(ticketNumber="T-100"))

    assert response.status_code == 201


async def test_delete_waits_for_an_uncommitted_record_and_reports_it(dispatch, driver, pool):
    await dispatch.set_digital_flag(True)
    body = build_digital_ticket()

    async with begin_transaction(pool) as connection:
        await connection.execute("SELECT FROM drivers WHERE id = $1 FOR NO KEY UPDATE", driver.id)
        upload = asyncio.create_task(driver.post("/tickets", body))
        await wait_for_blocked_queries(pool)
        deletion = asyncio.create_task(driver.delete(f"/tickets/{body['id']}"))
        await wait_for_blocked_queries(pool, 2)

    assert (await upload).status_code == 201
    assert get_error(await deletion) == (409, "ticket_already_submitted")


async def test_repeated_delete_is_404(driver):
    path = f"/tickets/{(await driver.start_ticket())['id']}"
    await driver.delete(path)

    assert get_error(await driver.delete(path)) == (404, "not_found")


async def test_another_drivers_delete_does_not_block_the_id(driver, other_driver):
    body = build_ticket()
    await other_driver.delete(f"/tickets/{body['id']}")

    assert (await driver.post("/tickets", body)).status_code == 201


async def test_purge_forgets_only_deletions_older_than_30_days(driver, pool, settings):
    bodies_by_age = {29: build_ticket(), 31: build_ticket()}
    for age_days, body in bodies_by_age.items():
        await driver.delete(f"/tickets/{body['id']}")
        await pool.execute(
            "UPDATE deleted_tickets SET deleted_at = now() - make_interval(days => $2) "
            "WHERE ticket_id = $1",
            body["id"],
            age_days,
        )

    await purge_abandoned_uploads(pool, settings.media_dir)

    responses = [await driver.post("/tickets", body) for body in bodies_by_age.values()]
    assert [response.status_code for response in responses] == [404, 201]
