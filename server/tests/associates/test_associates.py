import pytest

from tests.factories import create_associate, get_associate, send_punch


def list_names(admin_client, **query):
    items = admin_client.get("/associates", query_string=query).json["items"]
    return [item["displayName"] for item in items]


def test_badge_in_use_is_refused_in_any_letter_case(tenant):
    create_associate(tenant, badgeId="ab12")

    response = tenant.client.post("/associates", json={"displayName": "Jon", "badgeId": "AB12"})

    assert (response.status_code, response.json["code"]) == (409, "badge_in_use")


def test_badge_can_repeat_across_organizations(tenant, other_tenant):
    create_associate(other_tenant, badgeId="1001")

    assert create_associate(tenant, badgeId="1001")["badgeId"] == "1001"


@pytest.mark.parametrize("badge_id", ["", "12-34", "1" * 33, "ñ123"])
def test_malformed_badge_is_refused(admin_client, badge_id):
    response = admin_client.post("/associates", json={"displayName": "Jon", "badgeId": badge_id})

    assert "badgeId" in response.json["fieldErrors"]


def test_search_ignores_accents_and_word_order(tenant):
    create_associate(tenant, displayName="José Muñoz")
    create_associate(tenant, displayName="Jon Weber")

    assert list_names(tenant.client, search="munoz JOSÉ") == ["José Muñoz"]


@pytest.mark.parametrize("search", ["ab1", "p-7"])
def test_search_matches_an_id_prefix_in_any_letter_case(tenant, search):
    create_associate(tenant, badgeId="AB12", payrollId="P-77")

    assert list_names(tenant.client, search=search) == ["Maya Santos"]


def test_search_treats_wildcards_as_text(admin_client, associate):
    assert list_names(admin_client, search="%") == []


def test_cursor_continues_the_list(tenant):
    for name in ("Cy", "Ana", "Bo"):
        create_associate(tenant, displayName=name)
    cursor = tenant.client.get("/associates?limit=2").json["nextCursor"]

    assert list_names(tenant.client, cursor=cursor) == ["Cy"]


def test_associate_without_punches_is_deleted(admin_client, associate):
    admin_client.delete(f"/associates/{associate['id']}")

    assert list_names(admin_client) == []


def test_associate_with_punches_is_deactivated_instead(tenant, device_client, associate):
    send_punch(device_client, associate, "in")

    tenant.client.delete(f"/associates/{associate['id']}")

    assert get_associate(tenant, associate)["active"] is False
