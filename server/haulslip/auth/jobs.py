from typing import Any

from sqlalchemy import delete, func
from sqlalchemy.orm import Mapped
from sqlmodel import col, select

from haulslip.auth.models import ResetCodeRow, SessionRow, ThrottleRow
from haulslip.database import Pool, Query


def _build_purge_query(
    table: type[SessionRow | ResetCodeRow | ThrottleRow], key_column: Mapped[Any]
) -> Query:
    # SKIP LOCKED: the purge waits for no request, so it cannot deadlock with one.
    expired_keys = (
        select(key_column)
        .where(col(table.expires_at) <= func.now())
        .with_for_update(skip_locked=True)
    )
    return Query(delete(table).where(key_column.in_(expired_keys)))


PURGE_QUERIES = (
    _build_purge_query(SessionRow, col(SessionRow.id)),
    _build_purge_query(ResetCodeRow, col(ResetCodeRow.driver_id)),
    _build_purge_query(ThrottleRow, col(ThrottleRow.key_hash)),
)


async def purge_expired_credentials(pool: Pool) -> None:
    """Delete expired sessions, reset codes and throttle windows."""
    for query in PURGE_QUERIES:
        await query.execute(pool)
