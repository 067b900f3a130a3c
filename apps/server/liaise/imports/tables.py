"""Reads a CSV or XLSX file into a header and rows of text."""

import csv
from collections.abc import Iterable, Iterator
from contextlib import closing
from dataclasses import dataclass
from io import BytesIO, StringIO
from itertools import islice
from typing import Any
from zipfile import ZipFile

from openpyxl import load_workbook

from liaise.core.errors import InvalidFieldError
from liaise.imports.cells import parse_cell
from liaise.imports.columns import score_header

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_EXPANDED_BYTES = 50 * 1024 * 1024
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 1_000
# Counts empty cells and rows too, which cost a sparse worksheet no bytes.
MAX_CELL_COUNT = 10_000_000
MAX_SHEET_ROW_COUNT = 1_048_576
MAX_SHEET_COUNT = 20
HEADER_SEARCH_ROW_COUNT = 20
DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"

NumberedRow = tuple[int, list[str]]


@dataclass(frozen=True)
class Table:
    headers: list[str]
    rows: list[NumberedRow]


def create_file_error(code: str, reason: str) -> InvalidFieldError:
    return InvalidFieldError("file", code, reason)


def number_filled_rows(rows: Iterable[list[str]]) -> Iterator[NumberedRow]:
    for row_number, cells in enumerate(rows, 1):
        if any(cell.strip() for cell in cells):
            yield row_number, cells


def find_header_index(rows: list[NumberedRow]) -> int:
    scores = [score_header(cells) for _, cells in rows[:HEADER_SEARCH_ROW_COUNT]]
    max_known_count, header_width = max(scores)
    if max_known_count == 0:
        # No header is known, so the header is the first row that is wider than a title.
        widths = [min(filled_count, 2) for _, filled_count in scores]
        return widths.index(max(widths))
    # Values such as "Partner" and "Owner" can give a data row a higher score than its header.
    return next(
        index
        for index, (known_count, filled_count) in enumerate(scores)
        if known_count > 0 and filled_count >= header_width
    )


def create_table(rows: Iterable[list[str]]) -> Table:
    filled_rows = list(
        islice(number_filled_rows(rows), MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT + 1)
    )
    if not filled_rows:
        raise create_file_error("empty_file", "the file has no rows.")
    if any(len(cells) > MAX_COLUMN_COUNT for _, cells in filled_rows):
        raise create_file_error("too_many_columns", f"the limit is {MAX_COLUMN_COUNT} columns.")
    header_index = find_header_index(filled_rows)
    headers, data_rows = filled_rows[header_index][1], filled_rows[header_index + 1 :]
    if len(data_rows) > MAX_ROW_COUNT:
        raise create_file_error("too_many_rows", f"the limit is {MAX_ROW_COUNT} rows.")
    return Table(headers, [row for row in data_rows if row[1] != headers])


def score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    lines = islice(filter(str.strip, StringIO(text, newline="")), HEADER_SEARCH_ROW_COUNT)
    return max(
        (score_header(line.split(delimiter, MAX_COLUMN_COUNT)) for line in lines), default=(0, 0)
    )


def read_csv(content: bytes) -> Table:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError:
        raise create_file_error(
            "not_utf8", 'the text is not UTF-8. Save it as "CSV UTF-8" or as XLSX.'
        ) from None
    if "\x00" in text:
        raise create_file_error(
            "not_utf8", 'the text contains NUL. Save it as "CSV UTF-8" or as XLSX.'
        )
    delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(text, candidate))
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, strict=True, skipinitialspace=True
    )
    try:
        return create_table([parse_cell(cell) for cell in row] for row in reader)
    except csv.Error as error:
        raise create_file_error("invalid_csv", f"line {reader.line_num}: {error}.") from None


def format_value(value: object) -> str:
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    return "" if value is None else str(value)


def read_sheet_rows(rows: Iterable[tuple[object, ...]]) -> Iterator[list[str]]:
    cell_count = 0
    for row in islice(rows, MAX_SHEET_ROW_COUNT):
        cell_count += len(row)
        if cell_count > MAX_CELL_COUNT:
            raise create_file_error("file_too_large", f"the limit is {MAX_CELL_COUNT} cells.")
        yield [parse_cell(format_value(value)) for value in row]


def read_xlsx(content: bytes) -> Table:
    """Read the visible worksheet whose header has the highest score."""
    # ZipFile never reads more of a member than its declared size.
    with ZipFile(BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_EXPANDED_BYTES:
            reason = (
                f"the workbook expands to more than {MAX_EXPANDED_BYTES} bytes. Save it as CSV."
            )
            raise create_file_error("file_too_large", reason)
    with closing(
        load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    ) as workbook:
        # The stubs do not type these as read-only worksheets.
        sheets: list[Any] = [
            sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"
        ][:MAX_SHEET_COUNT]
        scores = []
        for sheet in sheets:
            # Some writers declare a wrong size, which would truncate the rows.
            sheet.reset_dimensions()
            first_rows = read_sheet_rows(islice(sheet.values, HEADER_SEARCH_ROW_COUNT))
            scores.append(max(map(score_header, first_rows), default=(0, 0)))
        table = create_table(read_sheet_rows(sheets[scores.index(max(scores))].values))
    # A worksheet omits trailing empty cells, so a column without a header needs an empty one.
    column_count = max((len(cells) for _, cells in table.rows), default=0)
    return Table(table.headers + [""] * (column_count - len(table.headers)), table.rows)


def read_table(content: bytes) -> Table:
    if len(content) > MAX_FILE_BYTES:
        raise create_file_error("file_too_large", f"the limit is {MAX_FILE_BYTES} bytes.")
    if not content.startswith(ZIP_SIGNATURE):
        return read_csv(content)
    try:
        return read_xlsx(content)
    except InvalidFieldError:
        raise
    # For a damaged workbook, openpyxl passes on any exception of the ZIP and XML parsers.
    except Exception as error:
        raise create_file_error(
            "invalid_xlsx", "the file is not a readable XLSX workbook."
        ) from error
