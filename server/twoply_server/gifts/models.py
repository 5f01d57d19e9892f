from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from twoply_server.database import Base
from twoply_server.profiles.models import create_profile_key


class Gift(Base):
    """An unclaimed gift. It outlives the profile of its sender, who has already paid."""

    __tablename__ = "gifts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    from_id: Mapped[UUID | None] = mapped_column(create_profile_key("SET NULL"), index=True)
    to_id: Mapped[UUID] = mapped_column(create_profile_key(), index=True)
    amount: Mapped[int]
    sent_at: Mapped[datetime]
