"""Every error that the API can return. The app shows the messages to its users."""

from collections.abc import Mapping
from enum import StrEnum, auto
from typing import Any, NamedTuple

from twoply_server.schemas import ResponseSchema


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    INVALID_TEXT = auto()
    INVALID_LOCAL_DATE = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_TOKEN = auto()
    INVITE_CODE_NOT_FOUND = auto()
    OWN_INVITE_CODE = auto()
    BLOCKED_BY_YOU = auto()
    FRIEND_LIMIT_REACHED = auto()
    OTHER_FRIEND_LIMIT_REACHED = auto()
    NOT_FRIENDS = auto()
    GIFT_CAP_REACHED = auto()
    NOTE_CAP_REACHED = auto()
    ID_CONFLICT = auto()
    NOTE_NOT_FOUND = auto()
    ROUTE_NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    BODY_TOO_LARGE = auto()
    TOO_MANY_REGISTRATIONS = auto()
    TOO_MANY_WRONG_CODES = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


class ErrorDefinition(NamedTuple):
    status_code: int
    message: str


# Clients retry 429 and 5xx, so a refusal that a retry cannot change must use another status.
ERROR_DEFINITIONS = {
    ErrorCode.INVALID_REQUEST: ErrorDefinition(
        422, "Twoply could not accept that. Check what you entered, or update the app."
    ),
    ErrorCode.INVALID_TEXT: ErrorDefinition(
        422, "That text is blank or has characters that cannot be shown. Try typing it again."
    ),
    ErrorCode.INVALID_LOCAL_DATE: ErrorDefinition(
        422, "The date on your phone looks wrong. Correct it, then try again."
    ),
    ErrorCode.INVALID_CREDENTIALS: ErrorDefinition(
        403, "Twoply could not recognise this phone, so Friends is not available."
    ),
    ErrorCode.INVALID_TOKEN: ErrorDefinition(401, "Twoply needs to reconnect. Try again."),
    ErrorCode.INVITE_CODE_NOT_FOUND: ErrorDefinition(
        404, "That code did not match anyone. Check it and try again."
    ),
    ErrorCode.OWN_INVITE_CODE: ErrorDefinition(
        409, "That is your own code. Enter the code of a friend instead."
    ),
    ErrorCode.BLOCKED_BY_YOU: ErrorDefinition(
        409, "You blocked this person, so they cannot be added again."
    ),
    ErrorCode.FRIEND_LIMIT_REACHED: ErrorDefinition(
        409, "Your friends list is full. Remove someone to add a new friend."
    ),
    ErrorCode.OTHER_FRIEND_LIMIT_REACHED: ErrorDefinition(
        409, "Their friends list is full. Ask them to make room, then try again."
    ),
    ErrorCode.NOT_FRIENDS: ErrorDefinition(403, "This person is not on your friends list."),
    ErrorCode.GIFT_CAP_REACHED: ErrorDefinition(
        409, "You can give up to 100 rolls a day. Send fewer, or try again tomorrow."
    ),
    ErrorCode.NOTE_CAP_REACHED: ErrorDefinition(
        409, "You have sent all your notes for today. You can send more tomorrow."
    ),
    ErrorCode.ID_CONFLICT: ErrorDefinition(409, "That could not be sent. Try sending it again."),
    ErrorCode.NOTE_NOT_FOUND: ErrorDefinition(404, "That note is no longer on your wall."),
    ErrorCode.ROUTE_NOT_FOUND: ErrorDefinition(404, "That is not available. Try updating the app."),
    ErrorCode.METHOD_NOT_ALLOWED: ErrorDefinition(
        405, "That is not possible. Try updating the app."
    ),
    ErrorCode.BODY_TOO_LARGE: ErrorDefinition(413, "That is too long to send."),
    ErrorCode.TOO_MANY_REGISTRATIONS: ErrorDefinition(
        429, "Too many phones have joined from this network. Try again in an hour."
    ),
    ErrorCode.TOO_MANY_WRONG_CODES: ErrorDefinition(
        429, "Too many codes did not match. Try again in an hour."
    ),
    ErrorCode.INTERNAL_ERROR: ErrorDefinition(
        500, "Something went wrong on our side. Try again soon."
    ),
    ErrorCode.SERVICE_UNAVAILABLE: ErrorDefinition(503, "Twoply is busy. Try again soon."),
}


class ErrorResponse(ResponseSchema):
    code: ErrorCode
    message: str


class DomainError(Exception):
    """A refusal. It rolls back the request's transaction unless `should_commit` is true."""

    def __init__(
        self,
        code: ErrorCode,
        *,
        headers: Mapping[str, str] | None = None,
        should_commit: bool = False,
    ) -> None:
        super().__init__(code)
        self.code = code
        self.headers = headers
        self.should_commit = should_commit


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` of a route that can return `codes`."""
    codes_by_status: dict[int, list[ErrorCode]] = {}
    for code in codes:
        codes_by_status.setdefault(ERROR_DEFINITIONS[code].status_code, []).append(code)
    return {
        status_code: {
            "model": ErrorResponse,
            "description": "\n\n".join(
                f"`{code}`: {ERROR_DEFINITIONS[code].message}" for code in status_codes
            ),
        }
        for status_code, status_codes in codes_by_status.items()
    }
