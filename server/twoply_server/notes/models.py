from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, String
from sqlalchemy.orm import Mapped, mapped_column

from twoply_server.database import Base
from twoply_server.profiles.models import create_profile_key

MAX_NOTE_LENGTH = 80


class Note(Base):
    __tablename__ = "notes"
    __table_args__ = (Index(None, "to_id", "sent_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    from_id: Mapped[UUID] = mapped_column(create_profile_key(), index=True)
    to_id: Mapped[UUID] = mapped_column(create_profile_key())
    text: Mapped[str] = mapped_column(String(MAX_NOTE_LENGTH))
    sent_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
