from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tepore.accounts.models import User
from tepore.auth.service import Authentication, authenticate_access_token
from tepore.database import DatabaseSession
from tepore.errors import UnauthorizedError

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def _authenticate_request(bearer: BearerCredentials, session: DatabaseSession) -> Authentication:
    if bearer is None:
        raise UnauthorizedError
    return authenticate_access_token(session, bearer.credentials)


CurrentAuthentication = Annotated[Authentication, Depends(_authenticate_request)]


async def _get_current_user(authentication: CurrentAuthentication) -> User:
    return authentication.user


CurrentUser = Annotated[User, Depends(_get_current_user)]
