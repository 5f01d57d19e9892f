"""Create the toilets table"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "toilets",
        sa.Column("id", sa.String(80), nullable=False),
        sa.Column("latitude", sa.Double(), nullable=False),
        sa.Column("longitude", sa.Double(), nullable=False),
        sa.Column("latitude_band", sa.Integer(), nullable=False),
        sa.Column("x", sa.Double(), nullable=False),
        sa.Column("y", sa.Double(), nullable=False),
        sa.Column("z", sa.Double(), nullable=False),
        sa.Column("name", sa.String(255)),
        sa.Column("accessible", sa.Boolean()),
        sa.Column("fee", sa.Boolean()),
        sa.Column("opening_hours", sa.String(255)),
        sa.Column("approximate", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_toilets"),
    )
    op.create_index("ix_toilets_latitude_band_longitude", "toilets", ["latitude_band", "longitude"])


def downgrade() -> None:
    op.drop_table("toilets")
