import json
from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest

ROW_ID = str(uuid4())


def send_cursor(admin_client, path, values):
    cursor = urlsafe_b64encode(json.dumps(values).encode()).decode()
    return admin_client.get(path, query_string={"cursor": cursor})


@pytest.mark.parametrize(
    ("path", "valid_values", "crafted_values"),
    [
        ("/sites", ["a"], ["a\x00"]),
        ("/sites", ["a"], ["\ud800"]),
        ("/sites", ["a"], []),
        ("/sites", ["a"], {"name": "a"}),
        ("/associates", ["a", ROW_ID], [None, ROW_ID]),
        ("/associates", ["a", ROW_ID], ["a", "b"]),
        ("/questions", [1, ROW_ID], [10**30, ROW_ID]),
        ("/devices", ["2026-06-01T00:00:00Z", ROW_ID], ["0001-01-01T00:00:00+23:59", ROW_ID]),
    ],
)
def test_crafted_cursor_is_refused(admin_client, path, valid_values, crafted_values):
    assert send_cursor(admin_client, path, valid_values).status_code == 200
    assert "cursor" in send_cursor(admin_client, path, crafted_values).json["fieldErrors"]


def test_offset_of_a_local_time_is_ignored(admin_client):
    values = ["2026-06-01", "09:00+23:59", ROW_ID]

    assert send_cursor(admin_client, "/dashboard/late-shifts", values).status_code == 200
