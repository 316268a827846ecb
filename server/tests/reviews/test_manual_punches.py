from tests.factories import create_associate
from tests.reviews.helpers import list_results, post_manual_punch, store_punch


def test_manual_punch_has_the_admin_method_and_no_device(admin_client, associate):
    punch = post_manual_punch(admin_client, associate, "in", "08:00").json

    assert (punch["method"], punch["device"], punch["needsReview"]) == ("admin", None, False)


def test_manual_punch_requires_a_reason(admin_client, associate):
    response = post_manual_punch(admin_client, associate, "in", "08:00", reason="")

    assert "reason" in response.json["fieldErrors"]


def test_associate_of_another_organization_is_refused(admin_client, other_tenant):
    response = post_manual_punch(admin_client, create_associate(other_tenant), "in", "08:00")

    assert response.status_code == 404


def test_clock_out_without_a_clock_in_is_refused(admin_client, associate):
    error = post_manual_punch(admin_client, associate, "out", "16:00").json

    assert (error["code"], error["conflictingPunch"]) == ("invalid_transition", None)


def test_missing_clock_in_makes_the_clock_out_accepted(tenant, device_client, associate):
    store_punch(device_client, associate, "out", "16:00")

    post_manual_punch(tenant.client, associate, "in", "08:00")

    assert list_results(tenant, associate) == [("in", None), ("out", None)]


def test_break_can_be_added_before_another_in_two_steps(tenant, device_client, associate):
    store_punch(device_client, associate, "in", "08:00")
    later_break_id = store_punch(device_client, associate, "breakStart", "12:00")

    first_step = post_manual_punch(tenant.client, associate, "breakStart", "10:00").json
    post_manual_punch(tenant.client, associate, "breakEnd", "10:15")

    assert [item["id"] for item in first_step["newlyRejected"]] == [later_break_id]
    assert {reason for _, reason in list_results(tenant, associate)} == {None}
