from enum import StrEnum

from liaise.core.schemas import ApiModel


class ImportField(StrEnum):
    """What a column holds."""

    IGNORE = "ignore"
    NAME = "name"
    WEBSITE = "website"
    INDUSTRY = "industry"
    TAGS = "tags"
    STATUS = "status"
    NOTES = "notes"
    RELATIONSHIP_OWNER = "relationship_owner"
    CONTACT_INTERVAL_DAYS = "contact_interval_days"
    RENEWAL_DATE = "renewal_date"
    CONTACT_NAME = "contact_name"
    CONTACT_FIRST_NAME = "contact_first_name"
    CONTACT_LAST_NAME = "contact_last_name"
    CONTACT_EMAIL = "contact_email"
    CONTACT_ROLE = "contact_role"
    CONTACT_PHONE = "contact_phone"
    PARTNER_KEY = "partner_key"


class ImportOptions(ApiModel):
    columns: list[ImportField] = []
    """One field for each of the preview's `columns`. Omit it to match them by header."""


class ImportColumn(ApiModel):
    header: str
    field: ImportField
    sample: str


class RowStatus(StrEnum):
    NEW = "new"
    DUPLICATE = "duplicate"
    INVALID = "invalid"


class CellProblem(ApiModel):
    field: ImportField
    code: str
    value: str


class ImportRow(ApiModel):
    row_number: int
    """As a spreadsheet numbers it."""
    status: RowStatus
    name: str
    contact_name: str
    contact_email: str
    errors: list[CellProblem]
    warnings: list[CellProblem]
    """Cells that are left out although the row is imported."""


class ImportSummary(ApiModel):
    new_row_count: int = 0
    duplicate_row_count: int = 0
    invalid_row_count: int = 0
    new_partner_count: int = 0
    new_contact_count: int = 0


class ImportPreview(ImportSummary):
    columns: list[ImportColumn]
    rows: list[ImportRow]
    """The first 200 rows of each status, in file order."""
