from dataclasses import dataclass

from twoply_server.toilets.geometry import Position

# The length limit of an OpenStreetMap tag value.
MAX_TEXT_LENGTH = 255


@dataclass(frozen=True, slots=True)
class Place:
    """A toilet from a data source, before it is stored. None means unknown."""

    id: str
    position: Position
    name: str | None = None
    accessible: bool | None = None
    fee: bool | None = None
    opening_hours: str | None = None
    approximate: bool = False
