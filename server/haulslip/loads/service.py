"""Loads as the driver sees and changes them."""

from uuid import UUID

from haulslip import errors
from haulslip.auth.sessions import DriverSession
from haulslip.database import Connection, Executor, Query, Row
from haulslip.drivers import sync
from haulslip.loads import queries
from haulslip.loads.schemas import Load, LoadStatusChange, LoadSync, RemovedLoad
from haulslip.schemas import clamp_to_present

STATUS_ORDER = ("assigned", "loaded", "delivered")


def _get_removal(load: Row, driver_id: UUID) -> RemovedLoad | None:
    """Return why a load that was assigned to the driver is no longer in their list."""
    if load["driver_id"] != driver_id:
        return RemovedLoad(id=load["id"], reason="reassigned", cancel_reason=None)
    if load["status"] == "cancelled":
        return RemovedLoad(id=load["id"], reason="cancelled", cancel_reason=load["cancel_reason"])
    return None


async def _fetch_ever_assigned(
    executor: Executor, query: Query, company_id: UUID, driver_id: UUID, load_id: UUID
) -> Row:
    load = await query.fetch_optional(
        executor, company_id=company_id, driver_id=driver_id, load_id=load_id
    )
    if load is None:
        raise errors.NotFoundError(f"The driver has no load with the id {load_id}.")
    return load


async def record_load_change(connection: Connection, load_id: UUID, driver_id: UUID) -> None:
    version = await sync.record_change(connection, driver_id, "loads")
    await queries.UPSERT_ASSIGNMENT.execute(
        connection, load_id=load_id, driver_id=driver_id, sync_version=version
    )


async def sync_loads(executor: Executor, state: sync.SyncState, since: str | None) -> LoadSync:
    result = LoadSync(items=[], removed=[], sync_cursor=state.encode_latest_position())
    if since == result.sync_cursor:
        return result
    if since is None:
        rows = await queries.LIST_CURRENT.fetch_all(executor, driver_id=state.driver_id)
    else:
        version, _ = state.decode_position(since)
        rows = await queries.LIST_CHANGES.fetch_all(
            executor, driver_id=state.driver_id, version=version
        )
    for row in rows:
        if removal := _get_removal(row, state.driver_id):
            result.removed.append(removal)
        else:
            result.items.append(Load.from_row(row))
    return result


async def get_load(executor: Executor, session: DriverSession, load_id: UUID) -> Load:
    load = await _fetch_ever_assigned(
        executor, queries.SELECT_EVER_ASSIGNED, session.company_id, session.driver_id, load_id
    )
    if removal := _get_removal(load, session.driver_id):
        is_cancelled = removal.reason == "cancelled"
        raise errors.CancelledLoadGoneError if is_cancelled else errors.ReassignedLoadGoneError
    return Load.from_row(load)


async def get_load_number(
    executor: Executor, company_id: UUID, driver_id: UUID, load_id: UUID | None
) -> str | None:
    """Return the number of a load that is or was the driver's, or None if `load_id` is None."""
    if load_id is None:
        return None
    load = await _fetch_ever_assigned(
        executor, queries.SELECT_EVER_ASSIGNED, company_id, driver_id, load_id
    )
    return str(load["load_number"])


async def advance_status(
    connection: Connection, session: DriverSession, load_id: UUID, change: LoadStatusChange
) -> Load:
    """Move the load forward. A repeated or late change returns the load as it is."""
    load = await _fetch_ever_assigned(
        connection, queries.LOCK_EVER_ASSIGNED, session.company_id, session.driver_id, load_id
    )
    if removal := _get_removal(load, session.driver_id):
        is_cancelled = removal.reason == "cancelled"
        raise errors.LoadCancelledError if is_cancelled else errors.LoadReassignedError
    if STATUS_ORDER.index(change.status) > STATUS_ORDER.index(load["status"]):
        time_column = "loaded_at" if change.status == "loaded" else "delivered_at"
        values = {**load, "status": change.status, time_column: clamp_to_present(change.changed_at)}
        await record_load_change(connection, load_id, session.driver_id)
        load = await queries.UPDATE_LOAD.fetch_one(connection, **values)
    return Load.from_row(load)
