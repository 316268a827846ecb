import pytest

from tests.factories import create_job


def list_names(admin_client, **query):
    return [job["name"] for job in admin_client.get("/jobs", query_string=query).json["items"]]


def test_code_in_use_is_refused_in_any_letter_case(tenant):
    create_job(tenant, code="pk1")

    response = tenant.client.post("/jobs", json={"code": "PK1", "name": "Picking"})

    assert (response.status_code, response.json["code"]) == (409, "job_code_in_use")


def test_code_can_repeat_across_organizations(tenant, other_tenant):
    create_job(other_tenant, code="PK1")

    assert create_job(tenant, code="PK1")["code"] == "PK1"


@pytest.mark.parametrize("code", [" ", "A" * 33, "A\nB"])
def test_malformed_code_is_refused(admin_client, code):
    response = admin_client.post("/jobs", json={"code": code, "name": "Picking"})

    assert "code" in response.json["fieldErrors"]


def test_deletion_deactivates_the_job(tenant):
    job = create_job(tenant, name="Packing")

    tenant.client.delete(f"/jobs/{job['id']}")

    assert list_names(tenant.client, active=False) == ["Packing"]


def test_inactive_job_can_be_reactivated(tenant):
    job = create_job(tenant, name="Packing", active=False)

    tenant.client.patch(f"/jobs/{job['id']}", json={"active": True})

    assert list_names(tenant.client, active=True) == ["Packing"]


@pytest.mark.parametrize("search", ["dock LOAD", "ld-2"])
def test_search_matches_name_or_code(tenant, search):
    create_job(tenant, name="Loading dock", code="LD-20")
    create_job(tenant, name="Packing")

    assert list_names(tenant.client, search=search) == ["Loading dock"]


def test_search_ignores_accents(tenant):
    create_job(tenant, name="Recepción")

    assert list_names(tenant.client, search="recepcion") == ["Recepción"]


def test_order_ignores_letter_case_and_accents(tenant):
    for name in ("Packing", "forklift", "Área de carga"):
        create_job(tenant, name=name)

    assert list_names(tenant.client) == ["Área de carga", "forklift", "Packing"]


def test_list_filters_by_type(tenant):
    create_job(tenant, name="Packing")
    create_job(tenant, name="Training", type="costCenter")

    assert list_names(tenant.client, type="costCenter") == ["Training"]
