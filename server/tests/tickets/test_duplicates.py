import asyncio

import pytest

from tests.support.clients import get_error
from tests.support.factories import build_ticket


async def post_number(driver, ticket_number="T-100", **fields):
    return await driver.post("/tickets", build_ticket(ticketNumber=ticket_number, **fields))


async def test_same_number_and_load_in_any_case_is_a_duplicate(driver, load):
    await driver.submit_ticket(ticketNumber="T-100", loadId=load["id"])

    response = await post_number(driver, "t-100", loadId=load["id"])

    assert get_error(response) == (409, "possible_duplicate")


async def test_two_drivers_unscheduled_tickets_count_as_one_load(driver, other_driver):
    await driver.submit_ticket(ticketNumber="T-100")

    assert get_error(await post_number(other_driver)) == (409, "possible_duplicate")


async def test_confirmed_duplicate_is_accepted(driver):
    await driver.submit_ticket(ticketNumber="T-100")

    assert (await post_number(driver, confirmDuplicate=True)).status_code == 201


async def test_same_number_on_another_load_is_accepted(driver, load):
    await driver.submit_ticket(ticketNumber="T-100")

    assert (await post_number(driver, loadId=load["id"])).status_code == 201


async def test_same_number_in_another_company_is_accepted(driver, other_dispatch):
    await driver.submit_ticket(ticketNumber="T-100")

    assert (await post_number(await other_dispatch.create_driver())).status_code == 201


async def test_rejected_ticket_does_not_count(dispatch, driver):
    await dispatch.reject_ticket(await driver.submit_ticket(ticketNumber="T-100"))

    assert (await post_number(driver)).status_code == 201


async def test_deleted_ticket_does_not_count(driver):
    body = await driver.start_ticket(ticketNumber="T-100")
    await driver.delete(f"/tickets/{body['id']}")

    assert (await post_number(driver)).status_code == 201


async def test_corrected_tickets_do_not_count(driver):
    original = await driver.submit_ticket(ticketNumber="T-100")
    correction = await driver.submit_ticket(ticketNumber="T-100", correctsTicketId=original["id"])

    assert (await post_number(driver, correctsTicketId=correction["id"])).status_code == 201


async def test_correction_to_an_unrelated_tickets_number_is_a_duplicate(driver):
    await driver.submit_ticket(ticketNumber="T-100")
    original = await driver.submit_ticket(ticketNumber="T-101")

    response = await post_number(driver, correctsTicketId=original["id"])

    assert get_error(response) == (409, "possible_duplicate")


async def test_revision_is_checked_again(driver):
    await driver.submit_ticket(ticketNumber="T-100")
    body = await driver.start_ticket(ticketNumber="T-101")

    response = await driver.post("/tickets", body | {"revision": 2, "ticketNumber": "T-100"})

    assert get_error(response) == (409, "possible_duplicate")


async def test_concurrent_duplicates_on_two_workers_get_exactly_one_409(
    driver, other_driver, workers
):
    first, second = driver.use_server(workers[0].url), other_driver.use_server(workers[1].url)

    for index in range(20):
        responses = await asyncio.gather(
            post_number(first, f"T-{index}"), post_number(second, f"t-{index}")
        )

        assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize("path", ["/dispatch/tickets", "/dispatch/tickets/{id}"])
async def test_dispatch_sees_complete_unrejected_duplicates_on_any_load(
    dispatch, driver, other_dispatch, load, path
):
    await (await other_dispatch.create_driver()).submit_ticket(ticketNumber="T-100")
    await dispatch.reject_ticket(await driver.submit_ticket(ticketNumber="T-100"))
    duplicate = await driver.submit_ticket(ticketNumber="t-100")
    await driver.start_ticket(ticketNumber="T-100", confirmDuplicate=True)
    ticket = await driver.submit_ticket(ticketNumber="T-100", loadId=load["id"])

    result = await dispatch.get_json(path.format(id=ticket["id"]))

    assert result.get("items", [result])[0]["possibleDuplicateIds"] == [duplicate["id"]]
