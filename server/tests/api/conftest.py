import pytest

from tests.api.sample_organization import create_sample_organization


@pytest.fixture
def organization(app):
    return create_sample_organization(app)


@pytest.fixture(scope="module")
def shared_organization(app):
    """For the many tests whose requests are refused, and therefore change nothing."""
    return create_sample_organization(app)
