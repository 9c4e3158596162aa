from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from haulslip.auth import service as auth
from haulslip.companies.dependencies import CurrentCompany
from haulslip.database import begin_transaction
from haulslip.dependencies import PoolDependency, SettingsDependency
from haulslip.drivers import service
from haulslip.drivers.passwords import hash_password
from haulslip.drivers.schemas import Driver, DriverCreate, DriverPage, DriverUpdate
from haulslip.errors import (
    EmailExistsError,
    InvalidCursorError,
    NotFoundError,
    UsernameExistsError,
    declare_dispatch_errors,
)
from haulslip.mail import service as mail
from haulslip.mail.templates import ACCOUNT_CREATED
from haulslip.pagination import DispatchPageParameters

router = APIRouter(tags=["dispatch"])


@router.get("/dispatch/drivers", responses=declare_dispatch_errors(InvalidCursorError))
async def list_drivers(
    page: Annotated[DispatchPageParameters, Query()], company: CurrentCompany, pool: PoolDependency
) -> DriverPage:
    return await service.list_drivers(pool, company.id, page)


@router.post(
    "/dispatch/drivers",
    status_code=201,
    responses=declare_dispatch_errors(UsernameExistsError, EmailExistsError),
)
async def create_driver(
    body: DriverCreate, company: CurrentCompany, pool: PoolDependency, settings: SettingsDependency
) -> Driver:
    """A driver with an `email` is sent the company code and username, never the password."""
    password_hash = await hash_password(body.password, settings.bcrypt_rounds)
    async with begin_transaction(pool) as connection:
        driver = await service.create_driver(connection, company.id, body, password_hash)
        if driver.email and settings.is_mail_enabled:
            await mail.enqueue_mail(
                connection,
                driver.email,
                ACCOUNT_CREATED,
                body.language,
                display_name=driver.display_name,
                username=driver.username,
                company_name=company.name,
                company_code=company.code,
            )
    return driver


@router.patch(
    "/dispatch/drivers/{driver_id}",
    responses=declare_dispatch_errors(NotFoundError, UsernameExistsError, EmailExistsError),
)
async def update_driver(
    driver_id: UUID,
    body: DriverUpdate,
    company: CurrentCompany,
    pool: PoolDependency,
    settings: SettingsDependency,
) -> Driver:
    """`active: false` takes effect at once. A new `password` ends all the driver's sessions."""
    password_hash = body.password and await hash_password(body.password, settings.bcrypt_rounds)
    async with begin_transaction(pool) as connection:
        driver = await service.update_driver(connection, company.id, driver_id, body)
        if password_hash:
            await auth.replace_password(connection, driver_id, password_hash)
    return driver
