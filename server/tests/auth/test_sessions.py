from datetime import UTC, datetime, timedelta
from types import SimpleNamespace

import jwt
import pytest

from haulslip.auth import sessions
from haulslip.auth.jobs import purge_expired_credentials
from haulslip.companies.service import set_active
from tests.support.clients import Client, get_error, get_invalid_fields, read_json
from tests.support.factories import PASSWORD

NEW_PASSWORD = "another long passphrase"


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


async def get_profile_with(driver, token):
    return await Client(driver.http, driver.url, token).get("/me")


async def change_password(driver, **fields):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD} | fields
    return await driver.post("/auth/password", body)


async def test_profile_has_the_current_driver_and_the_server_time(dispatch, driver):
    await dispatch.update_driver(driver, truckNumber="22")
    earliest_time = datetime.now(UTC)

    profile = await driver.get_json("/me")

    assert profile["driver"]["truckNumber"] == "22"
    assert earliest_time <= datetime.fromisoformat(profile["serverTime"]) <= datetime.now(UTC)


async def test_token_lasts_90_days(driver):
    expires_at = datetime.fromtimestamp(read_claims(driver.token)["exp"], UTC)

    assert round((expires_at - datetime.now(UTC)) / timedelta(days=1)) == 90


async def test_expired_token_is_refused(driver, setting_values):
    token = jwt.encode(read_claims(driver.token) | {"exp": 1}, setting_values["jwt_secret"])

    assert get_error(await get_profile_with(driver, token)) == (401, "invalid_token")


async def test_token_that_expires_after_its_first_use_is_refused(driver, monkeypatch):
    await driver.get_json("/me")
    expiry_timestamp = read_claims(driver.token)["exp"]
    monkeypatch.setattr(sessions, "time", SimpleNamespace(time=lambda: expiry_timestamp))

    assert get_error(await driver.get("/me")) == (401, "invalid_token")


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
async def test_token_without_our_signature_is_refused(driver, key, algorithm):
    token = jwt.encode(read_claims(driver.token), key, algorithm)

    assert get_error(await get_profile_with(driver, token)) == (401, "invalid_token")


async def test_both_tokens_work_after_a_refresh(driver):
    new_token = read_json(await driver.post("/auth/refresh"))["token"]

    assert (await get_profile_with(driver, new_token)).status_code == 200
    assert (await driver.get("/me")).status_code == 200


async def test_refresh_extends_the_session(driver, pool):
    expire_soon = "UPDATE sessions SET expires_at = now() + '1 day' WHERE driver_id = $1"
    await pool.execute(expire_soon, driver.id)

    await driver.post("/auth/refresh")

    query = "SELECT expires_at > now() + '89 days' FROM sessions WHERE driver_id = $1"
    assert await pool.fetchval(query, driver.id)


async def test_logout_revokes_every_token_of_the_session(driver):
    new_token = read_json(await driver.post("/auth/refresh"))["token"]

    assert (await driver.post("/auth/logout")).status_code == 204

    assert get_error(await driver.get("/me")) == (401, "invalid_token")
    assert get_error(await get_profile_with(driver, new_token)) == (401, "invalid_token")


async def test_logout_keeps_the_other_sessions(driver):
    tablet = await driver.sign_in_again()

    await driver.post("/auth/logout")

    assert (await tablet.get("/me")).status_code == 200


async def test_logout_removes_only_that_sessions_push_token(driver, pool):
    tablet = await driver.sign_in_again()
    await driver.post("/devices", {"pushToken": "phone", "language": "en"})
    await tablet.post("/devices", {"pushToken": "tablet", "language": "en"})

    await driver.post("/auth/logout")

    query = "SELECT array_agg(push_token) FROM sessions WHERE driver_id = $1"
    assert await pool.fetchval(query, driver.id) == ["tablet"]


async def test_deactivated_driver_gets_401_at_once(dispatch, driver):
    await dispatch.update_driver(driver, active=False)

    assert get_error(await driver.get("/loads")) == (401, "account_disabled")


async def test_driver_of_a_deactivated_company_gets_401_at_once(dispatch, driver, pool):
    await set_active(pool, dispatch.company.code, active=False)

    assert get_error(await driver.get("/loads")) == (401, "company_inactive")


async def test_password_change_replaces_the_password(driver):
    assert (await change_password(driver)).status_code == 204

    assert (await driver.send_login(password=NEW_PASSWORD)).status_code == 200
    assert (await driver.send_login()).status_code == 401


async def test_password_change_revokes_only_the_other_sessions(driver):
    tablet = await driver.sign_in_again()

    await change_password(driver)

    assert (await driver.get("/me")).status_code == 200
    assert (await tablet.get("/me")).status_code == 401


async def test_incorrect_current_password_is_422(driver):
    response = await change_password(driver, currentPassword="incorrect")

    assert get_error(response) == (422, "incorrect_password")


async def test_password_change_is_throttled(driver):
    for _ in range(10):
        await change_password(driver, currentPassword="incorrect")

    assert get_error(await change_password(driver)) == (429, "too_many_attempts")


@pytest.mark.parametrize("password", ["1234567", "x" * 100, "ñ" * 37, "contains\x00nul"])
async def test_unusable_new_password_is_named(driver, password):
    response = await change_password(driver, newPassword=password)

    assert get_invalid_fields(response) == ["newPassword"]


async def test_purge_deletes_only_expired_sessions(driver, other_driver, pool):
    await pool.execute("UPDATE sessions SET expires_at = now() WHERE driver_id = $1", driver.id)

    await purge_expired_credentials(pool)

    assert await pool.fetchval("SELECT count(*) FROM sessions WHERE driver_id = $1", driver.id) == 0
    assert (await other_driver.get("/me")).status_code == 200
