from typing import Literal

from twoply_server.schemas import RequestSchema, ResponseSchema


class PresenceRequest(RequestSchema):
    state: Literal["sitting", "stood"]


class PresenceCountResponse(ResponseSchema):
    sitting_count: int
