from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

import jwt

from twoply_server.clock import get_current_time
from twoply_server.errors import DomainError, ErrorCode
from twoply_server.profiles.models import Profile
from twoply_server.settings import Settings

ALGORITHM = "HS256"


class InvalidTokenError(DomainError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_TOKEN, headers={"WWW-Authenticate": "Bearer"})


class TokenClaims(NamedTuple):
    anonymous_id: UUID
    registration_id: UUID


def encode_token(profile: Profile, settings: Settings) -> str:
    now = get_current_time()
    claims = {
        "sub": str(profile.anonymous_id),
        "registration": str(profile.registration_id),
        "iat": now,
        "exp": now + timedelta(seconds=settings.token_lifetime_seconds),
    }
    return jwt.encode(claims, settings.signing_key.get_secret_value(), ALGORITHM)


def decode_token(token: str, settings: Settings) -> TokenClaims:
    try:
        claims = jwt.decode(
            token,
            settings.signing_key.get_secret_value(),
            algorithms=[ALGORITHM],
            # The host that issued the token can have a clock slightly ahead of this one.
            options={"require": ["sub", "registration", "exp"], "verify_iat": False},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return TokenClaims(UUID(claims["sub"]), UUID(claims["registration"]))
