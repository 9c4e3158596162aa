"""Messages from dispatch to a driver, written and automatic."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from haulslip.database import Connection, Executor, Query, Row, bind_columns
from haulslip.drivers import service as drivers
from haulslip.drivers import sync
from haulslip.errors import NotFoundError
from haulslip.messages.models import MessageRow
from haulslip.messages.schemas import (
    DispatchMessageFilter,
    DispatchMessagePage,
    Message,
    MessageCreate,
    MessageKind,
    MessagePage,
    MessageParams,
)
from haulslip.messages.texts import render_message
from haulslip.pagination import PageQuery

IS_MESSAGE = col(MessageRow.id) == bindparam("message_id")
IS_FOR_DRIVER = col(MessageRow.driver_id) == bindparam("driver_id")
_select_for_driver = select(MessageRow).where(IS_FOR_DRIVER)
_select_for_company = select(MessageRow).where(MessageRow.company_id == bindparam("company_id"))

LIST_FOR_DRIVER = PageQuery(_select_for_driver, col(MessageRow.sent_at), col(MessageRow.id))
LIST_CHANGES = sync.build_changes_query(
    _select_for_driver, col(MessageRow.sync_version), col(MessageRow.id)
)
LIST_FOR_COMPANY = PageQuery(
    _select_for_company, col(MessageRow.sent_at), col(MessageRow.id), driver_id=IS_FOR_DRIVER
)
SELECT_FOR_DRIVER = Query(_select_for_driver.where(IS_MESSAGE))
SELECT_FOR_COMPANY = Query(_select_for_company.where(IS_MESSAGE))
INSERT_MESSAGE = Query(
    insert(MessageRow)
    .values(
        **bind_columns("id", "company_id", "driver_id", "load_id", "load_number", "ticket_id"),
        **bind_columns("kind", "params", "title", "body", "sync_version"),
    )
    .on_conflict_do_nothing()
    .returning(MessageRow)
)
MARK_READ = Query(
    update(MessageRow)
    .where(IS_MESSAGE, col(MessageRow.read_at).is_(None))
    .values(bind_columns("read_at", "sync_version"))
)


async def list_driver_messages(
    executor: Executor, state: sync.SyncState, parameters: sync.SyncPageParameters
) -> MessagePage:
    page = await sync.fetch_sync_page(executor, state, parameters, LIST_FOR_DRIVER, LIST_CHANGES)
    return MessagePage(
        items=[Message.from_row(row) for row in page.rows],
        next_cursor=page.next_cursor,
        sync_cursor=page.sync_cursor,
        has_more_changes=page.has_more_changes,
    )


async def list_company_messages(
    executor: Executor, company_id: UUID, filters: DispatchMessageFilter
) -> DispatchMessagePage:
    rows, next_cursor = await LIST_FOR_COMPANY.fetch_page(executor, filters, company_id=company_id)
    items = [Message.from_row(row) for row in rows]
    return DispatchMessagePage(items=items, next_cursor=next_cursor)


async def mark_read(
    connection: Connection, driver_id: UUID, message_id: UUID, read_at: datetime
) -> None:
    row = await SELECT_FOR_DRIVER.fetch_optional(
        connection, driver_id=driver_id, message_id=message_id
    )
    if row is None:
        raise NotFoundError
    if row["read_at"] is None:
        version = await sync.record_change(connection, driver_id, "messages")
        await MARK_READ.execute(
            connection, message_id=message_id, read_at=read_at, sync_version=version
        )


async def _insert_message(connection: Connection, driver_id: UUID, **values: object) -> Row | None:
    version = await sync.record_change(connection, driver_id, "messages")
    return await INSERT_MESSAGE.fetch_optional(
        connection, driver_id=driver_id, sync_version=version, **values
    )


async def send_written_message(
    connection: Connection, company_id: UUID, message: MessageCreate, load_number: str | None
) -> tuple[Message, bool]:
    """Return the message, and whether this call created it."""
    await drivers.lock_driver(connection, company_id, message.driver_id)
    message_id = message.id or uuid4()
    if stored := await SELECT_FOR_COMPANY.fetch_optional(
        connection, company_id=company_id, message_id=message_id
    ):
        return Message.from_row(stored), False
    row = await _insert_message(
        connection,
        **message.model_dump(exclude={"id"}),
        id=message_id,
        company_id=company_id,
        load_number=load_number,
        ticket_id=None,
        kind="written",
        params={},
    )
    if row is None:
        raise NotFoundError(f"id ({message_id}) belongs to another message.")
    return Message.from_row(row), True


async def send_automatic_message(
    connection: Connection,
    kind: MessageKind,
    params: MessageParams,
    *,
    company_id: UUID,
    driver_id: UUID,
    load_id: UUID | None,
    load_number: str | None,
    ticket_id: UUID | None = None,
) -> None:
    title, body = render_message(kind, params, "en")
    await _insert_message(
        connection,
        driver_id,
        id=uuid4(),
        company_id=company_id,
        load_id=load_id,
        load_number=load_number,
        ticket_id=ticket_id,
        kind=kind,
        params=params,
        title=title,
        body=body,
    )
