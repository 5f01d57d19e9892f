from uuid import UUID

from pydantic import Field

from twoply_server.profiles.models import MAX_DISPLAY_NAME_LENGTH
from twoply_server.schemas import RequestSchema, ResponseSchema


class ProfileRequest(RequestSchema):
    display_name: str = Field(max_length=MAX_DISPLAY_NAME_LENGTH)


class ProfileResponse(ResponseSchema):
    anonymous_id: UUID
    display_name: str
    invite_code: str
