"""One LISTEN connection a worker, and the sockets that subscribe to it."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import asyncpg

from haulslip.database import CONNECT_TIMEOUT_SECONDS, Connection
from haulslip.live.events import CHANNEL

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_INTERVAL_SECONDS = 15
READY_TOPIC = "ready"

logger = logging.getLogger(__name__)


class Subscription:
    """The unsent topics of one socket. Repeats are merged, so a slow client uses no memory."""

    def __init__(self) -> None:
        self._topics: list[str] = []
        self._has_topics = asyncio.Event()

    def add_topic(self, topic: str) -> None:
        if topic not in self._topics:
            self._topics.append(topic)
        self._has_topics.set()

    async def wait_for_topics(self) -> list[str]:
        await self._has_topics.wait()
        self._has_topics.clear()
        topics, self._topics = self._topics, []
        return topics


class EventHub:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: dict[str, set[Subscription]] = {}
        self.has_attempted_connection = asyncio.Event()

    @contextmanager
    def subscribe(self, *recipient_ids: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        keys = [str(recipient_id) for recipient_id in recipient_ids]
        for key in keys:
            self._subscriptions.setdefault(key, set()).add(subscription)
        try:
            yield subscription
        finally:
            for key in keys:
                self._subscriptions[key].remove(subscription)
                if not self._subscriptions[key]:
                    del self._subscriptions[key]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                logger.warning("LISTEN connection failed: %r", error)
            self.has_attempted_connection.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            self._database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=CONNECT_TIMEOUT_SECONDS,
            server_settings={"application_name": "haulslip-listener"},
        )
        try:
            is_closed = asyncio.Event()
            connection.add_termination_listener(lambda _: is_closed.set())
            await connection.add_listener(CHANNEL, self._deliver_event)
            self.has_attempted_connection.set()
            # Events were lost while no connection listened, so every app must sync.
            for subscription in set().union(*self._subscriptions.values()):
                subscription.add_topic(READY_TOPIC)
            while True:
                with suppress(TimeoutError):
                    await asyncio.wait_for(is_closed.wait(), KEEPALIVE_INTERVAL_SECONDS)
                # Raises if the connection is closed, or was dropped without a TCP reset.
                await connection.execute("SELECT 1")
        finally:
            connection.terminate()

    def _deliver_event(self, connection: Connection, pid: int, channel: str, payload: str) -> None:
        recipient_id, _, topic = payload.partition(" ")
        for subscription in self._subscriptions.get(recipient_id, ()):
            subscription.add_topic(topic)


@asynccontextmanager
async def run_event_hub(database_url: str) -> AsyncIterator[EventHub]:
    event_hub = EventHub(database_url)
    task = asyncio.create_task(event_hub.listen_forever())
    try:
        await event_hub.has_attempted_connection.wait()
        yield event_hub
    finally:
        task.cancel()
        await asyncio.wait([task])
