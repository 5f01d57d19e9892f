from typing import Annotated

from fastapi import APIRouter, Query

from twoply_server.database import DatabaseSession
from twoply_server.toilets.geometry import Position
from twoply_server.toilets.schemas import ToiletQuery, ToiletResponse
from twoply_server.toilets.search import find_nearest_toilets

router = APIRouter(tags=["toilets"])


@router.get("/toilets")
def list_toilets(
    query: Annotated[ToiletQuery, Query()], session: DatabaseSession
) -> list[ToiletResponse]:
    """List the `limit` nearest public toilets within `radius` metres, nearest first."""
    rows = find_nearest_toilets(session, Position(query.lat, query.lon), query.radius, query.limit)
    return [ToiletResponse.model_validate(row) for row in rows]
