"""Formats dates and times as the app shows them. strftime would depend on the process locale."""

from datetime import date, time

from timecard.organizations.models import Language

WEEKDAY_NAMES: dict[Language, list[str]] = {
    "en": ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"],
    "es": ["Lun", "Mar", "Mié", "Jue", "Vie", "Sáb", "Dom"],
}
MONTH_NAMES: dict[Language, list[str]] = {
    "en": ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"],
    "es": ["ene", "feb", "mar", "abr", "may", "jun", "jul", "ago", "sep", "oct", "nov", "dic"],
}


def format_weekday(value: date, language: Language) -> str:
    return WEEKDAY_NAMES[language][value.weekday()]


def format_month_day(value: date, language: Language) -> str:
    month = MONTH_NAMES[language][value.month - 1]
    return f"{value.day} {month}" if language == "es" else f"{month} {value.day}"


def format_time(value: time, language: Language) -> str:
    if language == "es":
        return f"{value.hour}:{value.minute:02}"
    return f"{value.hour % 12 or 12}:{value.minute:02} {'AM' if value.hour < 12 else 'PM'}"
