"""Re-encodes an uploaded photo, so that only its pixels are stored."""

from io import BytesIO

from PIL import Image, ImageOps

from timecard.errors import ApiError

MAX_PIXEL_COUNT = 16_000_000
STORED_SIZE = (1024, 1024)
JPEG_QUALITY = 80


def reencode_photo(data: bytes) -> bytes:
    """Return an upright JPEG within STORED_SIZE, without metadata."""
    try:
        with Image.open(BytesIO(data), formats=["JPEG"]) as image:
            # Image.open reads only the header, so this check precedes decoding.
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError(f"got {image.width}x{image.height}")
            image.thumbnail(STORED_SIZE)
            upright_image = ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError as error:
        message = f"The photo must have at most {MAX_PIXEL_COUNT} pixels: {error}"
        raise ApiError(413, "photo_too_large", message) from None
    except (OSError, SyntaxError, ValueError):
        raise ApiError(422, "photo_invalid", "The request body must be a complete JPEG") from None
    # Pillow writes a JPEG comment back from this dictionary.
    upright_image.info.clear()
    output = BytesIO()
    upright_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
