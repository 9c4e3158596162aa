"""Driver accounts."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import any_, bindparam, insert, update
from sqlmodel import col, select

from haulslip.database import (
    Connection,
    Executor,
    Query,
    Row,
    bind_columns,
    translate_unique_violation,
)
from haulslip.drivers.models import DriverRow
from haulslip.drivers.schemas import Driver, DriverCreate, DriverPage, DriverUpdate
from haulslip.errors import EmailExistsError, NotFoundError, UsernameExistsError
from haulslip.live.events import publish_event
from haulslip.pagination import PageParameters, PageQuery
from haulslip.schemas import Language

PROFILE_COLUMNS = ("username", "display_name", "email", "truck_number", "language")
IS_DRIVER = col(DriverRow.id) == bindparam("driver_id")
SELECT_IN_COMPANY = select(DriverRow).where(DriverRow.company_id == bindparam("company_id"))

LIST_DRIVERS = PageQuery(SELECT_IN_COMPANY, col(DriverRow.created_at), col(DriverRow.id))
LOCK_DRIVERS = Query(
    SELECT_IN_COMPANY.where(col(DriverRow.id) == any_(bindparam("driver_ids")))
    .order_by(col(DriverRow.id))
    .with_for_update(key_share=True)
)
INSERT_DRIVER = Query(
    insert(DriverRow)
    .values(bind_columns("company_id", "password_hash", *PROFILE_COLUMNS))
    .returning(DriverRow)
)
UPDATE_DRIVER = Query(
    update(DriverRow)
    .where(col(DriverRow.id) == bindparam("id"))
    .values(bind_columns("active", *PROFILE_COLUMNS))
    .returning(DriverRow)
)
UPDATE_PASSWORD = Query(update(DriverRow).where(IS_DRIVER).values(bind_columns("password_hash")))
UPDATE_LANGUAGE = Query(update(DriverRow).where(IS_DRIVER).values(bind_columns("language")))


async def list_drivers(executor: Executor, company_id: UUID, page: PageParameters) -> DriverPage:
    rows, next_cursor = await LIST_DRIVERS.fetch_page(executor, page, company_id=company_id)
    return DriverPage(items=[Driver.from_row(row) for row in rows], next_cursor=next_cursor)


async def lock_drivers(
    connection: Connection, company_id: UUID, driver_ids: Iterable[UUID]
) -> Sequence[Row]:
    """Lock the drivers in id order. A transaction must pass all of its drivers in one call."""
    unique_ids = set(driver_ids)
    rows = await LOCK_DRIVERS.fetch_all(
        connection, company_id=company_id, driver_ids=list(unique_ids)
    )
    if missing_ids := unique_ids - {row["id"] for row in rows}:
        raise NotFoundError(f"The company has no driver with the id {missing_ids.pop()}.")
    return rows


async def lock_driver(connection: Connection, company_id: UUID, driver_id: UUID) -> Row:
    (row,) = await lock_drivers(connection, company_id, [driver_id])
    return row


async def _write_driver(connection: Connection, query: Query, values: Row) -> Driver:
    with (
        translate_unique_violation("uq_drivers_username", UsernameExistsError()),
        translate_unique_violation("uq_drivers_email", EmailExistsError()),
    ):
        return Driver.from_row(await query.fetch_one(connection, **values))


async def create_driver(
    connection: Connection, company_id: UUID, driver: DriverCreate, password_hash: str
) -> Driver:
    values = {**dict(driver), "company_id": company_id, "password_hash": password_hash}
    return await _write_driver(connection, INSERT_DRIVER, values)


async def update_driver(
    connection: Connection, company_id: UUID, driver_id: UUID, changes: DriverUpdate
) -> Driver:
    """Apply every change except the password."""
    row = await lock_driver(connection, company_id, driver_id)
    await publish_event(connection, driver_id, "profile")
    values = {**row, **changes.model_dump(exclude_unset=True)}
    return await _write_driver(connection, UPDATE_DRIVER, values)


async def set_password_hash(connection: Connection, driver_id: UUID, password_hash: str) -> None:
    await UPDATE_PASSWORD.execute(connection, driver_id=driver_id, password_hash=password_hash)


async def set_language(connection: Connection, driver_id: UUID, language: Language) -> None:
    await UPDATE_LANGUAGE.execute(connection, driver_id=driver_id, language=language)
