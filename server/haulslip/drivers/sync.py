"""Delta sync: the per-driver change counter and its cursors.

A writer holds the driver's row lock from the increment to the commit, so versions become visible
in order. A reader takes the counter first and the rows second, so it never skips a change.
"""

import struct
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select, bindparam, func, tuple_, update
from sqlalchemy.orm import Mapped
from sqlmodel import col

from haulslip.database import Connection, Executor, Query, Row
from haulslip.drivers.models import DriverRow
from haulslip.errors import InvalidCursorError, ValidationFailedError
from haulslip.live.events import NOTIFY_EXPRESSION, Topic, format_payload
from haulslip.pagination import PageParameters, PageQuery, decode_cursor, encode_cursor

# Epoch, version, row id. The id orders the rows that one transaction gave the same version.
SYNC_CURSOR_FORMAT = struct.Struct(">16sQ16s")
MAX_UUID = UUID(int=2**128 - 1)

INCREMENT_VERSION = Query(
    update(DriverRow)
    .where(col(DriverRow.id) == bindparam("driver_id"))
    .values(sync_version=col(DriverRow.sync_version) + 1)
    .returning(col(DriverRow.sync_version), NOTIFY_EXPRESSION)
)
REPLACE_EPOCHS = Query(
    update(DriverRow).values(sync_epoch=func.gen_random_uuid()).returning(col(DriverRow.id))
)


class SyncPageParameters(PageParameters):
    since: str | None = Field(
        default=None, description="A previous `syncCursor`. Combines only with `limit`."
    )


@dataclass(frozen=True, slots=True)
class SyncState:
    """A driver's counter, as read before the rows of a sync."""

    driver_id: UUID
    epoch: UUID
    version: int

    def encode_position(self, version: int, row_id: UUID) -> str:
        return encode_cursor(SYNC_CURSOR_FORMAT, self.epoch.bytes, version, row_id.bytes)

    def encode_latest_position(self) -> str:
        return self.encode_position(self.version, MAX_UUID)

    def decode_position(self, cursor: str) -> tuple[int, UUID]:
        epoch_bytes, version, id_bytes = decode_cursor(SYNC_CURSOR_FORMAT, cursor)
        if epoch_bytes != self.epoch.bytes or version > self.version:
            raise InvalidCursorError
        return version, UUID(bytes=id_bytes)


@dataclass(frozen=True, slots=True)
class SyncPage:
    rows: Sequence[Row]
    next_cursor: str | None
    sync_cursor: str
    has_more_changes: bool


def build_changes_query(
    statement: Select[Any], version_column: Mapped[Any], id_column: Mapped[UUID]
) -> Query:
    """Restrict `statement` to the rows between a cursor and the counter, oldest change first."""
    return Query(
        statement.where(
            tuple_(version_column, id_column) > tuple_(bindparam("version"), bindparam("row_id")),
            version_column <= bindparam("latest_version"),
        )
        .order_by(version_column, id_column)
        .limit(bindparam("row_limit"))
    )


async def fetch_sync_page(
    executor: Executor,
    state: SyncState,
    page: SyncPageParameters,
    list_query: PageQuery,
    changes_query: Query,
) -> SyncPage:
    """Return a page of `changes_query` if `page.since` is set, else of `list_query`."""
    latest_cursor = state.encode_latest_position()
    if page.since is None:
        rows, next_cursor = await list_query.fetch_page(executor, page, driver_id=state.driver_id)
        return SyncPage(rows, next_cursor, latest_cursor, has_more_changes=False)
    if page.model_dump(exclude={"since", "limit"}, exclude_none=True):
        raise ValidationFailedError({"since": "cannot be combined with cursor or a filter"})
    if page.since == latest_cursor:
        return SyncPage([], None, latest_cursor, has_more_changes=False)
    version, row_id = state.decode_position(page.since)
    rows = await changes_query.fetch_all(
        executor,
        driver_id=state.driver_id,
        version=version,
        row_id=row_id,
        latest_version=state.version,
        row_limit=page.limit + 1,
    )
    if len(rows) <= page.limit:
        return SyncPage(rows, None, latest_cursor, has_more_changes=False)
    last_row = rows[page.limit - 1]
    sync_cursor = state.encode_position(last_row["sync_version"], last_row["id"])
    return SyncPage(rows[: page.limit], None, sync_cursor, has_more_changes=True)


async def record_change(connection: Connection, driver_id: UUID, topic: Topic) -> int:
    """Lock the driver, notify their sockets at commit, and return the changed rows' version."""
    payload = format_payload(driver_id, topic)
    row = await INCREMENT_VERSION.fetch_one(connection, driver_id=driver_id, payload=payload)
    return int(row["sync_version"])


async def invalidate_cursors(connection: Connection) -> int:
    return len(await REPLACE_EPOCHS.fetch_all(connection))
