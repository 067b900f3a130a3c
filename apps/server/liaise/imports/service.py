"""Compares records with the workspace, and inserts the new ones. Nothing is ever overwritten."""

import unicodedata
from collections import Counter, defaultdict
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from liaise.access.partners import select_readable_contacts, select_readable_partners
from liaise.access.people import select_readable_members
from liaise.access.principal import Principal, require_staff_role
from liaise.accounts.models import User
from liaise.imports.records import Record
from liaise.imports.schemas import (
    CellProblem,
    ImportColumn,
    ImportField,
    ImportPreview,
    ImportRow,
    ImportSummary,
    RowStatus,
)
from liaise.partners.guest_links import link_guest_contacts
from liaise.partners.models import Partner, PartnerContact
from liaise.partners.schemas import PartnerCreate
from liaise.realtime.publisher import publish_staff_change
from liaise.workspaces.memberships import lock_workspace
from liaise.workspaces.models import Membership, Role

MAX_PREVIEW_ROWS_PER_STATUS = 200
CONTACT_DETAIL_FIELDS = (
    ImportField.CONTACT_NAME,
    ImportField.CONTACT_ROLE,
    ImportField.CONTACT_PHONE,
)


def normalize_name(name: str) -> str:
    return " ".join(unicodedata.normalize("NFC", name).casefold().split())


@dataclass
class ImportPlan:
    """Names are keys in their normalized form."""

    # By name, then by the text of the id, oldest first.
    existing_partner_ids: dict[str, dict[str, UUID]] = field(default_factory=dict)
    existing_contact_keys: set[tuple[str, str]] = field(default_factory=set)
    staff_ids: defaultdict[str, set[UUID]] = field(default_factory=lambda: defaultdict(set))
    guest_emails: set[str] = field(default_factory=set)
    new_partners: dict[tuple[str, str], PartnerCreate] = field(default_factory=dict)
    # By name, the first "Partner ID" cell, which a row without that cell inherits.
    first_partner_keys: dict[str, str] = field(default_factory=dict)
    new_contacts: dict[tuple[UUID, str], dict[str, Any]] = field(default_factory=dict)
    status_counts: Counter[RowStatus] = field(default_factory=Counter)
    preview_rows: list[ImportRow] = field(default_factory=list)

    def plan_inserts(self, record: Record) -> RowStatus:
        partner, contact = record.partner, record.contact
        if record.errors or partner is None:
            return RowStatus.INVALID
        status, name = RowStatus.DUPLICATE, normalize_name(partner.name)
        partner_key = record.cells.get(ImportField.PARTNER_KEY, "")
        if partner_ids := self.existing_partner_ids.get(name):
            partner_id = partner_ids.get(partner_key) or next(iter(partner_ids.values()))
        else:
            first_key = self.first_partner_keys.setdefault(name, partner_key)
            first_partner = self.new_partners.setdefault((name, partner_key or first_key), partner)
            partner_id = first_partner.id
            if first_partner is partner:
                status = RowStatus.NEW
            # A later row of the same partner fills the cells that earlier rows left empty.
            for attribute_name in partner.model_fields_set - first_partner.model_fields_set:
                setattr(first_partner, attribute_name, getattr(partner, attribute_name))
        if (
            contact is None
            or (name, contact.email) in self.existing_contact_keys
            or (partner_id, contact.email) in self.new_contacts
        ):
            return status
        self.new_contacts[partner_id, contact.email] = {
            "partner_id": partner_id,
            **contact.model_dump(by_alias=False),
        }
        return RowStatus.NEW

    def resolve_owner(self, record: Record) -> list[CellProblem]:
        """Set the relationship owner by address or by unique name, or return a warning."""
        owner = record.cells.get(ImportField.RELATIONSHIP_OWNER)
        if owner is None or record.partner is None:
            return []
        user_ids = self.staff_ids[normalize_name(owner)]
        if len(user_ids) != 1:
            return [record.create_problem(ImportField.RELATIONSHIP_OWNER, "not_found")]
        [record.partner.relationship_owner_id] = user_ids
        return []

    def add_record(self, record: Record) -> None:
        warnings = self.resolve_owner(record)
        if record.contact is None and not record.errors:
            warnings += [
                record.create_problem(name, "no_contact")
                for name in CONTACT_DETAIL_FIELDS
                if name in record.cells
            ]
        status = self.plan_inserts(record)
        self.status_counts[status] += 1
        if self.status_counts[status] <= MAX_PREVIEW_ROWS_PER_STATUS:
            row = ImportRow(
                row_number=record.row_number,
                status=status,
                name=record.get_excerpt(ImportField.NAME),
                contact_name=record.get_excerpt(ImportField.CONTACT_NAME),
                contact_email=record.get_excerpt(ImportField.CONTACT_EMAIL),
                errors=record.errors,
                warnings=warnings,
            )
            self.preview_rows.append(row)

    def get_summary(self) -> ImportSummary:
        return ImportSummary(
            new_row_count=self.status_counts[RowStatus.NEW],
            duplicate_row_count=self.status_counts[RowStatus.DUPLICATE],
            invalid_row_count=self.status_counts[RowStatus.INVALID],
            new_partner_count=len(self.new_partners),
            new_contact_count=len(self.new_contacts),
        )


async def create_plan(
    session: AsyncSession, principal: Principal, records: list[Record]
) -> ImportPlan:
    require_staff_role(principal, "import partners")
    plan = ImportPlan()
    partners = select_readable_partners(principal).with_only_columns(Partner.name, Partner.id)
    for name, partner_id in await session.execute(partners.order_by(Partner.created_at)):
        plan.existing_partner_ids.setdefault(normalize_name(name), {})[str(partner_id)] = partner_id
    contacts = (
        select_readable_contacts(principal)
        .join(Partner)
        .with_only_columns(Partner.name, PartnerContact.email)
    )
    for name, email in await session.execute(contacts):
        plan.existing_contact_keys.add((normalize_name(name), email))
    members = (
        select_readable_members(principal)
        .join(User)
        .with_only_columns(Membership.role, User.id, User.email, User.display_name)
    )
    for member in await session.execute(members):
        if member.role is Role.GUEST:
            plan.guest_emails.add(member.email)
        else:
            for key in (member.email, member.display_name):
                plan.staff_ids[normalize_name(key)].add(member.id)
    for record in records:
        plan.add_record(record)
    return plan


async def preview_import(
    session: AsyncSession, principal: Principal, columns: list[ImportColumn], records: list[Record]
) -> ImportPreview:
    plan = await create_plan(session, principal, records)
    return ImportPreview(columns=columns, rows=plan.preview_rows, **dict(plan.get_summary()))


async def confirm_import(
    session: AsyncSession, principal: Principal, records: list[Record]
) -> ImportSummary:
    """The workspace's lock makes a concurrent import of the same file find duplicates."""
    principal = await lock_workspace(session, principal)
    plan = await create_plan(session, principal, records)
    partners = [partner.model_dump(by_alias=False) for partner in plan.new_partners.values()]
    contacts = list(plan.new_contacts.values())
    connection = await session.connection()
    for model, rows in ((Partner, partners), (PartnerContact, contacts)):
        if rows:
            await connection.execute(
                insert(model).values(workspace_id=principal.workspace_id).on_conflict_do_nothing(),
                rows,
            )
    for email in plan.guest_emails & {contact["email"] for contact in contacts}:
        await link_guest_contacts(session, principal.workspace_id, email)
    if partners or contacts:
        # One event refreshes every partner query of the app.
        partner_id = partners[0]["id"] if partners else contacts[0]["partner_id"]
        await publish_staff_change(session, "partner", partner_id, principal.workspace_id)
    return plan.get_summary()
