from datetime import UTC, datetime

import pytest

from tests.support.clients import get_error, get_invalid_fields
from tests.support.factories import format_time_from_now


async def test_driver_reads_one_load(driver, load):
    assert await driver.get_json(f"/loads/{load['id']}") == load


async def test_cancelled_load_is_410_to_read_and_409_to_change(dispatch, driver, load):
    await dispatch.update_load(load, status="cancelled")

    assert get_error(await driver.get(f"/loads/{load['id']}")) == (410, "load_cancelled")
    assert get_error(await driver.set_load_status(load, "loaded")) == (409, "load_cancelled")


async def test_reassigned_load_is_410_to_read_and_409_to_change(
    dispatch, driver, other_driver, load
):
    await dispatch.update_load(load, driverId=other_driver.id)

    assert get_error(await driver.get(f"/loads/{load['id']}")) == (410, "load_reassigned")
    assert get_error(await driver.set_load_status(load, "loaded")) == (409, "load_reassigned")


@pytest.mark.parametrize("status", ["loaded", "delivered"])
async def test_status_change_records_the_time_of_the_tap(driver, load, status):
    response = await driver.set_load_status(load, status, changedAt="2020-01-10T07:00:00-07:00")

    assert response.json()["status"] == status
    assert response.json()[f"{status}At"] == "2020-01-10T14:00:00Z"


async def test_future_change_time_becomes_the_current_time(driver, load):
    response = await driver.set_load_status(load, "loaded", changedAt=format_time_from_now(days=1))

    assert datetime.fromisoformat(response.json()["loadedAt"]) <= datetime.now(UTC)


@pytest.mark.parametrize("status", ["loaded", "delivered"])
async def test_late_or_repeated_status_changes_nothing(driver, load, status):
    delivered = (await driver.set_load_status(load, "delivered")).json()

    assert (await driver.set_load_status(load, status)).json() == delivered


@pytest.mark.parametrize("status", ["cancelled", "assigned"])
async def test_driver_cannot_set_a_dispatch_status(driver, load, status):
    assert get_invalid_fields(await driver.set_load_status(load, status)) == ["status"]


async def test_updated_at_never_decreases(driver, load, pool):
    await pool.execute("UPDATE loads SET updated_at = '2100-01-01Z' WHERE id = $1", load["id"])

    response = await driver.set_load_status(load, "loaded")

    assert response.json()["updatedAt"] == "2100-01-01T00:00:00Z"


# A degree of latitude is 111.2 km.
@pytest.mark.parametrize(
    ("delivery_lat", "distance_km", "duration_min"),
    [(40.0, 0, 0), (40.1, 15.6, 19), (41.0, 155.7, 141)],
)
async def test_route_estimate(dispatch, driver, delivery_lat, distance_km, duration_min):
    delivery = {"name": "Yard", "address": "45 Frontage Rd", "lat": delivery_lat, "lng": -112.0}
    load = await dispatch.create_load(driver, delivery=delivery)

    estimate = await driver.get_json(f"/loads/{load['id']}/route")

    assert estimate == {"distanceKm": distance_km, "durationMin": duration_min}


async def test_route_needs_coordinates(dispatch, driver):
    load = await dispatch.create_load(driver, pickup={"name": "Pit", "address": "Quarry Rd"})

    assert get_error(await driver.get(f"/loads/{load['id']}/route")) == (422, "coordinates_missing")
