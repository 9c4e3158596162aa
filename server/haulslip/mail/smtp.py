"""Sends one mail through the company's SMTP server. These functions block."""

import smtplib
import ssl
from contextlib import closing, suppress
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, parseaddr

from haulslip.config import Settings
from haulslip.database import Row

SMTP_TIMEOUT_SECONDS = 15
DEFAULT_PORTS = {"starttls": 587, "tls": 465, "none": 25}


def _build_message(mail: Row, sender: str) -> EmailMessage:
    message = EmailMessage(SMTP.clone(cte_type="7bit"))
    message["From"] = sender
    message["To"] = mail["recipient"]
    message["Subject"] = mail["subject"]
    message["Date"] = formatdate(usegmt=True)
    # The same on every attempt, so that a mailbox can discard a repeat.
    message["Message-ID"] = f"<{mail['id']}@{parseaddr(sender)[1].rpartition('@')[2]}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail["body"], cte="quoted-printable")
    return message


def _create_tls_context(settings: Settings) -> ssl.SSLContext:
    """Return a context that verifies the certificate and host name; smtplib's default does not."""
    return ssl.create_default_context(cafile=settings.smtp_ca_file)


def _connect_client(settings: Settings) -> smtplib.SMTP:
    host, port = settings.smtp_host, settings.smtp_port or DEFAULT_PORTS[settings.smtp_security]
    if settings.smtp_security == "tls":
        context = _create_tls_context(settings)
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def send_mail(settings: Settings, mail: Row) -> None:
    with closing(_connect_client(settings)) as client:
        if settings.smtp_security == "starttls":
            client.starttls(context=_create_tls_context(settings))
        if settings.smtp_username:
            client.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        client.send_message(_build_message(mail, settings.smtp_from))
        # The server has accepted the mail, so a failed QUIT must not cause a retry.
        with suppress(OSError):
            client.quit()
