"""The access matrix and the leak test, over every operation of the OpenAPI document.

To cover a domain, add a module to `entries/` that defines:

- `async def create_rows(scenario)`, which creates the domain's rows with `scenario.add_row`, and
  takes each text that the inside guest must not see from `scenario.create_marker`;
- `ENTRIES`, with at least one `Entry` for each of its operations.
"""
