from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from twoply_server.database import Base
from twoply_server.profiles.models import create_profile_key


class Presence(Base):
    """A user who is sitting now."""

    __tablename__ = "presences"

    profile_id: Mapped[UUID] = mapped_column(create_profile_key(), primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
