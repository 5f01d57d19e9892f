from fastapi import APIRouter

from twoply_server.auth import service
from twoply_server.auth.schemas import TokenRequest, TokenResponse
from twoply_server.auth.tokens import encode_token
from twoply_server.database import DatabaseSession
from twoply_server.errors import ErrorCode, describe_errors
from twoply_server.rate_limits.dependencies import RegistrationLimit
from twoply_server.settings import AppSettings

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/token",
    responses=describe_errors(ErrorCode.INVALID_CREDENTIALS, ErrorCode.TOO_MANY_REGISTRATIONS),
)
def create_token(
    body: TokenRequest, session: DatabaseSession, settings: AppSettings, limit: RegistrationLimit
) -> TokenResponse:
    """Exchange an id and its secret for a token. The first call for an id registers it."""
    profile = service.authenticate_profile(session, body.anonymous_id, body.secret, limit)
    return TokenResponse(token=encode_token(profile, settings))
