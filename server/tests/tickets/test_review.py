from datetime import datetime, timedelta

import pytest

from tests.support.clients import get_error, get_ids, get_invalid_fields
from tests.support.factories import format_time_from_now

PATH = "/dispatch/tickets"


@pytest.fixture
async def ticket(driver):
    return await driver.submit_ticket()


async def test_driver_sees_the_approval(dispatch, driver, ticket):
    approved = await dispatch.approve_ticket(ticket)

    assert approved["status"] == "approved"
    assert approved == await driver.get_ticket(ticket) | {"possibleDuplicateIds": []}


async def test_repeated_approval_changes_nothing(dispatch, ticket):
    assert await dispatch.approve_ticket(ticket) == await dispatch.approve_ticket(ticket)


async def test_repeated_rejection_changes_nothing(dispatch, driver, ticket):
    first = await dispatch.reject_ticket(ticket, "Blurred")

    assert await dispatch.reject_ticket(ticket, "Torn") == first
    assert len(await driver.get_items("/messages")) == 1


async def test_rejection_can_be_reversed(dispatch, ticket):
    await dispatch.reject_ticket(ticket)

    approved = await dispatch.approve_ticket(ticket)

    assert (approved["status"], approved["rejectReason"]) == ("approved", None)


async def test_approval_can_be_reversed(dispatch, ticket):
    await dispatch.approve_ticket(ticket)

    assert (await dispatch.reject_ticket(ticket))["status"] == "rejected"


async def test_rejection_needs_a_reason(dispatch, ticket):
    response = await dispatch.post(f"{PATH}/{ticket['id']}/reject", {"reason": " "})

    assert get_invalid_fields(response) == ["reason"]


async def test_incomplete_ticket_cannot_be_approved(dispatch, driver):
    body = await driver.start_ticket()

    assert get_error(await dispatch.post(f"{PATH}/{body['id']}/approve")) == (404, "not_found")


async def test_each_list_filter_selects_its_tickets(dispatch, other_driver, ticket):
    load = await dispatch.create_load(other_driver)
    expected = await dispatch.approve_ticket(await other_driver.submit_ticket(loadId=load["id"]))

    for params in ({"status": "approved"}, {"driverId": other_driver.id}, {"loadId": load["id"]}):
        assert await dispatch.get_items(PATH, **params) == [expected]


@pytest.mark.parametrize("name", ["captured", "reviewed"])
async def test_time_range_is_half_open(dispatch, driver, name):
    tickets = [await dispatch.approve_ticket(await driver.submit_ticket()) for _ in range(3)]
    params = {f"{name}From": tickets[1][f"{name}At"], f"{name}To": tickets[2][f"{name}At"]}

    assert await dispatch.get_items(PATH, **params) == [tickets[1]]


async def test_offset_with_an_unescaped_plus_is_read(dispatch, driver):
    await driver.submit_ticket(capturedAt="2027-01-10T09:59:00Z")
    expected = await driver.submit_ticket(capturedAt="2027-01-10T10:00:00Z")

    items = await dispatch.get_items(f"{PATH}?capturedFrom=2027-01-10T12:00:00+02:00")

    assert get_ids(items) == [expected["id"]]


@pytest.mark.parametrize("path", [PATH, f"{PATH}.csv"])
async def test_misspelled_filter_is_refused(dispatch, path):
    response = await dispatch.get(path, capturedAfter=format_time_from_now())

    assert get_invalid_fields(response) == ["capturedAfter"]


async def test_snake_case_filter_is_refused(dispatch, driver):
    assert get_invalid_fields(await dispatch.get(PATH, driver_id=driver.id)) == ["driver_id"]


@pytest.mark.parametrize("path", ["/dispatch/tickets", "/dispatch/tickets.csv"])
async def test_repeated_filter_is_refused(dispatch, driver, other_driver, path):
    response = await dispatch.get(path, driverId=[driver.id, other_driver.id])

    assert get_invalid_fields(response) == ["driverId"]


@pytest.mark.parametrize("name", ["driverId", "status", "reviewedFrom"])
async def test_empty_filter_is_refused(dispatch, name):
    response = await dispatch.get("/dispatch/tickets.csv", **{name: ""})

    assert get_invalid_fields(response) == [name]


@pytest.mark.parametrize("day_offset", [-400, 400])
async def test_review_range_lists_a_ticket_whatever_its_capture_time(dispatch, driver, day_offset):
    await dispatch.approve_ticket(await driver.submit_ticket())
    ticket = await driver.submit_ticket(capturedAt=format_time_from_now(days=day_offset))
    reviewed_at = (await dispatch.approve_ticket(ticket))["reviewedAt"]
    next_microsecond = datetime.fromisoformat(reviewed_at) + timedelta(microseconds=1)

    items = await dispatch.get_items(
        PATH, reviewedFrom=reviewed_at, reviewedTo=next_microsecond.isoformat()
    )

    assert get_ids(items) == [ticket["id"]]


async def test_review_range_has_tickets_from_phones_with_an_incorrect_clock(dispatch, driver):
    times = ["9000-01-01T00:00:00Z", format_time_from_now(), "1900-01-01T00:00:00Z"]
    tickets = [await driver.submit_ticket(capturedAt=time) for time in times]
    for ticket in tickets:
        await dispatch.approve_ticket(ticket)

    items = await dispatch.get_items(
        PATH, reviewedFrom=format_time_from_now(hours=-1), reviewedTo=format_time_from_now(hours=1)
    )

    assert get_ids(items) == get_ids(tickets)
