"""Throwaway databases on the PostgreSQL server that DATABASE_URL names."""

import os
from contextlib import asynccontextmanager
from uuid import uuid4

import asyncpg
from sqlalchemy import make_url

CONFIGURED_URL = make_url(os.environ.get("DATABASE_URL") or "postgresql:///haulslip_dev")


def build_database_url(database_name):
    return CONFIGURED_URL.set(database=database_name).render_as_string(hide_password=False)


@asynccontextmanager
async def create_database():
    """Yield the URL of a new, empty database. The configured database is never opened."""
    database_name = f"haulslip_test_{uuid4().hex}"
    connection = await asyncpg.connect(build_database_url("postgres"))
    await connection.execute(f"CREATE DATABASE {database_name}")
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
