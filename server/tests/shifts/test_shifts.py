from functools import partial

import pytest

from tests.factories import (
    build_shift,
    create_associate,
    create_client,
    create_job,
    create_shift,
    run_concurrently,
)
from tests.shifts.helpers import list_dates


def post_shift(tenant, associate, **fields):
    return tenant.client.post("/shifts", json=build_shift(associate, **fields))


def patch_shift(tenant, shift, **changes):
    return tenant.client.patch(f"/shifts/{shift['id']}", json=changes)


def test_times_are_returned_as_hours_and_minutes(tenant, associate):
    shift = create_shift(tenant, associate, start="08:00", end="16:30")

    assert (shift["start"], shift["end"]) == ("08:00", "16:30")


@pytest.mark.parametrize("end", ["09:00", "24:00", "5:00", "17:00:30", "17:00Z", 1700, None])
def test_invalid_end_is_refused(tenant, associate, end):
    response = post_shift(tenant, associate, start="09:00", end=end)

    assert list(response.json["fieldErrors"]) == ["end"]


@pytest.mark.parametrize(
    ("date", "start", "end"),
    [
        ("2026-03-02", "20:00", "22:01"),
        ("2026-03-03", "05:59", "12:00"),
        ("2026-03-02", "23:00", "01:00"),
    ],
)
def test_overlap_error_names_the_other_shift(tenant, associate, date, start, end):
    overnight = {"date": "2026-03-02", "start": "22:00", "end": "06:00"}
    create_shift(tenant, associate, **overnight)

    response = post_shift(tenant, associate, date=date, start=start, end=end)

    assert (response.status_code, response.json["code"]) == (409, "shift_overlap")
    assert response.json["conflictingShift"] == overnight


def test_overnight_shift_cannot_reach_into_the_next_shift(tenant, associate):
    create_shift(tenant, associate, date="2026-03-03", start="05:00")

    response = post_shift(tenant, associate, date="2026-03-02", start="22:00", end="06:00")

    assert response.json["code"] == "shift_overlap"


def test_shift_can_start_when_another_ends(tenant, associate):
    create_shift(tenant, associate, start="09:00", end="13:00")

    assert post_shift(tenant, associate, start="13:00", end="17:00").status_code == 201


def test_one_of_several_concurrent_overlapping_shifts_is_saved(tenant, associate):
    clients = [create_client(tenant.app, tenant.access_token) for _ in range(4)]

    responses = run_concurrently(
        *(partial(client.post, "/shifts", json=build_shift(associate)) for client in clients)
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_updated_shift_does_not_overlap_itself(tenant, associate):
    shift = create_shift(tenant, associate)

    assert patch_shift(tenant, shift, end="18:00").json["end"] == "18:00"


def test_reassignment_checks_the_new_associates_shifts(tenant, associate):
    create_shift(tenant, associate)
    shift = create_shift(tenant, create_associate(tenant))

    assert patch_shift(tenant, shift, associateId=associate["id"]).json["code"] == "shift_overlap"


def test_inactive_associate_gets_no_new_shift(tenant):
    response = post_shift(tenant, create_associate(tenant, active=False))

    assert response.json["code"] == "shift_associate_inactive"


def test_inactive_job_gets_no_new_shift(tenant, associate):
    response = post_shift(tenant, associate, jobId=create_job(tenant, active=False)["id"])

    assert response.json["code"] == "shift_job_inactive"


def test_shift_stays_editable_after_its_job_is_deactivated(tenant, associate):
    job = create_job(tenant)
    shift = create_shift(tenant, associate, jobId=job["id"])
    tenant.client.delete(f"/jobs/{job['id']}")

    assert patch_shift(tenant, shift, end="18:00", jobId=job["id"]).status_code == 200


def test_list_filters_by_associate_and_inclusive_range(tenant, associate):
    create_shift(tenant, create_associate(tenant), date="2026-03-02")
    for day in (4, 3, 2, 1):
        create_shift(tenant, associate, date=f"2026-03-0{day}")

    dates = list_dates(
        tenant, associateId=associate["id"], rangeStart="2026-03-02", rangeEnd="2026-03-03"
    )

    assert dates == ["2026-03-02", "2026-03-03"]


def test_deleted_shift_leaves_the_list(tenant, associate):
    shift = create_shift(tenant, associate)

    tenant.client.delete(f"/shifts/{shift['id']}")

    assert list_dates(tenant) == []


def test_list_pages_by_start_and_then_by_name(tenant):
    for name, start in (("Cy", "09:00"), ("Al", "10:00"), ("Bo", "09:00")):
        create_shift(tenant, create_associate(tenant, displayName=name), start=start)
    cursor = tenant.client.get("/shifts?limit=1").json["nextCursor"]

    items = tenant.client.get("/shifts", query_string={"cursor": cursor}).json["items"]

    assert [shift["associate"]["displayName"] for shift in items] == ["Cy", "Al"]


def test_list_searches_by_associate_name(tenant, associate):
    create_shift(tenant, associate, date="2026-03-02")
    create_shift(tenant, create_associate(tenant, displayName="Jon Weber"), date="2026-03-03")

    assert list_dates(tenant, search="weber") == ["2026-03-03"]
