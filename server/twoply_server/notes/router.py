from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, status

from twoply_server.auth.dependencies import Caller
from twoply_server.database import DatabaseSession
from twoply_server.deliveries.schemas import DeliveryResponse
from twoply_server.errors import ErrorCode, describe_errors
from twoply_server.notes import service
from twoply_server.notes.schemas import NoteRequest, NoteResponse, WallQuery
from twoply_server.reports.service import create_report

router = APIRouter(
    prefix="/notes", tags=["notes"], responses=describe_errors(ErrorCode.INVALID_TOKEN)
)

NoteId = Annotated[UUID, Path(alias="id")]
WALL_NOTE_ERRORS = describe_errors(ErrorCode.NOTE_NOT_FOUND)


@router.get("", responses=describe_errors(ErrorCode.NOT_FRIENDS))
def list_notes(
    query: Annotated[WallQuery, Query()], caller: Caller, session: DatabaseSession
) -> list[NoteResponse]:
    """List the 100 newest notes on a wall, newest first."""
    return service.list_notes(session, caller, query.owner_id or caller.anonymous_id)


@router.post(
    "",
    responses=describe_errors(
        ErrorCode.INVALID_REQUEST,
        ErrorCode.INVALID_TEXT,
        ErrorCode.INVALID_LOCAL_DATE,
        ErrorCode.NOT_FRIENDS,
        ErrorCode.NOTE_CAP_REACHED,
        ErrorCode.ID_CONFLICT,
    ),
)
def send_note(body: NoteRequest, caller: Caller, session: DatabaseSession) -> DeliveryResponse:
    """Post a note on a friend's wall. A retry of an accepted note succeeds and posts nothing."""
    service.send_note(session, caller, body)
    return DeliveryResponse(id=body.id)


@router.post("/{id}/read", status_code=status.HTTP_204_NO_CONTENT, responses=WALL_NOTE_ERRORS)
def mark_note_read(note_id: NoteId, caller: Caller, session: DatabaseSession) -> None:
    service.mark_note_read(session, caller, note_id)


@router.post("/{id}/report", status_code=status.HTTP_204_NO_CONTENT, responses=WALL_NOTE_ERRORS)
def report_note(note_id: NoteId, caller: Caller, session: DatabaseSession) -> None:
    """Copy a note for the operator. It stays on the wall until the caller deletes or blocks."""
    create_report(session, caller, service.get_wall_note(session, caller, note_id))


@router.post("/{id}/block", status_code=status.HTTP_204_NO_CONTENT, responses=WALL_NOTE_ERRORS)
def block_note_author(note_id: NoteId, caller: Caller, session: DatabaseSession) -> None:
    """Block the author of a note, including an author whose `fromId` is null."""
    service.block_note_author(session, caller, note_id)


@router.delete("/{id}", status_code=status.HTTP_204_NO_CONTENT, responses=WALL_NOTE_ERRORS)
def delete_note(note_id: NoteId, caller: Caller, session: DatabaseSession) -> None:
    service.delete_note(session, caller, note_id)
