from pydantic import Field

from twoply_server.schemas import RequestSchema, ResponseSchema

MAX_RADIUS_METRES = 50_000
MAX_RESULT_COUNT = 200


class ToiletQuery(RequestSchema):
    lat: float = Field(ge=-90, le=90, allow_inf_nan=False)
    lon: float = Field(ge=-180, le=180, allow_inf_nan=False)
    radius: float = Field(
        default=2_000, ge=1, le=MAX_RADIUS_METRES, allow_inf_nan=False, description="In metres."
    )
    limit: int = Field(default=100, ge=1, le=MAX_RESULT_COUNT)


class ToiletResponse(ResponseSchema):
    """A null attribute is unknown."""

    id: str
    lat: float
    lon: float
    name: str | None
    accessible: bool | None = Field(description="Wheelchair access.")
    fee: bool | None
    opening_hours: str | None = Field(description="OpenStreetMap syntax or free text.")
    approximate: bool = Field(description="The position is that of the venue, not the toilet.")
