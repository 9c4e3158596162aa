from datetime import timedelta

from sqlalchemy import and_, bindparam, func, or_, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from haulslip.database import Query, bind_columns
from haulslip.loads.models import LoadAssignmentRow, LoadRow
from haulslip.pagination import PageQuery

DELIVERED_RETENTION = timedelta(days=7)
WRITABLE_COLUMNS = [
    name for name in LoadRow.model_fields if name not in {"id", "company_id", "updated_at"}
]

_is_load = col(LoadRow.id) == bindparam("load_id")
_is_in_company = col(LoadRow.company_id) == bindparam("company_id")
_has_driver = col(LoadRow.driver_id) == bindparam("driver_id")
_select_ever_assigned = (
    select(LoadRow)
    .join(LoadAssignmentRow)
    .where(LoadAssignmentRow.driver_id == bindparam("driver_id"))
)

LIST_CURRENT = Query(
    select(LoadRow)
    .where(
        _has_driver,
        or_(
            col(LoadRow.status) == "assigned",
            col(LoadRow.status) == "loaded",
            and_(
                col(LoadRow.status) == "delivered",
                col(LoadRow.delivered_at) > func.now() - DELIVERED_RETENTION,
            ),
        ),
    )
    .order_by(col(LoadRow.scheduled_at), col(LoadRow.id))
)
LIST_CHANGES = Query(
    _select_ever_assigned.where(
        col(LoadAssignmentRow.sync_version) > bindparam("version")
    ).order_by(col(LoadRow.scheduled_at), col(LoadRow.id))
)
LIST_FOR_COMPANY = PageQuery(
    select(LoadRow).where(_is_in_company),
    col(LoadRow.scheduled_at),
    col(LoadRow.id),
    driver_id=_has_driver,
    status=col(LoadRow.status) == bindparam("status"),
    load_number=func.lower(LoadRow.load_number) == func.lower(bindparam("load_number")),
)
SELECT_EVER_ASSIGNED = Query(_select_ever_assigned.where(_is_load, _is_in_company))
# NULL unless the load is, or was, the driver's.
EVER_ASSIGNED_LOAD_NUMBER = (
    _select_ever_assigned.with_only_columns(col(LoadRow.load_number))
    .where(_is_load, _is_in_company)
    .scalar_subquery()
)
LOCK_EVER_ASSIGNED = Query(
    _select_ever_assigned.where(_is_load, _is_in_company).with_for_update(
        of=LoadRow, key_share=True
    )
)
LOCK_IN_COMPANY = Query(
    select(LoadRow).where(_is_load, _is_in_company).with_for_update(key_share=True)
)
SELECT_ASSIGNED_DRIVERS = Query(
    select(LoadAssignmentRow.driver_id).where(LoadAssignmentRow.load_id == bindparam("load_id"))
)
INSERT_LOAD = Query(
    insert(LoadRow).values(bind_columns("company_id", *WRITABLE_COLUMNS)).returning(LoadRow)
)
UPDATE_LOAD = Query(
    update(LoadRow)
    .where(col(LoadRow.id) == bindparam("id"))
    .values(
        updated_at=func.greatest(LoadRow.updated_at, func.clock_timestamp()),
        **bind_columns(*WRITABLE_COLUMNS),
    )
    .returning(LoadRow)
)
_insert_assignment = insert(LoadAssignmentRow).values(
    bind_columns("load_id", "driver_id", "sync_version")
)
UPSERT_ASSIGNMENT = Query(
    _insert_assignment.on_conflict_do_update(
        index_elements=["load_id", "driver_id"],
        set_={"sync_version": _insert_assignment.excluded.sync_version},
    )
)
