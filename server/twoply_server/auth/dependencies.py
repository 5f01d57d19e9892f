from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from twoply_server.auth.tokens import InvalidTokenError, TokenClaims, decode_token
from twoply_server.database import DatabaseSession
from twoply_server.profiles.models import Profile
from twoply_server.settings import AppSettings

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


async def read_token_claims(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    settings: AppSettings,
) -> TokenClaims:
    if credentials is None:
        raise InvalidTokenError
    return decode_token(credentials.credentials, settings)


def load_caller(
    claims: Annotated[TokenClaims, Depends(read_token_claims)], session: DatabaseSession
) -> Profile:
    profile = session.get(Profile, claims.anonymous_id)
    if profile is None or profile.registration_id != claims.registration_id:
        raise InvalidTokenError
    return profile


Caller = Annotated[Profile, Depends(load_caller)]
