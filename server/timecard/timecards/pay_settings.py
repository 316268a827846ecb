"""Reads the inputs of the pure rules from an organization's settings."""

from datetime import date

from timecard.clock import get_current_time, get_local_date
from timecard.organizations.models import Organization
from timecard.timecards.calculation import HoursCalculator, PayRules
from timecard.timecards.periods import DateRange, get_pay_period, get_workweek_start


def find_pay_period(organization: Organization, local_date: date | None = None) -> DateRange:
    """Return the pay period of local_date, which defaults to the organization's current date."""
    local_date = local_date or get_local_date(get_current_time(), organization.time_zone)
    return get_pay_period(local_date, organization.pay_period, get_anchor_date(organization))


def get_anchor_date(organization: Organization) -> date:
    """Default to the start of the organization's first workweek, which does not move with time."""
    if organization.pay_period == "biweekly" and organization.pay_period_anchor_date:
        return organization.pay_period_anchor_date
    creation_date = get_local_date(organization.created_at, organization.time_zone)
    return get_workweek_start(creation_date, organization.workweek_start_day)


def create_calculator(organization: Organization, date_range: DateRange) -> HoursCalculator:
    rules = PayRules(*(getattr(organization, name) for name in PayRules._fields))
    return HoursCalculator(rules, date_range, get_current_time())
