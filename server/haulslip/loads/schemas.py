from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from haulslip.database import Row
from haulslip.pagination import DispatchPageParameters
from haulslip.schemas import (
    DispatchRequestModel,
    NumberOnly,
    OptionalText30,
    OptionalText500,
    OptionalText2000,
    Quantity,
    RequestModel,
    ResponseModel,
    Text30,
    Text100,
    Text200,
    Text500,
    Timestamp,
    declare_example,
    define_omissible,
)

LoadStatus = Literal["assigned", "loaded", "delivered", "cancelled"]
Unit = Literal["ton", "yd3", "load"]
# A site is stored in the columns <role>_<field>.
SITE_ROLES = ("pickup", "delivery")
SITE_FIELDS = ("name", "address", "lat", "lng")


class SiteInput(DispatchRequestModel):
    name: Text200
    address: Text500
    lat: Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False), NumberOnly] | None = None
    lng: Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False), NumberOnly] | None = None

    @model_validator(mode="after")
    def validate_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError(f"lat ({self.lat}) and lng ({self.lng}) must be set together")
        return self


class OptionalLoadFields(DispatchRequestModel):
    dispatch_note: OptionalText2000 = None
    contact_note: OptionalText500 = None
    contact_phone: OptionalText30 = None
    truck_number: OptionalText30 = None


class LoadCreate(OptionalLoadFields):
    model_config = declare_example(
        driverId="7f3b1c9e-2a4d-4e6f-8b10-5c7d9e1f3a24",
        loadNumber="L-2041",
        jobName="Highway 89 widening",
        material="3/4 in road base",
        quantity=24,
        unit="ton",
        pickup={"name": "North Pit", "address": "1200 Quarry Rd", "lat": 40.81, "lng": -111.92},
        delivery={"name": "Staging yard", "address": "45 Frontage Rd"},
        scheduledAt="2027-01-11T07:30:00-07:00",
        dispatchNote="Tarp the load.",
    )

    driver_id: UUID
    load_number: Text30
    job_name: Text200
    material: Text100
    quantity: Quantity
    unit: Unit
    pickup: SiteInput
    delivery: SiteInput
    scheduled_at: Timestamp


class LoadUpdate(OptionalLoadFields):
    model_config = declare_example(status="cancelled", cancelReason="Rained out")

    driver_id: UUID = define_omissible()
    load_number: Text30 = define_omissible()
    job_name: Text200 = define_omissible()
    material: Text100 = define_omissible()
    quantity: Quantity = define_omissible()
    unit: Unit = define_omissible()
    pickup: SiteInput = define_omissible()
    delivery: SiteInput = define_omissible()
    scheduled_at: Timestamp = define_omissible()
    status: LoadStatus = define_omissible()
    cancel_reason: OptionalText500 = None


class LoadStatusChange(RequestModel):
    model_config = declare_example(status="loaded", changedAt="2027-01-11T07:42:00-07:00")

    status: Literal["loaded", "delivered"]
    changed_at: Timestamp | None = None


class LoadFilter(DispatchPageParameters):
    driver_id: UUID | None = None
    status: LoadStatus | None = None
    load_number: Text30 | None = None


class Site(ResponseModel):
    name: str
    address: str
    lat: float | None
    lng: float | None


class Load(ResponseModel):
    id: UUID
    company_id: UUID
    driver_id: UUID
    load_number: str
    job_name: str
    material: str
    quantity: float
    unit: Unit
    pickup: Site
    delivery: Site
    scheduled_at: datetime
    dispatch_note: str | None
    contact_note: str | None
    contact_phone: str | None
    truck_number: str | None
    status: LoadStatus
    cancel_reason: str | None
    loaded_at: datetime | None
    delivered_at: datetime | None
    updated_at: datetime

    @classmethod
    def from_row(cls, row: Row) -> Self:
        values = dict(row.items())
        for role in SITE_ROLES:
            values[role] = {field: values[f"{role}_{field}"] for field in SITE_FIELDS}
        return cls.model_validate(values)


class RemovedLoad(ResponseModel):
    id: UUID
    reason: Literal["cancelled", "reassigned"]
    cancel_reason: str | None


class LoadSync(ResponseModel):
    items: list[Load]
    removed: list[RemovedLoad]
    sync_cursor: str


class LoadPage(ResponseModel):
    items: list[Load]
    next_cursor: str | None


class RouteEstimate(ResponseModel):
    distance_km: float
    duration_min: int
