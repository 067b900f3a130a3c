import csv
import json
from datetime import date
from io import BytesIO, StringIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from tests.support.actor import get_field_errors, list_values, parse_success
from tests.support.calendar import create_event, create_note
from tests.support.chat import create_group, send_attachment, send_message, upload_file


async def upload(actor, content, suffix="", **params):
    path = f"{actor.workspace_path}/partner-imports{suffix}"
    return await actor.request("POST", path, files={"file": ("partners", content)}, params=params)


def create_xlsx(*rows):
    workbook, output = Workbook(), BytesIO()
    for row in rows:
        workbook.active.append(row)
    workbook.save(output)
    return output.getvalue()


async def read_archived_rows(actor, table_name):
    archive = ZipFile(BytesIO((await actor.get(f"{actor.workspace_path}/export")).content))
    return json.loads(archive.read(f"{table_name}.json"))


async def read_partners(actor):
    return await actor.read_items(f"{actor.workspace_path}/partners")


async def read_exported_rows(actor):
    """Return the export's rows without their partner ids."""
    content = (await actor.get(f"{actor.workspace_path}/partner-export")).content
    return sorted(row[:-1] for row in csv.reader(StringIO(content.decode("utf-8-sig"), newline="")))


@pytest.mark.parametrize(
    "text",
    [
        "Name,Tags\nCafé Ærø,retail",
        "\ufeffNAME;tags\r\n\r\nCafé Ærø;retail\r\n",
        "Partners, 2026\n\nCompany name\tTags\nCafé Ærø\tretail\n\t\n",
    ],
)
async def test_import_reads_usual_csv_forms(owner, text):
    await upload(owner, text.encode(), "/confirm")
    assert [(row["name"], row["tags"]) for row in await read_partners(owner)] == [
        ("Café Ærø", ["retail"])
    ]


async def test_import_reads_xlsx(owner):
    content = create_xlsx(["Partners"], ["Name", "Renewal date"], ["Acme", date(2030, 2, 1)])
    await upload(owner, content, "/confirm")
    assert list_values(await read_partners(owner), "renewalDate") == ["2030-02-01"]


async def test_xlsx_column_without_a_header_is_ignored(owner):
    await upload(owner, create_xlsx(["Name"], ["Acme", None, "Call first"]), "/confirm")
    assert list_values(await read_partners(owner), "name") == ["Acme"]


async def test_export_saved_as_xlsx_loses_its_formula_prefix(owner):
    await upload(owner, create_xlsx(["Name"], ["'+Acme"]), "/confirm")
    assert list_values(await read_partners(owner), "name") == ["+Acme"]


async def test_import_reads_month_name_dates(owner):
    cells = ["1 Feb 2030", "01-FEB-2030", "1 February 2030", "Feb. 1, 2030", "February 1, 2030"]
    content = "Name;Renewal\n" + "".join(f"{cell};{cell}\n" for cell in cells)
    await upload(owner, content.encode(), "/confirm")
    assert list_values(await read_partners(owner), "renewalDate") == ["2030-02-01"] * len(cells)


@pytest.mark.parametrize("cell", ["30 Feb 2030", "Feb 2030", "1 Feb 30"])
async def test_impossible_or_incomplete_month_name_date_is_invalid(owner, cell):
    [row] = parse_success(await upload(owner, f"Name,Renewal\nAcme,{cell}".encode()))["rows"]
    assert row["errors"] == [{"field": "renewal_date", "code": "invalid_date", "value": cell}]


async def test_import_reads_full_width_digits(owner):
    full_width_digits = {ord("0") + digit: 0xFF10 + digit for digit in range(10)}
    content = "Name,Renewal,Contact interval\nAcme,2030/02/01,14".translate(full_width_digits)
    await upload(owner, content.encode(), "/confirm")
    [partner] = await read_partners(owner)
    assert (partner["renewalDate"], partner["contactIntervalDays"]) == ("2030-02-01", 14)


@pytest.mark.parametrize(
    ("rows", "expected_codes"),
    [
        ("Acme,,5\nTotal,,5", ["total_row"]),
        ("Acme,,5\nGrand total:,1,5", ["total_row"]),
        ("Acme,,5\nTotal,Energy,5", []),
        ("Total,,5\nAcme,,5", []),
    ],
)
async def test_only_a_last_total_row_without_text_is_skipped(owner, rows, expected_codes):
    preview = parse_success(await upload(owner, f"Name,Industry,Revenue\n{rows}".encode()))
    assert [error["code"] for row in preview["rows"] for error in row["errors"]] == expected_codes


async def test_data_row_that_resembles_a_header_is_imported(owner):
    content = b"Company,Type,Title\nAcme,Vendor,CEO\nBolt,Partner,Owner\nCrux,Vendor,CEO"
    await upload(owner, content, "/confirm")
    assert list_values(await read_partners(owner), "name") == ["Acme", "Bolt", "Crux"]


async def test_contact_without_an_address_is_a_warning(owner):
    [row] = parse_success(await upload(owner, b"Company,Contact name\nAcme,Ann"))["rows"]
    assert row["status"] == "new"
    assert row["warnings"] == [{"field": "contact_name", "code": "no_contact", "value": "Ann"}]


async def test_partner_id_selects_among_partners_with_the_same_name(owner):
    _, partner = [await owner.create_partner("Acme") for _ in range(2)]
    content = f"Partner,Email,Partner ID\nAcme,a@example.com,{partner['id']}"
    await upload(owner, content.encode(), "/confirm")
    contacts = await owner.read_items(f"/partners/{partner['id']}/contacts")
    assert list_values(contacts, "email") == ["a@example.com"]


async def test_row_without_a_partner_id_joins_the_partner_of_its_name(owner):
    content = b"Partner,Email,Partner ID\nAcme,a@example.com,7\nAcme,b@example.com,"
    summary = parse_success(await upload(owner, content, "/confirm"))
    assert (summary["newPartnerCount"], summary["newContactCount"]) == (1, 2)


async def test_preview_classifies_rows_and_saves_nothing(owner):
    content = b"Company,Email,Renewal\nA,a@example.com\na,A@example.com\nB,broken\nC,,01/02/2030"
    preview = parse_success(await upload(owner, content))
    assert list_values(preview["rows"], "status") == ["new", "duplicate", "invalid", "invalid"]
    assert await read_partners(owner) == []


async def test_columns_can_be_corrected(owner):
    await upload(owner, b"Branche,Firma\nRetail,Acme", "/confirm", columns=["industry", "name"])
    assert list_values(await read_partners(owner), "name") == ["Acme"]


async def test_second_import_adds_nothing(owner):
    content = b"Company,Email\nA,a@example.com\nA,b@example.com\nB,"
    summaries = [parse_success(await upload(owner, content, "/confirm")) for _ in range(2)]
    assert list_values(summaries, "newRowCount") == [3, 0]


@pytest.mark.parametrize(
    ("content", "code"),
    [
        ("Name\nCafé".encode("cp1252"), "not_utf8"),
        (b"", "empty_file"),
        (b'Name\n"open', "invalid_csv"),
        (b"PK\x03\x04x", "invalid_xlsx"),
        pytest.param(b"Name\n" + b"A\n" * 20_001, "too_many_rows", id="rows"),
    ],
)
async def test_unreadable_file_is_refused(owner, content, code):
    assert get_field_errors(await upload(owner, content)) == {"file": code}


async def test_workbook_that_expands_past_the_limit_is_refused(owner):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", b" " * 51 * 1024 * 1024)
    assert get_field_errors(await upload(owner, output.getvalue())) == {"file": "file_too_large"}


async def test_export_is_safe_from_formulas_and_imports_back_unchanged(owner, other_owner):
    partner = await owner.create_partner(
        "=1+1",
        tags=["a, b", 'c;"d"'],
        notes=" '@x\r\ny ",
        renewalDate="2030-02-01",
        contactIntervalDays=7,
        status="prospect",
    )
    await owner.create_partner("=1+1", tags=["a, b"])
    await owner.create(
        f"/partners/{partner['id']}/contacts", name="'=Zoë", email="z@example.com", phone="+44 1"
    )
    await upload(
        other_owner, (await owner.get(f"{owner.workspace_path}/partner-export")).content, "/confirm"
    )
    rows = await read_exported_rows(owner)
    assert await read_exported_rows(other_owner) == rows
    assert list_values(await read_partners(other_owner), "name") == ["=1+1", "=1+1"]
    assert not any(cell.startswith(("=", "+", "-", "@")) for row in rows for cell in row)


async def test_workspace_export_omits_channels_that_the_owner_is_not_in(
    owner, member, guest, project
):
    await send_attachment(member, await create_group(member, guest), "zebra", b"zebra")
    await owner.create_task(project, "Count stock")
    file = await upload_file(owner, projectId=project["id"])
    archive = ZipFile(BytesIO((await owner.get(f"{owner.workspace_path}/export")).content))
    assert list_values(json.loads(archive.read("tasks.json")), "title") == ["Count stock"]
    assert archive.read(f"files/{file['id']}/notes.txt") == b"hello"
    assert not any(b"zebra" in archive.read(name) for name in archive.namelist())


async def test_workspace_export_links_tasks_only_to_readable_messages(
    owner, member, guest, project
):
    messages = [
        await send_message(member, await create_group(member, recipient))
        for recipient in (owner, guest)
    ]
    for title, message in zip(("Readable", "Unreadable"), messages, strict=True):
        await member.create_task(project, title, sourceMessageId=message["id"])
    tasks = await read_archived_rows(owner, "tasks")
    assert {task["title"]: task["sourceMessageId"] for task in tasks} == {
        "Readable": messages[0]["id"],
        "Unreadable": None,
    }


async def test_workspace_export_omits_links_to_unreadable_events(owner, member, project):
    await create_note(member, project, eventId=(await create_event(member))["id"])
    assert list_values(await read_archived_rows(owner, "meeting_notes"), "eventId") == [None]
