from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.context import AppContext
from app.errors import NotFoundError
from app.models.users import User, UserRole
from app.services.sessions import Authentication, InvalidTokenError, authenticate_token


# These dependencies are async because FastAPI runs a synchronous one in a thread.
async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_authentication(context: Context, credentials: BearerCredentials) -> Authentication:
    if credentials is None:
        raise InvalidTokenError
    return await authenticate_token(context, credentials.credentials)


CurrentAuthentication = Annotated[Authentication, Depends(get_authentication)]


async def get_current_user(authentication: CurrentAuthentication) -> User:
    return authentication.user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_admin(user: CurrentUser) -> User:
    # The app signs out on 403, so an admin-only route does not exist for a member.
    if user.role is not UserRole.ADMIN:
        raise NotFoundError
    return user


CurrentAdmin = Annotated[User, Depends(get_current_admin)]
