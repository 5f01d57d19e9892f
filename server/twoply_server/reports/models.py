from datetime import datetime
from uuid import UUID

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from twoply_server.database import Base
from twoply_server.notes.models import MAX_NOTE_LENGTH
from twoply_server.profiles.models import create_profile_key


class Report(Base):
    """A copy of a reported note, kept until an operator resolves it."""

    __tablename__ = "reports"

    note_id: Mapped[UUID] = mapped_column(primary_key=True)
    author_id: Mapped[UUID] = mapped_column(create_profile_key(), index=True)
    text: Mapped[str] = mapped_column(String(MAX_NOTE_LENGTH))
    reported_at: Mapped[datetime]
