import asyncio

import pytest

from haulslip.companies.service import set_active
from tests.support.clients import get_error, get_invalid_fields

LOGIN_ATTEMPT_LIMIT = 10


async def fail_logins(driver, attempt_count, **fields):
    return [await driver.send_login(password="incorrect", **fields) for _ in range(attempt_count)]


async def test_login_returns_the_driver_and_the_company(dispatch):
    driver = await dispatch.create_driver(username="ray", truckNumber="14")

    assert driver.login["driver"] == {
        "id": driver.id,
        "companyId": str(dispatch.company.id),
        "username": "ray",
        "email": None,
        "displayName": "Ray Ortega",
        "truckNumber": "14",
        "active": True,
    }
    assert driver.login["company"] == await dispatch.get_json("/dispatch/company")


@pytest.mark.parametrize("username", [" RAY ", "Ray@Example.com "])
async def test_login_ignores_case_and_surrounding_spaces(dispatch, username):
    driver = await dispatch.create_driver(username="ray", email="ray@example.com")
    company_code = f" {dispatch.company.code.lower()} "

    response = await driver.send_login(companyCode=company_code, username=username)

    assert response.json()["driver"]["id"] == driver.id


@pytest.mark.parametrize(
    "fields",
    [
        {"password": "incorrect"},
        {"password": "x" * 100},
        {"username": "nobody"},
        {"companyCode": "UNKNOWN"},
    ],
)
async def test_incorrect_credentials_get_one_answer(driver, fields):
    assert get_error(await driver.send_login(**fields)) == (401, "invalid_credentials")


async def test_login_with_another_companys_code_fails(driver, other_dispatch):
    response = await driver.send_login(companyCode=other_dispatch.company.code)

    assert get_error(response) == (401, "invalid_credentials")


async def test_empty_fields_are_named(driver):
    response = await driver.send_login(username="  ", password="")

    assert get_invalid_fields(response) == ["username", "password"]


async def test_disabled_account_is_revealed_only_after_a_correct_password(dispatch, driver):
    await dispatch.update_driver(driver, active=False)

    assert get_error(await driver.send_login()) == (403, "account_disabled")
    assert get_error(await driver.send_login(password="incorrect")) == (401, "invalid_credentials")


async def test_inactive_company_is_revealed_only_after_a_correct_password(dispatch, driver, pool):
    await set_active(pool, dispatch.company.code, active=False)

    assert get_error(await driver.send_login()) == (403, "company_inactive")
    assert get_error(await driver.send_login(password="incorrect")) == (401, "invalid_credentials")


async def test_throttle_refuses_the_correct_password_too(driver):
    await fail_logins(driver, LOGIN_ATTEMPT_LIMIT)

    response = await driver.send_login()

    assert get_error(response) == (429, "too_many_attempts")
    assert int(response.headers["Retry-After"]) > 0


async def test_throttle_applies_to_an_unknown_account(driver):
    responses = await fail_logins(driver, LOGIN_ATTEMPT_LIMIT + 1, username="nobody")

    assert [response.status_code for response in responses[-2:]] == [401, 429]


async def test_throttle_counts_the_username_and_the_email_together(dispatch):
    driver = await dispatch.create_driver(email="ray@example.com")
    await fail_logins(driver, LOGIN_ATTEMPT_LIMIT)

    assert (await driver.send_login(username="ray@example.com")).status_code == 429


async def test_throttle_leaves_other_accounts_alone(driver, other_driver):
    await fail_logins(driver, LOGIN_ATTEMPT_LIMIT + 1)

    assert (await other_driver.send_login()).status_code == 200


async def test_throttle_ends_with_its_window(driver, pool):
    await fail_logins(driver, LOGIN_ATTEMPT_LIMIT + 1)
    await pool.execute("UPDATE throttles SET expires_at = now()")

    assert (await driver.send_login()).status_code == 200


async def test_successful_login_resets_the_attempt_count(driver):
    await fail_logins(driver, LOGIN_ATTEMPT_LIMIT - 1)
    await driver.send_login()

    responses = await fail_logins(driver, LOGIN_ATTEMPT_LIMIT)

    assert responses[-1].status_code == 401


async def test_throttle_counts_parallel_attempts_on_two_workers(driver, workers):
    clients = [driver.use_server(worker.url) for worker in workers] * LOGIN_ATTEMPT_LIMIT

    responses = await asyncio.gather(*(client.send_login(password="guess") for client in clients))

    status_codes = sorted(response.status_code for response in responses)
    assert status_codes == [401] * LOGIN_ATTEMPT_LIMIT + [429] * LOGIN_ATTEMPT_LIMIT
