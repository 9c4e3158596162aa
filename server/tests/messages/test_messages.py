import asyncio

from tests.support.clients import get_error, get_ids
from tests.support.factories import create_id


def build_message(driver, **fields):
    return {"driverId": driver.id, "title": "Gate", "body": "North gate"} | fields


async def test_written_message_reaches_the_drivers_list(dispatch, driver, load):
    response = await dispatch.post("/dispatch/messages", build_message(driver, loadId=load["id"]))

    message = (await driver.get_items("/messages"))[0]
    assert response.status_code == 201
    assert message == response.json()
    assert message == message | {
        "kind": "written",
        "params": {},
        "title": "Gate",
        "body": "North gate",
        "loadNumber": load["loadNumber"],
        "read": False,
    }


async def test_repeated_id_sends_nothing_twice(dispatch, driver):
    body = build_message(driver, id=create_id())

    responses = await asyncio.gather(*(dispatch.post("/dispatch/messages", body) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 200, 201]
    assert get_ids(await driver.get_items("/messages")) == [body["id"]]


async def test_id_of_another_companys_message_is_refused(dispatch, driver, other_dispatch):
    foreign = await other_dispatch.send_message(await other_dispatch.create_driver())

    response = await dispatch.post("/dispatch/messages", build_message(driver, id=foreign["id"]))

    assert get_error(response) == (404, "not_found")


async def test_message_cannot_go_to_another_companys_driver(other_dispatch, driver):
    response = await other_dispatch.post("/dispatch/messages", build_message(driver))

    assert get_error(response) == (404, "not_found")


async def test_message_cannot_link_another_drivers_load(dispatch, other_driver, load):
    body = build_message(other_driver, loadId=load["id"])

    assert get_error(await dispatch.post("/dispatch/messages", body)) == (404, "not_found")


async def test_list_is_paged_newest_first(dispatch, driver):
    first, second, third = [await dispatch.send_message(driver) for _ in range(3)]

    assert await driver.get_all_pages("/messages", limit=2) == [[third, second], [first]]


async def test_dispatch_sees_the_time_of_the_first_read_mark(dispatch, driver):
    path = f"/messages/{(await dispatch.send_message(driver))['id']}/read"

    first = await driver.post(path, {"readAt": "2020-01-10T14:00:00Z"})
    second = await driver.post(path)

    (message,) = await dispatch.get_items("/dispatch/messages")
    assert (first.status_code, second.status_code) == (204, 204)
    assert (message["read"], message["readAt"]) == (True, "2020-01-10T14:00:00Z")


async def test_delta_has_new_messages_and_read_marks_in_order(dispatch, driver):
    old, _ = [await dispatch.send_message(driver) for _ in range(2)]
    cursor = await driver.get_sync_cursor("/messages")

    new = await dispatch.send_message(driver)
    await driver.post(f"/messages/{old['id']}/read")

    assert get_ids(await driver.get_items("/messages", since=cursor)) == [new["id"], old["id"]]


async def test_dispatch_filters_by_driver(dispatch, driver, other_driver):
    message = await dispatch.send_message(driver)
    await dispatch.send_message(other_driver)

    assert await dispatch.get_items("/dispatch/messages", driverId=driver.id) == [message]
