import asyncio

import asyncpg
import pytest

from tests.support.clients import get_error, get_ids
from tests.support.factories import build_ticket


@pytest.fixture
async def original(driver):
    return await driver.submit_ticket(netTons=20)


@pytest.fixture
async def correction(driver, original):
    return await driver.submit_ticket(netTons=22, correctsTicketId=original["id"])


async def get_counted_tons(driver):
    """Return the weights that the app adds up: neither rejected nor corrected."""
    return [
        ticket["netTons"]
        for ticket in await driver.get_items("/tickets")
        if ticket["status"] != "rejected" and ticket["correctedByTicketId"] is None
    ]


async def get_billed_tons(dispatch):
    return [row["netTons"] for row in await dispatch.export_rows()]


async def test_original_is_linked_only_when_the_correction_is_complete(driver, original):
    body = await driver.start_ticket(correctsTicketId=original["id"])
    assert (await driver.get_ticket(original))["correctedByTicketId"] is None

    await driver.send_photo(body)

    assert (await driver.get_ticket(original))["correctedByTicketId"] == body["id"]


async def test_delta_has_the_original_and_the_correction(driver, original):
    cursor = await driver.get_sync_cursor("/tickets")

    correction = await driver.submit_ticket(correctsTicketId=original["id"])

    items = await driver.get_items("/tickets", since=cursor)
    assert set(get_ids(items)) == {original["id"], correction["id"]}


async def test_approved_correction_of_an_approved_ticket_counts_once(dispatch, driver, original):
    await dispatch.approve_ticket(original)
    correction = await driver.submit_ticket(netTons=22, correctsTicketId=original["id"])

    await dispatch.approve_ticket(correction)

    assert await get_billed_tons(dispatch) == ["22"]
    assert await get_counted_tons(driver) == [22]


async def test_approving_the_original_again_counts_it_once(dispatch, driver, original, correction):
    await dispatch.approve_ticket(correction)

    await dispatch.approve_ticket(original)

    assert await get_billed_tons(dispatch) == ["20"]
    assert await get_counted_tons(driver) == [20]


async def test_rejected_correction_restores_the_original(dispatch, driver, correction):
    await dispatch.reject_ticket(correction)

    assert await get_counted_tons(driver) == [20]


async def test_two_corrections_of_one_ticket_count_once(driver, original, correction):
    await driver.submit_ticket(netTons=23, correctsTicketId=original["id"])

    assert await get_counted_tons(driver) == [23]


async def test_approval_rejects_the_whole_chain(dispatch, driver, original, correction):
    await dispatch.approve_ticket(original)
    latest = await driver.submit_ticket(netTons=23, correctsTicketId=correction["id"])

    await dispatch.approve_ticket(latest)

    statuses = [ticket["status"] for ticket in await driver.get_items("/tickets")]
    assert statuses == ["approved", "rejected", "rejected"]


async def test_replaced_ticket_has_a_reason_but_no_message(dispatch, driver, original, correction):
    await driver.post("/devices", {"pushToken": "phone", "language": "es"})

    await dispatch.approve_ticket(correction)

    reason = f"Reemplazado por el ticket aprobado {correction['ticketNumber']}."
    assert (await driver.get_ticket(original))["rejectReason"] == reason
    assert await driver.get_items("/messages") == []


async def test_rejected_original_keeps_its_reason(dispatch, driver, original, correction):
    await dispatch.reject_ticket(original, "Blurred")

    await dispatch.approve_ticket(correction)

    assert (await driver.get_ticket(original))["rejectReason"] == "Blurred"


async def test_concurrent_approvals_on_two_workers_leave_one(
    dispatch, original, correction, workers
):
    first, second = (dispatch.use_server(worker.url) for worker in workers)

    for _ in range(10):
        await asyncio.gather(first.approve_ticket(original), second.approve_ticket(correction))

        assert len(await get_billed_tons(dispatch)) == 1


async def test_database_refuses_two_approvals_in_a_family(original, correction, pool):
    statement = "UPDATE tickets SET status = 'approved' WHERE id = ANY($1)"

    with pytest.raises(asyncpg.UniqueViolationError):
        await pool.execute(statement, get_ids([original, correction]))


async def test_another_drivers_ticket_cannot_be_corrected(other_driver, original):
    response = await other_driver.post("/tickets", build_ticket(correctsTicketId=original["id"]))

    assert get_error(response) == (404, "not_found")


async def test_ticket_cannot_correct_itself(driver):
    body = await driver.start_ticket()

    response = await driver.post("/tickets", body | {"revision": 2, "correctsTicketId": body["id"]})

    assert get_error(response) == (404, "not_found")
