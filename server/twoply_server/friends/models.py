from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from twoply_server.database import Base
from twoply_server.profiles.models import create_profile_key


class Friendship(Base):
    """One direction of a friendship. The two directions are written and deleted together."""

    __tablename__ = "friendships"

    profile_id: Mapped[UUID] = mapped_column(create_profile_key(), primary_key=True)
    friend_id: Mapped[UUID] = mapped_column(create_profile_key(), primary_key=True, index=True)
    added_at: Mapped[datetime]


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UUID] = mapped_column(create_profile_key(), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(create_profile_key(), primary_key=True, index=True)
