from sqlalchemy import Double, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from twoply_server.database import Base
from twoply_server.toilets.place import MAX_TEXT_LENGTH


class Toilet(Base):
    __tablename__ = "toilets"
    # A box query scans one longitude range per band, so it reads no rows from elsewhere.
    __table_args__ = (Index(None, "latitude_band", "longitude"),)

    id: Mapped[str] = mapped_column(String(80), primary_key=True)
    latitude: Mapped[float] = mapped_column(Double)
    longitude: Mapped[float] = mapped_column(Double)
    latitude_band: Mapped[int]
    # The position as a unit vector, which lets SQL sort by distance without trigonometry.
    x: Mapped[float] = mapped_column(Double)
    y: Mapped[float] = mapped_column(Double)
    z: Mapped[float] = mapped_column(Double)
    name: Mapped[str | None] = mapped_column(String(MAX_TEXT_LENGTH))
    accessible: Mapped[bool | None]
    fee: Mapped[bool | None]
    opening_hours: Mapped[str | None] = mapped_column(String(MAX_TEXT_LENGTH))
    approximate: Mapped[bool]
