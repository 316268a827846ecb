from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.factories import register_device
from tests.reviews.helpers import get_punch, post_correction, store_punch


@pytest.fixture
def punch_id(device_client, associate):
    return store_punch(device_client, associate, "in", "08:00")


def build_image(size=(40, 30), format="JPEG", **options):
    output = BytesIO()
    Image.new("L", size).save(output, format, **options)
    return output.getvalue()


def put_photo(client, punch_id, data, content_type="image/jpeg"):
    return client.put(f"/punches/{punch_id}/photo", data=data, content_type=content_type)


def get_photo(admin_client, punch_id):
    return admin_client.get(f"/punches/{punch_id}/photo")


def open_photo(admin_client, punch_id):
    return Image.open(BytesIO(get_photo(admin_client, punch_id).data))


def test_uploaded_photo_is_served_as_jpeg(admin_client, device_client, punch_id):
    put_photo(device_client, punch_id, build_image())

    assert get_photo(admin_client, punch_id).content_type == "image/jpeg"


def test_punch_without_photo_gives_404(admin_client, punch_id):
    assert get_photo(admin_client, punch_id).status_code == 404


def test_resend_succeeds_and_keeps_the_first_photo(admin_client, device_client, punch_id):
    put_photo(device_client, punch_id, build_image((40, 30)))

    response = put_photo(device_client, punch_id, build_image((20, 10)))

    assert (response.status_code, open_photo(admin_client, punch_id).size) == (204, (40, 30))


def test_another_tablet_of_the_organization_can_upload(tenant, punch_id):
    put_photo(register_device(tenant), punch_id, build_image())

    assert get_punch(tenant.client, punch_id)["hasPhoto"]


def test_tablet_of_another_organization_cannot_upload(other_tenant, punch_id):
    assert put_photo(register_device(other_tenant), punch_id, build_image()).status_code == 404


def test_another_organization_cannot_read_the_photo(other_tenant, device_client, punch_id):
    put_photo(device_client, punch_id, build_image())

    assert get_photo(other_tenant.client, punch_id).status_code == 404


def test_exif_orientation_is_applied(admin_client, device_client, punch_id):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    put_photo(device_client, punch_id, build_image((40, 30), exif=exif))

    assert open_photo(admin_client, punch_id).size == (30, 40)


def test_metadata_and_trailing_bytes_are_dropped(admin_client, device_client, punch_id):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"

    put_photo(device_client, punch_id, build_image(exif=exif, comment="private") + b"private")

    response = get_photo(admin_client, punch_id)
    assert (response.status_code, b"private" in response.data) == (200, False)


def test_large_photo_is_scaled_down(admin_client, device_client, punch_id):
    put_photo(device_client, punch_id, build_image((4000, 3000)))

    assert open_photo(admin_client, punch_id).size == (1024, 768)


@pytest.mark.parametrize(
    ("data", "expected_status"),
    [
        pytest.param(b"", 422, id="empty"),
        pytest.param(build_image(format="PNG"), 422, id="png"),
        pytest.param(build_image((800, 600))[:-500], 422, id="truncated"),
        pytest.param(build_image((5000, 4000)), 413, id="pixel_limit"),
        pytest.param(bytes(2 * 1024 * 1024 + 1), 413, id="byte_limit"),
    ],
)
def test_invalid_photo_is_refused(device_client, punch_id, data, expected_status):
    assert put_photo(device_client, punch_id, data).status_code == expected_status


def test_other_media_type_is_refused(device_client, punch_id):
    assert put_photo(device_client, punch_id, build_image(), "image/png").status_code == 415


def test_correction_keeps_the_photo(admin_client, device_client, punch_id):
    put_photo(device_client, punch_id, build_image())

    correction = post_correction(admin_client, punch_id, voided=True).json

    assert get_photo(admin_client, correction["id"]).status_code == 200


def test_late_photo_reaches_an_earlier_correction(admin_client, device_client, punch_id):
    correction = post_correction(admin_client, punch_id, voided=True).json

    put_photo(device_client, punch_id, build_image())

    assert get_photo(admin_client, correction["id"]).status_code == 200
