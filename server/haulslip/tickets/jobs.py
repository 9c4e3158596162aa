from datetime import timedelta
from pathlib import Path

from sqlalchemy import func
from sqlmodel import col, select

from haulslip.database import Pool, Query, begin_transaction
from haulslip.tickets import photo_files, upload
from haulslip.tickets.models import TicketRow

ABANDONED_UPLOAD_AGE = timedelta(days=30)

LOCK_ABANDONED_UPLOAD = Query(
    select(TicketRow.id, TicketRow.driver_id)
    .where(
        col(TicketRow.submitted_at).is_(None),
        col(TicketRow.updated_at) < func.now() - ABANDONED_UPLOAD_AGE,
    )
    .limit(1)
    .with_for_update(skip_locked=True)
)


async def purge_abandoned_uploads(pool: Pool, media_directory: Path) -> None:
    """Delete old incomplete tickets. A phone that still has one sends it again from the start."""
    while True:
        async with begin_transaction(pool) as connection:
            ticket = await LOCK_ABANDONED_UPLOAD.fetch_optional(connection)
            if ticket is None:
                return
            files = await upload.delete_incomplete(connection, ticket["driver_id"], ticket["id"])
        await photo_files.delete_files(media_directory, files)
