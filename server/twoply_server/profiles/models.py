from uuid import UUID

from sqlalchemy import ForeignKey, LargeBinary, String
from sqlalchemy.orm import Mapped, mapped_column

from twoply_server.database import Base

MAX_DISPLAY_NAME_LENGTH = 20
INVITE_CODE_LENGTH = 8


class Profile(Base):
    __tablename__ = "profiles"

    anonymous_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Random. It binds tokens to this row, so they stay invalid if the id registers again.
    registration_id: Mapped[UUID]
    secret_hash: Mapped[bytes] = mapped_column(LargeBinary(32))
    display_name: Mapped[str] = mapped_column(String(MAX_DISPLAY_NAME_LENGTH))
    invite_code: Mapped[str] = mapped_column(String(INVITE_CODE_LENGTH), unique=True)


def create_profile_key(on_delete: str = "CASCADE") -> ForeignKey:
    """Return a foreign key to a profile. By default, deleting the profile deletes the row."""
    return ForeignKey(Profile.anonymous_id, ondelete=on_delete)
