from datetime import datetime
from decimal import Decimal
from typing import get_args
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from haulslip.loads.schemas import LoadStatus, Unit
from haulslip.tables import (
    Table,
    define_choice_check,
    define_company_driver_key,
    define_current_time,
    define_generated_id,
    define_sync_version,
)


class LoadRow(Table, table=True):
    __tablename__ = "loads"
    __table_args__ = (
        define_company_driver_key(),
        define_choice_check("status", get_args(LoadStatus)),
        define_choice_check("unit", get_args(Unit)),
        CheckConstraint("quantity > 0", name="quantity"),
        CheckConstraint("status <> 'delivered' OR delivered_at IS NOT NULL", name="delivered_at"),
        CheckConstraint("(pickup_lat IS NULL) = (pickup_lng IS NULL)", name="pickup"),
        CheckConstraint("(delivery_lat IS NULL) = (delivery_lng IS NULL)", name="delivery"),
        Index("uq_loads_load_number", "company_id", text("lower(load_number)"), unique=True),
        Index(None, "driver_id", "status", "delivered_at"),
        Index(None, "driver_id", "scheduled_at", "id"),
        Index(None, "company_id", "scheduled_at", "id"),
        Index(None, "company_id", "status", "scheduled_at", "id"),
    )

    id: UUID = define_generated_id()
    company_id: UUID
    driver_id: UUID
    load_number: str
    job_name: str
    material: str
    quantity: Decimal = Field(max_digits=10, decimal_places=4)
    unit: str
    pickup_name: str
    pickup_address: str
    pickup_lat: float | None
    pickup_lng: float | None
    delivery_name: str
    delivery_address: str
    delivery_lat: float | None
    delivery_lng: float | None
    scheduled_at: datetime
    dispatch_note: str | None
    contact_note: str | None
    contact_phone: str | None
    truck_number: str | None
    status: str
    cancel_reason: str | None
    loaded_at: datetime | None
    delivered_at: datetime | None
    updated_at: datetime = define_current_time()


class LoadAssignmentRow(Table, table=True):
    """A driver who has or had a load, and the version at which it last changed for them."""

    __tablename__ = "load_assignments"
    __table_args__ = (Index(None, "driver_id", "sync_version"),)

    load_id: UUID = Field(primary_key=True, foreign_key="loads.id")
    driver_id: UUID = Field(primary_key=True, foreign_key="drivers.id")
    sync_version: int = define_sync_version()
