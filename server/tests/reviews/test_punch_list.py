from datetime import datetime

from tests.factories import get_past_time, send_punch


def list_types(admin_client, **query):
    return [item["type"] for item in admin_client.get("/punches", query_string=query).json["items"]]


def test_date_range_uses_the_organization_time_zone(admin_client, device_client, associate):
    send_punch(device_client, associate, "in", datetime.fromisoformat("2026-06-01T23:59-04:00"))
    send_punch(device_client, associate, "out", datetime.fromisoformat("2026-06-02T00:00-04:00"))

    assert list_types(admin_client, rangeStart="2026-06-01", rangeEnd="2026-06-01") == ["in"]


def test_flagged_filter_omits_other_punches(admin_client, device_client, associate):
    send_punch(device_client, associate, "in", get_past_time(hours=1))
    send_punch(device_client, associate, "out")

    assert list_types(admin_client, flagged="true") == ["in"]


def test_cursor_continues_among_equal_times(admin_client, device_client, associate):
    punch_time = get_past_time(minutes=1)
    send_punch(device_client, associate, "in", punch_time)
    send_punch(device_client, associate, "out", punch_time)
    cursor = admin_client.get("/punches?limit=1").json["nextCursor"]

    assert list_types(admin_client, cursor=cursor) == ["in"]
