from typing import Annotated
from uuid import UUID

from pydantic import EmailStr, StrictBool

from haulslip.drivers.passwords import NewPassword
from haulslip.schemas import (
    BlankAsNone,
    DispatchRequestModel,
    Language,
    OptionalText30,
    ResponseModel,
    Text100,
    declare_example,
    define_omissible,
)

OptionalEmail = Annotated[EmailStr | None, BlankAsNone]


class DriverCreate(DispatchRequestModel):
    model_config = declare_example(
        username="ray",
        displayName="Ray Ortega",
        password="a long passphrase",
        email="ray@example.com",
        truckNumber="T-14",
    )

    username: Text100
    display_name: Text100
    password: NewPassword
    email: OptionalEmail = None
    truck_number: OptionalText30 = None
    language: Language | None = None


class DriverUpdate(DispatchRequestModel):
    model_config = declare_example(truckNumber="T-22", active=True)

    username: Text100 = define_omissible()
    display_name: Text100 = define_omissible()
    password: NewPassword | None = None
    email: OptionalEmail = None
    truck_number: OptionalText30 = None
    language: Language | None = None
    active: StrictBool = define_omissible()


class Driver(ResponseModel):
    id: UUID
    company_id: UUID
    username: str
    email: str | None
    display_name: str
    truck_number: str | None
    active: bool


class DriverPage(ResponseModel):
    items: list[Driver]
    next_cursor: str | None
