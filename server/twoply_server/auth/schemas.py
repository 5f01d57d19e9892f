from uuid import UUID

from pydantic import Field

from twoply_server.schemas import RequestSchema, ResponseSchema


class TokenRequest(RequestSchema):
    anonymous_id: UUID
    secret: str = Field(pattern=r"^[0-9a-fA-F]{64}$", repr=False)


class TokenResponse(ResponseSchema):
    token: str = Field(description="A JWT with `sub`, `iat` and `exp` claims.")
