from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from twoply_server.clock import get_current_time
from twoply_server.deliveries.service import DailyCap, accept_delivery
from twoply_server.errors import DomainError, ErrorCode
from twoply_server.friends.service import block_profile, get_visible_names, require_friendship
from twoply_server.notes.models import Note
from twoply_server.notes.schemas import NoteRequest, NoteResponse
from twoply_server.profiles.models import Profile
from twoply_server.text import normalize_text

# The members' cap. The server stores no membership, so the app enforces the free cap.
NOTE_CAP = DailyCap(kind="notes", max_quantity=6, error_code=ErrorCode.NOTE_CAP_REACHED)
MAX_LISTED_NOTES = 100


def send_note(session: Session, caller: Profile, body: NoteRequest) -> None:
    if accept_delivery(session, caller, body, NOTE_CAP, quantity=1):
        session.add(
            Note(
                id=body.id,
                from_id=caller.anonymous_id,
                to_id=body.to_id,
                text=normalize_text(body.text),
                sent_at=get_current_time(),
            )
        )


def list_notes(session: Session, caller: Profile, owner_id: UUID) -> list[NoteResponse]:
    is_own_wall = owner_id == caller.anonymous_id
    if not is_own_wall:
        require_friendship(session, caller, owner_id)
    notes = session.scalars(
        select(Note)
        .where(Note.to_id == owner_id)
        .order_by(Note.sent_at.desc(), Note.id)
        .limit(MAX_LISTED_NOTES)
    ).all()
    names = get_visible_names(session, caller, {note.from_id for note in notes})
    return [
        NoteResponse(
            id=note.id,
            from_id=note.from_id if note.from_id in names else None,
            from_display_name=names.get(note.from_id),
            to_id=note.to_id,
            text=note.text,
            sent_at=note.sent_at,
            # The time of reading would tell friends when the owner was in the bathroom.
            read_at=note.read_at if is_own_wall else None,
        )
        for note in notes
    ]


def get_wall_note(session: Session, caller: Profile, note_id: UUID) -> Note:
    """Return the note `note_id` if it is on the wall of `caller`."""
    note = session.get(Note, note_id)
    if note is None or note.to_id != caller.anonymous_id:
        raise DomainError(ErrorCode.NOTE_NOT_FOUND)
    return note


def mark_note_read(session: Session, caller: Profile, note_id: UUID) -> None:
    get_wall_note(session, caller, note_id)
    session.execute(
        update(Note)
        .where(Note.id == note_id, Note.read_at.is_(None))
        .values(read_at=get_current_time())
    )


def delete_note(session: Session, caller: Profile, note_id: UUID) -> None:
    get_wall_note(session, caller, note_id)
    session.execute(delete(Note).where(Note.id == note_id))


def block_note_author(session: Session, caller: Profile, note_id: UUID) -> None:
    block_profile(session, caller, get_wall_note(session, caller, note_id).from_id)
