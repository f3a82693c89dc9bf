"""Converts an uploaded file to an upright sRGB JPEG without metadata, and makes its thumbnail."""

from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from renokira.errors import ApiError

MAX_PIXEL_COUNT = 50_000_000
MAX_EDGE_PIXELS = 2_000
THUMBNAIL_EDGE_PIXELS = 640
# Beyond this ratio, the thumbnail's short edge would be below one pixel.
MAX_ASPECT_RATIO = THUMBNAIL_EDGE_PIXELS
JPEG_QUALITY = 82
# The JPEG decoder also opens MPO, which some phone cameras write.
ACCEPTED_FORMATS = ("JPEG", "PNG", "HEIF", "WEBP", "GIF")

register_heif_opener()


class InvalidImageError(ApiError):
    status_code = 422
    code = "invalid_image"


class ImageTooLargeError(ApiError):
    status_code = 422
    code = "image_too_large"

    def __init__(self) -> None:
        super().__init__(f"file has more than {MAX_PIXEL_COUNT:,} pixels.", field="file")


@dataclass(frozen=True)
class NormalisedImage:
    content: bytes
    thumbnail: bytes
    width: int
    height: int


def normalise_image(file: BinaryIO) -> NormalisedImage:
    """Decode `file` by its content, whatever its name or declared type. This is CPU-bound."""
    image = convert_to_srgb(decode_image(file))
    content = encode_jpeg(image)
    width, height = image.size
    image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    return NormalisedImage(content, encode_jpeg(image), width, height)


def decode_image(file: BinaryIO) -> Image.Image:
    """Return the upright image, at most MAX_EDGE_PIXELS on its long edge."""
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as image:
            # Only the header has been read at this point.
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise ImageTooLargeError
            if max(image.size) > min(image.size) * MAX_ASPECT_RATIO:
                message = f"file has an aspect ratio above {MAX_ASPECT_RATIO}:1."
                raise InvalidImageError(message, field="file")
            image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS), Image.Resampling.LANCZOS)
            return ImageOps.exif_transpose(image)
    except Image.DecompressionBombError:
        raise ImageTooLargeError from None
    except UnidentifiedImageError:
        message = "file is not a JPEG, PNG, HEIC, WebP or GIF image."
        raise InvalidImageError(message, field="file") from None
    except (OSError, EOFError, SyntaxError, ValueError, RuntimeError):
        raise InvalidImageError("file is a truncated or corrupt image.", field="file") from None


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Flatten transparency onto white, and apply the colour profile, which is then dropped."""
    profile = image.info.get("icc_profile")
    if image.mode == "I;16":
        # convert() clips 16-bit values to 255 without scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    if profile:
        # A corrupt profile is no reason to refuse a photo whose pixels are intact.
        with suppress(ImageCms.PyCMSError):
            srgb = ImageCms.createProfile("sRGB")
            converted = ImageCms.profileToProfile(image, BytesIO(profile), srgb, outputMode="RGB")
            image = converted or image
    return image.convert("RGB")


def encode_jpeg(image: Image.Image) -> bytes:
    # Pillow copies the comment from `info` into the new file.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
