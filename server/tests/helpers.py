import secrets
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from threading import Barrier
from uuid import uuid4

from sqlalchemy import func, select

from twoply_server.models import metadata

# At this time three dates are current somewhere: 9, 10 and 11 March.
START_TIME = datetime(2026, 3, 10, 11, 0, tzinfo=UTC)


def create_credentials():
    return {"anonymousId": str(uuid4()), "secret": secrets.token_hex(32)}


class User:
    """A registered profile that calls the API with its token."""

    def __init__(self, client, credentials=None):
        self.client = client
        self.credentials = credentials or create_credentials()
        self.id = self.credentials["anonymousId"]
        self.renew_token()
        profile = self.request("GET", "/profile").json()
        self.invite_code = profile["inviteCode"]
        self.display_name = profile["displayName"]

    def renew_token(self):
        self.token = self.client.post("/auth/token", json=self.credentials).json()["token"]
        self.headers = {"Authorization": f"Bearer {self.token}"}

    def request(self, method, path, body=None):
        return self.client.request(method, path, json=body, headers=self.headers)

    def get_json(self, path):
        return self.request("GET", path).raise_for_status().json()

    def enter_code(self, invite_code):
        return self.request("POST", "/friends", {"inviteCode": invite_code})

    def send_gift(self, recipient, **fields):
        return self.request("POST", "/gifts", build_body("/gifts", recipient, **fields))

    def send_note(self, recipient, **fields):
        return self.request("POST", "/notes", build_body("/notes", recipient, **fields))


def build_body(path, recipient, **fields):
    content = {"/gifts": {"amount": 5}, "/notes": {"text": "Hello"}}[path]
    local_date = datetime.now(UTC).date().isoformat()
    return {"id": str(uuid4()), "toId": recipient.id, "localDate": local_date, **content, **fields}


def get_outcome(response):
    """Return "ok" for a success, or else the error code."""
    return "ok" if response.is_success else response.json()["code"]


def run_concurrently(functions):
    """Start `functions` together, one in each thread, and return the outcomes of the responses."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return get_outcome(function())

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def count_rows(engine, table_name):
    with engine.connect() as connection:
        return connection.scalar(select(func.count()).select_from(metadata.tables[table_name]))


def dump_database(engine):
    """Return the text of every row of every table."""
    with engine.connect() as connection:
        return repr([connection.execute(select(table)).all() for table in metadata.sorted_tables])
