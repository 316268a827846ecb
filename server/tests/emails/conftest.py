import pytest

from tests.factories import create_associate, post_created


@pytest.fixture
def associate(tenant):
    return create_associate(tenant, email="maya@example.com")


@pytest.fixture
def request_email(device_client, associate, smtp_server, run_queued_tasks):
    """A function that creates an email request for the associate, and returns it."""

    def create_request(**fields):
        body = {"associateId": associate["id"], **fields}
        return post_created(device_client, "/email-requests", body)

    return create_request


@pytest.fixture
def receive_email(request_email, smtp_server, run_queued_tasks):
    """A function that requests an email, runs the worker's task, and returns the message."""

    def receive_message(**fields):
        request_email(**fields)
        run_queued_tasks()
        return smtp_server.messages[-1]

    return receive_message


@pytest.fixture
def get_status(device_client):
    def get_request_status(email_request):
        return device_client.get(f"/email-requests/{email_request['id']}").json["status"]

    return get_request_status
