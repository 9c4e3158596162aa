import asyncio
from datetime import timedelta

import pytest

from haulslip.config import Settings
from haulslip.mail.jobs import send_pending_mail
from haulslip.mail.service import enqueue_mail
from haulslip.mail.templates import MailTemplate
from tests.support.factories import PASSWORD
from tests.support.servers import run_workers
from tests.support.smtp_server import SmtpServer, write_certificate
from tests.support.waiting import wait_until

EMAIL = "ray@example.com"
TEMPLATE = MailTemplate({"en": "Subject"}, {"en": "Body"})

pytestmark = pytest.mark.usefixtures("empty_outbox")


@pytest.fixture
def send_mail_to(pool, setting_values):
    """Enqueue one mail, run the job against `smtp_server`, and return what that received."""

    async def send(smtp_server, **overrides):
        await enqueue_mail(pool, EMAIL, TEMPLATE, "en")
        settings = Settings(**setting_values | smtp_server.setting_values | overrides)
        async with smtp_server.listen():
            await send_pending_mail(pool, settings)
        return smtp_server.get_messages(EMAIL)

    return send


async def count_pending_mail(pool):
    return await pool.fetchval("SELECT count(*) FROM outbox_mails")


@pytest.mark.parametrize("security", ["starttls", "tls", "none"])
async def test_mail_is_sent_and_leaves_the_outbox(send_mail_to, certificate_path, pool, security):
    (message,) = await send_mail_to(SmtpServer(certificate_path, security))

    assert message["From"] == "Red Rock Dispatch <dispatch@example.com>"
    assert await count_pending_mail(pool) == 0


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_untrusted_certificate_is_refused(send_mail_to, certificate_path, caplog, security):
    messages = await send_mail_to(SmtpServer(certificate_path, security), smtp_ca_file=None)

    assert messages == []
    assert "CERTIFICATE_VERIFY_FAILED" in caplog.text


async def test_certificate_of_another_host_is_refused(send_mail_to, tmp_path, caplog):
    certificate_path = write_certificate(tmp_path / "other.pem", host_address="127.0.0.2")

    assert await send_mail_to(SmtpServer(certificate_path)) == []
    assert "IP address mismatch" in caplog.text


async def test_server_without_starttls_gets_no_mail(send_mail_to, certificate_path):
    assert await send_mail_to(SmtpServer(certificate_path, "none"), smtp_security="starttls") == []


async def test_refused_login_keeps_the_mail(send_mail_to, certificate_path, pool):
    await send_mail_to(SmtpServer(certificate_path), smtp_password="incorrect")

    assert await count_pending_mail(pool) == 1


async def test_refused_recipient_does_not_block_other_mail(send_mail_to, certificate_path, pool):
    smtp_server = SmtpServer(certificate_path)
    smtp_server.refused_recipients.add("absent@example.com")
    await enqueue_mail(pool, "absent@example.com", TEMPLATE, "en")

    assert len(await send_mail_to(smtp_server)) == 1


async def test_expired_mail_is_dropped(smtp_server, setting_values, pool):
    expired_template = MailTemplate(TEMPLATE.subjects, TEMPLATE.bodies, lifetime=timedelta(0))
    await enqueue_mail(pool, EMAIL, expired_template, "en")

    await send_pending_mail(pool, Settings(**setting_values, **smtp_server.setting_values))

    assert (smtp_server.messages, await count_pending_mail(pool)) == ([], 0)


async def test_overlapping_runs_send_each_mail_once(smtp_server, setting_values, pool):
    settings = Settings(**setting_values, **smtp_server.setting_values)
    await enqueue_mail(pool, EMAIL, TEMPLATE, "en")

    await asyncio.gather(*(send_pending_mail(pool, settings) for _ in range(3)))

    assert len(smtp_server.messages) == 1


async def test_mail_is_sent_once_after_an_smtp_outage_with_two_workers(
    dispatch, certificate_path, setting_values, pool
):
    smtp_server = SmtpServer(certificate_path)
    values = setting_values | smtp_server.setting_values | {"mail_interval_seconds": 0.05}
    async with run_workers(2, values) as workers:
        await dispatch.use_server(workers[0].url).create_driver(email=EMAIL)
        await wait_until(lambda: pool.fetchval("SELECT max(attempt_count) FROM outbox_mails"))

        async with smtp_server.listen():
            await pool.execute("UPDATE outbox_mails SET next_attempt_at = now()")
            await wait_until(lambda: pool.fetchval("SELECT count(*) = 0 FROM outbox_mails"))

    assert len(smtp_server.get_messages(EMAIL)) == 1


async def test_account_mail_has_the_sign_in_details_but_no_password(
    dispatch, mail_server_url, smtp_server
):
    await dispatch.use_server(mail_server_url).create_driver(email=EMAIL, username="ray")

    text = (await smtp_server.wait_for_message(EMAIL, "Haulslip")).get_content()

    assert f"Company code: {dispatch.company.code}\nUsername: ray" in text
    assert PASSWORD not in text


@pytest.mark.parametrize(
    ("language", "subject"),
    [("es", "Su cuenta de Haulslip"), (None, "Your Haulslip account / Su cuenta de Haulslip")],
)
async def test_account_mail_language(dispatch, mail_server_url, smtp_server, language, subject):
    await dispatch.use_server(mail_server_url).create_driver(email=EMAIL, language=language)

    assert (await smtp_server.wait_for_message(EMAIL, "Haulslip"))["Subject"] == subject


async def test_line_break_in_a_subject_value_adds_no_header(mail_server_url, smtp_server, pool):
    template = MailTemplate({"en": "From {name}"}, {"en": "Body"})

    await enqueue_mail(pool, EMAIL, template, "en", name="Rock\r\nBcc: other@example.com")

    message = await smtp_server.wait_for_message(EMAIL, "From Rock")
    assert (message["Subject"], message["Bcc"]) == ("From Rock Bcc: other@example.com", None)


async def test_server_without_smtp_settings_enqueues_nothing(dispatch, pool):
    await dispatch.create_driver(email=EMAIL)

    assert await count_pending_mail(pool) == 0
