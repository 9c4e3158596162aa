"""Keyset pagination, and the encoding of opaque cursors."""

import base64
import struct
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, Select, bindparam, tuple_
from sqlalchemy.orm import Mapped

from haulslip.database import Executor, Query, Row
from haulslip.errors import InvalidCursorError
from haulslip.schemas import DispatchRequestModel, RequestModel

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)
PAGE_CURSOR_FORMAT = struct.Struct(">q16s")


class PageParameters(RequestModel):
    cursor: str | None = Field(default=None, description="The previous page's `nextCursor`.")
    limit: int = Field(default=50, ge=1, le=200)


class DispatchPageParameters(DispatchRequestModel, PageParameters):
    pass


def encode_cursor(cursor_format: struct.Struct, *values: int | bytes) -> str:
    return base64.urlsafe_b64encode(cursor_format.pack(*values)).decode().rstrip("=")


def decode_cursor(cursor_format: struct.Struct, cursor: str) -> tuple[Any, ...]:
    try:
        return cursor_format.unpack(base64.urlsafe_b64decode(cursor + "=="))
    except (ValueError, struct.error):
        raise InvalidCursorError from None


def _decode_page_cursor(cursor: str) -> dict[str, object]:
    microseconds, id_bytes = decode_cursor(PAGE_CURSOR_FORMAT, cursor)
    try:
        return {"last_time": EPOCH + microseconds * MICROSECOND, "last_id": UUID(bytes=id_bytes)}
    except OverflowError:
        raise InvalidCursorError from None


class FilteredQuery:
    """A SELECT with optional conditions, each applied when its parameter is not None.

    Each combination is compiled once and is its own statement, so that it gets its own index.
    """

    def __init__(self, statement: Select[Any], **conditions: ColumnElement[bool]) -> None:
        self._statement = statement
        self._conditions = conditions
        self._queries: dict[tuple[str, ...], Query] = {}

    def get_query(self, parameters: Row) -> Query:
        names = tuple(name for name in self._conditions if parameters.get(name) is not None)
        if names not in self._queries:
            conditions = [self._conditions[name] for name in names]
            self._queries[names] = Query(self._statement.where(*conditions))
        return self._queries[names]


class PageQuery(FilteredQuery):
    """A FilteredQuery that is read in pages, by `time_column` and `id_column` descending."""

    def __init__(
        self,
        statement: Select[Any],
        time_column: Mapped[datetime],
        id_column: Mapped[UUID],
        **conditions: ColumnElement[bool],
    ) -> None:
        super().__init__(
            statement.add_columns(time_column.label("page_time"))
            .order_by(time_column.desc(), id_column.desc())
            .limit(bindparam("row_limit")),
            last_id=tuple_(time_column, id_column)
            < tuple_(bindparam("last_time"), bindparam("last_id")),
            **conditions,
        )

    async def fetch_page(
        self, executor: Executor, page: PageParameters, **scope: object
    ) -> tuple[Sequence[Row], str | None]:
        """Return the rows and the next cursor. `page` and `scope` supply the parameters."""
        parameters = {**dict(page), **scope, "row_limit": page.limit + 1}
        if page.cursor is not None:
            parameters |= _decode_page_cursor(page.cursor)
        rows = await self.get_query(parameters).fetch_all(executor, **parameters)
        if len(rows) <= page.limit:
            return rows, None
        last_row = rows[page.limit - 1]
        microseconds = (last_row["page_time"] - EPOCH) // MICROSECOND
        next_cursor = encode_cursor(PAGE_CURSOR_FORMAT, microseconds, last_row["id"].bytes)
        return rows[: page.limit], next_cursor
