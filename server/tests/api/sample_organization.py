"""An organization with one row of every kind, for tests that cover all routes."""

from dataclasses import dataclass
from io import BytesIO

from flask.testing import FlaskClient
from PIL import Image
from pydantic.alias_generators import to_snake

from tests import factories
from timecard.exports.tasks import run_export

BADGE_ID = "X004217"
DATE = "2026-06-01"


@dataclass
class SampleOrganization:
    clients_by_token_kind: dict[str | None, FlaskClient]
    ids_by_name: dict[str, str]

    def get_id(self, field_name):
        """Return the id for a field such as associateId, associate_id or associateIds."""
        return self.ids_by_name[to_snake(field_name).removesuffix("s")]


def build_photo():
    output = BytesIO()
    Image.new("L", (40, 30)).save(output, "JPEG")
    return output.getvalue()


def create_sample_punch(device_client, associate):
    punch = factories.build_punch(associate, "in", deviceTime=f"{DATE}T12:00:00Z")
    factories.post_created(device_client, "/punches", punch)
    photo_path = f"/punches/{punch['id']}/photo"
    device_client.put(photo_path, data=build_photo(), content_type="image/jpeg")
    return punch


def create_ready_export(tenant):
    body = {"report": "punches", "format": "csv", "rangeStart": DATE, "rangeEnd": DATE}
    export = factories.post_created(tenant.client, "/exports", body)
    run_export(export["id"])
    return export


def create_sample_organization(app):
    tenant = factories.create_tenant(app)
    device_client = factories.register_device(tenant)
    associate = factories.create_associate(tenant, badgeId=BADGE_ID, email="maya@example.com")
    rows_by_name = {
        "admin_id": factories.create_admin_client(tenant, "admin").get("/account").json,
        "associate_id": associate,
        "device_id": {"id": device_client.device_id},
        "email_request_id": factories.post_created(
            device_client, "/email-requests", {"associateId": associate["id"]}
        ),
        "export_id": create_ready_export(tenant),
        "job_id": factories.create_job(tenant),
        "punch_id": create_sample_punch(device_client, associate),
        "question_id": factories.create_question(tenant),
        "shift_id": factories.create_shift(tenant, associate),
        "site_id": factories.post_created(tenant.client, "/sites", {"name": "Warehouse"}),
    }
    return SampleOrganization(
        clients_by_token_kind={
            None: app.test_client(),
            "admin": tenant.client,
            "refresh": factories.create_client(app, tenant.refresh_token),
            "device": device_client,
        },
        ids_by_name={name: row["id"] for name, row in rows_by_name.items()},
    )
