"""Base models and field types that the request and response bodies share."""

import re
from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, Any, Literal, Self

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from haulslip.database import Row

MIN_YEAR, MAX_YEAR = 1900, 9000


class RequestModel(BaseModel):
    """Driver input. Unknown fields are ignored, so that a newer app works with this server."""

    model_config = ConfigDict(alias_generator=to_camel)


class DispatchRequestModel(RequestModel):
    """Dispatch input. Unknown fields are refused, so that a misspelled one is not dropped."""

    model_config = ConfigDict(extra="forbid")


class ResponseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)

    @classmethod
    def from_row(cls, row: Row) -> Self:
        return cls.model_validate(dict(row.items()))


def declare_example(**example: Any) -> ConfigDict:
    return ConfigDict(json_schema_extra={"examples": [example]})


def define_omissible() -> Any:
    """Define a PATCH field that may be omitted but not null. Read it with `exclude_unset`."""
    return Field(default_factory=lambda: None)


def reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("must not contain a NUL character")
    return text


def _convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def _require_number(value: object) -> object:
    if isinstance(value, bool) or not isinstance(value, int | float):
        raise ValueError("must be a JSON number")
    return value


def _prepare_timestamp(value: object) -> str:
    # Pydantic would read a number, such as 20270110, as seconds since 1970.
    if not isinstance(value, str) or not re.match(r"\d{4}-", value):
        raise ValueError("must be ISO 8601 with an offset, such as 2027-01-10T07:30:00-07:00")
    # A query string decodes an offset's unescaped "+" as a space.
    return re.sub(r"(?<=:\d\d) (?=\d\d:\d\d$)", "+", value)


def _convert_to_utc(timestamp: datetime) -> datetime:
    if not MIN_YEAR <= timestamp.year <= MAX_YEAR:
        raise ValueError(f"year ({timestamp.year}) must be from {MIN_YEAR} to {MAX_YEAR}")
    return timestamp.astimezone(UTC)


def clamp_to_present(timestamp: datetime | None) -> datetime:
    """Return a device's `timestamp`, or the current time if it is absent or in the future."""
    now = datetime.now(UTC)
    return min(timestamp, now) if timestamp else now


def format_decimal(value: Decimal) -> str:
    """Format `value` exactly, without an exponent or trailing zeros."""
    return f"{value.normalize():f}"


def limit_text(max_length: int) -> StringConstraints:
    """Constrain a string to 1 to `max_length` code points after trimming."""
    return StringConstraints(strip_whitespace=True, min_length=1, max_length=max_length)


NoNul = AfterValidator(reject_nul)
BlankAsNone = BeforeValidator(_convert_blank_to_none)
NumberOnly = BeforeValidator(_require_number)

Text30 = Annotated[str, limit_text(30), NoNul]
Text100 = Annotated[str, limit_text(100), NoNul]
Text200 = Annotated[str, limit_text(200), NoNul]
Text500 = Annotated[str, limit_text(500), NoNul]
Text2000 = Annotated[str, limit_text(2000), NoNul]
OptionalText30 = Annotated[Text30 | None, BlankAsNone]
OptionalText100 = Annotated[Text100 | None, BlankAsNone]
OptionalText200 = Annotated[Text200 | None, BlankAsNone]
OptionalText500 = Annotated[Text500 | None, BlankAsNone]
OptionalText2000 = Annotated[Text2000 | None, BlankAsNone]

Timestamp = Annotated[
    AwareDatetime, BeforeValidator(_prepare_timestamp), AfterValidator(_convert_to_utc)
]
Tons = Annotated[
    Decimal,
    Field(ge=0, lt=1000, decimal_places=4),
    NumberOnly,
    WithJsonSchema({"type": "number", "minimum": 0, "exclusiveMaximum": 1000}),
]
Quantity = Annotated[
    Decimal,
    Field(gt=0, lt=1_000_000, decimal_places=4),
    NumberOnly,
    WithJsonSchema({"type": "number", "exclusiveMinimum": 0, "exclusiveMaximum": 1_000_000}),
]
Language = Literal["en", "es"]
