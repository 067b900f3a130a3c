from sqlalchemy import event


async def count_queries(app, awaitable):
    """Return how many SQL statements run while `awaitable` is awaited."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    engine = app.state.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        await awaitable
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)
