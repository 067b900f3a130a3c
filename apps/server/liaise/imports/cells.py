"""Converts between cell text and values. Each `parse_` function reverses a `format_` function."""

import csv
import re
import unicodedata
from contextlib import suppress
from datetime import UTC, date, datetime
from io import StringIO

from pydantic_core import PydanticCustomError

FORMULA_PATTERN = re.compile(r"'*(?:[\t\r\n]|\s*[=+\-@])")
YEAR_FIRST_PATTERN = re.compile(r"(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[ T]\d.*)?")
YEAR_LAST_PATTERN = re.compile(r"(\d\d?)([-/.])(\d\d?)\2(\d{4})(?: \d.*)?")
MONTH_NAME_FORMATS = ("%d %b %Y", "%d %B %Y", "%b %d %Y", "%B %d %Y")


def format_cell(text: str) -> str:
    """Prefix an apostrophe to text that a spreadsheet would evaluate."""
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def parse_cell(cell: str) -> str:
    return cell.removeprefix("'") if FORMULA_PATTERN.match(cell) else cell


def format_tags(tags: list[str]) -> str:
    return "; ".join(
        '"{}"'.format(tag.replace('"', '""')) if re.search(r'[,;"\r\n]', tag) else tag
        for tag in tags
    )


def parse_tags(cell: str) -> list[str]:
    delimiter = ";" if ";" in cell else ","
    rows = csv.reader(StringIO(cell, newline=""), delimiter=delimiter, skipinitialspace=True)
    return [tag for row in rows for tag in row if tag.strip()]


def normalize_characters(cell: str) -> str:
    """Replace full-width digits and no-break spaces with their ASCII forms."""
    return unicodedata.normalize("NFKC", cell)


def parse_date(cell: str) -> date:
    """Raise ValueError unless `cell` can mean exactly one date."""
    cell = normalize_characters(cell)
    for date_format in MONTH_NAME_FORMATS if re.search("[a-zA-Z]{3}", cell) else ():
        with suppress(ValueError):
            return (
                datetime.strptime(re.sub(r"\W+", " ", cell), date_format).replace(tzinfo=UTC).date()
            )
    if match := YEAR_FIRST_PATTERN.fullmatch(cell):
        return date(*map(int, match.groups()))
    if not (match := YEAR_LAST_PATTERN.fullmatch(cell)):
        raise PydanticCustomError("invalid_date", "Expected YYYY-MM-DD")
    first, separator, second, year = int(match[1]), match[2], int(match[3]), int(match[4])
    if separator == "." or first > 12 or first == second:
        return date(year, second, first)
    if second > 12:
        return date(year, first, second)
    raise PydanticCustomError("ambiguous_date", "Day and month are ambiguous; use YYYY-MM-DD")


def parse_website(cell: str) -> str:
    """Add the scheme that a bare domain lacks."""
    return f"https://{cell}" if re.match(r"[\w-]+(\.[\w-]+)+(?:$|[/:?#])", cell) else cell
