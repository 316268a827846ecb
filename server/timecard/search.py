"""Ordering and search that ignore letter case and accents."""

import re
import unicodedata

COMBINING_MARK_PATTERN = r"[\u0300-\u036f]"


def build_sort_name_sql(column_name: str) -> str:
    """Return the SQL expression for the column's text in lower case without accents."""
    return (
        f"lower(regexp_replace(normalize({column_name}, NFD), '{COMBINING_MARK_PATTERN}', '', 'g'))"
    )


def split_search_words(search: str) -> list[str]:
    """Return the words of search in lower case without accents."""
    return re.sub(COMBINING_MARK_PATTERN, "", unicodedata.normalize("NFD", search)).lower().split()
