from datetime import datetime
from uuid import UUID

from pydantic import Field

from twoply_server.deliveries.schemas import DeliveryRequest
from twoply_server.schemas import ResponseSchema


class GiftRequest(DeliveryRequest):
    amount: int = Field(ge=1, le=50, strict=True)


class GiftResponse(ResponseSchema):
    id: UUID
    from_id: UUID | None = Field(description="Null if the sender is no longer a friend.")
    from_display_name: str | None = Field(description="Null when `fromId` is null.")
    amount: int
    sent_at: datetime
