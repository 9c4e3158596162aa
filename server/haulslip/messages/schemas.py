from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, computed_field

from haulslip.pagination import DispatchPageParameters
from haulslip.schemas import (
    DispatchRequestModel,
    RequestModel,
    ResponseModel,
    Text200,
    Text2000,
    Timestamp,
    declare_example,
)

MessageKind = Literal[
    "written",
    "load_assigned",
    "load_changed",
    "load_reassigned",
    "load_cancelled",
    "ticket_rejected",
]
MessageParams = dict[str, str | float | None]


class MessageCreate(DispatchRequestModel):
    model_config = declare_example(
        id="0d9c7a52-64c1-4f5e-8a43-9b1d2e7f6c30",
        driverId="7f3b1c9e-2a4d-4e6f-8b10-5c7d9e1f3a24",
        title="Use the north gate",
        body="The south gate is closed until noon.",
    )

    id: UUID | None = Field(default=None, description="A repeated id sends nothing twice.")
    driver_id: UUID
    load_id: UUID | None = None
    title: Text200
    body: Text2000


class MessageReadMark(RequestModel):
    model_config = declare_example(readAt="2027-01-11T07:42:00-07:00")

    read_at: Timestamp | None = None


class DispatchMessageFilter(DispatchPageParameters):
    driver_id: UUID | None = None


class Message(ResponseModel):
    id: UUID
    driver_id: UUID
    load_id: UUID | None
    load_number: str | None
    ticket_id: UUID | None
    kind: MessageKind
    params: MessageParams
    title: str
    body: str
    sent_at: datetime
    read_at: datetime | None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def read(self) -> bool:
        return self.read_at is not None


class DispatchMessagePage(ResponseModel):
    items: list[Message]
    next_cursor: str | None


class MessagePage(DispatchMessagePage):
    sync_cursor: str
    has_more_changes: bool
