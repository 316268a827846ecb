from sqlalchemy import event

from timecard.database import db


def count_queries(tenant, path):
    """Return the number of SQL statements that a GET request to path executes."""
    statements = []
    with tenant.app.app_context():
        engine = db.engine

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    response = tenant.client.get(path)
    event.remove(engine, "before_cursor_execute", record_statement)
    assert response.status_code == 200, response.json
    return len(statements)
