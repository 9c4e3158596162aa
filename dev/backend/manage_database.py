"""Creates or drops the database that DATABASE_URL names: manage_database.py create|drop."""

import asyncio
import os
import sys
from urllib.parse import unquote, urlsplit

import asyncpg

CONNECT_TIMEOUT_SECONDS = 10


async def connect_to_maintenance_database(database_url: str) -> asyncpg.Connection:
    return await asyncpg.connect(database_url, database="postgres", timeout=CONNECT_TIMEOUT_SECONDS)


async def manage_database(action: str, database_url: str) -> None:
    database_name = unquote(urlsplit(database_url).path.removeprefix("/"))
    identifier = '"' + database_name.replace('"', '""') + '"'
    connection = await connect_to_maintenance_database(database_url)
    try:
        if action == "drop":
            await connection.execute(f"DROP DATABASE IF EXISTS {identifier} WITH (FORCE)")
        elif not await connection.fetchval(
            "SELECT true FROM pg_database WHERE datname = $1", database_name
        ):
            await connection.execute(
                f"CREATE DATABASE {identifier} TEMPLATE template0 ENCODING 'UTF8'"
            )
    finally:
        await connection.close()


if __name__ == "__main__":
    try:
        asyncio.run(manage_database(sys.argv[1], os.environ["DATABASE_URL"]))
    except OSError as error:
        sys.exit(f"PostgreSQL is not reachable ({error}). Start it, or set DATABASE_URL.")
    except (asyncpg.PostgresError, asyncpg.ClientConfigurationError) as error:
        sys.exit(
            f"Cannot {sys.argv[1]} the database ({error}). Set DATABASE_URL to "
            "postgresql://user:password@host/name, with a role that has CREATEDB."
        )
