import asyncio
from datetime import timedelta

import pytest

from haulslip.config import Settings
from haulslip.mail.jobs import send_pending_mail
from haulslip.messages.jobs import enqueue_digests
from tests.support.factories import create_number


@pytest.fixture
async def driver(dispatch):
    return await dispatch.create_driver(email=f"{create_number('ray')}@example.com")


@pytest.fixture
def send_digests(pool, setting_values, smtp_server, driver):
    """Age the driver's rows, run the jobs as two workers would, and return all their mail."""

    async def send(elapsed_minutes):
        for statement in (
            "UPDATE messages SET sent_at = sent_at - $2::interval WHERE driver_id = $1",
            "UPDATE drivers SET digest_sent_at = digest_sent_at - $2::interval WHERE id = $1",
        ):
            await pool.execute(statement, driver.id, timedelta(minutes=elapsed_minutes))
        await asyncio.gather(enqueue_digests(pool), enqueue_digests(pool))
        await send_pending_mail(pool, Settings(**setting_values, **smtp_server.setting_values))
        return smtp_server.get_messages(driver.login["driver"]["email"])

    return send


async def test_digest_waits_for_10_minutes(dispatch, driver, send_digests):
    await dispatch.send_message(driver)

    assert len(await send_digests(elapsed_minutes=5)) == 0
    assert len(await send_digests(elapsed_minutes=5)) == 1


async def test_digest_lists_only_the_unread_messages(dispatch, driver, send_digests):
    messages = [await dispatch.send_message(driver, title=title) for title in ("A1", "B2", "C3")]
    await driver.post(f"/messages/{messages[1]['id']}/read")

    (mail,) = await send_digests(elapsed_minutes=10)

    assert [title in mail.get_content() for title in ("A1", "B2", "C3")] == [True, False, True]


async def test_message_is_mailed_once(dispatch, driver, send_digests):
    await dispatch.send_message(driver)
    await send_digests(elapsed_minutes=10)

    assert len(await send_digests(elapsed_minutes=120)) == 1


async def test_driver_gets_at_most_one_digest_an_hour(dispatch, driver, send_digests):
    await dispatch.send_message(driver)
    await send_digests(elapsed_minutes=10)
    await dispatch.send_message(driver)

    assert len(await send_digests(elapsed_minutes=50)) == 1
    assert len(await send_digests(elapsed_minutes=10)) == 2


async def test_digest_is_in_the_devices_language(dispatch, driver, send_digests):
    await driver.post("/devices", {"pushToken": "phone", "language": "es"})
    await dispatch.create_load(driver, loadNumber="L-1")

    (mail,) = await send_digests(elapsed_minutes=10)

    assert mail["Subject"] == "Mensajes sin leer del despacho de Red Rock Hauling"
    assert "Nueva carga L-1\nRoad base, 24 toneladas." in mail.get_content()


async def test_deactivated_driver_gets_no_digest(dispatch, driver, send_digests):
    await dispatch.send_message(driver)
    await dispatch.update_driver(driver, active=False)

    assert await send_digests(elapsed_minutes=10) == []


async def test_line_breaks_and_html_in_a_title_stay_text(dispatch, driver, send_digests):
    await dispatch.send_message(driver, title="<b>Stop</b> {0}\r\nBcc: other@example.com\r\n.\r\nx")

    (mail,) = await send_digests(elapsed_minutes=10)

    assert (mail.get_content_type(), mail["Bcc"]) == ("text/plain", None)
    assert "<b>Stop</b> {0}\nBcc: other@example.com\n.\nx" in mail.get_content()
