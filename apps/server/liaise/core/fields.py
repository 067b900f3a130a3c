"""Validated field types. Lengths count Unicode code points."""

from collections.abc import Hashable
from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated, TypeVar
from urllib.parse import urlsplit
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    EmailStr,
    Field,
    StringConstraints,
    TypeAdapter,
    ValidationError,
)
from pydantic.networks import AnyHttpUrl
from pydantic_core import PydanticCustomError

MAX_NAME_LENGTH = 120
MAX_DESCRIPTION_LENGTH = 10_000
MAX_URL_LENGTH = 2_000
MAX_LABEL_COUNT = 50
MAX_ID_COUNT = 1_000
MIN_YEAR = 1900
MAX_YEAR = 2999

ItemT = TypeVar("ItemT", bound=Hashable)

http_url_adapter = TypeAdapter(AnyHttpUrl)


def reject_nul(text: str) -> str:
    if "\x00" in text:
        raise PydanticCustomError("nul_character", "Text must not contain NUL (U+0000)")
    return text


def remove_duplicate_items(items: list[ItemT]) -> list[ItemT]:
    return list(dict.fromkeys(items))


def remove_duplicate_labels(labels: list[str]) -> list[str]:
    """Keep the first spelling of labels that differ only in case."""
    labels_by_key: dict[str, str] = {}
    for label in labels:
        labels_by_key.setdefault(label.lower(), label)
    return list(labels_by_key.values())


def validate_http_url(url: str) -> str:
    try:
        http_url_adapter.validate_python(url)
        has_host = bool(urlsplit(url).netloc)
    except (ValidationError, ValueError):
        has_host = False
    if not has_host:
        raise PydanticCustomError("invalid_url", "Expected an http or https URL")
    return url


@cache
def get_time_zone_names() -> set[str]:
    return available_timezones()


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise PydanticCustomError(
            "unknown_time_zone", "{name} is not an IANA time zone", {"name": ascii(name)}
        )
    return name


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise PydanticCustomError(
            "date_out_of_range",
            "Year {year} is outside {min_year} to {max_year}",
            {"year": value.year, "min_year": MIN_YEAR, "max_year": MAX_YEAR},
        )
    return value


def convert_to_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC)


NoNul = AfterValidator(reject_nul)

Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH), NoNul
]
Description = Annotated[str, StringConstraints(max_length=MAX_DESCRIPTION_LENGTH), NoNul]
SearchText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH), NoNul
]
Labels = Annotated[
    list[Name], Field(max_length=MAX_LABEL_COUNT), AfterValidator(remove_duplicate_labels)
]
Ids = Annotated[list[UUID], Field(max_length=MAX_ID_COUNT), AfterValidator(remove_duplicate_items)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
HttpUrl = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_URL_LENGTH),
    NoNul,
    AfterValidator(validate_http_url),
]
TimeZone = Annotated[str, StringConstraints(max_length=64), AfterValidator(validate_time_zone)]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
Instant = Annotated[AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)]
