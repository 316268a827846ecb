"""Keyset pagination: lists are {items, nextCursor}, requested with limit and cursor."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, time
from typing import Annotated, Any, Generic, TypeVar

from pydantic import AfterValidator, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from timecard.api.schemas import TEXT_PATTERN, ApiModel, Instant
from timecard.database import db
from timecard.errors import InvalidFieldError

ItemT = TypeVar("ItemT")
SortColumns = Sequence[InstrumentedAttribute[Any]]

# A cursor is client input, so its values are limited to what PostgreSQL accepts.
CURSOR_VALUE_TYPES: dict[type, object] = {
    str: Annotated[str, Field(pattern=TEXT_PATTERN)],
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
    datetime: Instant,
    time: Annotated[time, AfterValidator(lambda value: value.replace(tzinfo=None))],
}


class PageQuery(ApiModel):
    limit: int = Field(default=50, ge=1, le=500)
    cursor: str | None = Field(default=None, max_length=2000)


@dataclass
class Page(Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class PageResponse(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def fetch_page(
    statement: Select[ItemT],
    sort_columns: SortColumns,
    query: PageQuery,
    *,
    descending: bool = False,
) -> Page[ItemT]:
    """Return one page of ORM rows. sort_columns must be non-null and jointly unique."""
    if query.cursor:
        sort_key, cursor_key = tuple_(*sort_columns), decode_cursor(query.cursor, sort_columns)
        statement = statement.where(sort_key < cursor_key if descending else sort_key > cursor_key)
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    rows = db.session.scalars(statement.order_by(*ordering).limit(query.limit + 1)).all()
    items = list(rows[: query.limit])
    next_cursor = encode_cursor(items[-1], sort_columns) if len(rows) > query.limit else None
    return Page(items=items, next_cursor=next_cursor)


def encode_cursor(row: object, sort_columns: SortColumns) -> str:
    values = [getattr(row, column.key) for column in sort_columns]
    return urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, sort_columns: SortColumns) -> tuple[Any, ...]:
    python_types = [column.type.python_type for column in sort_columns]
    value_types = tuple(CURSOR_VALUE_TYPES.get(item, item) for item in python_types)
    adapter: TypeAdapter[tuple[Any, ...]] = TypeAdapter(tuple[value_types])  # type: ignore[valid-type]
    try:
        return adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidFieldError({"cursor": "must be a nextCursor value of this list"}) from None
