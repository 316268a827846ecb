"""Seeded properties of the pay rules, over random punch histories, settings and time zones."""

from datetime import date, timedelta
from typing import get_args
from uuid import UUID

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.factories import build_punch, create_associate
from timecard.clock import get_current_time, get_day_start
from timecard.organizations.models import OvertimeRule
from timecard.organizations.schemas import TIME_ZONES
from timecard.punches.types import PunchType
from timecard.timecards.calculation import HoursCalculator, PayRules
from timecard.timecards.periods import DateRange
from timecard.timecards.punch_loading import load_punches
from timecard.timecards.worked_shifts import TimecardPunch

# Each precedes clock changes: northern and southern ones, one at midnight, and a skipped day.
FIRST_DATES = [
    date(2026, 3, 5),
    date(2026, 3, 26),
    date(2026, 9, 3),
    date(2026, 10, 22),
    date(2011, 12, 26),
]
UNUSUAL_ZONES = ["America/Havana", "America/Santiago", "Australia/Lord_Howe", "Pacific/Apia"]
NEXT_TYPES = {
    "out": ["in"],
    "breakStart": ["breakEnd", "breakEnd", "out"],
    **{
        type: ["breakStart", "transfer", "out", "out", "in"]
        for type in ("in", "breakEnd", "transfer")
    },
}

gaps = st.one_of(st.integers(0, 2400), st.integers(4 * 3600, 14 * 3600), st.integers(0, 9 * 86400))
pay_rules = st.builds(
    PayRules,
    time_zone=st.sampled_from(UNUSUAL_ZONES) | st.sampled_from(sorted(TIME_ZONES)),
    workweek_start_day=st.integers(0, 6),
    paid_break_max_minutes=st.integers(0, 120),
    overtime_rule=st.sampled_from(get_args(OvertimeRule)),
)
seeded = settings(derandomize=True, database=None, deadline=None, max_examples=200)


@st.composite
def draw_scenario(draw):
    """Return rules, a range of at least two days, and accepted punches around that range."""
    rules, first_date = draw(pay_rules), draw(st.sampled_from(FIRST_DATES))
    time, type = int(get_day_start(first_date, "UTC").timestamp()), "out"
    punches = []
    for index in range(draw(st.integers(0, 50))):
        time, type = time + draw(gaps), draw(st.sampled_from(NEXT_TYPES[type]))
        job_id = draw(st.sampled_from([None, "a", "b"]))
        punches.append(TimecardPunch(str(index), type, time, job_id, 16, True, False, None))
    start = first_date + timedelta(days=draw(st.integers(-1, 12)))
    return rules, DateRange(start, start + timedelta(days=draw(st.integers(1, 20)))), punches


def compute_hours(rules, date_range, punches):
    return HoursCalculator(rules, date_range, get_current_time()).compute_hours(punches)


def add_totals(totals):
    return tuple(map(sum, zip((0, 0, 0), *totals, strict=True)))


@seeded
@given(draw_scenario())
def test_hours_by_day_by_job_and_by_pay_type_have_the_same_sum(scenario):
    hours = compute_hours(*scenario)

    for groups in (hours.sum_by_date(), hours.sum_by_job(), hours.sum_by_date_and_job()):
        assert add_totals(groups.values()) == hours.totals


@seeded
@given(draw_scenario())
def test_overtime_rule_does_not_change_the_hours_worked(scenario):
    rules, date_range, punches = scenario

    unclassified = compute_hours(rules._replace(overtime_rule="none"), date_range, punches)

    assert compute_hours(*scenario).totals.worked_seconds == unclassified.totals.regular_seconds


@seeded
@given(draw_scenario(), st.data())
def test_adjacent_ranges_add_up_to_their_union(scenario, data):
    rules, union, punches = scenario
    split_date = data.draw(st.dates(union.start, union.end - timedelta(days=1)))
    ranges = (
        DateRange(union.start, split_date),
        DateRange(split_date + timedelta(days=1), union.end),
    )

    parts = [compute_hours(rules, date_range, punches).totals for date_range in ranges]

    assert add_totals(parts) == compute_hours(*scenario).totals


@seeded
@given(draw_scenario())
def test_no_duration_is_negative(scenario):
    hours = compute_hours(*scenario)

    assert all(seconds >= 0 for segment in hours.pay_segments for seconds in segment[2:])


@settings(seeded, max_examples=25, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    rules=pay_rules,
    steps=st.lists(
        st.tuples(st.sampled_from(get_args(PunchType)[:4]), gaps), min_size=10, max_size=30
    ),
)
def test_loading_a_range_equals_loading_everything(app, tenant, device_client, rules, steps):
    associate, time = create_associate(tenant), get_day_start(date(2025, 3, 1), "UTC")
    punches = [
        build_punch(associate, type, time := time + timedelta(seconds=gap)) for type, gap in steps
    ]
    device_client.post("/punches/batch", json={"punches": punches})
    whole_year = DateRange(date(2025, 2, 1), date(2025, 12, 31))

    def load_range(date_range):
        calendar = HoursCalculator(rules, date_range, get_current_time()).calendar
        return next(load_punches([UUID(associate["id"])], calendar))

    with app.app_context():
        all_punches = load_range(whole_year)
        assert len(all_punches) == len(steps)
        for start in DateRange(date(2025, 2, 27), time.date()).list_dates()[::2]:
            date_range = DateRange(start, start + timedelta(days=1))
            partial = compute_hours(rules, date_range, load_range(date_range))
            complete = compute_hours(rules, date_range, all_punches)
            assert partial.pay_segments == complete.pay_segments
            assert (partial.shifts, partial.exceptions) == (complete.shifts, complete.exceptions)
