from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from haulslip import errors
from haulslip.auth.dependencies import CurrentSession
from haulslip.database import begin_transaction
from haulslip.dependencies import PoolDependency, SettingsDependency
from haulslip.errors import NotFoundError, declare_driver_errors
from haulslip.tickets import history, photos, upload
from haulslip.tickets.photo_files import delete_files
from haulslip.tickets.schemas import HistoryFilter, PhotoSize, Ticket, TicketCreate, TicketPage

router = APIRouter(tags=["driver"])


@router.post(
    "/tickets",
    status_code=201,
    responses={
        200: {"model": Ticket, "description": "The stored ticket with this `id`."},
        **declare_driver_errors(
            NotFoundError,
            errors.PossibleDuplicateError,
            errors.TicketAlreadySubmittedError,
            errors.DigitalTicketsDisabledError,
        ),
    },
)
async def save_ticket(
    body: TicketCreate,
    response: Response,
    session: CurrentSession,
    pool: PoolDependency,
    settings: SettingsDependency,
) -> Ticket:
    """Step 1 of an upload. A higher `revision` replaces an incomplete ticket."""
    async with begin_transaction(pool) as connection:
        result = await upload.save_record(connection, session, body)
    await delete_files(settings.media_dir, result.unreferenced_files)
    response.status_code = 201 if result.is_new else 200
    return result.ticket


@router.post(
    "/tickets/{ticket_id}/photos",
    responses=declare_driver_errors(NotFoundError, errors.InvalidPhotoError),
    openapi_extra=photos.OPENAPI_UPLOAD,
)
async def upload_photos(
    ticket_id: UUID,
    request: Request,
    session: CurrentSession,
    pool: PoolDependency,
    settings: SettingsDependency,
) -> Ticket:
    """Step 2 of an upload. Each part is named `photos` and has the filename `<key>.jpg`."""
    ticket = await history.fetch_ticket(pool, session.driver_id, ticket_id)
    files_by_key = await photos.receive_photos(request, ticket, settings.media_dir)
    try:
        async with begin_transaction(pool) as connection:
            result = await upload.attach_photos(
                connection, session.driver_id, ticket_id, files_by_key
            )
    except NotFoundError:
        # After any other error the commit may have succeeded, so the files must stay.
        await delete_files(settings.media_dir, files_by_key.values())
        raise
    await delete_files(settings.media_dir, result.unreferenced_files)
    return result.ticket


@router.get("/tickets", responses=declare_driver_errors(errors.InvalidCursorError))
async def list_tickets(
    filters: Annotated[HistoryFilter, Query()], session: CurrentSession, pool: PoolDependency
) -> TicketPage:
    """Complete tickets, newest first. With `since`: the changed ones, oldest change first."""
    return await history.list_tickets(pool, session.sync_state, filters)


@router.get("/tickets/{ticket_id}", responses=declare_driver_errors(NotFoundError))
async def get_ticket(ticket_id: UUID, session: CurrentSession, pool: PoolDependency) -> Ticket:
    """A complete ticket."""
    return Ticket.from_row(await history.fetch_complete(pool, session.driver_id, ticket_id))


@router.delete(
    "/tickets/{ticket_id}",
    status_code=204,
    responses=declare_driver_errors(NotFoundError, errors.TicketAlreadySubmittedError),
)
async def delete_ticket(
    ticket_id: UUID, session: CurrentSession, pool: PoolDependency, settings: SettingsDependency
) -> None:
    """Removes an incomplete ticket. After a 204 or a 404, `POST /tickets` refuses this id."""
    async with begin_transaction(pool) as connection:
        files = await upload.delete_incomplete(connection, session.driver_id, ticket_id)
    if files is None:
        raise NotFoundError
    await delete_files(settings.media_dir, files)


@router.get(
    "/tickets/{ticket_id}/photos/{key}",
    response_class=Response,
    responses=photos.OPENAPI_JPEG_RESPONSE | declare_driver_errors(NotFoundError),
)
async def get_photo(
    ticket_id: UUID,
    key: UUID,
    session: CurrentSession,
    pool: PoolDependency,
    settings: SettingsDependency,
    size: PhotoSize = "original",
) -> Response:
    ticket = await history.fetch_ticket(pool, session.driver_id, ticket_id)
    return await photos.build_photo_response(pool, settings.media_dir, ticket, key, size)
