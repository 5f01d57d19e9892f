"""Create the social tables"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "profiles",
        sa.Column("anonymous_id", sa.Uuid(), nullable=False),
        sa.Column("registration_id", sa.Uuid(), nullable=False),
        sa.Column("secret_hash", sa.LargeBinary(length=32), nullable=False),
        sa.Column("display_name", sa.String(length=20), nullable=False),
        sa.Column("invite_code", sa.String(length=8), nullable=False),
        sa.PrimaryKeyConstraint("anonymous_id", name=op.f("pk_profiles")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_profiles_invite_code")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("subject_hash", sa.LargeBinary(length=32), nullable=False),
        sa.Column("event_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("subject_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index("ix_rate_limit_counters_expires_at", "rate_limit_counters", ["expires_at"])

    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"],
            ["profiles.anonymous_id"],
            name=op.f("fk_blocks_blocked_id_profiles"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"],
            ["profiles.anonymous_id"],
            name=op.f("fk_blocks_blocker_id_profiles"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index("ix_blocks_blocked_id", "blocks", ["blocked_id"])

    op.create_table(
        "daily_usages",
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(length=8), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["sender_id"],
            ["profiles.anonymous_id"],
            name=op.f("fk_daily_usages_sender_id_profiles"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("sender_id", "kind", "local_date", name=op.f("pk_daily_usages")),
    )
    op.create_index("ix_daily_usages_local_date", "daily_usages", ["local_date"])

    op.create_table(
        "friendships",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("friend_id", sa.Uuid(), nullable=False),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["friend_id"],
            ["profiles.anonymous_id"],
            name=op.f("fk_friendships_friend_id_profiles"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.anonymous_id"],
            name=op.f("fk_friendships_profile_id_profiles"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("profile_id", "friend_id", name=op.f("pk_friendships")),
    )
    op.create_index("ix_friendships_friend_id", "friendships", ["friend_id"])

    op.create_table(
        "gifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("from_id", sa.Uuid(), nullable=True),
        sa.Column("to_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["from_id"],
            ["profiles.anonymous_id"],
            name=op.f("fk_gifts_from_id_profiles"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["to_id"],
            ["profiles.anonymous_id"],
            name=op.f("fk_gifts_to_id_profiles"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gifts")),
    )
    op.create_index("ix_gifts_from_id", "gifts", ["from_id"])
    op.create_index("ix_gifts_to_id", "gifts", ["to_id"])

    op.create_table(
        "notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column("to_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.String(length=80), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["from_id"],
            ["profiles.anonymous_id"],
            name=op.f("fk_notes_from_id_profiles"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["to_id"],
            ["profiles.anonymous_id"],
            name=op.f("fk_notes_to_id_profiles"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notes")),
    )
    op.create_index("ix_notes_from_id", "notes", ["from_id"])
    op.create_index("ix_notes_to_id_sent_at", "notes", ["to_id", "sent_at"])

    op.create_table(
        "presences",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.anonymous_id"],
            name=op.f("fk_presences_profile_id_profiles"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("profile_id", name=op.f("pk_presences")),
    )
    op.create_index("ix_presences_expires_at", "presences", ["expires_at"])

    op.create_table(
        "receipts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("body_hash", sa.LargeBinary(length=32), nullable=False),
        sa.ForeignKeyConstraint(
            ["sender_id"],
            ["profiles.anonymous_id"],
            name=op.f("fk_receipts_sender_id_profiles"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipts")),
    )
    op.create_index("ix_receipts_sender_id", "receipts", ["sender_id"])

    op.create_table(
        "reports",
        sa.Column("note_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.String(length=80), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["profiles.anonymous_id"],
            name=op.f("fk_reports_author_id_profiles"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("note_id", name=op.f("pk_reports")),
    )
    op.create_index("ix_reports_author_id", "reports", ["author_id"])


def downgrade() -> None:
    op.drop_table("reports")
    op.drop_table("receipts")
    op.drop_table("presences")
    op.drop_table("notes")
    op.drop_table("gifts")
    op.drop_table("friendships")
    op.drop_table("daily_usages")
    op.drop_table("blocks")
    op.drop_table("rate_limit_counters")
    op.drop_table("profiles")
