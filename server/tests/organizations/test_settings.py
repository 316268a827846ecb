def test_patch_changes_only_the_given_settings(admin_client):
    original = admin_client.get("/settings").json

    admin_client.patch("/settings", json={"minBreakMinutes": 30})

    assert admin_client.get("/settings").json == original | {"minBreakMinutes": 30}


def test_out_of_range_error_names_the_field_and_value(admin_client):
    response = admin_client.patch("/settings", json={"minBreakMinutes": 150})

    assert response.json["fieldErrors"] == {
        "minBreakMinutes": "Input should be less than or equal to 120, got 150"
    }


def test_one_identification_method_stays_on(admin_client):
    admin_client.patch("/settings", json={"allowBadge": False, "allowQr": False})

    assert admin_client.patch("/settings", json={"allowHid": False}).status_code == 422
