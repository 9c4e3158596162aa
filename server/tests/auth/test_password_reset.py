import asyncio
import re

import pytest

from tests.support.clients import get_error
from tests.support.waiting import wait_until

EMAIL = "ray@example.com"
NEW_PASSWORD = "another long passphrase"


@pytest.fixture
async def driver(dispatch, mail_server_url):
    return (await dispatch.create_driver(email=EMAIL)).use_server(mail_server_url)


@pytest.fixture
async def code(driver, smtp_server):
    await request_code(driver, language="en")
    message = await smtp_server.wait_for_message(EMAIL, "reset code")
    return re.search(r"\b\d{6}\b", message.get_content())[0]


async def request_code(driver, **fields):
    return await driver.post("/auth/password-reset", driver.identifier | fields)


async def confirm_reset(driver, code, **fields):
    body = driver.identifier | {"code": code, "newPassword": NEW_PASSWORD} | fields
    return await driver.post("/auth/password-reset/confirm", body)


async def guess_codes(driver, guess_count, **fields):
    return [await confirm_reset(driver, "guess", **fields) for _ in range(guess_count)]


async def count_sent_mail(pool, smtp_server):
    await wait_until(lambda: pool.fetchval("SELECT count(*) = 0 FROM outbox_mails"))
    return len(smtp_server.get_messages(EMAIL))


async def test_mailed_code_sets_a_new_password(driver, code):
    assert (await confirm_reset(driver, code)).status_code == 204

    assert (await driver.send_login(password=NEW_PASSWORD)).status_code == 200


async def test_code_may_be_typed_with_spaces(driver, code):
    assert (await confirm_reset(driver, f" {code[:3]} {code[3:]} ")).status_code == 204


async def test_reset_revokes_every_session(driver, code):
    await confirm_reset(driver, code)

    assert get_error(await driver.get("/me")) == (401, "invalid_token")


async def test_reset_ends_a_login_lockout(driver, code):
    for _ in range(11):
        await driver.send_login(password="forgotten")

    await confirm_reset(driver, code)

    assert (await driver.send_login(password=NEW_PASSWORD)).status_code == 200


async def test_code_works_once(driver, code):
    responses = await asyncio.gather(confirm_reset(driver, code), confirm_reset(driver, code))

    assert sorted(response.status_code for response in responses) == [204, 422]


async def test_expired_code_is_refused(driver, code, pool):
    await pool.execute("UPDATE reset_codes SET expires_at = now() WHERE driver_id = $1", driver.id)

    assert get_error(await confirm_reset(driver, code)) == (422, "invalid_reset_code")


async def test_code_does_not_reset_another_driver(driver, other_driver, code):
    response = await confirm_reset(driver, code, username=other_driver.username)

    assert get_error(response) == (422, "invalid_reset_code")


@pytest.mark.parametrize("fields", [{}, {"username": "nobody"}])
async def test_guesses_get_the_same_answers_for_a_known_and_an_unknown_account(driver, fields):
    responses = await guess_codes(driver, 6, **fields)

    expected_errors = [(422, "invalid_reset_code")] * 5 + [(429, "too_many_attempts")]
    assert [get_error(response) for response in responses] == expected_errors


async def test_code_stays_unusable_after_five_guesses(driver, code, pool):
    await guess_codes(driver, 5)
    await pool.execute("UPDATE throttles SET expires_at = now()")

    assert get_error(await confirm_reset(driver, code)) == (422, "invalid_reset_code")


async def test_request_for_an_unknown_account_returns_204(driver):
    assert (await request_code(driver, username="nobody")).status_code == 204


async def test_deactivated_driver_is_sent_no_code(dispatch, driver, pool, smtp_server):
    await dispatch.update_driver(driver, active=False)

    assert (await request_code(driver)).status_code == 204

    assert await count_sent_mail(pool, smtp_server) == 0


async def test_at_most_five_codes_are_sent_an_hour(driver, pool, smtp_server):
    responses = [await request_code(driver) for _ in range(7)]

    assert {response.status_code for response in responses} == {204}
    assert await count_sent_mail(pool, smtp_server) == 5


async def test_mail_is_in_the_requested_language(driver, smtp_server):
    await request_code(driver, language="es")

    message = await smtp_server.wait_for_message(EMAIL, "Su código de Haulslip")
    assert re.match(r"Su código es \d{6}\n", message.get_content())


async def test_server_without_smtp_settings_says_so(other_driver):
    assert get_error(await request_code(other_driver)) == (503, "mail_unavailable")
