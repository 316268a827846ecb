def test_used_device_token_is_refused_under_another_secret_key(monkeypatch, app, device_client):
    device_client.get("/roster")
    monkeypatch.setitem(app.config, "SECRET_KEY", "another-secret-key-of-at-least-32-characters")

    assert device_client.get("/roster").json["code"] == "token_invalid"
