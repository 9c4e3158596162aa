"""Receives and serves photos over HTTP."""

import asyncio
from pathlib import Path
from uuid import UUID

from fastapi import Request, Response
from sqlalchemy import bindparam
from sqlmodel import select
from starlette.datastructures import FormData, UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser

from haulslip.database import Executor, Query, Row
from haulslip.errors import (
    DeclaredResponses,
    NotFoundError,
    PayloadTooLargeError,
    ValidationFailedError,
)
from haulslip.middleware import BODY_LIMIT_SCOPE_KEY, MAX_JSON_BYTES
from haulslip.tickets import images, photo_files
from haulslip.tickets.models import TicketPhotoRow
from haulslip.tickets.schemas import MAX_PHOTO_COUNT, PhotoSize

MAX_PHOTO_BYTES = 8 * 1024 * 1024
MAX_UPLOAD_BYTES = MAX_PHOTO_COUNT * MAX_PHOTO_BYTES + MAX_JSON_BYTES
PHOTO_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}

_binary_schema = {"type": "string", "format": "binary"}
_form_schema = {
    "type": "object",
    "required": ["photos"],
    "properties": {"photos": {"type": "array", "items": _binary_schema}},
}
OPENAPI_UPLOAD = {
    "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": _form_schema}}}
}
OPENAPI_JPEG_RESPONSE: DeclaredResponses = {
    200: {"content": {"image/jpeg": {"schema": _binary_schema}}}
}

SELECT_PHOTO = Query(
    select(TicketPhotoRow.file_path).where(
        TicketPhotoRow.ticket_id == bindparam("ticket_id"), TicketPhotoRow.key == bindparam("key")
    )
)


class PhotoFormParser(MultiPartParser):
    """Stops at the first part over MAX_PHOTO_BYTES. Starlette limits only non-file parts."""

    def on_part_begin(self) -> None:
        super().on_part_begin()
        self.part_byte_count = 0

    def on_part_data(self, data: bytes, start: int, end: int) -> None:
        self.part_byte_count += end - start
        if self.part_byte_count > MAX_PHOTO_BYTES:
            raise PayloadTooLargeError(f"A photo exceeds {MAX_PHOTO_BYTES} bytes.")
        super().on_part_data(data, start, end)


async def _parse_form(request: Request) -> FormData:
    if not request.headers.get("content-type", "").lower().startswith("multipart/form-data"):
        raise ValidationFailedError({"body": "Content-Type must be multipart/form-data"})
    request.scope[BODY_LIMIT_SCOPE_KEY] = MAX_UPLOAD_BYTES
    parser = PhotoFormParser(
        request.headers, request.stream(), max_files=MAX_PHOTO_COUNT, max_fields=0
    )
    try:
        return await parser.parse()
    except (MultiPartException, ValueError) as error:
        # A ValueError comes from an unusable `charset` parameter.
        raise ValidationFailedError({"photos": f"must be file parts: {error}"}) from None


def _select_missing_photos(form: FormData, ticket: Row) -> dict[UUID, UploadFile]:
    parts = [part for part in form.getlist("photos") if isinstance(part, UploadFile)]
    if not parts:
        raise ValidationFailedError({"photos": "at least one file part is required"})
    keys_by_filename = {f"{key}.jpg": key for key in ticket["photo_keys"]}
    parts_by_key: dict[UUID, UploadFile] = {}
    for part in parts:
        key = keys_by_filename.get(str(part.filename).lower())
        if key is None:
            cause = f"filename ({part.filename!r:.80}) is not <key>.jpg for a key in photoKeys"
            raise ValidationFailedError({"photos": cause})
        if key in ticket["missing_photo_keys"]:
            parts_by_key.setdefault(key, part)
    return parts_by_key


async def receive_photos(request: Request, ticket: Row, media_directory: Path) -> dict[UUID, str]:
    """Store the request's missing photos if all are valid, and return their files by key."""
    form = await _parse_form(request)
    try:
        parts_by_key = _select_missing_photos(form, ticket)
        for part in parts_by_key.values():
            await images.validate_jpeg(part.file)
        return {
            key: await photo_files.store_file(media_directory, part)
            for key, part in parts_by_key.items()
        }
    finally:
        await form.close()


async def build_photo_response(
    executor: Executor, media_directory: Path, authorized_ticket: Row, key: UUID, size: PhotoSize
) -> Response:
    photo = await SELECT_PHOTO.fetch_optional(executor, ticket_id=authorized_ticket["id"], key=key)
    if photo is None:
        raise NotFoundError
    path = media_directory / photo["file_path"]
    if size == "thumbnail":
        content = await images.create_thumbnail(path)
    else:
        # FileResponse would refuse an invalid Range header in plain text, without an error code.
        content = await asyncio.to_thread(path.read_bytes)
    return Response(content, headers=PHOTO_HEADERS, media_type="image/jpeg")
