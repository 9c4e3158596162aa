"""An SMTP server on loopback, with STARTTLS, implicit TLS and AUTH PLAIN."""

import asyncio
import base64
import email
import email.policy
import ipaddress
import socket
import ssl
from contextlib import asynccontextmanager, closing, suppress
from datetime import UTC, datetime, timedelta

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from tests.support.waiting import wait_until

SMTP_USERNAME, SMTP_PASSWORD = "mailer", "smtp password"


def write_certificate(path, host_address="127.0.0.1"):
    """Write a self-signed certificate and its key to `path`."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, "SMTP test server")])
    host = x509.SubjectAlternativeName([x509.IPAddress(ipaddress.ip_address(host_address))])
    now, day = datetime.now(UTC), timedelta(days=1)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, now - day, now + day)
        .add_extension(host, critical=False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    path.write_bytes(
        certificate.public_bytes(pem)
        + key.private_bytes(pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption())
    )
    return path


class SmtpServer:
    """Owns its port from the start, and refuses connections until `listen` is entered."""

    def __init__(self, certificate_path, security="starttls"):
        self.messages = []
        self.refused_recipients = set()
        self._security = security
        self._tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        self._tls_context.load_cert_chain(certificate_path)
        self._socket = socket.socket()
        self._socket.bind(("127.0.0.1", 0))
        self.setting_values = {
            "smtp_host": "127.0.0.1",
            "smtp_port": self._socket.getsockname()[1],
            "smtp_from": "Red Rock Dispatch <dispatch@example.com>",
            "smtp_username": SMTP_USERNAME,
            "smtp_password": SMTP_PASSWORD,
            "smtp_security": security,
            "smtp_ca_file": certificate_path,
        }

    @asynccontextmanager
    async def listen(self):
        context = self._tls_context if self._security == "tls" else None
        async with await asyncio.start_server(self._serve_client, sock=self._socket, ssl=context):
            yield self

    def get_messages(self, recipient):
        return [message for message in self.messages if message["To"] == recipient]

    async def wait_for_message(self, recipient, subject_text):
        def find_message():
            messages = self.get_messages(recipient)
            return next((item for item in messages if subject_text in item["Subject"]), None)

        return await wait_until(find_message)

    async def _serve_client(self, reader, writer):
        with closing(writer), suppress(OSError, asyncio.IncompleteReadError):
            writer.write(b"220 localhost ESMTP\r\n")
            while line := (await reader.readline()).decode().strip():
                writer.write(await self._answer_command(line, reader, writer))

    async def _answer_command(self, line, reader, writer):
        command = line.split()[0].upper()
        needs_tls = self._security == "starttls" and not writer.get_extra_info("ssl_object")
        if command == "EHLO":
            return b"250-localhost\r\n250 %s\r\n" % (b"STARTTLS" if needs_tls else b"AUTH PLAIN")
        if command == "STARTTLS":
            writer.write(b"220 Ready\r\n")
            await writer.start_tls(self._tls_context)
            return b""
        if needs_tls:
            return b"530 STARTTLS is required\r\n"
        if command == "AUTH":
            expected = f"\0{SMTP_USERNAME}\0{SMTP_PASSWORD}".encode()
            is_correct = base64.b64decode(line.split()[-1]) == expected
            return b"235 Accepted\r\n" if is_correct else b"535 Refused\r\n"
        if command == "RCPT" and any(address in line for address in self.refused_recipients):
            return b"550 No such mailbox\r\n"
        if command == "DATA":
            writer.write(b"354 Continue\r\n")
            data = (await reader.readuntil(b"\r\n.\r\n"))[:-3].replace(b"\r\n..", b"\r\n.")
            data = data.replace(b"\r\n", b"\n")
            self.messages.append(email.message_from_bytes(data, policy=email.policy.default))
        return b"221 Bye\r\n" if command == "QUIT" else b"250 OK\r\n"
