"""Imports every model, so that `metadata` describes the whole schema."""

import twoply_server.deliveries.models
import twoply_server.friends.models
import twoply_server.gifts.models
import twoply_server.notes.models
import twoply_server.presence.models
import twoply_server.profiles.models
import twoply_server.rate_limits.models
import twoply_server.reports.models
import twoply_server.toilets.models  # noqa: F401
from twoply_server.database import Base

metadata = Base.metadata
