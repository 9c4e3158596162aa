import pytest

from tests.support.clients import get_error, get_ids, get_invalid_fields
from tests.support.factories import format_time_from_now


async def test_history_is_paged_by_capture_time(driver):
    middle, oldest, newest = [
        await driver.submit_ticket(capturedAt=format_time_from_now(hours=-age)) for age in (2, 3, 1)
    ]

    assert await driver.get_all_pages("/tickets", limit=2) == [[newest, middle], [oldest]]


async def test_incomplete_ticket_is_not_readable(dispatch, driver):
    body = await driver.start_ticket()

    assert await driver.get_items("/tickets") == await dispatch.get_items("/dispatch/tickets") == []
    assert get_error(await driver.get(f"/tickets/{body['id']}")) == (404, "not_found")


async def test_rejected_filter_lists_each_reason(dispatch, driver):
    await driver.submit_ticket()
    await dispatch.reject_ticket(await driver.submit_ticket(), "Blurred")

    items = await driver.get_items("/tickets", status="rejected")

    assert [item["rejectReason"] for item in items] == ["Blurred"]


async def test_load_filter(driver, load):
    await driver.submit_ticket()
    ticket = await driver.submit_ticket(loadId=load["id"])

    assert await driver.get_items("/tickets", loadId=load["id"]) == [ticket]


@pytest.mark.parametrize(
    ("search_text", "expected_numbers"),
    [
        ("b-1", ["AB-100"]),
        (" l-77 ", ["CD-200"]),
        ("00", ["CD-200", "AB-100"]),
        ("", ["CD-200", "AB-100"]),
        ("cd", ["CD-200"]),
        ("L", ["CD-200"]),
        ("%", []),
        ("%00", []),
        ("AB_100", []),
        ("100\\", []),
        ("' OR 1=1 --", []),
    ],
)
async def test_search_matches_literal_text_in_either_number(
    dispatch, driver, search_text, expected_numbers
):
    load = await dispatch.create_load(driver, loadNumber="L-778")
    await driver.submit_ticket(ticketNumber="AB-100")
    await driver.submit_ticket(ticketNumber="CD-200", loadId=load["id"])

    items = await driver.get_items("/tickets", searchText=search_text)

    assert [item["ticketNumber"] for item in items] == expected_numbers


async def test_delta_has_the_review_of_an_old_ticket(dispatch, driver):
    old = await driver.submit_ticket(capturedAt=format_time_from_now(days=-90))
    await driver.submit_ticket()
    cursor = await driver.get_sync_cursor("/tickets")

    await dispatch.approve_ticket(old)

    (item,) = await driver.get_items("/tickets", since=cursor)
    assert (item["id"], item["status"]) == (old["id"], "approved")


async def test_delta_pages_split_the_rows_of_one_transaction_without_loss(dispatch, driver):
    original = await driver.submit_ticket()
    correction = await driver.submit_ticket(correctsTicketId=original["id"])
    cursor = await driver.get_sync_cursor("/tickets")
    await dispatch.approve_ticket(correction)

    first = await driver.get_json("/tickets", since=cursor, limit=1)
    second = await driver.get_json("/tickets", since=first["syncCursor"], limit=1)

    assert (first["hasMoreChanges"], second["hasMoreChanges"]) == (True, False)
    assert set(get_ids(first["items"] + second["items"])) == {original["id"], correction["id"]}
    assert await driver.get_items("/tickets", since=second["syncCursor"]) == []


async def test_since_cannot_be_combined_with_a_filter(driver):
    cursor = await driver.get_sync_cursor("/tickets")

    response = await driver.get("/tickets", since=cursor, status="approved")

    assert get_invalid_fields(response) == ["since"]


async def test_new_load_number_reaches_a_previous_drivers_ticket(
    dispatch, driver, other_driver, load
):
    await driver.submit_ticket(loadId=load["id"])
    await dispatch.update_load(load, driverId=other_driver.id)
    cursor = await driver.get_sync_cursor("/tickets")

    await dispatch.update_load(load, loadNumber="L-NEW")

    (item,) = await driver.get_items("/tickets", since=cursor)
    assert item["loadNumber"] == "L-NEW"


async def test_ticket_completes_with_the_current_load_number(dispatch, driver, load):
    body = await driver.start_ticket(loadId=load["id"])

    await dispatch.update_load(load, loadNumber="L-NEW")

    assert (await driver.send_photo(body)).json()["loadNumber"] == "L-NEW"
