from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from haulslip.companies import service
from haulslip.companies.schemas import Company
from haulslip.errors import InvalidTokenError

api_key_scheme = HTTPBearer(
    scheme_name="apiKey", description="The key that `create-company` prints.", auto_error=False
)


async def authenticate_company(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(api_key_scheme)],
) -> Company:
    if credentials is None:
        raise InvalidTokenError
    return await service.authenticate_api_key(request.app.state.pool, credentials.credentials)


CurrentCompany = Annotated[Company, Depends(authenticate_company)]
