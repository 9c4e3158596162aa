import asyncio

import pytest

from tests.support.clients import get_error, get_ids, get_invalid_fields
from tests.support.factories import build_load

SITE = {"name": "Pit", "address": "Quarry Rd"}


async def test_creation_returns_201_and_every_field(dispatch, driver):
    body = build_load(driver.id, contactPhone="555-0100", contactNote="Ask for Lee", quantity=22.45)

    response = await dispatch.post("/dispatch/loads", body)

    assert response.status_code == 201
    assert response.json() == response.json() | body | {"status": "assigned", "loadedAt": None}


async def test_concurrent_retries_make_one_load(dispatch, driver):
    body = build_load(driver.id)

    responses = await asyncio.gather(*(dispatch.post("/dispatch/loads", body) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
    assert len(await driver.get_items("/messages")) == 1


async def test_load_number_is_unique_in_any_case(dispatch, driver, load):
    await dispatch.create_load(driver, loadNumber="L-1")

    response = await dispatch.patch(f"/dispatch/loads/{load['id']}", loadNumber="l-1")

    assert get_error(response) == (409, "load_number_exists")


async def test_load_cannot_go_to_another_companys_driver(dispatch, other_dispatch, load):
    foreign_id = (await other_dispatch.create_driver()).id

    created = await dispatch.post("/dispatch/loads", build_load(foreign_id))
    reassigned = await dispatch.patch(f"/dispatch/loads/{load['id']}", driverId=foreign_id)

    assert get_error(created) == get_error(reassigned) == (404, "not_found")


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"quantity": 0}, "quantity"),
        ({"unit": "tons"}, "unit"),
        ({"material": "x" * 101}, "material"),
        ({"scheduledAt": "2027-01-11T07:30:00"}, "scheduledAt"),
        ({"pickup": SITE | {"lat": 40}}, "pickup"),
        ({"pickup": SITE | {"lat": -112, "lng": 40}}, "pickup.lat"),
    ],
)
async def test_invalid_field_is_named(dispatch, driver, fields, invalid_field):
    response = await dispatch.post("/dispatch/loads", build_load(driver.id, **fields))

    assert get_invalid_fields(response) == [invalid_field]


async def test_patch_changes_only_the_given_fields(dispatch, load):
    updated = await dispatch.update_load(load, material="Sand")

    assert updated == load | {"material": "Sand", "updatedAt": updated["updatedAt"]}


async def test_new_site_does_not_keep_the_old_coordinates(dispatch, load):
    updated = await dispatch.update_load(load, pickup=SITE)

    assert updated["pickup"] == SITE | {"lat": None, "lng": None}


async def test_closing_sets_the_delivery_time(dispatch, load):
    assert (await dispatch.update_load(load, status="delivered"))["deliveredAt"] is not None


async def test_reopening_clears_the_times_and_the_cancel_reason(dispatch, driver, load):
    await driver.set_load_status(load, "loaded")
    await dispatch.update_load(load, status="cancelled", cancelReason="Rain")

    reopened = await dispatch.update_load(load, status="assigned")

    assert reopened == load | {"updatedAt": reopened["updatedAt"]}


async def test_cancel_reason_needs_the_cancelled_status(dispatch, load):
    response = await dispatch.patch(f"/dispatch/loads/{load['id']}", cancelReason="Rain")

    assert get_invalid_fields(response) == ["cancelReason"]


async def test_each_list_filter_selects_its_loads(dispatch, other_driver, load):
    other_load = await dispatch.create_load(other_driver, loadNumber="L-7")
    await dispatch.update_load(other_load, status="cancelled")

    for params in ({"driverId": other_driver.id}, {"status": "cancelled"}, {"loadNumber": "l-7"}):
        assert get_ids(await dispatch.get_items("/dispatch/loads", **params)) == [other_load["id"]]


async def test_pages_cover_loads_with_equal_times_once(dispatch, driver):
    loads = [await dispatch.create_load(driver) for _ in range(5)]

    pages = await dispatch.get_all_pages("/dispatch/loads", limit=2)

    listed_ids = [item["id"] for page in pages for item in page]
    assert listed_ids == sorted(get_ids(loads), reverse=True)
