from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from haulslip.auth.sessions import DriverSession, authenticate_token
from haulslip.errors import InvalidTokenError

token_scheme = HTTPBearer(
    scheme_name="driverToken", description="The token from `POST /auth/login`.", auto_error=False
)


async def authenticate_driver(
    request: Request, bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(token_scheme)]
) -> DriverSession:
    if bearer is None:
        raise InvalidTokenError
    state = request.app.state
    return await authenticate_token(state.pool, state.settings, bearer.credentials)


CurrentSession = Annotated[DriverSession, Depends(authenticate_driver)]
