"""The email that lists an associate's upcoming shifts."""

from datetime import date, timedelta
from typing import NamedTuple

from flask import render_template
from flask_mail import Attachment

from timecard.associates.models import Associate
from timecard.clock import get_current_time, get_local_date
from timecard.emails.formatting import format_month_day, format_time, format_weekday
from timecard.emails.shift_calendar import build_shift_calendar
from timecard.mail.smtp import send_mail
from timecard.organizations.models import Language, Organization
from timecard.shifts.models import Shift
from timecard.shifts.queries import list_upcoming_shifts

DAY_COUNT = 14
RANGE_SEPARATOR = " \N{EN DASH} "


class ScheduleText(NamedTuple):
    heading: str
    introduction: str
    no_shifts: str
    overnight: str
    calendar_notice: str
    filename: str


TEXT_BY_LANGUAGE: dict[Language, ScheduleText] = {
    "en": ScheduleText(
        heading="Your schedule",
        introduction="Hi {name}, here are your shifts for {date_range}.",
        no_shifts="Hi {name}, you have no shifts scheduled for {date_range}.",
        overnight="Ends next day",
        calendar_notice="Open the attached file to add these shifts to your calendar."
        " Schedules can change, so check the time clock for the latest.",
        filename="schedule.ics",
    ),
    "es": ScheduleText(
        heading="Tu horario",
        introduction="Hola, {name}. Estos son tus turnos del período {date_range}.",
        no_shifts="Hola, {name}. No tienes turnos programados en el período {date_range}.",
        overnight="Termina al día siguiente",
        calendar_notice="Abre el archivo adjunto para agregar estos turnos a tu calendario."
        " El horario puede cambiar; consulta el más reciente en la tableta.",
        filename="horario.ics",
    ),
}


class ShiftRow(NamedTuple):
    weekday: str
    month_day: str
    times: str
    job_name: str | None
    is_overnight: bool


def get_schedule_range(organization: Organization) -> tuple[date, date]:
    today = get_local_date(get_current_time(), organization.time_zone)
    return today, today + timedelta(days=DAY_COUNT - 1)


def build_shift_row(shift: Shift, language: Language) -> ShiftRow:
    return ShiftRow(
        weekday=format_weekday(shift.date, language),
        month_day=format_month_day(shift.date, language),
        times=RANGE_SEPARATOR.join(format_time(t, language) for t in (shift.start, shift.end)),
        job_name=shift.job.name if shift.job else None,
        is_overnight=shift.end < shift.start,
    )


def send_schedule_mail(
    address: str, organization: Organization, associate: Associate, language: Language
) -> None:
    text = TEXT_BY_LANGUAGE[language]
    shifts = list_upcoming_shifts(organization.id, associate.id, organization.time_zone, DAY_COUNT)
    date_range = RANGE_SEPARATOR.join(
        format_month_day(day, language) for day in get_schedule_range(organization)
    )
    introduction = text.introduction if shifts else text.no_shifts
    variables = {
        **text._asdict(),
        "introduction": introduction.format(name=associate.display_name, date_range=date_range),
        "language": language,
        "organization_name": organization.name,
        "rows": [build_shift_row(shift, language) for shift in shifts],
    }
    calendar = Attachment(
        text.filename,
        "text/calendar; charset=utf-8; method=PUBLISH",
        build_shift_calendar(organization, shifts),
    )
    send_mail(
        address,
        subject=f"{text.heading}: {date_range}",
        text=render_template("mail/schedule.txt", **variables),
        html=render_template("mail/schedule.html", **variables),
        # RFC 5545 allows no calendar without events.
        attachments=[calendar] if shifts else [],
    )
