from datetime import datetime
from uuid import UUID

from pydantic import Field

from twoply_server.schemas import RequestSchema, ResponseSchema


class FriendRequest(RequestSchema):
    invite_code: str = Field(max_length=64, description="Case, spaces and hyphens are ignored.")


class FriendResponse(ResponseSchema):
    friend_id: UUID = Field(description="The friend's `anonymousId`.")
    display_name: str
    added_at: datetime
