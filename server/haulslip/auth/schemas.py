from datetime import datetime
from typing import Annotated

from pydantic import Field

from haulslip.companies.schemas import Company
from haulslip.drivers.passwords import NewPassword
from haulslip.drivers.schemas import Driver
from haulslip.schemas import (
    Language,
    NoNul,
    RequestModel,
    ResponseModel,
    Text30,
    Text100,
    Text500,
    declare_example,
)

EnteredPassword = Annotated[str, Field(min_length=1, max_length=1000), NoNul]


class AccountIdentifier(RequestModel):
    company_code: Text100
    username: Text500 = Field(description="A username or an e-mail address, in any case.")


class LoginRequest(AccountIdentifier):
    model_config = declare_example(
        companyCode="REDROCK", username="ray", password="a long passphrase"
    )

    password: EnteredPassword


class PasswordChange(RequestModel):
    model_config = declare_example(
        currentPassword="a long passphrase", newPassword="another long passphrase"
    )

    current_password: EnteredPassword
    new_password: NewPassword


class PasswordResetRequest(AccountIdentifier):
    model_config = declare_example(companyCode="REDROCK", username="ray", language="es")

    language: Language | None = None


class PasswordResetConfirmation(AccountIdentifier):
    model_config = declare_example(
        companyCode="REDROCK", username="ray", code="492817", newPassword="another long passphrase"
    )

    code: Text30
    new_password: NewPassword


class DeviceRegistration(RequestModel):
    model_config = declare_example(pushToken="5b0c1f0e-7c55-4a0e-9d0b-3f6f2f0f8a11", language="es")

    push_token: Text500
    language: Language


class Profile(ResponseModel):
    driver: Driver
    company: Company
    server_time: datetime


class TokenResponse(ResponseModel):
    token: str


class LoginResponse(Profile):
    token: str
