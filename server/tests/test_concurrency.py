import asyncio

from haulslip.database import begin_transaction
from tests.support.clients import read_json
from tests.support.factories import create_number
from tests.support.waiting import wait_for_blocked_queries

ROUND_COUNT = 8
LOCK_DRIVER = "SELECT id FROM drivers WHERE id = $1 FOR NO KEY UPDATE SKIP LOCKED"


async def test_load_edit_locks_every_past_driver_in_id_order(dispatch, pool):
    drivers = [await dispatch.create_driver() for _ in range(3)]
    lowest, middle, highest = sorted(drivers, key=lambda driver: driver.id)
    load = await dispatch.create_load(lowest)
    await dispatch.update_load(load, driverId=highest.id)

    async with begin_transaction(pool) as connection:
        await connection.execute(LOCK_DRIVER, lowest.id)
        edit = asyncio.create_task(dispatch.update_load(load, driverId=middle.id))
        await wait_for_blocked_queries(pool)
        free_ids = [await connection.fetchval(LOCK_DRIVER, item.id) for item in (middle, highest)]
    await edit

    assert list(map(str, free_ids)) == [middle.id, highest.id]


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
