import socket

from timecard.app import create_app


def test_health_fails_while_the_database_is_down(environment):
    # A bound socket that does not listen refuses every connection.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/timecard"
        app = create_app(environment.model_copy(update={"database_url": database_url}))

        response = app.test_client().get("https://localhost/health")

    assert (response.status_code, response.json["code"]) == (503, "database_unavailable")
