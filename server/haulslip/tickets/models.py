from datetime import datetime
from decimal import Decimal
from typing import get_args
from uuid import UUID

from sqlalchemy import CheckConstraint, Column, ForeignKeyConstraint, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field

from haulslip.tables import (
    Table,
    define_choice_check,
    define_company_driver_key,
    define_current_time,
    define_sync_version,
)
from haulslip.tickets.schemas import MAX_PHOTO_COUNT, TicketStatus


def _define_partial_index(not_null_column: str, *columns: str) -> Index:
    return Index(None, *columns, postgresql_where=text(f"{not_null_column} IS NOT NULL"))


class TicketRow(Table, table=True):
    """A ticket is complete, and visible to dispatch, once submitted_at is set."""

    __tablename__ = "tickets"
    __table_args__ = (
        define_company_driver_key(),
        ForeignKeyConstraint(
            ["load_id", "driver_id"], ["load_assignments.load_id", "load_assignments.driver_id"]
        ),
        define_choice_check("status", get_args(TicketStatus)),
        CheckConstraint(
            "kind = CASE WHEN load_id IS NULL THEN 'unscheduled' ELSE 'scheduled' END", name="kind"
        ),
        CheckConstraint("revision >= 1", name="revision"),
        CheckConstraint("ticket_number ~ '^[A-Za-z0-9-]{1,30}$'", name="ticket_number"),
        CheckConstraint("least(gross_tons, tare_tons, net_tons) >= 0", name="weights"),
        CheckConstraint("net_tons = gross_tons - tare_tons", name="net_tons"),
        CheckConstraint(
            "CASE WHEN digital THEN signature_name IS NOT NULL "
            "ELSE cardinality(photo_keys) > 0 END",
            name="evidence",
        ),
        CheckConstraint(
            f"cardinality(photo_keys) <= {MAX_PHOTO_COUNT} AND missing_photo_keys <@ photo_keys",
            name="photo_keys",
        ),
        CheckConstraint(
            "CASE WHEN status = 'uploading' THEN submitted_at IS NULL "
            "ELSE submitted_at IS NOT NULL AND sync_version IS NOT NULL "
            "AND cardinality(missing_photo_keys) = 0 END",
            name="completion",
        ),
        CheckConstraint("(status = 'rejected') = (reject_reason IS NOT NULL)", name="rejection"),
        # A haul is billed once: at most one ticket of a family is approved.
        Index(
            "uq_tickets_approved_family",
            "family_id",
            unique=True,
            postgresql_where=text("status = 'approved'"),
        ),
        Index("ix_tickets_ticket_number", "company_id", text("lower(ticket_number)")),
        Index("ix_tickets_incomplete", "updated_at", postgresql_where=text("submitted_at IS NULL")),
        _define_partial_index("submitted_at", "family_id"),
        # A search is an index-only scan, which needs each expression's column in the index too.
        Index(
            "ix_tickets_history",
            *("driver_id", "captured_at", "id"),
            *(text("lower(ticket_number)"), text("lower(load_number)")),
            postgresql_include=["ticket_number", "load_number", "status"],
            postgresql_where=text("submitted_at IS NOT NULL"),
        ),
        _define_partial_index("submitted_at", "driver_id", "status", "captured_at", "id"),
        _define_partial_index("submitted_at", "driver_id", "sync_version", "id"),
        _define_partial_index("submitted_at", "company_id", "captured_at", "id"),
        _define_partial_index("submitted_at", "company_id", "status", "captured_at", "id"),
        _define_partial_index("submitted_at", "load_id", "captured_at", "id"),
        _define_partial_index("reviewed_at", "company_id", "reviewed_at"),
        Index(
            "ix_tickets_review_delay",
            "company_id",
            text("(reviewed_at - captured_at)"),
            postgresql_where=text("reviewed_at IS NOT NULL"),
        ),
        # Deleting an incomplete ticket checks these two foreign keys.
        _define_partial_index("corrects_ticket_id", "corrects_ticket_id"),
        _define_partial_index("corrected_by_ticket_id", "corrected_by_ticket_id"),
    )

    id: UUID = Field(primary_key=True)
    company_id: UUID
    driver_id: UUID
    revision: int
    kind: str
    load_id: UUID | None
    # A copy of loads.load_number, so that one index serves the search.
    load_number: str | None
    ticket_number: str
    gross_tons: Decimal | None = Field(max_digits=7, decimal_places=4)
    tare_tons: Decimal | None = Field(max_digits=7, decimal_places=4)
    net_tons: Decimal | None = Field(max_digits=7, decimal_places=4)
    material: str | None
    pickup_text: str | None
    delivery_text: str | None
    note: str | None
    digital: bool
    signature_name: str | None
    truck_number: str | None
    photo_keys: list[UUID] = Field(sa_column=Column(ARRAY(Uuid), nullable=False))
    missing_photo_keys: list[UUID] = Field(sa_column=Column(ARRAY(Uuid), nullable=False))
    captured_at: datetime
    # A ticket and its corrections form a family, which has the first ticket's id.
    family_id: UUID
    corrects_ticket_id: UUID | None = Field(foreign_key="tickets.id")
    corrected_by_ticket_id: UUID | None = Field(foreign_key="tickets.id")
    status: str
    submitted_at: datetime | None
    reviewed_at: datetime | None
    reject_reason: str | None
    updated_at: datetime = define_current_time()
    sync_version: int | None = define_sync_version()


class TicketPhotoRow(Table, table=True):
    """A photo whose file is durable."""

    __tablename__ = "ticket_photos"

    ticket_id: UUID = Field(primary_key=True, foreign_key="tickets.id")
    key: UUID = Field(primary_key=True)
    # Relative to MEDIA_DIR.
    file_path: str


class DeletedTicketRow(Table, table=True):
    """An id that the driver deleted, so that a delayed request cannot create the ticket again."""

    __tablename__ = "deleted_tickets"

    driver_id: UUID = Field(primary_key=True, foreign_key="drivers.id")
    ticket_id: UUID = Field(primary_key=True)
    deleted_at: datetime = define_current_time()
