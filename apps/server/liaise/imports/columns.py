"""Matches headers to fields."""

import re

from liaise.imports.schemas import ImportField

# The export writes the first header of each field. An earlier header wins over a later one.
HEADERS = {
    ImportField.NAME: [
        "Partner",
        "Partner name",
        "Company name",
        "Company",
        "Organization",
        "Organization name",
        "Organisation",
        "Account name",
        "Associated company",
        "Name",
    ],
    ImportField.WEBSITE: ["Website", "Website URL", "URL", "Company domain name", "Domain"],
    ImportField.INDUSTRY: ["Industry", "Sector"],
    ImportField.TAGS: ["Tags", "Tag", "Labels"],
    ImportField.STATUS: ["Status"],
    ImportField.NOTES: ["Notes", "Note", "Description"],
    ImportField.RELATIONSHIP_OWNER: ["Relationship owner", "Owner", "Company owner"],
    ImportField.CONTACT_INTERVAL_DAYS: ["Contact interval (days)", "Contact interval"],
    ImportField.RENEWAL_DATE: ["Renewal date", "Renewal"],
    ImportField.CONTACT_NAME: ["Contact name", "Contact", "Contact person", "Full name", "Name"],
    ImportField.CONTACT_FIRST_NAME: ["First name", "Given name"],
    ImportField.CONTACT_LAST_NAME: ["Last name", "Surname", "Family name"],
    ImportField.CONTACT_EMAIL: ["Contact email", "Email", "Email address"],
    ImportField.CONTACT_ROLE: ["Contact role", "Role", "Job title", "Position"],
    ImportField.CONTACT_PHONE: ["Contact phone", "Phone", "Phone number", "Telephone", "Mobile"],
    ImportField.PARTNER_KEY: ["Partner ID"],
}


def normalize_header(header: str) -> str:
    return re.sub(r"[\W_]", "", header.casefold())


def match_columns(headers: list[str]) -> list[ImportField]:
    keys = [normalize_header(header) for header in headers]
    fields = [ImportField.IGNORE] * len(headers)
    for field, known_headers in HEADERS.items():
        for key in map(normalize_header, known_headers):
            if key in keys and fields[keys.index(key)] is ImportField.IGNORE:
                fields[keys.index(key)] = field
                break
    return fields


def score_header(cells: list[str]) -> tuple[int, int]:
    """Return the numbers of known and of filled cells."""
    known_count = sum(field is not ImportField.IGNORE for field in match_columns(cells))
    return known_count, sum(bool(cell.strip()) for cell in cells)
