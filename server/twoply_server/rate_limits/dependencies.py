from typing import Annotated

from fastapi import Depends, Request

from twoply_server.auth.dependencies import Caller
from twoply_server.errors import ErrorCode
from twoply_server.rate_limits.service import RateLimit, get_client_network
from twoply_server.settings import AppSettings


async def build_registration_limit(request: Request, settings: AppSettings) -> RateLimit:
    # Uvicorn sets the client from X-Forwarded-For only for the proxies in FORWARDED_ALLOW_IPS.
    return RateLimit(
        error_code=ErrorCode.TOO_MANY_REGISTRATIONS,
        subject=get_client_network(request.client.host if request.client else ""),
        max_events=settings.registrations_per_hour,
        hash_key=settings.signing_key.get_secret_value(),
    )


async def build_wrong_code_limit(caller: Caller, settings: AppSettings) -> RateLimit:
    return RateLimit(
        error_code=ErrorCode.TOO_MANY_WRONG_CODES,
        subject=str(caller.anonymous_id),
        max_events=settings.wrong_codes_per_hour,
        hash_key=settings.signing_key.get_secret_value(),
    )


RegistrationLimit = Annotated[RateLimit, Depends(build_registration_limit)]
WrongCodeLimit = Annotated[RateLimit, Depends(build_wrong_code_limit)]
