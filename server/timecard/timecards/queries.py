"""Combines associates, their computed hours and their approvals into timecards."""

from collections import deque
from collections.abc import Callable, Generator, Iterable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from dataclasses import dataclass
from datetime import UTC, datetime
from itertools import chain, islice
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, any_, exists, func, or_, select
from sqlalchemy.orm import Bundle

from timecard.api.pagination import Page, PageQuery, encode_cursor, fetch_page
from timecard.associates.models import Associate
from timecard.associates.operations import build_search_condition, get_associate
from timecard.database import bind_ids, db
from timecard.punches.models import Punch
from timecard.timecards.approval_loading import Approval, build_approval_conditions, load_approvals
from timecard.timecards.calculation import ComputedHours, HoursCalculator
from timecard.timecards.misdated_punches import build_misdated_conditions, load_misdated_punches
from timecard.timecards.models import TimecardApproval
from timecard.timecards.punch_loading import load_punches
from timecard.timecards.schemas import ApprovalStatus, TimecardQuery
from timecard.timecards.worked_shifts import TimecardPunch

SORT_COLUMNS = (Associate.sort_name, Associate.id)
# Bounds memory, and the CPU time between the queries at which a gevent worker serves others.
ASSOCIATE_DAYS_PER_BATCH = 2800
MIN_BATCH_DAY_COUNT = 14
# PostgreSQL takes longer to load a batch than Python does to compute it.
PREFETCHED_BATCH_COUNT = 2

# Plain rows load several times faster than Associate instances.
ASSOCIATE_ROW = Bundle[Any](
    "associate",
    Associate.id,
    Associate.org_id,
    Associate.sort_name,
    Associate.display_name,
    Associate.badge_id,
    Associate.payroll_id,
    Associate.active,
)
SELECT_ASSOCIATES = (
    select(ASSOCIATE_ROW).where(Associate.id == any_(bind_ids("ids"))).order_by(*SORT_COLUMNS)
)

# Anything with the attributes of ASSOCIATE_ROW.
AssociateRow = Associate | Row[*tuple[Any, ...]]


@dataclass
class Timecard:
    associate: AssociateRow
    hours: ComputedHours
    approval: Approval | None

    @property
    def approval_status(self) -> ApprovalStatus:
        if self.approval:
            return "approved" if self.approval.totals == self.hours.totals else "changed"
        return "unapproved" if self.hours.shifts or self.hours.exceptions else "empty"

    @property
    def needs_approval(self) -> bool:
        return self.approval_status in ("unapproved", "changed")

    @property
    def is_listed(self) -> bool:
        return self.associate.active or self.approval_status != "empty"


def select_candidates(org_id: UUID, calculator: HoursCalculator) -> Select[Associate]:
    """Select the associates, except inactive ones with nothing to show for the range."""
    range_start_time = datetime.fromtimestamp(calculator.calendar.range_start_time, UTC)
    latest_punch_time = (
        select(func.max(Punch.punch_time))
        .where(Punch.associate_id == Associate.id)
        .scalar_subquery()
    )
    has_approval = exists().where(
        TimecardApproval.associate_id == Associate.id,
        *build_approval_conditions(calculator.date_range),
    )
    has_misdated_punch = exists().where(
        Punch.associate_id == Associate.id, *build_misdated_conditions(calculator.calendar)
    )
    return select(Associate).where(
        Associate.org_id == org_id,
        or_(
            Associate.active,
            Associate.status != "off",
            latest_punch_time >= range_start_time,
            has_approval,
            has_misdated_punch,
        ),
    )


def list_candidate_ids(
    org_id: UUID, calculator: HoursCalculator, associate_id: UUID | None = None
) -> Sequence[UUID]:
    """Load all ids in one query, so that a concurrent rename cannot skip or repeat an associate."""
    if associate_id:
        return [get_associate(org_id, associate_id).id]
    statement = select_candidates(org_id, calculator).with_only_columns(Associate.id)
    return db.session.scalars(statement.order_by(*SORT_COLUMNS)).all()


def load_associate_batches(
    associate_ids: Sequence[UUID], calculator: HoursCalculator
) -> Iterator[Sequence[AssociateRow]]:
    batch_size = get_batch_size(calculator)
    for index in range(0, len(associate_ids), batch_size):
        parameters = {"ids": associate_ids[index : index + batch_size]}
        if associates := db.session.scalars(SELECT_ASSOCIATES, parameters).all():
            yield associates


def get_batch_size(calculator: HoursCalculator) -> int:
    return ASSOCIATE_DAYS_PER_BATCH // max(len(calculator.calendar.dates), MIN_BATCH_DAY_COUNT)


def compute_timecards(
    associates: Sequence[AssociateRow],
    calculator: HoursCalculator,
    load_punch_lists: Callable[[], Iterable[list[TimecardPunch]]] | None = None,
) -> Iterator[Timecard]:
    """Compute one batch of associates, of at most get_batch_size(calculator)."""
    associate_ids = [associate.id for associate in associates]
    approvals = load_approvals(associate_ids, calculator.date_range)
    misdated_punches = load_misdated_punches(associate_ids, calculator.calendar)
    punch_lists = (
        load_punch_lists() if load_punch_lists else load_punches(associate_ids, calculator.calendar)
    )
    for associate, punches in zip(associates, punch_lists, strict=True):
        hours = calculator.compute_hours(punches, misdated_punches.get(associate.id, ()))
        yield Timecard(associate, hours, approvals.get(associate.id))


def stream_timecards(
    batches: Iterable[Sequence[AssociateRow]], calculator: HoursCalculator
) -> Generator[Timecard, None, None]:
    """Compute each batch while other connections load the next batches' punches."""
    engine = db.engine.execution_options(isolation_level="AUTOCOMMIT")

    def load_batch_punches(associate_ids: list[UUID]) -> Iterator[list[TimecardPunch]]:
        with engine.connect() as connection:
            return load_punches(associate_ids, calculator.calendar, connection)

    pending_batches: deque[Iterator[Timecard]] = deque()
    with ThreadPoolExecutor(PREFETCHED_BATCH_COUNT) as executor:
        for batch in batches:
            future = executor.submit(load_batch_punches, [associate.id for associate in batch])
            pending_batches.append(compute_timecards(batch, calculator, future.result))
            if len(pending_batches) > PREFETCHED_BATCH_COUNT:
                yield from pending_batches.popleft()
        yield from chain.from_iterable(pending_batches)


def compute_timecard(org_id: UUID, associate_id: UUID, calculator: HoursCalculator) -> Timecard:
    return next(compute_timecards([get_associate(org_id, associate_id)], calculator))


def list_timecards(
    org_id: UUID, calculator: HoursCalculator, query: TimecardQuery
) -> Page[Timecard]:
    """Compute timecards in name order until the page is full; the filters need their results."""
    statement = (
        select_candidates(org_id, calculator)
        .where(build_search_condition(query.search))
        .with_only_columns(ASSOCIATE_ROW)
    )
    max_batch_size = get_batch_size(calculator)
    batch_size = max_batch_size if query.is_filtered else min(max_batch_size, query.limit + 1)
    batches = fetch_batches(statement, query.cursor, batch_size)
    # Without a filter the first batch fills the page, so loading ahead would be wasted.
    timecards = (
        stream_timecards(batches, calculator)
        if query.is_filtered
        else (timecard for batch in batches for timecard in compute_timecards(batch, calculator))
    )
    with closing(timecards):
        matches = (timecard for timecard in timecards if matches_filters(timecard, query))
        items = list(islice(matches, query.limit + 1))
    if len(items) <= query.limit:
        return Page(items, None)
    return Page(items[:-1], encode_cursor(items[-2].associate, SORT_COLUMNS))


def fetch_batches(
    statement: Select[AssociateRow], cursor: str | None, batch_size: int
) -> Iterator[list[AssociateRow]]:
    while True:
        page = fetch_page(statement, SORT_COLUMNS, PageQuery(limit=batch_size, cursor=cursor))
        yield page.items
        cursor = page.next_cursor
        if cursor is None:
            return


def matches_filters(timecard: Timecard, query: TimecardQuery) -> bool:
    return (
        timecard.is_listed
        and query.has_exceptions in (None, bool(timecard.hours.exceptions))
        and query.needs_approval in (None, timecard.needs_approval)
    )
