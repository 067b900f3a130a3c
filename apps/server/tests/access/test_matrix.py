from uuid import uuid4

import pytest

from tests.access.entries import ENTRIES
from tests.access.entry import ROLES
from tests.access.snapshots import take_snapshot

ADDRESSED_ENTRIES = [entry for entry in ENTRIES if entry.row_names]


def test_every_operation_has_an_entry(scenario):
    assert {entry.operation_id for entry in ENTRIES} == set(scenario.operations)


@pytest.mark.parametrize("entry", ENTRIES, ids=str)
async def test_each_role_gets_its_expected_status(scenario, restore_rows, entry):
    statuses = {}
    for role in ROLES:
        response = await scenario.send(entry, role)
        statuses[role] = response.status_code
        if response.is_success and not scenario.is_read(entry):
            await restore_rows()
    assert statuses == entry.statuses._asdict()


@pytest.mark.parametrize(
    "entry", [entry for entry in ENTRIES if max(entry.statuses) >= 400], ids=str
)
async def test_refused_request_changes_no_row(app, scenario, entry):
    expected_rows = await take_snapshot(app.state.session_factory)
    for role, status in entry.statuses._asdict().items():
        if status >= 400:
            await scenario.send(entry, role)
    assert await take_snapshot(app.state.session_factory) == expected_rows


@pytest.mark.parametrize("entry", ADDRESSED_ENTRIES, ids=str)
async def test_row_of_another_workspace_answers_as_a_missing_row(scenario, entry):
    row_id, missing_id = scenario.ids[entry.list_row_names()[0]], str(uuid4())
    response = await scenario.send(entry, "other_owner")
    missing_response = await scenario.send(entry, "other_owner", first_id=missing_id)
    assert response.status_code == missing_response.status_code == 404
    assert response.text.replace(row_id, missing_id) == missing_response.text
