import pytest

from tests.factories import build_shift, create_shift
from tests.shifts.helpers import list_dates


def post_series(tenant, associate, **fields):
    """The series begins on Monday, 2026-03-02."""
    body = build_shift(associate, weekdays=[0, 3], untilDate="2026-03-11") | fields
    return tenant.client.post("/shifts/series", json=body)


def test_series_has_a_shift_on_each_selected_weekday(tenant, associate):
    post_series(tenant, associate)

    assert list_dates(tenant) == ["2026-03-04", "2026-03-08", "2026-03-11"]


def test_series_with_an_overlap_saves_nothing(tenant, associate):
    create_shift(tenant, associate, date="2026-03-07", start="22:00", end="10:00")

    response = post_series(tenant, associate)

    assert response.json["conflictingShift"]["date"] == "2026-03-07"
    assert list_dates(tenant) == ["2026-03-07"]


def test_series_can_last_26_weeks(tenant, associate):
    response = post_series(tenant, associate, weekdays=[*range(7)], untilDate="2026-08-30")

    assert response.json == {"createdCount": 182}


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"untilDate": "2026-03-01"}, "untilDate"),
        ({"untilDate": "2026-08-31"}, "untilDate"),
        ({"untilDate": "2026-03-03"}, "weekdays"),
        ({"weekdays": []}, "weekdays"),
    ],
)
def test_invalid_series_is_refused(tenant, associate, fields, invalid_field):
    response = post_series(tenant, associate, **fields)

    assert list(response.json["fieldErrors"]) == [invalid_field]
