from typing import Annotated
from uuid import UUID

from pydantic import StrictBool, StringConstraints

from haulslip.schemas import DispatchRequestModel, ResponseModel, Text100, declare_example

CompanyCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z0-9_-]{2,30}$")
]


class CompanyCreate(DispatchRequestModel):
    code: CompanyCode
    name: Text100


class CompanyUpdate(DispatchRequestModel):
    model_config = declare_example(digitalTicketsEnabled=True)

    digital_tickets_enabled: StrictBool


class Company(ResponseModel):
    id: UUID
    code: str
    name: str
    active: bool
    digital_tickets_enabled: bool


class CompanyWithApiKey(Company):
    api_key: str
