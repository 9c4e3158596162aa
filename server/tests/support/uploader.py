"""A client that uploads as the app does: every attempt starts with the record."""

import asyncio
import struct
from collections import Counter

import httpx2

from tests.support.clients import read_json
from tests.support.factories import build_photo

RETRY_DELAY_SECONDS = 0.05
JPEG_COMMENT_MARKER = b"\xff\xfe"
BASE_PHOTO = build_photo((800, 600), quality=70)


class RetryableError(Exception):
    pass


def build_keyed_photo(key):
    """Return a JPEG that has `key` in a comment, so that no two photos are equal."""
    comment = JPEG_COMMENT_MARKER + struct.pack(">H", len(key) + 2) + key.encode()
    return BASE_PHOTO[:2] + comment + BASE_PHOTO[2:]


class Uploader:
    def __init__(self):
        self.counts = Counter()
        self.acknowledged_keys = set()

    async def _send_request(self, body, request):
        self.counts["requests"] += 1
        acknowledged_keys = self.acknowledged_keys.intersection(body["photoKeys"])
        try:
            response = await request
        except httpx2.TransportError as error:
            is_timeout = isinstance(error, httpx2.TimeoutException)
            self.counts["timeouts" if is_timeout else "connection errors"] += 1
            raise RetryableError from error
        self.counts[f"status {response.status_code}"] += 1
        if response.is_server_error:
            raise RetryableError
        ticket = read_json(response)
        assert ticket["id"] == body["id"]
        assert acknowledged_keys.isdisjoint(ticket["missingPhotoKeys"]), "A stored photo was lost"
        self.acknowledged_keys |= set(body["photoKeys"]) - set(ticket["missingPhotoKeys"])
        return ticket

    async def _attempt_upload(self, driver, body):
        ticket = await self._send_request(body, driver.post("/tickets", body))
        for key in ticket["missingPhotoKeys"]:
            parts = [(f"{key}.jpg", build_keyed_photo(key))]
            ticket = await self._send_request(body, driver.send_photo_parts(body, parts))
        assert (ticket["status"], ticket["missingPhotoKeys"]) == ("submitted", [])

    async def upload_ticket(self, driver, body):
        """Retry after a connection error or 5xx. Any refusal fails the test."""
        while True:
            try:
                return await self._attempt_upload(driver, body)
            except RetryableError:
                await asyncio.sleep(RETRY_DELAY_SECONDS)
