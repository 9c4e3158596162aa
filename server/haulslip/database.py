"""The connection pool, and SQLModel statements that are compiled once and run on asyncpg."""

import json
from collections.abc import AsyncIterator, Iterator, Mapping, Sequence
from contextlib import asynccontextmanager, contextmanager, suppress
from typing import Any, TypeAlias

import asyncpg
from sqlalchemy import BindParameter, ClauseElement, bindparam
from sqlalchemy.ext.asyncio import create_async_engine
from sqlalchemy.sql.compiler import SQLCompiler

CONNECT_TIMEOUT_SECONDS = 5
COMMAND_TIMEOUT_SECONDS = 30
MAX_QUERIES_PER_CONNECTION = 50_000
MAX_IDLE_SECONDS = 300
DRIVER_URL = "postgresql+asyncpg://"
DIALECT = create_async_engine(DRIVER_URL).dialect

Pool: TypeAlias = asyncpg.Pool
# A parameter of this type is inside a transaction.
Connection: TypeAlias = asyncpg.Connection
# On a pool, a statement runs in autocommit mode: one round trip, without BEGIN and COMMIT.
Executor: TypeAlias = Pool | Connection
Row: TypeAlias = Mapping[str, Any]

# Failures of the database or the file system that a retry can resolve.
UNAVAILABLE_ERRORS: tuple[type[Exception], ...] = (
    OSError,
    asyncpg.InsufficientResourcesError,
    asyncpg.InterfaceError,
    asyncpg.InternalClientError,
    asyncpg.InvalidCatalogNameError,
    asyncpg.ObjectNotInPrerequisiteStateError,
    asyncpg.OperatorInterventionError,
    asyncpg.PostgresConnectionError,
    asyncpg.ReadOnlySQLTransactionError,
    asyncpg.TransactionRollbackError,
)


class Query:
    """A statement compiled to SQL once. Keyword arguments supply its bind parameters."""

    def __init__(self, statement: ClauseElement) -> None:
        compiled = statement.compile(dialect=DIALECT)
        assert isinstance(compiled, SQLCompiler)
        self.sql = compiled.string
        self._parameter_names = compiled.positiontup or []
        self._constants = {
            name: compiled.binds[name].effective_value
            for name in self._parameter_names
            if not compiled.binds[name].required
        }

    def get_arguments(self, parameters: Mapping[str, object]) -> list[object]:
        values = {**parameters, **self._constants}
        return [values[name] for name in self._parameter_names]

    async def fetch_all(self, executor: Executor, /, **parameters: object) -> Sequence[Row]:
        rows: Sequence[Row] = await executor.fetch(self.sql, *self.get_arguments(parameters))
        return rows

    async def fetch_optional(self, executor: Executor, /, **parameters: object) -> Row | None:
        rows = await self.fetch_all(executor, **parameters)
        return rows[0] if rows else None

    async def fetch_one(self, executor: Executor, /, **parameters: object) -> Row:
        (row,) = await self.fetch_all(executor, **parameters)
        return row

    async def execute(self, executor: Executor, /, **parameters: object) -> None:
        await executor.execute(self.sql, *self.get_arguments(parameters))


def bind_columns(*column_names: str) -> dict[str, BindParameter[Any]]:
    """Return INSERT or UPDATE values that take each column from the parameter of its name."""
    return {name: bindparam(name) for name in column_names}


async def _register_json_codec(connection: Connection) -> None:
    await connection.set_type_codec(
        "jsonb", encoder=json.dumps, decoder=json.loads, schema="pg_catalog"
    )


async def _skip_session_reset(connection: Connection) -> None:
    """Save asyncpg's reset round trip: no statement here leaves session state behind."""


class _RecoveringPool(asyncpg.Pool):  # type: ignore[misc]
    """Frees the slot of a connection that asyncpg aborted, which asyncpg 0.31 keeps forever.

    That happens when a query starts between PostgreSQL's shutdown notice and its disconnect.
    """

    async def release(self, connection: Connection, **options: Any) -> None:
        # InterfaceError: the connection was lost, and the pool has already freed its slot.
        with suppress(asyncpg.InterfaceError):
            if connection.is_closed():
                connection.terminate()
        await super().release(connection, **options)


def create_pool(database_url: str, max_size: int) -> Pool:
    """Return a pool that connects on demand, so that a worker starts during an outage."""
    return _RecoveringPool(
        database_url,
        min_size=0,
        max_size=max_size,
        max_queries=MAX_QUERIES_PER_CONNECTION,
        max_inactive_connection_lifetime=MAX_IDLE_SECONDS,
        loop=None,
        connection_class=asyncpg.Connection,
        record_class=asyncpg.Record,
        timeout=CONNECT_TIMEOUT_SECONDS,
        command_timeout=COMMAND_TIMEOUT_SECONDS,
        # In a zone with daylight saving time, an interval's day would not always be 24 hours.
        server_settings={"TimeZone": "UTC"},
        init=_register_json_codec,
        reset=_skip_session_reset,
    )


@asynccontextmanager
async def begin_transaction(pool: Pool) -> AsyncIterator[Connection]:
    """Commit when the block ends, so that a failed commit fails the request."""
    async with pool.acquire() as connection, connection.transaction():
        yield connection


@contextmanager
def translate_unique_violation(index_name: str, replacement: Exception) -> Iterator[None]:
    try:
        yield
    except asyncpg.UniqueViolationError as error:
        if error.constraint_name == index_name:
            raise replacement from None
        raise
