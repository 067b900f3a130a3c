"""Validates rows with the rules of the partner and contact forms."""

import csv
import re
from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Any, TypeVar

from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_snake
from pydantic_core import PydanticCustomError

from liaise.core.errors import InvalidFieldError
from liaise.imports.cells import normalize_characters, parse_date, parse_tags, parse_website
from liaise.imports.columns import match_columns
from liaise.imports.schemas import CellProblem, ImportColumn, ImportField
from liaise.imports.tables import Table, read_table
from liaise.partners.schemas import ContactCreate, PartnerCreate

MAX_SAMPLE_LENGTH = 120
TOTAL_LABEL_PATTERN = re.compile(r"(grand |sub-?)?totals?:?", re.IGNORECASE)

ModelT = TypeVar("ModelT", bound=BaseModel)

# Each key's value is the name of an attribute of PartnerCreate.
PARTNER_PARSERS: dict[ImportField, Callable[[str], Any]] = {
    ImportField.NAME: str,
    ImportField.WEBSITE: parse_website,
    ImportField.INDUSTRY: str,
    ImportField.TAGS: parse_tags,
    ImportField.STATUS: str.lower,
    ImportField.NOTES: str,
    ImportField.CONTACT_INTERVAL_DAYS: normalize_characters,
    ImportField.RENEWAL_DATE: parse_date,
}


@dataclass
class Record:
    row_number: int
    cells: dict[ImportField, str]
    errors: list[CellProblem] = field(default_factory=list)
    partner: PartnerCreate | None = None
    contact: ContactCreate | None = None

    def get_excerpt(self, import_field: ImportField) -> str:
        return self.cells.get(import_field, "")[:MAX_SAMPLE_LENGTH]

    def create_problem(self, import_field: ImportField, code: str) -> CellProblem:
        return CellProblem(field=import_field, code=code, value=self.get_excerpt(import_field))


def validate_values(
    record: Record, model: type[ModelT], values: dict[str, Any], field_prefix: str = ""
) -> ModelT | None:
    try:
        return model.model_validate(values)
    except ValidationError as error:
        for detail in error.errors():
            import_field = ImportField(field_prefix + to_snake(str(detail["loc"][0])))
            record.errors.append(record.create_problem(import_field, detail["type"]))
        return None


def parse_partner(record: Record) -> PartnerCreate | None:
    values = {}
    for import_field, cell in record.cells.items():
        if parse_value := PARTNER_PARSERS.get(import_field):
            try:
                values[import_field.value] = parse_value(cell)
            except (ValueError, csv.Error) as error:
                code = error.type if isinstance(error, PydanticCustomError) else "invalid_value"
                record.errors.append(record.create_problem(import_field, code))
    return validate_values(record, PartnerCreate, values)


def parse_contact(record: Record) -> ContactCreate | None:
    cells = record.cells
    name_parts = (ImportField.CONTACT_FIRST_NAME, ImportField.CONTACT_LAST_NAME)
    name = cells.get(ImportField.CONTACT_NAME) or " ".join(
        cells[part] for part in name_parts if part in cells
    )
    if name:
        cells[ImportField.CONTACT_NAME] = name
    email = cells.get(ImportField.CONTACT_EMAIL)
    if not email:
        return None
    values = {
        "name": name or email,
        "email": email,
        "role": cells.get(ImportField.CONTACT_ROLE),
        "phone": cells.get(ImportField.CONTACT_PHONE),
    }
    return validate_values(
        record, ContactCreate, {key: text for key, text in values.items() if text}, "contact_"
    )


def parse_record(row_number: int, row: list[str], fields: list[ImportField]) -> Record:
    cells: dict[ImportField, str] = {
        import_field: cell if import_field is ImportField.NOTES else cell.strip()
        for import_field, cell in zip(fields, row, strict=False)
        if import_field is not ImportField.IGNORE and cell.strip()
    }
    record = Record(row_number, cells)
    record.partner, record.contact = parse_partner(record), parse_contact(record)
    if surplus_text := "".join(row[len(fields) :]).strip():
        # An unquoted delimiter has probably shifted the row's cells.
        record.errors.append(
            CellProblem(
                field=ImportField.IGNORE,
                code="too_many_cells",
                value=surplus_text[:MAX_SAMPLE_LENGTH],
            )
        )
    return record


def is_total_row(record: Record) -> bool:
    """A partner can be named "Total", so any other text or a partner id rules a total out."""
    cells = dict(record.cells)
    name = cells.pop(ImportField.NAME, "")
    return (
        TOTAL_LABEL_PATTERN.fullmatch(name) is not None
        and ImportField.PARTNER_KEY not in cells
        and not any(character.isalpha() for cell in cells.values() for character in cell)
    )


def resolve_fields(table: Table, requested: list[ImportField]) -> list[ImportField]:
    if not requested:
        return match_columns(table.headers)
    if len(requested) != len(table.headers):
        reason = f"expected {len(table.headers)} fields, one for each column; got {len(requested)}."
        raise InvalidFieldError("columns", "column_count", reason)
    used_fields = [name for name in requested if name is not ImportField.IGNORE]
    if len(used_fields) != len(set(used_fields)):
        raise InvalidFieldError("columns", "duplicate_field", "a field is mapped to two columns.")
    return requested


def parse_file(
    content: bytes, requested_fields: list[ImportField]
) -> tuple[list[ImportColumn], list[Record]]:
    table = read_table(content)
    fields = resolve_fields(table, requested_fields)
    columns = []
    for index, (header, import_field) in enumerate(zip(table.headers, fields, strict=True)):
        samples = (row[index] for _, row in table.rows if index < len(row) and row[index])
        columns.append(
            ImportColumn(
                header=header[:MAX_SAMPLE_LENGTH],
                field=import_field,
                sample=next(samples, "")[:MAX_SAMPLE_LENGTH],
            )
        )
    records = [parse_record(row_number, row, fields) for row_number, row in table.rows]
    if len(records) > 1 and is_total_row(last_record := records[-1]):
        last_record.errors = [last_record.create_problem(ImportField.NAME, "total_row")]
    return columns, records
