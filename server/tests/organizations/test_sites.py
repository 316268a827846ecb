from tests.factories import post_created


def get_first_site_path(admin_client):
    return f"/sites/{admin_client.get('/sites').json['items'][0]['id']}"


def test_site_name_is_unique(admin_client):
    assert (
        admin_client.post("/sites", json={"name": "Main site"}).json["code"] == "site_name_in_use"
    )


def test_unused_site_is_deleted(admin_client):
    site = post_created(admin_client, "/sites", {"name": "North dock"})

    assert admin_client.delete(f"/sites/{site['id']}").status_code == 204


def test_last_site_is_kept(admin_client):
    assert admin_client.delete(get_first_site_path(admin_client)).json["code"] == "last_site"


def test_site_with_a_device_is_kept(admin_client, device_client):
    post_created(admin_client, "/sites", {"name": "North dock"})

    assert admin_client.delete(get_first_site_path(admin_client)).json["code"] == "site_in_use"
