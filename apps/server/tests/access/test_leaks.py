import pytest

from tests.access.entries import ENTRIES
from tests.access.scenario import MARKER_PREFIX


def list_leaks(scenario, response):
    """An error repeats the ids of its request, which the caller already knows."""
    request_text = f"{response.request.url} {response.request.read()}"
    return scenario.list_leaks(f"{response.headers.multi_items()} {response.text}", request_text)


@pytest.mark.parametrize("entry", ENTRIES, ids=str)
async def test_guest_receives_no_marker_or_hidden_id(scenario, entry):
    assert list_leaks(scenario, await scenario.send(entry, "inside_guest")) == []


async def test_guest_finds_no_row_by_searching_for_a_marker(scenario):
    entries = [entry for entry in ENTRIES if "query" in scenario.list_parameter_names(entry)]
    assert entries
    for entry in entries:
        response = await scenario.send(entry, "inside_guest", query=MARKER_PREFIX)
        assert response.json().get("items", []) == [], str(entry)


async def test_owner_receives_every_marker_through_the_same_reads(scenario):
    texts = [(await scenario.send(e, "owner")).text for e in ENTRIES if scenario.is_read(e)]
    markers = scenario.owner_readable_markers
    assert [marker for marker in markers if not any(marker in text for text in texts)] == []
