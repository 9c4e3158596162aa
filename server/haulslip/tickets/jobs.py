from datetime import timedelta
from pathlib import Path

from sqlalchemy import delete, func
from sqlmodel import col, select

from haulslip.database import Pool, Query, begin_transaction
from haulslip.tickets import photo_files, upload
from haulslip.tickets.models import DeletedTicketRow, TicketRow

ABANDONED_UPLOAD_AGE = timedelta(days=30)
DELETION_RETENTION = timedelta(days=30)

LOCK_ABANDONED_UPLOAD = Query(
    select(TicketRow.id)
    .where(
        col(TicketRow.submitted_at).is_(None),
        col(TicketRow.updated_at) < func.now() - ABANDONED_UPLOAD_AGE,
    )
    .limit(1)
    .with_for_update(skip_locked=True)
)
DELETE_OLD_DELETIONS = Query(
    delete(DeletedTicketRow).where(
        col(DeletedTicketRow.deleted_at) < func.now() - DELETION_RETENTION
    )
)


async def purge_abandoned_uploads(pool: Pool, media_directory: Path) -> None:
    """Delete old incomplete tickets. A phone that still has one sends it again from the start."""
    await DELETE_OLD_DELETIONS.execute(pool)
    while True:
        async with begin_transaction(pool) as connection:
            ticket = await LOCK_ABANDONED_UPLOAD.fetch_optional(connection)
            if ticket is None:
                return
            files = await upload.delete_rows(connection, ticket["id"])
        await photo_files.delete_files(media_directory, files)
