import logging

import pytest
from pydantic import ValidationError

from timecard.config import Environment


def test_plain_http_is_refused(client):
    assert client.get("http://localhost/health").json["code"] == "https_required"


def test_https_response_has_hsts(client):
    assert "max-age=" in client.get("/health").headers["Strict-Transport-Security"]


def test_environment_requires_a_secret_key(monkeypatch, tmp_path):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Environment(database_url="postgresql://", photo_directory=tmp_path)


def test_unknown_route_uses_the_error_format(client):
    assert client.get("/unknown").json.keys() == {"code", "message"}


def test_form_body_on_a_json_route_is_refused(client):
    assert client.post("/auth/login", data={"email": "a@example.com"}).status_code == 415


def test_malformed_cursor_is_refused(admin_client):
    assert "cursor" in admin_client.get("/associates?cursor=abc").json["fieldErrors"]


def test_access_log_omits_the_query_string(admin_client, caplog):
    with caplog.at_level(logging.INFO):
        admin_client.get("/associates?search=004217")

    assert ("/associates" in caplog.text, "004217" in caplog.text) == (True, False)
