import json

import pytest

from haulslip.companies.service import set_active
from tests.support.clients import receive_type, wait_for_close_code
from tests.support.factories import PASSWORD
from tests.support.waiting import wait_until


async def test_ping_gets_pong(driver):
    async with driver.open_socket() as socket:
        await socket.send(json.dumps({"type": "ping"}))

        assert await receive_type(socket) == "pong"


@pytest.mark.parametrize(
    "frame",
    ['{"token": "x"}', '{"token": 1}', '{"token": "\\ud800"}', "{}", "text", "[" * 4000, b"\xff"],
    ids=lambda frame: repr(frame[:20]),
)
async def test_invalid_first_frame_closes_with_4401(anonymous, frame):
    async with anonymous.connect_socket() as socket:
        await socket.send(frame)

        assert await wait_for_close_code(socket) == 4401


async def test_api_key_closes_with_4401(dispatch):
    async with dispatch.connect_socket() as socket:
        await socket.send(json.dumps({"token": dispatch.token}))

        assert await wait_for_close_code(socket) == 4401


async def test_assignment_sends_loads_and_messages(dispatch, driver):
    async with driver.open_socket() as socket:
        await dispatch.create_load(driver)

        assert {await receive_type(socket), await receive_type(socket)} == {"loads", "messages"}


async def test_approval_sends_tickets(dispatch, driver):
    ticket = await driver.submit_ticket()
    async with driver.open_socket() as socket:
        await dispatch.approve_ticket(ticket)

        assert await receive_type(socket) == "tickets"


async def test_flag_change_reaches_every_driver(dispatch, driver, other_driver):
    async with driver.open_socket() as socket, other_driver.open_socket() as other_socket:
        await dispatch.set_digital_flag(True)

        assert await receive_type(socket) == await receive_type(other_socket) == "profile"


async def test_other_drivers_events_are_not_sent(dispatch, driver, other_driver):
    async with driver.open_socket() as socket:
        await dispatch.create_load(other_driver)
        await dispatch.update_driver(driver, truckNumber="22")

        assert await receive_type(socket) == "profile"


async def test_logout_closes_only_that_sessions_socket(dispatch, driver):
    tablet = await driver.sign_in_again()
    async with driver.open_socket() as socket, tablet.open_socket() as tablet_socket:
        await driver.post("/auth/logout")
        await dispatch.send_message(driver)

        assert await wait_for_close_code(socket) == 4401
        assert await receive_type(tablet_socket) == "messages"


async def test_password_change_closes_the_other_sessions_socket(driver):
    async with (await driver.sign_in_again()).open_socket() as socket:
        await driver.post("/auth/password", {"currentPassword": PASSWORD, "newPassword": "x" * 8})

        assert await wait_for_close_code(socket) == 4401


async def test_driver_deactivation_closes_the_socket(dispatch, driver):
    async with driver.open_socket() as socket:
        await dispatch.update_driver(driver, active=False)

        assert await wait_for_close_code(socket) == 4401


async def test_company_deactivation_closes_the_socket(dispatch, driver, pool):
    async with driver.open_socket() as socket:
        await set_active(pool, dispatch.company.code, active=False)

        assert await wait_for_close_code(socket) == 4401


async def test_message_posted_to_one_worker_reaches_a_socket_on_the_other(
    dispatch, driver, workers
):
    async with driver.use_server(workers[0].url).open_socket() as socket:
        await dispatch.use_server(workers[1].url).send_message(driver)

        assert await receive_type(socket) == "messages"


async def test_delivery_resumes_with_ready_after_the_listener_reconnects(dispatch, driver, pool):
    listeners = (
        "FROM pg_stat_activity "
        "WHERE datname = current_database() AND application_name = 'haulslip-listener'"
    )
    listener_count = await pool.fetchval(f"SELECT count(*) {listeners}")
    async with driver.open_socket() as socket:
        await pool.execute(f"SELECT pg_terminate_backend(pid) {listeners}")
        assert await receive_type(socket) == "ready"

        await dispatch.send_message(driver)

        assert await receive_type(socket) == "messages"
    # The workers that other tests share reconnect too.
    are_listening = f"SELECT count(*) = $1 {listeners} AND query <> '' AND state = 'idle'"
    await wait_until(lambda: pool.fetchval(are_listening, listener_count))
