from datetime import datetime
from uuid import UUID

from pydantic import Field

from twoply_server.deliveries.schemas import DeliveryRequest
from twoply_server.notes.models import MAX_NOTE_LENGTH
from twoply_server.schemas import RequestSchema, ResponseSchema


class NoteRequest(DeliveryRequest):
    text: str = Field(max_length=MAX_NOTE_LENGTH)


class WallQuery(RequestSchema):
    owner_id: UUID | None = Field(default=None, description="A friend. Defaults to the caller.")


class NoteResponse(ResponseSchema):
    id: UUID
    from_id: UUID | None = Field(description="Null unless the author is the caller or a friend.")
    from_display_name: str | None = Field(description="Null when `fromId` is null.")
    to_id: UUID
    text: str
    sent_at: datetime
    read_at: datetime | None = Field(description="Always null on a friend's wall.")
