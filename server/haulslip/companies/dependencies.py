from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from haulslip.companies import service
from haulslip.companies.schemas import Company
from haulslip.errors import InvalidTokenError, ValidationFailedError

api_key_scheme = HTTPBearer(
    scheme_name="apiKey", description="The key that `create-company` prints.", auto_error=False
)


def _refuse_repeated_parameters(request: Request) -> None:
    """FastAPI keeps only the last value, so an export would silently omit rows."""
    for name in request.query_params:
        if len(request.query_params.getlist(name)) > 1:
            raise ValidationFailedError({name: "must be given at most once"})


async def authenticate_company(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(api_key_scheme)],
) -> Company:
    if credentials is None:
        raise InvalidTokenError
    company = await service.authenticate_api_key(request.app.state.pool, credentials.credentials)
    _refuse_repeated_parameters(request)
    return company


CurrentCompany = Annotated[Company, Depends(authenticate_company)]
