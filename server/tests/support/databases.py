"""Throwaway databases on the PostgreSQL server that DATABASE_URL names."""

import asyncio
import os
from contextlib import asynccontextmanager
from pathlib import Path
from uuid import uuid4

import asyncpg
from sqlalchemy import make_url

CONFIGURED_URL = make_url(os.environ.get("DATABASE_URL") or "postgresql:///haulslip_dev")
# Where asyncpg looks when the URL has no host.
DEFAULT_SOCKET_DIRECTORIES = ("/run/postgresql", "/var/pgsql_socket", "/tmp", "/private/tmp")


def build_database_url(database_name):
    return CONFIGURED_URL.set(database=database_name).render_as_string(hide_password=False)


def build_proxied_url(database_url, proxy_port):
    url = make_url(database_url).difference_update_query(["host", "port"])
    return url.set(host="127.0.0.1", port=proxy_port).render_as_string(hide_password=False)


def open_postgresql_stream():
    """Open a byte stream to the configured server, as the upstream side of a proxy."""
    host = CONFIGURED_URL.host or CONFIGURED_URL.query.get("host") or os.environ.get("PGHOST")
    port = CONFIGURED_URL.port or CONFIGURED_URL.query.get("port") or os.environ.get("PGPORT", 5432)
    for directory in [host] if host else DEFAULT_SOCKET_DIRECTORIES:
        if (socket_path := Path(directory, f".s.PGSQL.{port}")).exists():
            return asyncio.open_unix_connection(socket_path)
    return asyncio.open_connection(host or "localhost", port)


@asynccontextmanager
async def create_database(template_url=None):
    """Yield the URL of an empty database, or of a copy. The configured one is never opened."""
    template_name = make_url(template_url).database if template_url else "DEFAULT"
    database_name = f"haulslip_test_{uuid4().hex}"
    connection = await asyncpg.connect(build_database_url("postgres"))
    await connection.execute(f"CREATE DATABASE {database_name} TEMPLATE {template_name}")
    try:
        yield build_database_url(database_name)
    finally:
        # Without FORCE, which needs the right to terminate an autovacuum worker.
        await connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = $1 AND usename = current_user",
            database_name,
        )
        await connection.execute(f"DROP DATABASE {database_name}")
        await connection.close()
