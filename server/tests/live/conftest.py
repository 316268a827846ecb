from contextlib import ExitStack, closing

import pytest

from benchmarks.harness.processes import run_gunicorn
from tests.live.socket_client import SocketClient


@pytest.fixture(scope="session")
def server_ports(app, server_variables):
    """The ports of two gunicorn servers that share the test database, as two web hosts would."""
    with (
        run_gunicorn("timecard.app:create_app()", server_variables) as first_port,
        run_gunicorn("timecard.app:create_app()", server_variables) as second_port,
    ):
        yield first_port, second_port


@pytest.fixture
def open_socket(server_ports, change_publisher):
    """A function that returns a SocketClient, which has sent its token to the second server."""
    with ExitStack() as stack:

        def open_client(token, port=server_ports[1], **options):
            change_publisher.flush_changes()
            return stack.enter_context(closing(SocketClient(port, {"token": token}, **options)))

        yield open_client
