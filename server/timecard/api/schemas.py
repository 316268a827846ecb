"""Base models and field types for request and response bodies."""

from datetime import UTC, date, datetime
from typing import Annotated, Any

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MIN_YEAR = 1900
MAX_YEAR = 2999

# The default of a PATCH field: the field may be absent, and accepts null only if its type does.
OMITTED: Any = Field(default_factory=lambda: None)

# PostgreSQL cannot store NUL in text or jsonb.
TEXT_PATTERN = r"^[^\x00]*$"
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f]*$"


class ApiModel(BaseModel):
    """Uses snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        from_attributes=True,
        validate_by_name=True,
        serialize_by_alias=True,
    )

    def get_set_values(self) -> dict[str, Any]:
        """Return the fields that the request contained, keyed by attribute name."""
        return self.model_dump(exclude_unset=True, by_alias=False)


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: dict[str, str] | None = None


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


Instant = Annotated[AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)]
LocalDate = Annotated[date, AfterValidator(validate_year)]
Name = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=100, pattern=SINGLE_LINE_PATTERN
    ),
]
SearchText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=100, pattern=TEXT_PATTERN)
]
Email = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        to_lower=True,
        max_length=254,
        pattern=r"^[A-Za-z0-9.!#$%&'*+/=?^_`{|}~-]+@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+$",
    ),
]
