"""Each punch here is sent months after its time, so it has the flag delayed_sync."""

from uuid import uuid4

from tests.factories import create_associate, register_device
from tests.reviews.helpers import get_punch, parse_time, post_correction, store_punch


def load_list(admin_client):
    return admin_client.get("/punches?needsReview=true").json


def list_unreviewed_ids(admin_client):
    return [item["id"] for item in load_list(admin_client)["items"]]


def review_all(admin_client, page, **punch_filter):
    body = {"loadedAt": page["loadedAt"], **punch_filter}
    return admin_client.post("/punches/reviews", json=body).json


def test_review_records_the_administrator_and_keeps_the_flag(tenant, device_client, associate):
    punch_id = store_punch(device_client, associate, "in", "08:00")

    tenant.client.post(f"/punches/{punch_id}/review")

    punch = get_punch(tenant.client, punch_id)
    assert (punch["needsReview"], punch["flagged"]) == (False, True)
    assert punch["reviewedBy"]["email"] == tenant.email


def test_correction_counts_as_a_review(admin_client, device_client, associate):
    punch_id = store_punch(device_client, associate, "in", "08:00", photoMissing=True)

    post_correction(admin_client, punch_id, punchTime=parse_time("07:30").isoformat())

    assert list_unreviewed_ids(admin_client) == []


def test_correction_leaves_a_flagged_answer_to_review(admin_client, device_client, associate):
    answer = {"questionId": str(uuid4()), "questionText": "Hurt?", "answer": "yes", "flagged": True}
    punch_id = store_punch(device_client, associate, "in", "08:00", answers=[answer])

    response = post_correction(admin_client, punch_id, punchTime=parse_time("07:30").isoformat())

    assert response.json["needsReview"]


def test_review_count_follows_the_filter(admin_client, device_client, associate):
    store_punch(device_client, associate, "in", "08:00")
    store_punch(device_client, associate, "in", "08:01")

    assert admin_client.get("/punches/review-count?rejected=true").json == {"count": 1}


def test_bulk_review_follows_the_filter(tenant, device_client, associate):
    store_punch(device_client, associate, "in", "08:00")
    other_id = store_punch(device_client, create_associate(tenant), "in", "08:00")

    result = review_all(tenant.client, load_list(tenant.client), associateId=associate["id"])

    assert (result["count"], list_unreviewed_ids(tenant.client)) == (1, [other_id])


def test_bulk_review_leaves_other_organizations(tenant, other_tenant, device_client, associate):
    punch_id = store_punch(device_client, associate, "in", "08:00")

    review_all(other_tenant.client, load_list(other_tenant.client))

    assert list_unreviewed_ids(tenant.client) == [punch_id]


def test_bulk_review_skips_a_punch_that_arrived_later(admin_client, device_client, associate):
    store_punch(device_client, associate, "in", "08:00")
    page = load_list(admin_client)
    later_id = store_punch(device_client, associate, "out", "16:00")

    review_all(admin_client, page)

    assert list_unreviewed_ids(admin_client) == [later_id]


def test_bulk_review_skips_a_punch_that_was_rejected_later(admin_client, device_client, associate):
    rejected_id = store_punch(device_client, associate, "in", "08:05")
    page = load_list(admin_client)
    store_punch(device_client, associate, "in", "08:00")

    review_all(admin_client, page)

    assert rejected_id in list_unreviewed_ids(admin_client)


def test_reviewed_report_returns_when_the_offline_punch_arrives(tenant, device_client, associate):
    reported_time = parse_time("08:05").isoformat()
    reported_id = store_punch(device_client, associate, "in", "16:00", reportedTime=reported_time)
    store_punch(device_client, associate, "out", "16:00")
    review_all(tenant.client, load_list(tenant.client))

    offline_id = store_punch(register_device(tenant), associate, "in", "08:00")

    punch = get_punch(tenant.client, reported_id)
    assert (punch["rejectReason"], punch["needsReview"]) == ("duplicate_punch", True)
    assert punch["previousPunch"]["id"] == offline_id
