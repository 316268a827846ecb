from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.factories import (
    create_client,
    create_job,
    get_associate,
    list_punches,
    run_concurrently,
    send_punch,
)
from tests.reviews.helpers import (
    get_punch,
    list_results,
    parse_time,
    post_correction,
    store_punch,
)


@pytest.fixture
def in_id(device_client, associate):
    return store_punch(device_client, associate, "in", "08:00")


@pytest.fixture
def out_id(device_client, associate, in_id):
    return store_punch(device_client, associate, "out", "16:00")


def move_punch(admin_client, punch_id, clock_time, **options):
    punch_time = parse_time(clock_time).isoformat()
    return post_correction(admin_client, punch_id, punchTime=punch_time, **options)


def test_correction_supersedes_the_original_and_keeps_its_time(admin_client, in_id):
    move_punch(admin_client, in_id, "07:30")

    original = get_punch(admin_client, in_id)
    assert (original["superseded"], original["punchTime"]) == (True, "2026-06-01T12:00:00Z")


def test_detail_lists_each_version_with_its_author_and_reason(tenant, in_id):
    first = move_punch(tenant.client, in_id, "07:30", reason="First").json
    move_punch(tenant.client, first["id"], "07:45", reason="Second")

    versions = get_punch(tenant.client, first["id"])["versions"]

    assert [(item["reason"], (item["createdBy"] or {}).get("email")) for item in versions] == [
        (None, None),
        ("First", tenant.email),
        ("Second", tenant.email),
    ]


def test_detail_names_the_device_and_site(admin_client, in_id):
    [site] = admin_client.get("/sites").json["items"]

    detail = get_punch(admin_client, in_id)

    assert (detail["device"]["label"], detail["site"]) == ("Front entrance", site)


def test_correction_keeps_the_answers(admin_client, device_client, associate):
    answer = {"questionId": str(uuid4()), "questionText": "Fit?", "answer": "no", "flagged": True}
    punch_id = store_punch(device_client, associate, "in", "08:00", answers=[answer])

    assert move_punch(admin_client, punch_id, "07:30").json["answers"] == [answer]


def test_correction_keeps_its_position_among_equal_times(tenant, device_client, associate, in_id):
    store_punch(device_client, associate, "out", "08:00")

    post_correction(tenant.client, in_id, jobId=create_job(tenant)["id"])

    assert list_results(tenant, associate) == [("in", None), ("out", None)]


def test_concurrent_corrections_of_one_punch_have_one_winner(tenant, in_id):
    other_client = create_client(tenant.app, tenant.access_token)

    responses = run_concurrently(
        lambda: move_punch(tenant.client, in_id, "07:30"),
        lambda: move_punch(other_client, in_id, "07:45"),
    )

    assert {item.json.get("code") for item in responses} == {None, "already_corrected"}


def test_future_time_is_refused(admin_client, in_id):
    punch_time = (datetime.now(UTC) + timedelta(minutes=1)).isoformat()

    response = post_correction(admin_client, in_id, punchTime=punch_time)

    assert response.json["code"] == "punch_in_future"


def test_blank_reason_is_refused(admin_client, in_id):
    assert "reason" in move_punch(admin_client, in_id, "07:30", reason=" ").json["fieldErrors"]


def test_correction_without_a_change_is_refused(admin_client, in_id):
    assert move_punch(admin_client, in_id, "08:00").json["code"] == "correction_unchanged"


def test_transfer_without_a_job_is_refused(admin_client, out_id):
    assert "jobId" in post_correction(admin_client, out_id, type="transfer").json["fieldErrors"]


def test_job_of_another_organization_is_refused(admin_client, other_tenant, in_id):
    job_id = create_job(other_tenant)["id"]

    assert post_correction(admin_client, in_id, jobId=job_id).status_code == 404


def test_rejected_result_is_refused_with_the_conflicting_punch(admin_client, in_id, out_id):
    error = post_correction(admin_client, out_id, type="in").json

    assert (error["code"], error["conflictingPunch"]["id"]) == ("duplicate_punch", in_id)
    assert in_id in error["message"]


def test_refused_correction_stores_nothing(tenant, associate, out_id):
    expected = list_punches(tenant, associate)

    move_punch(tenant.client, out_id, "07:00")

    assert list_punches(tenant, associate) == expected


def test_void_of_a_clock_out_restores_the_status(tenant, associate, out_id):
    post_correction(tenant.client, out_id, voided=True)

    assert get_associate(tenant, associate)["status"] == "working"


def test_void_reports_the_punches_that_it_rejects(admin_client, in_id, out_id):
    response = post_correction(admin_client, in_id, voided=True)

    assert [(item["id"], item["needsReview"]) for item in response.json["newlyRejected"]] == [
        (out_id, True)
    ]


def test_dry_run_reports_rejections_and_stores_nothing(tenant, associate, in_id, out_id):
    response = post_correction(tenant.client, in_id, query={"dryRun": True}, voided=True)

    assert [item["id"] for item in response.json["newlyRejected"]] == [out_id]
    assert list_results(tenant, associate) == [("in", None), ("out", None)]


def test_voided_punch_can_be_restored(tenant, associate, in_id, out_id):
    void = post_correction(tenant.client, in_id, voided=True).json

    post_correction(tenant.client, void["id"], voided=False)

    assert list_results(tenant, associate) == [("in", None), ("out", None)]


def test_shift_can_be_moved_past_its_end_in_two_steps(tenant, associate, in_id, out_id):
    move_punch(tenant.client, in_id, "17:00")
    move_punch(tenant.client, out_id, "23:00")

    assert list_results(tenant, associate) == [("in", None), ("out", None)]


def test_correction_accepts_a_punch_of_an_inactive_associate(tenant, device_client, associate):
    tenant.client.patch(f"/associates/{associate['id']}", json={"active": False})
    send_punch(device_client, associate, "in")
    [punch] = list_punches(tenant, associate)

    post_correction(tenant.client, punch["id"])

    assert punch["rejectReason"] == "associate_inactive"
    assert list_results(tenant, associate) == [("in", None)]


def test_correcting_a_reset_clock_makes_the_shift_count(tenant, device_client, associate, in_id):
    punch = send_punch(device_client, associate, "out", datetime(2000, 1, 1, tzinfo=UTC))
    assert punch.status_code == 409

    correction = move_punch(tenant.client, list_punches(tenant, associate)[0]["id"], "16:00").json

    assert correction["flagReasons"] == []
    assert list_results(tenant, associate) == [("in", None), ("out", None)]


def test_clock_in_during_the_repeated_hour_does_not_move(tenant, device_client, associate):
    start = datetime.fromisoformat("2026-11-01T01:30-04:00")
    send_punch(device_client, associate, "in", start)
    out_id = send_punch(device_client, associate, "out", start + timedelta(hours=8)).json["id"]

    post_correction(tenant.client, out_id, punchTime="2026-11-01T06:00-05:00")

    punches = [item for item in list_punches(tenant, associate) if not item["superseded"]]
    times = [datetime.fromisoformat(item["punchTime"]) for item in punches]
    assert times == [start, start + timedelta(hours=5.5)]
