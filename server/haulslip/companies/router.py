from fastapi import APIRouter

from haulslip.companies import service
from haulslip.companies.dependencies import CurrentCompany
from haulslip.companies.schemas import Company, CompanyUpdate
from haulslip.database import begin_transaction
from haulslip.dependencies import PoolDependency
from haulslip.errors import declare_dispatch_errors

router = APIRouter(tags=["dispatch"], responses=declare_dispatch_errors())


@router.get("/dispatch/company")
async def get_company(company: CurrentCompany) -> Company:
    return company


@router.patch("/dispatch/company")
async def update_company(
    body: CompanyUpdate, company: CurrentCompany, pool: PoolDependency
) -> Company:
    """A digital ticket that was captured while the flag was on is accepted later too."""
    async with begin_transaction(pool) as connection:
        return await service.set_digital_flag(
            connection, company.id, enabled=body.digital_tickets_enabled
        )
