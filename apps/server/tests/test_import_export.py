import csv
import json
from datetime import date
from io import BytesIO, StringIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from tests.support.actor import get_field_errors, list_values, parse_success
from tests.support.chat import create_group, send_attachment, upload_file


async def upload(actor, content, suffix="", **params):
    path = f"{actor.workspace_path}/partner-imports{suffix}"
    return await actor.request("POST", path, files={"file": ("partners", content)}, params=params)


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
    workbook, output = Workbook(), BytesIO()
    for row in (["Partners"], ["Name", "Renewal date"], ["Acme", date(2030, 2, 1)]):
        workbook.active.append(row)
    workbook.save(output)
    await upload(owner, output.getvalue(), "/confirm")
    assert list_values(await read_partners(owner), "renewalDate") == ["2030-02-01"]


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
