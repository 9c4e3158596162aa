import asyncio

import pytest

from haulslip.database import begin_transaction
from haulslip.loads import dispatch_service
from haulslip.loads.schemas import LoadUpdate
from tests.support.clients import get_error, get_ids
from tests.support.factories import format_time_from_now
from tests.support.waiting import wait_for_blocked_queries


async def test_full_sync_has_only_the_drivers_loads(dispatch, driver, other_driver, load):
    await dispatch.create_load(other_driver)

    assert await driver.get_items("/loads") == [load]


async def test_full_sync_omits_a_cancelled_load(dispatch, driver, load):
    await dispatch.update_load(load, status="cancelled")

    result = await driver.get_json("/loads")

    assert (result["items"], result["removed"]) == ([], [])


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, 1), (8, 0)])
async def test_full_sync_keeps_delivered_loads_for_7_days(driver, load, age_days, expected_count):
    await driver.set_load_status(load, "delivered", changedAt=format_time_from_now(days=-age_days))

    assert len(await driver.get_items("/loads")) == expected_count


async def test_delta_without_changes_is_empty(driver, load):
    cursor = await driver.get_sync_cursor("/loads")

    result = await driver.get_json("/loads", since=cursor)

    assert result == {"items": [], "removed": [], "syncCursor": cursor}


async def test_delta_has_only_the_changed_load(dispatch, driver, load):
    await dispatch.create_load(driver)
    cursor = await driver.get_sync_cursor("/loads")

    updated = await dispatch.update_load(load, dispatchNote="Tarp it")

    assert await driver.get_items("/loads", since=cursor) == [updated]


async def test_delta_has_a_status_change_from_another_device(driver, load):
    cursor = await driver.get_sync_cursor("/loads")

    await (await driver.sign_in_again()).set_load_status(load, "loaded")

    assert [item["status"] for item in await driver.get_items("/loads", since=cursor)] == ["loaded"]


async def test_delta_lists_a_cancellation_with_its_reason(dispatch, driver, load):
    cursor = await driver.get_sync_cursor("/loads")

    await dispatch.update_load(load, status="cancelled", cancelReason="Rain")

    result = await driver.get_json("/loads", since=cursor)
    assert result["removed"] == [{"id": load["id"], "reason": "cancelled", "cancelReason": "Rain"}]


async def test_previous_driver_learns_nothing_after_a_reassignment(
    dispatch, driver, other_driver, load
):
    cursor = await driver.get_sync_cursor("/loads")

    await dispatch.update_load(load, driverId=other_driver.id)
    await dispatch.update_load(load, status="cancelled", cancelReason="Rain")

    result = await driver.get_json("/loads", since=cursor)
    assert result["removed"] == [{"id": load["id"], "reason": "reassigned", "cancelReason": None}]


async def test_load_that_moves_away_and_back_ends_in_the_right_list(
    dispatch, driver, other_driver, load
):
    await dispatch.update_load(load, driverId=other_driver.id)
    cursor = await driver.get_sync_cursor("/loads")
    other_cursor = await other_driver.get_sync_cursor("/loads")

    await dispatch.update_load(load, driverId=driver.id)

    result = await driver.get_json("/loads", since=cursor)
    other_result = await other_driver.get_json("/loads", since=other_cursor)
    assert (get_ids(result["items"]), result["removed"]) == ([load["id"]], [])
    assert (other_result["items"], get_ids(other_result["removed"])) == ([], [load["id"]])


async def test_edit_that_commits_after_a_sync_is_in_the_next_one(dispatch, driver, load, pool):
    other_load = await dispatch.create_load(driver)
    async with begin_transaction(pool) as connection:
        edit = LoadUpdate(material="Sand")
        await dispatch_service.update_load(connection, dispatch.company.id, load["id"], edit)
        later_edit = asyncio.create_task(dispatch.update_load(other_load, material="Clay"))
        await wait_for_blocked_queries(pool)
        cursor = await driver.get_sync_cursor("/loads")
    await later_edit

    items = await driver.get_items("/loads", since=cursor)

    assert {item["material"] for item in items} == {"Sand", "Clay"}


@pytest.mark.parametrize("path", ["/loads", "/tickets", "/messages"])
async def test_another_drivers_cursor_is_invalid(driver, other_driver, path):
    cursor = await other_driver.get_sync_cursor(path)

    assert get_error(await driver.get(path, since=cursor)) == (422, "invalid_cursor")


@pytest.mark.parametrize("path", ["/loads", "/tickets", "/messages"])
async def test_cursor_ahead_of_the_counter_is_invalid(driver, load, pool, path):
    cursor = await driver.get_sync_cursor(path)
    await pool.execute("UPDATE drivers SET sync_version = 0 WHERE id = $1", driver.id)

    assert get_error(await driver.get(path, since=cursor)) == (422, "invalid_cursor")
