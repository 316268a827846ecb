"""The demo organization's shifts and punches, relative to the current time."""

from collections.abc import Iterator
from datetime import UTC, datetime, time, timedelta
from random import Random
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

import time_machine

from dev.server.demo.workplace import TIME_ZONE, Workplace
from timecard.clock import get_current_time, get_local_date
from timecard.database import db
from timecard.punches.recording import record_punches
from timecard.punches.schemas import Answer, PunchCreate
from timecard.shifts.models import Shift

PAST_DAY_COUNT = 21
FUTURE_DAY_COUNT = 14
SHIFT_TIMES = [
    (time(6), time(14, 30)),
    (time(8), time(16, 30)),
    (time(8), time(16, 30)),
    (time(14), time(22, 30)),
    (time(22), time(6, 30)),
]
# Each is applied to one recent shift, so that there is something to review.
INCIDENTS = ["short_break", "injury", "missing_out", "duplicate_in"]


def create_shifts(workplace: Workplace) -> list[Shift]:
    """Schedule five days a week, with staggered days off so that every day is staffed."""
    today = get_local_date(get_current_time(), TIME_ZONE)
    dates = [today + timedelta(days) for days in range(-PAST_DAY_COUNT, FUTURE_DAY_COUNT + 1)]
    shifts = [
        Shift(
            org_id=associate.org_id,
            associate_id=associate.id,
            date=date,
            start=SHIFT_TIMES[index % len(SHIFT_TIMES)][0],
            end=SHIFT_TIMES[index % len(SHIFT_TIMES)][1],
            job_id=workplace.jobs[index // 2 % 5].id,
        )
        for date in dates
        for index, associate in enumerate(workplace.associates)
        if (date.weekday() + index) % 7 < 5
    ]
    db.session.add_all(shifts)
    db.session.flush()
    return shifts


def convert_to_utc(local_time: datetime) -> datetime:
    return local_time.replace(tzinfo=ZoneInfo(TIME_ZONE)).astimezone(UTC)


def create_punch_history(workplace: Workplace, shifts: list[Shift], random: Random) -> None:
    now = get_current_time()
    started_shifts = [shift for shift in shifts if convert_to_utc(shift.local_start) < now]
    ended_shifts = [shift for shift in shifts if convert_to_utc(shift.local_end) < now]
    incidents = dict(zip(random.sample(ended_shifts[-45:-15], 4), INCIDENTS, strict=True))
    late_shift = max(started_shifts, key=lambda shift: shift.local_start)
    punches = [
        punch
        for shift in started_shifts
        if shift is not late_shift
        for punch in build_shift_punches(workplace, shift, incidents.get(shift), random)
        if punch.device_time < now
    ]
    with time_machine.travel(now, tick=False) as traveller:
        for punch in sorted(punches, key=lambda punch: punch.device_time):
            traveller.move_to(punch.device_time + timedelta(seconds=1))
            device = workplace.devices[punch.associate_id.int % len(workplace.devices)]
            record_punches(device, [punch])


def build_shift_punches(
    workplace: Workplace, shift: Shift, incident: str | None, random: Random
) -> Iterator[PunchCreate]:
    def build_punch(punch_type: str, instant: datetime, **fields: Any) -> PunchCreate:
        return PunchCreate(
            id=uuid4(),
            associate_id=shift.associate_id,
            type=punch_type,
            method=random.choice(["hid", "hid", "hid", "badge", "qr"]),
            device_time=instant,
            **fields,
        )

    def draw_minutes(minimum: float, maximum: float) -> timedelta:
        return timedelta(seconds=round(random.uniform(minimum, maximum) * 60))

    start, end = convert_to_utc(shift.local_start), convert_to_utc(shift.local_end)
    in_time, break_time = start + draw_minutes(-6, 3), start + draw_minutes(215, 265)
    break_length = draw_minutes(17, 19) if incident == "short_break" else draw_minutes(30.5, 34)
    overtime = draw_minutes(45, 120) if random.random() < 0.08 else draw_minutes(-2, 5)

    yield build_punch("in", in_time)
    if incident == "duplicate_in":
        yield build_punch("in", in_time + draw_minutes(1, 2))
    yield build_punch("breakStart", break_time)
    yield build_punch("breakEnd", break_time + break_length)
    if random.random() < 0.15:
        job = random.choice([job for job in workplace.jobs if job.id != shift.job_id])
        yield build_punch("transfer", start + draw_minutes(330, 420), job_id=job.id)
    if incident != "missing_out":
        values = ["yes" if incident == "injury" else "no", "Yes"]
        answers = [
            Answer(question_id=question.id, question_text=question.text, answer=value)
            for question, value in zip(workplace.questions, values, strict=False)
        ]
        yield build_punch("out", end + overtime, answers=answers)
