from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints

from haulslip.drivers.sync import SyncPageParameters
from haulslip.pagination import DispatchPageParameters
from haulslip.schemas import (
    BlankAsNone,
    DispatchRequestModel,
    NoNul,
    OptionalText30,
    OptionalText100,
    OptionalText200,
    RequestModel,
    ResponseModel,
    Text500,
    Timestamp,
    Tons,
    declare_example,
)

MAX_PHOTO_COUNT = 5
TIME_ZONES = available_timezones()

TicketKind = Literal["scheduled", "unscheduled"]
CompleteStatus = Literal["submitted", "approved", "rejected"]
TicketStatus = Literal["uploading", CompleteStatus]
PhotoSize = Literal["original", "thumbnail"]
TicketNumber = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=30, pattern=r"^[A-Za-z0-9-]+$")
]
# Not trimmed: a note is stored as it was typed.
Note = Annotated[str, Field(max_length=500), NoNul]


def _validate_time_zone(name: str) -> str:
    if name not in TIME_ZONES:
        raise ValueError("must be an IANA time zone name, such as America/Denver")
    return name


class TicketCreate(RequestModel):
    model_config = declare_example(
        id="c2a1e0d4-91b7-4c3a-a6f5-0e8d7b6c5a49",
        loadId="3e5a7c91-0b2d-4f68-9a1c-7d4e6f8b2c05",
        ticketNumber="T-100",
        grossTons=39.98,
        tareTons=14.36,
        photoKeys=["9a8b7c6d-5e4f-4a3b-8c2d-1e0f9a8b7c6d"],
        capturedAt="2027-01-11T07:44:00-07:00",
    )

    id: UUID
    revision: Annotated[int, Field(strict=True, ge=1, le=2**31 - 1)] | None = None
    load_id: UUID | None = None
    kind: TicketKind | None = None
    ticket_number: TicketNumber
    gross_tons: Tons | None = None
    tare_tons: Tons | None = None
    net_tons: Tons | None = None
    material: OptionalText100 = None
    pickup_text: OptionalText200 = None
    delivery_text: OptionalText200 = None
    note: Annotated[Note | None, BlankAsNone] = None
    digital: bool | None = None
    signature_name: OptionalText100 = None
    photo_keys: list[UUID] = Field(default_factory=list, max_length=MAX_PHOTO_COUNT)
    captured_at: Timestamp
    truck_number: OptionalText30 = None
    corrects_ticket_id: UUID | None = None
    confirm_duplicate: bool | None = None


class TicketRejection(DispatchRequestModel):
    model_config = declare_example(reason="The net weight is not readable.")

    reason: Text500


class HistoryFilter(SyncPageParameters):
    status: CompleteStatus | None = None
    load_id: UUID | None = None
    search_text: OptionalText100 = Field(
        default=None, description="Part of a ticket number or load number, in any case."
    )


class DispatchTicketConditions(DispatchRequestModel):
    driver_id: UUID | None = None
    load_id: UUID | None = None
    captured_from: Timestamp | None = Field(default=None, description="Inclusive.")
    captured_to: Timestamp | None = Field(default=None, description="Exclusive.")
    reviewed_from: Timestamp | None = Field(default=None, description="Inclusive.")
    reviewed_to: Timestamp | None = Field(default=None, description="Exclusive.")


class DispatchTicketFilter(DispatchTicketConditions, DispatchPageParameters):
    status: CompleteStatus | None = None


class ExportFilter(DispatchTicketConditions):
    status: CompleteStatus = "approved"
    time_zone: Annotated[str, AfterValidator(_validate_time_zone)] = Field(
        default="UTC", examples=["America/Denver"]
    )


class Ticket(ResponseModel):
    id: UUID
    revision: int
    company_id: UUID
    driver_id: UUID
    kind: TicketKind
    load_id: UUID | None
    load_number: str | None
    ticket_number: str
    gross_tons: float | None
    tare_tons: float | None
    net_tons: float | None
    material: str | None
    pickup_text: str | None
    delivery_text: str | None
    note: str | None
    digital: bool
    signature_name: str | None
    truck_number: str | None
    photo_keys: list[UUID]
    missing_photo_keys: list[UUID]
    captured_at: datetime
    corrects_ticket_id: UUID | None
    corrected_by_ticket_id: UUID | None
    status: TicketStatus
    submitted_at: datetime | None
    reviewed_at: datetime | None
    reject_reason: str | None
    updated_at: datetime


class TicketPage(ResponseModel):
    items: list[Ticket]
    next_cursor: str | None
    sync_cursor: str
    has_more_changes: bool


class DispatchTicket(Ticket):
    possible_duplicate_ids: list[UUID] = Field(
        description="The company's other complete, unrejected tickets with this number."
    )


class DispatchTicketPage(ResponseModel):
    items: list[DispatchTicket]
    next_cursor: str | None
