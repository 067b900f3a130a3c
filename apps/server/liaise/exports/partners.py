"""Writes partners as a CSV that the import reads back: one row for each contact."""

import codecs
import csv
from collections.abc import AsyncIterator, Iterable
from io import StringIO

from sqlalchemy import func

from liaise.access.partners import select_readable_partners
from liaise.access.principal import Principal
from liaise.accounts.models import User
from liaise.core.database import SessionFactory
from liaise.exports.batches import fetch_batches
from liaise.imports.cells import format_cell, format_tags
from liaise.imports.columns import HEADERS
from liaise.imports.schemas import ImportField
from liaise.partners.models import Partner, PartnerContact

COLUMNS = {
    ImportField.NAME: Partner.name,
    ImportField.WEBSITE: Partner.website,
    ImportField.INDUSTRY: Partner.industry,
    ImportField.TAGS: Partner.tags,
    ImportField.STATUS: Partner.status,
    ImportField.NOTES: Partner.notes,
    ImportField.RELATIONSHIP_OWNER: User.email,
    ImportField.CONTACT_INTERVAL_DAYS: Partner.contact_interval_days,
    ImportField.RENEWAL_DATE: Partner.renewal_date,
    ImportField.CONTACT_NAME: PartnerContact.name,
    ImportField.CONTACT_EMAIL: PartnerContact.email,
    ImportField.CONTACT_ROLE: PartnerContact.role,
    ImportField.CONTACT_PHONE: PartnerContact.phone,
    ImportField.PARTNER_KEY: Partner.id,
}


def format_value(value: object) -> str:
    if value is None:
        return ""
    return format_cell(format_tags(value) if isinstance(value, list) else str(value))


def encode_rows(rows: Iterable[Iterable[object]]) -> bytes:
    output = StringIO()
    csv.writer(output, quoting=csv.QUOTE_ALL).writerows(map(format_value, row) for row in rows)
    return output.getvalue().encode()


async def stream_partners_csv(
    session_factory: SessionFactory, principal: Principal
) -> AsyncIterator[bytes]:
    # Excel reads a CSV as UTF-8 only if it starts with a BOM.
    yield codecs.BOM_UTF8 + encode_rows([[HEADERS[field][0] for field in COLUMNS]])
    statement = (
        select_readable_partners(principal)
        .outerjoin(PartnerContact, PartnerContact.partner_id == Partner.id)
        .outerjoin(User, User.id == Partner.relationship_owner_id)
        .with_only_columns(*COLUMNS.values())
    )
    sort_key = (Partner.name, Partner.id, func.coalesce(PartnerContact.email, ""))
    async for rows in fetch_batches(session_factory, principal, statement, sort_key):
        yield encode_rows(row[: len(COLUMNS)] for row in rows)
