"""The SQLAlchemy session, the declarative base and the helpers that all features share."""

from collections.abc import Callable, Iterable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from datetime import datetime
from functools import cache
from typing import Annotated, Any, TypeVar, get_args
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    ARRAY,
    JSON,
    CheckConstraint,
    ColumnElement,
    CursorResult,
    DateTime,
    Dialect,
    Executable,
    ForeignKey,
    ForeignKeyConstraint,
    MetaData,
    Select,
    TableValuedAlias,
    Text,
    Uuid,
    bindparam,
    cast,
    column,
    func,
    select,
)
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column
from sqlalchemy.types import UserDefinedType

from timecard.clock import get_current_time
from timecard.errors import ApiError, NotFoundError

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4, sort_order=-2)]
CreatedAt = Annotated[datetime, mapped_column(default=get_current_time)]
UpdatedAt = Annotated[datetime, mapped_column(default=get_current_time, onupdate=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {datetime: DateTime(timezone=True), str: Text}  # noqa: RUF012


class OrgScopedModel(Base):
    """A row that belongs to one organization."""

    __abstract__ = True

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), sort_order=-1)


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})

ModelT = TypeVar("ModelT", bound=OrgScopedModel)


class UuidArray(UserDefinedType[Iterable[UUID]]):
    """A uuid[] parameter, sent as text because psycopg inspects and dumps a list item by item."""

    cache_ok = True

    def bind_processor(self, dialect: Dialect) -> Callable[[Iterable[UUID] | None], str]:
        return lambda ids: "{" + ",".join(item.hex for item in ids or ()) + "}"


def bind_ids(name: str) -> ColumnElement[Sequence[UUID]]:
    """Build a parameter that takes any iterable of UUIDs."""
    return cast(bindparam(name, type_=UuidArray()), ARRAY(Uuid))


def build_json_rows(
    parameter_name: str, model: type[Base], column_names: Iterable[str]
) -> TableValuedAlias:
    """Build a FROM item that reads a JSON array of objects as columns of model."""
    columns = [column(name, model.__table__.c[name].type) for name in column_names]
    records = func.json_to_recordset(cast(bindparam(parameter_name, type_=Text), JSON))
    return records.table_valued(*columns).render_derived(parameter_name, with_types=True)


def execute_core(
    statement: Executable, parameters: Mapping[str, Any]
) -> CursorResult[*tuple[Any, ...]]:
    """Run a prebuilt statement in the session's transaction, without the ORM's result handling.

    It is for statements that return plain columns and run on every punch or request.
    """
    session = db.session()
    session.flush()
    return session.connection().execute(statement, parameters)


@cache
def select_org_row(model: type[ModelT], lock: bool) -> Select[ModelT]:
    statement = select(model).where(
        model.org_id == bindparam("org_id"), model.id == bindparam("id")
    )
    if lock:
        return statement.with_for_update(key_share=True, of=model).execution_options(
            populate_existing=True
        )
    return statement


def get_org_row(model: type[ModelT], org_id: UUID, row_id: UUID, *, lock: bool = False) -> ModelT:
    """Return the row, or raise NotFoundError if it is missing or has another org_id."""
    statement: Select[ModelT] = select_org_row(model, lock)
    row = db.session.scalar(statement, {"org_id": org_id, "id": row_id})
    if row is None:
        raise NotFoundError(model.__name__, row_id)
    return row


def assign_attributes(row: Base, values: Mapping[str, Any]) -> None:
    for name, value in values.items():
        setattr(row, name, value)


@contextmanager
def translate_constraint_errors(errors_by_constraint: Mapping[str, ApiError]) -> Iterator[None]:
    """Flush the block's changes and raise the mapped ApiError for a violated constraint."""
    try:
        yield
        db.session.flush()
    except IntegrityError as error:
        constraint_name = error.orig.diag.constraint_name  # type: ignore[union-attr]
        if constraint_name not in errors_by_constraint:
            raise
        raise errors_by_constraint[constraint_name] from None


def build_org_foreign_key(
    column_name: str, table_name: str, ondelete: str | None = None
) -> ForeignKeyConstraint:
    """Build a foreign key that can reference only a row of the same organization."""
    return ForeignKeyConstraint(
        ["org_id", column_name], [f"{table_name}.org_id", f"{table_name}.id"], ondelete=ondelete
    )


def build_literal_check(column_name: str, literal_type: object) -> CheckConstraint:
    """Build a constraint that limits a text column to the values of a Literal type."""
    values = ", ".join(f"'{value}'" for value in get_args(literal_type))
    return CheckConstraint(f"{column_name} IN ({values})", name=column_name)
