import hashlib

import pytest

from twoply_server.deliveries.service import hash_body
from twoply_server.gifts.schemas import GiftRequest
from twoply_server.notes.schemas import NoteRequest

ID = "00000000-0000-4000-8000-000000000001"
TO_ID = "00000000-0000-4000-8000-000000000002"


@pytest.mark.parametrize(
    ("schema", "content", "expected_json"),
    [(GiftRequest, {"amount": 5}, '"amount":5'), (NoteRequest, {"text": "é"}, '"text":"é"')],
)
def test_body_hash_matches_stored_receipts(schema, content, expected_json):
    """A change to the hashed form would turn retries of earlier requests into conflicts."""
    body = schema.model_validate({"id": ID, "toId": TO_ID, "localDate": "2026-03-10", **content})
    expected = f'{{"id":"{ID}","to_id":"{TO_ID}",{expected_json}}}'

    assert hash_body(body) == hashlib.sha256(expected.encode()).digest()
