import pytest
import time_machine

from tests.factories import create_tenant
from tests.timecards.builders import build_range, parse_local_time, update_settings

BIWEEKLY = {"payPeriod": "biweekly", "payPeriodAnchorDate": "2026-06-01"}


def get_pay_period(tenant, **query):
    return tenant.client.get("/pay-period", query_string=query).json


@pytest.mark.parametrize(
    ("settings", "local_date", "expected"),
    [
        ({}, "2026-06-13", ("2026-06-07", "2026-06-13")),
        ({"workweekStartDay": 1}, "2026-06-07", ("2026-06-01", "2026-06-07")),
        ({"payPeriodAnchorDate": "2026-06-01"}, "2026-06-07", ("2026-06-07", "2026-06-13")),
        (BIWEEKLY, "2026-06-15", ("2026-06-15", "2026-06-28")),
        (BIWEEKLY, "2026-05-31", ("2026-05-18", "2026-05-31")),
        ({"payPeriod": "semimonthly"}, "2024-02-15", ("2024-02-01", "2024-02-15")),
        ({"payPeriod": "semimonthly"}, "2024-02-16", ("2024-02-16", "2024-02-29")),
        ({"payPeriod": "monthly"}, "2026-12-31", ("2026-12-01", "2026-12-31")),
    ],
)
def test_pay_period_contains_the_date(tenant, settings, local_date, expected):
    update_settings(tenant, **settings)

    assert get_pay_period(tenant, date=local_date) == build_range(*expected)


@time_machine.travel(parse_local_time("2026-06-10 12:00"))
def test_biweekly_periods_without_an_anchor_begin_with_the_first_workweek(app):
    tenant = create_tenant(app)
    update_settings(tenant, payPeriod="biweekly")

    assert get_pay_period(tenant, date="2026-06-30") == build_range("2026-06-21", "2026-07-04")


@time_machine.travel(parse_local_time("2026-06-13 23:30"))
def test_current_pay_period_follows_the_local_date(app):
    assert get_pay_period(create_tenant(app)) == build_range("2026-06-07", "2026-06-13")
