"""The upload protocol: a ticket's record, its photos, its completion and its deletion.

Each operation locks the ticket's row. It returns the files that became unreferenced, and the
caller deletes them after the commit.
"""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import all_, and_, bindparam, delete, exists, func, or_, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from haulslip import errors
from haulslip.auth.sessions import DriverSession
from haulslip.companies import service as companies
from haulslip.database import Connection, Query, Row, bind_columns
from haulslip.drivers import sync
from haulslip.loads.models import LoadRow
from haulslip.loads.queries import EVER_ASSIGNED_LOAD_NUMBER
from haulslip.tickets import families, history
from haulslip.tickets.conditions import IS_IN_COMPANY, IS_TICKET, NEXT_UPDATED_AT
from haulslip.tickets.models import DeletedTicketRow, TicketPhotoRow, TicketRow
from haulslip.tickets.rules import derive_ticket_values
from haulslip.tickets.schemas import Ticket, TicketCreate

TICKET_ID_LOCK_SPACE, TICKET_NUMBER_LOCK_SPACE = 1, 2
REVISABLE_COLUMNS = [
    *(name for name in TicketCreate.model_fields if name not in {"id", "confirm_duplicate"}),
    *("load_number", "family_id", "missing_photo_keys"),
]

# Advisory locks, because the rows that they protect may not exist yet.
_lock_id = func.pg_advisory_xact_lock(TICKET_ID_LOCK_SPACE, func.hashtext(bindparam("id_key")))
LOCK_ID = Query(select(_lock_id))
LOCK_ID_AND_NUMBER = Query(
    select(
        _lock_id,
        func.pg_advisory_xact_lock(
            TICKET_NUMBER_LOCK_SPACE, func.hashtext(bindparam("number_key"))
        ),
    )
)
LOCK_TICKET = Query(select(TicketRow).where(IS_TICKET).with_for_update(key_share=True))
_is_duplicate = exists().where(
    IS_IN_COMPANY,
    func.lower(TicketRow.ticket_number) == func.lower(bindparam("ticket_number")),
    col(TicketRow.load_id).is_not_distinct_from(bindparam("load_id")),
    col(TicketRow.status) != "rejected",
    col(TicketRow.id) != bindparam("id"),
    # Neither the ticket that this one corrects, nor one that it replaced in turn.
    ~and_(
        col(TicketRow.family_id) == bindparam("family_id"),
        or_(
            col(TicketRow.id).is_not_distinct_from(bindparam("corrects_ticket_id")),
            col(TicketRow.corrected_by_ticket_id).is_not(None),
        ),
    ),
)
_is_deleted = exists().where(
    col(DeletedTicketRow.driver_id) == bindparam("driver_id"),
    col(DeletedTicketRow.ticket_id) == bindparam("id"),
)
# One round trip for the checks that every record needs. It must start after the locks are held.
SELECT_RECORD_CHECKS = Query(
    select(
        _is_deleted.label("is_deleted"),
        EVER_ASSIGNED_LOAD_NUMBER.label("load_number"),
        _is_duplicate.label("is_duplicate"),
    )
)
INSERT_TICKET = Query(
    insert(TicketRow)
    .values(status="uploading", **bind_columns("id", "company_id", "driver_id", *REVISABLE_COLUMNS))
    .returning(TicketRow)
)
_update_ticket = (
    update(TicketRow).where(IS_TICKET).values(updated_at=NEXT_UPDATED_AT).returning(TicketRow)
)
TOUCH_TICKET = Query(_update_ticket)
REVISE_TICKET = Query(_update_ticket.values(bind_columns(*REVISABLE_COLUMNS)))
UPDATE_MISSING_KEYS = Query(_update_ticket.values(bind_columns("missing_photo_keys")))
COMPLETE_TICKET = Query(
    _update_ticket.values(
        status="submitted",
        missing_photo_keys=[],
        submitted_at=func.clock_timestamp(),
        sync_version=bindparam("sync_version"),
        # Dispatch may have changed the number while the ticket was incomplete.
        load_number=select(LoadRow.load_number)
        .where(LoadRow.id == TicketRow.load_id)
        .scalar_subquery(),
    )
)
DELETE_TICKET = Query(delete(TicketRow).where(IS_TICKET))
INSERT_DELETION = Query(
    insert(DeletedTicketRow).values(bind_columns("driver_id", "ticket_id")).on_conflict_do_nothing()
)
INSERT_PHOTO = Query(insert(TicketPhotoRow).values(bind_columns("ticket_id", "key", "file_path")))
DELETE_OTHER_PHOTOS = Query(
    delete(TicketPhotoRow)
    .where(
        col(TicketPhotoRow.ticket_id) == bindparam("ticket_id"),
        col(TicketPhotoRow.key) != all_(bindparam("kept_keys")),
    )
    .returning(col(TicketPhotoRow.file_path))
)


@dataclass(frozen=True, slots=True)
class UploadResult:
    ticket: Ticket
    unreferenced_files: list[str]
    is_new: bool = False


async def _lock_ticket(connection: Connection, driver_id: UUID, ticket_id: UUID) -> Row | None:
    ticket = await LOCK_TICKET.fetch_optional(connection, ticket_id=ticket_id)
    if ticket and ticket["driver_id"] != driver_id:
        raise errors.NotFoundError
    return ticket


async def _delete_other_photos(
    connection: Connection, ticket_id: UUID, kept_keys: list[UUID]
) -> list[str]:
    rows = await DELETE_OTHER_PHOTOS.fetch_all(connection, ticket_id=ticket_id, kept_keys=kept_keys)
    return [row["file_path"] for row in rows]


async def _complete_ticket(connection: Connection, ticket: Row) -> Ticket:
    version = await sync.record_change(connection, ticket["driver_id"], "tickets")
    ticket = await COMPLETE_TICKET.fetch_one(
        connection, ticket_id=ticket["id"], sync_version=version
    )
    if ticket["corrects_ticket_id"]:
        family = await families.fetch_family(connection, ticket["family_id"])
        await families.update_family(connection, family, {}, version)
    return Ticket.from_row(ticket)


async def _complete_if_ready(connection: Connection, ticket: Row) -> Ticket:
    if ticket["missing_photo_keys"]:
        return Ticket.from_row(ticket)
    return await _complete_ticket(connection, ticket)


async def _validate_record(
    connection: Connection, session: DriverSession, body: TicketCreate
) -> dict[str, Any]:
    """Apply the business rules, and return the values of the ticket's columns."""
    company_id, driver_id = session.company_id, session.driver_id
    values = derive_ticket_values(body) | {
        "company_id": company_id,
        "driver_id": driver_id,
        "family_id": body.id,
        "missing_photo_keys": body.photo_keys,
    }
    if body.corrects_ticket_id:
        original = await history.fetch_complete(connection, driver_id, body.corrects_ticket_id)
        values["family_id"] = original["family_id"]
    checks = await SELECT_RECORD_CHECKS.fetch_one(connection, **values)
    if checks["is_deleted"]:
        raise errors.NotFoundError(f"The driver deleted the ticket with the id {body.id}.")
    if body.load_id and checks["load_number"] is None:
        raise errors.NotFoundError(f"The driver has no load with the id {body.load_id}.")
    if body.digital and not await companies.get_digital_flag_at(
        connection, company_id, body.captured_at
    ):
        raise errors.DigitalTicketsDisabledError
    if checks["is_duplicate"] and not body.confirm_duplicate:
        raise errors.PossibleDuplicateError
    return values | {"load_number": checks["load_number"]}


async def _revise_ticket(
    connection: Connection, session: DriverSession, stored: Row, body: TicketCreate
) -> UploadResult:
    values = await _validate_record(connection, session, body)
    stored_keys = set(stored["photo_keys"]) - set(stored["missing_photo_keys"])
    values["missing_photo_keys"] = [key for key in body.photo_keys if key not in stored_keys]
    unreferenced_files = await _delete_other_photos(connection, body.id, body.photo_keys)
    ticket = await REVISE_TICKET.fetch_one(connection, ticket_id=body.id, **values)
    return UploadResult(await _complete_if_ready(connection, ticket), unreferenced_files)


async def save_record(
    connection: Connection, session: DriverSession, body: TicketCreate
) -> UploadResult:
    number_key = f"{session.company_id} {body.load_id} {body.ticket_number.lower()}"
    await LOCK_ID_AND_NUMBER.execute(connection, id_key=str(body.id), number_key=number_key)
    stored = await _lock_ticket(connection, session.driver_id, body.id)
    if stored is None:
        values = await _validate_record(connection, session, body)
        ticket = await INSERT_TICKET.fetch_one(connection, **values)
        return UploadResult(await _complete_if_ready(connection, ticket), [], is_new=True)
    is_complete = stored["status"] != "uploading"
    if (body.revision or 1) > stored["revision"]:
        if is_complete:
            raise errors.TicketAlreadySubmittedError
        return await _revise_ticket(connection, session, stored, body)
    if not is_complete:
        # Postpones the purge of abandoned uploads.
        stored = await TOUCH_TICKET.fetch_one(connection, ticket_id=body.id)
    return UploadResult(Ticket.from_row(stored), [])


async def attach_photos(
    connection: Connection, driver_id: UUID, ticket_id: UUID, files_by_key: dict[UUID, str]
) -> UploadResult:
    """Record the durable files of the keys that are still missing. The others are unreferenced."""
    ticket = await _lock_ticket(connection, driver_id, ticket_id)
    if ticket is None:
        raise errors.NotFoundError
    new_keys = [key for key in ticket["missing_photo_keys"] if key in files_by_key]
    unreferenced_files = [path for key, path in files_by_key.items() if key not in new_keys]
    if not new_keys:
        return UploadResult(Ticket.from_row(ticket), unreferenced_files)
    for key in new_keys:
        await INSERT_PHOTO.execute(
            connection, ticket_id=ticket_id, key=key, file_path=files_by_key[key]
        )
    missing_keys = [key for key in ticket["missing_photo_keys"] if key not in new_keys]
    if not missing_keys:
        return UploadResult(await _complete_ticket(connection, ticket), unreferenced_files)
    ticket = await UPDATE_MISSING_KEYS.fetch_one(
        connection, ticket_id=ticket_id, missing_photo_keys=missing_keys
    )
    return UploadResult(Ticket.from_row(ticket), unreferenced_files)


async def delete_rows(connection: Connection, ticket_id: UUID) -> list[str]:
    """Delete an incomplete ticket whose row the caller has locked."""
    unreferenced_files = await _delete_other_photos(connection, ticket_id, kept_keys=[])
    await DELETE_TICKET.execute(connection, ticket_id=ticket_id)
    return unreferenced_files


async def delete_incomplete(
    connection: Connection, driver_id: UUID, ticket_id: UUID
) -> list[str] | None:
    """Record the deletion even if the ticket has not arrived yet, and then return None."""
    await LOCK_ID.execute(connection, id_key=str(ticket_id))
    ticket = await _lock_ticket(connection, driver_id, ticket_id)
    if ticket and ticket["status"] != "uploading":
        raise errors.TicketAlreadySubmittedError
    await INSERT_DELETION.execute(connection, driver_id=driver_id, ticket_id=ticket_id)
    return await delete_rows(connection, ticket_id) if ticket else None
