"""Ordering and search that ignore letter case and accents."""

import re
import unicodedata

from sqlalchemy import ColumnElement, and_, true
from sqlalchemy.orm import InstrumentedAttribute

COMBINING_MARK_PATTERN = r"[\u0300-\u036f]"


def build_sort_name_sql(column_name: str) -> str:
    """Return the SQL expression for the column's text in lower case without accents."""
    return (
        f"lower(regexp_replace(normalize({column_name}, NFD), '{COMBINING_MARK_PATTERN}', '', 'g'))"
    )


def build_name_condition(sort_name: InstrumentedAttribute[str], search: str) -> ColumnElement[bool]:
    """Match rows whose sort_name contains each word of search, in any order."""
    words = re.sub(COMBINING_MARK_PATTERN, "", unicodedata.normalize("NFD", search)).lower().split()
    return and_(true(), *(sort_name.contains(word, autoescape=True) for word in words))
