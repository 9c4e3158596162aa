import asyncio

from tests.support.clients import read_json
from tests.support.factories import create_number

ROUND_COUNT = 8


async def test_writers_that_share_drivers_and_loads_do_not_deadlock(
    dispatch, driver, other_driver, workers
):
    dispatchers = [dispatch.use_server(worker.url) for worker in workers]
    drivers = [driver.use_server(workers[0].url), other_driver.use_server(workers[1].url)]
    loads = [await dispatch.create_load(client) for client in drivers]

    async def move_load(index):
        for round_index in range(ROUND_COUNT):
            driver_id = drivers[(index + round_index + 1) % 2].id
            changes = {"driverId": driver_id, "loadNumber": create_number("L")}
            await dispatchers[index].update_load(loads[index], **changes)

    async def correct_ticket(index):
        client, load_id = drivers[index], loads[index]["id"]
        ticket = await client.submit_ticket(loadId=load_id)
        for _ in range(ROUND_COUNT):
            ticket, _ = await asyncio.gather(
                client.submit_ticket(loadId=load_id, correctsTicketId=ticket["id"]),
                dispatchers[1 - index].approve_ticket(ticket),
            )

    async def exchange_messages(index):
        for _ in range(ROUND_COUNT):
            message = await dispatchers[index].send_message(
                drivers[index], loadId=loads[index]["id"]
            )
            assert (await drivers[index].post(f"/messages/{message['id']}/read")).is_success
            assert (await drivers[index].set_load_status(loads[index], "loaded")).status_code < 500
            await dispatchers[index].update_driver(drivers[index], username=create_number("user"))

    writers = (move_load, correct_ticket, exchange_messages)
    await asyncio.gather(*(write(index) for write in writers for index in (0, 1)))

    assert len(await dispatch.export_rows()) == 2


async def test_more_requests_than_pooled_connections_all_succeed(driver, load):
    responses = await asyncio.gather(*(driver.get("/loads") for _ in range(100)))

    assert all(read_json(response)["items"] == [load] for response in responses)
