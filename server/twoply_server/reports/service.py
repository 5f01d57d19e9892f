from collections.abc import Sequence
from enum import StrEnum

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from twoply_server.auth.service import ban_profile
from twoply_server.clock import get_current_time
from twoply_server.database import build_insert
from twoply_server.errors import DomainError, ErrorCode
from twoply_server.notes.models import Note
from twoply_server.profiles.models import Profile
from twoply_server.profiles.service import lock_profiles
from twoply_server.reports.models import Report


class Resolution(StrEnum):
    DISMISS = "dismiss"
    DELETE_NOTE = "delete-note"
    BAN_AUTHOR = "ban-author"


def create_report(session: Session, reporter: Profile, note: Note) -> None:
    if note.from_id not in lock_profiles(session, reporter, note.from_id):
        raise DomainError(ErrorCode.NOTE_NOT_FOUND)
    session.execute(
        build_insert(session, Report)
        .values(
            note_id=note.id,
            author_id=note.from_id,
            text=note.text,
            reported_at=get_current_time(),
        )
        .on_conflict_do_nothing()
    )


def list_reports(session: Session, limit: int) -> Sequence[Report]:
    return session.scalars(select(Report).order_by(Report.reported_at).limit(limit)).all()


def resolve_report(session: Session, report: Report, resolution: Resolution) -> None:
    if resolution is Resolution.BAN_AUTHOR:
        ban_profile(session, report.author_id)
    elif resolution is Resolution.DELETE_NOTE:
        session.execute(delete(Note).where(Note.id == report.note_id))
    session.execute(delete(Report).where(Report.note_id == report.note_id))
