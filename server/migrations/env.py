"""Runs Alembic on the database that DATABASE_URL names."""

import asyncio
import sys
from typing import Literal

import asyncpg
from alembic import context
from sqlalchemy import Connection, NullPool
from sqlalchemy.ext.asyncio import create_async_engine
from sqlmodel.sql.sqltypes import AutoString, UTCDateTime

from haulslip.config import DatabaseSettings, SettingsError, load_settings
from haulslip.database import DRIVER_URL
from haulslip.models import metadata


def render_item(kind: str, item: object, autogenerate_context: object) -> str | Literal[False]:
    """Write plain SQLAlchemy types, so that a migration does not depend on SQLModel's."""
    if isinstance(item, AutoString):
        return "sa.String()"
    if isinstance(item, UTCDateTime):
        return "sa.DateTime(timezone=True)"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    # asyncpg parses the URL, so that it means the same here as in the server.
    engine = create_async_engine(
        DRIVER_URL, async_creator=lambda: asyncpg.connect(database_url), poolclass=NullPool
    )
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)


try:
    settings = load_settings(DatabaseSettings)
except SettingsError as error:
    sys.exit(str(error))
asyncio.run(migrate_database(settings.database_url.get_secret_value()))
