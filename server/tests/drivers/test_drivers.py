import pytest

from tests.support.clients import get_error, get_ids, get_invalid_fields
from tests.support.factories import build_driver


async def test_creation_returns_201_without_the_password(dispatch):
    response = await dispatch.post("/dispatch/drivers", build_driver(username=" ray "))

    assert (response.status_code, response.json()["username"]) == (201, "ray")
    assert "password" not in response.text.lower()


@pytest.mark.parametrize(
    ("fields", "code"),
    [({"username": "RAY"}, "username_exists"), ({"email": "RAY@example.com"}, "email_exists")],
)
async def test_username_and_email_are_unique_in_any_case(dispatch, fields, code):
    await dispatch.create_driver(username="ray", email="ray@example.com")

    response = await dispatch.post("/dispatch/drivers", build_driver(**fields))

    assert get_error(response) == (409, code)


async def test_two_companies_may_use_one_username(dispatch, other_dispatch):
    first = await dispatch.create_driver(username="ray")

    second = await other_dispatch.create_driver(username="ray")

    assert first.id != second.id


@pytest.mark.parametrize(
    "fields",
    [
        {"email": "ray at example"},
        {"email": "ray@example.com\r\nBcc: other@example.com"},
        {"password": "short"},
        {"displayName": " "},
        {"truckNo": "14"},
    ],
)
async def test_invalid_field_is_named(dispatch, fields):
    response = await dispatch.post("/dispatch/drivers", build_driver(**fields))

    assert get_invalid_fields(response) == list(fields)


async def test_patch_changes_only_the_given_fields(dispatch):
    driver = await dispatch.create_driver(email="ray@example.com", truckNumber="14")

    updated = await dispatch.update_driver(driver, truckNumber=None)

    assert updated == driver.login["driver"] | {"truckNumber": None}


@pytest.mark.parametrize("field", ["username", "displayName", "active"])
async def test_patch_refuses_null_for_a_required_field(dispatch, driver, field):
    response = await dispatch.patch(f"/dispatch/drivers/{driver.id}", **{field: None})

    assert get_invalid_fields(response) == [field]


async def test_patch_refuses_a_username_in_use(dispatch, driver, other_driver):
    path = f"/dispatch/drivers/{driver.id}"

    response = await dispatch.patch(path, username=other_driver.username)

    assert get_error(response) == (409, "username_exists")


async def test_new_password_ends_the_drivers_sessions(dispatch, driver):
    await dispatch.update_driver(driver, password="set by dispatch")

    assert get_error(await driver.get("/me")) == (401, "invalid_token")
    assert (await driver.send_login(password="set by dispatch")).status_code == 200


async def test_list_is_paged_newest_first(dispatch):
    first, second, third = [await dispatch.create_driver() for _ in range(3)]

    pages = await dispatch.get_all_pages("/dispatch/drivers", limit=2)

    assert [get_ids(page) for page in pages] == [[third.id, second.id], [first.id]]
