"""Loads as dispatch creates and changes them, and the messages that result."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from haulslip.database import Connection, Executor, Query, Row, translate_unique_violation
from haulslip.drivers import service as drivers
from haulslip.errors import LoadNumberExistsError, NotFoundError, ValidationFailedError
from haulslip.loads import queries
from haulslip.loads.schemas import SITE_ROLES, Load, LoadCreate, LoadFilter, LoadPage, LoadUpdate
from haulslip.loads.service import record_load_change
from haulslip.messages import service as messages
from haulslip.messages.schemas import MessageKind, MessageParams


async def list_loads(executor: Executor, company_id: UUID, filters: LoadFilter) -> LoadPage:
    rows, next_cursor = await queries.LIST_FOR_COMPANY.fetch_page(
        executor, filters, company_id=company_id
    )
    return LoadPage(items=[Load.from_row(row) for row in rows], next_cursor=next_cursor)


def _get_column_values(body: LoadCreate | LoadUpdate) -> dict[str, Any]:
    """Return the fields that `body` sets. A site replaces all four of its columns."""
    values = {name: getattr(body, name) for name in body.model_fields_set}
    for role in SITE_ROLES:
        values |= {f"{role}_{field}": value for field, value in values.pop(role, ())}
    return values


def _derive_status_columns(load: Row) -> dict[str, Any]:
    """Return the times and the cancel reason that agree with the load's status."""
    now = datetime.now(UTC)
    match load["status"]:
        case "assigned":
            return {"cancel_reason": None, "loaded_at": None, "delivered_at": None}
        case "loaded":
            loaded_at = load["loaded_at"] or now
            return {"cancel_reason": None, "loaded_at": loaded_at, "delivered_at": None}
        case "delivered":
            return {"cancel_reason": None, "delivered_at": load["delivered_at"] or now}
    return {}


def _build_message_params(kind: MessageKind, load: Row) -> MessageParams:
    params: MessageParams = {"loadNumber": load["load_number"]}
    if kind == "load_cancelled":
        params["reason"] = load["cancel_reason"]
    elif kind != "load_reassigned":
        params["material"] = load["material"]
        params["quantity"] = float(load["quantity"])
        params["unit"] = load["unit"]
        params["scheduledAt"] = load["scheduled_at"].isoformat().replace("+00:00", "Z")
    return params


def _select_messages(previous: Row, load: Row) -> dict[UUID, MessageKind]:
    """Return the kind of message that each driver receives about an update."""
    was_listed, is_listed = previous["status"] != "cancelled", load["status"] != "cancelled"
    is_same_driver = previous["driver_id"] == load["driver_id"]
    if was_listed and is_listed and is_same_driver:
        return {load["driver_id"]: "load_changed"}
    kinds: dict[UUID, MessageKind] = {}
    if was_listed:
        kinds[previous["driver_id"]] = "load_cancelled" if is_same_driver else "load_reassigned"
    if is_listed:
        kinds[load["driver_id"]] = "load_assigned"
    return kinds


async def _send_message(
    connection: Connection, driver_id: UUID, kind: MessageKind, load: Row
) -> None:
    await messages.send_automatic_message(
        connection,
        kind,
        _build_message_params(kind, load),
        company_id=load["company_id"],
        driver_id=driver_id,
        load_id=load["id"],
        load_number=load["load_number"],
    )


async def _write_load(connection: Connection, query: Query, values: Row) -> Row:
    conflict = LoadNumberExistsError(f"loadNumber ({values['load_number']}) already exists.")
    with translate_unique_violation("uq_loads_load_number", conflict):
        return await query.fetch_one(connection, **values)


async def create_load(connection: Connection, company_id: UUID, body: LoadCreate) -> Load:
    await drivers.lock_driver(connection, company_id, body.driver_id)
    values = dict.fromkeys(queries.WRITABLE_COLUMNS) | _get_column_values(body)
    values |= {"company_id": company_id, "status": "assigned"}
    load = await _write_load(connection, queries.INSERT_LOAD, values)
    await record_load_change(connection, load["id"], body.driver_id)
    await _send_message(connection, body.driver_id, "load_assigned", load)
    return Load.from_row(load)


async def update_load(
    connection: Connection, company_id: UUID, load_id: UUID, body: LoadUpdate
) -> Load:
    """Apply `body`. On a change, every driver who has or had the load stays locked."""
    previous = await queries.LOCK_IN_COMPANY.fetch_optional(
        connection, company_id=company_id, load_id=load_id
    )
    if previous is None:
        raise NotFoundError
    values = {**previous, **_get_column_values(body)}
    if body.cancel_reason and values["status"] != "cancelled":
        cause = f"requires status cancelled, but status is {values['status']}"
        raise ValidationFailedError({"cancelReason": cause})
    values |= _derive_status_columns(values)
    if values == dict(previous):
        return Load.from_row(previous)

    assignments = await queries.SELECT_ASSIGNED_DRIVERS.fetch_all(connection, load_id=load_id)
    driver_ids = [values["driver_id"], *(row["driver_id"] for row in assignments)]
    await drivers.lock_drivers(connection, company_id, driver_ids)
    load = await _write_load(connection, queries.UPDATE_LOAD, values)
    for driver_id in {previous["driver_id"], load["driver_id"]}:
        await record_load_change(connection, load_id, driver_id)
    for driver_id, kind in _select_messages(previous, load).items():
        await _send_message(connection, driver_id, kind, load)
    return Load.from_row(load)
