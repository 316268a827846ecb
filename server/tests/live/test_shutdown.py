from concurrent.futures import ThreadPoolExecutor

from benchmarks.harness.processes import run_gunicorn


def test_shutdown_asks_clients_to_reconnect(open_socket, server_variables, tenant):
    def receive_events_and_close(socket):
        events = socket.receive_until("transport close")
        socket.close()
        return events

    with (
        ThreadPoolExecutor() as executor,
        run_gunicorn("timecard.app:create_app()", server_variables) as port,
    ):
        events = executor.submit(receive_events_and_close, open_socket(tenant.access_token, port))

    assert events.result()[-1] == "transport close"
