from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from renokira.photos.images import ImageTooLargeError, InvalidImageError, normalise_image
from tests.photos.sample_images import (
    create_jpeg,
    create_oversized_png,
    create_truncated_image,
    encode_image,
    open_image,
)

RED, GREEN, BLUE, WHITE = (255, 0, 0), (0, 255, 0), (0, 0, 255), (255, 255, 255)
UPRIGHT_CORNERS = [RED, GREEN, BLUE, WHITE]

# The stored size and corners (top left, top right, bottom left, bottom right) that display as
# UPRIGHT_CORNERS at 80 x 40, from the definition of each EXIF orientation.
STORED_LAYOUTS = {
    1: ((80, 40), [RED, GREEN, BLUE, WHITE]),
    2: ((80, 40), [GREEN, RED, WHITE, BLUE]),
    3: ((80, 40), [WHITE, BLUE, GREEN, RED]),
    4: ((80, 40), [BLUE, WHITE, RED, GREEN]),
    5: ((40, 80), [RED, BLUE, GREEN, WHITE]),
    6: ((40, 80), [GREEN, WHITE, RED, BLUE]),
    7: ((40, 80), [WHITE, GREEN, BLUE, RED]),
    8: ((40, 80), [BLUE, RED, WHITE, GREEN]),
}


def normalise_content(content):
    return normalise_image(BytesIO(content))


def encode_with_orientation(orientation, image_format):
    size, corners = STORED_LAYOUTS[orientation]
    image = Image.new("RGB", (2, 2))
    image.putdata(corners)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    image = image.resize(size, Image.Resampling.NEAREST)
    return encode_image(image, image_format, exif=exif.tobytes())


def read_corners(content):
    image = open_image(content)
    right, bottom = image.width - 5, image.height - 5
    pixels = [image.getpixel(point) for point in [(5, 5), (right, 5), (5, bottom), (right, bottom)]]
    return [tuple(255 if channel > 127 else 0 for channel in pixel) for pixel in pixels]


def read_first_pixel(content):
    return open_image(content).getpixel((0, 0))


@pytest.mark.parametrize("orientation", range(1, 9))
def test_each_exif_orientation_comes_out_upright(orientation):
    result = normalise_content(encode_with_orientation(orientation, "JPEG"))

    assert (result.width, result.height) == (80, 40)
    assert read_corners(result.content) == UPRIGHT_CORNERS
    assert read_corners(result.thumbnail) == UPRIGHT_CORNERS


def test_heic_is_converted_to_an_upright_jpeg():
    result = normalise_content(encode_with_orientation(6, "HEIF"))

    assert open_image(result.content).format == "JPEG"
    assert read_corners(result.content) == UPRIGHT_CORNERS


def test_gps_tags_comments_and_xmp_are_removed():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (1.0, 21.0, 9.0)}
    original = encode_image(
        Image.new("RGB", (60, 40)), exif=exif, comment="Blk 123", xmp=b"<x>Blk 123</x>"
    )
    assert open_image(original).getexif().get_ifd(ExifTags.IFD.GPSInfo)

    result = normalise_content(original)

    for content in (result.content, result.thumbnail):
        assert not open_image(content).getexif()
        assert b"Blk 123" not in content


def test_the_long_edge_is_limited_to_2000_pixels():
    result = normalise_content(create_jpeg((3_000, 4_000)))

    assert (result.width, result.height) == open_image(result.content).size == (1_500, 2_000)


def test_the_thumbnail_is_640_pixels_on_its_long_edge():
    assert open_image(normalise_content(create_jpeg((2_000, 1_500))).thumbnail).size == (640, 480)


def test_a_small_image_is_not_enlarged():
    assert open_image(normalise_content(create_jpeg((60, 40))).content).size == (60, 40)


@pytest.mark.parametrize("mode", ["RGBA", "LA"])
def test_transparent_png_pixels_become_white(mode):
    result = normalise_content(encode_image(Image.new(mode, (20, 20)), "PNG"))

    assert read_first_pixel(result.content) == WHITE


def test_cmyk_is_converted_to_rgb():
    result = normalise_content(encode_image(Image.new("CMYK", (20, 20), (0, 255, 255, 0))))

    assert read_first_pixel(result.content) == pytest.approx(RED, abs=3)


def test_16_bit_grey_keeps_its_brightness():
    result = normalise_content(encode_image(Image.new("I;16", (20, 20), 32_768), "PNG"))

    assert read_first_pixel(result.content) == pytest.approx((128, 128, 128), abs=2)


@pytest.mark.parametrize("image_format", ["PNG", "WEBP", "GIF", "MPO"])
def test_other_phone_formats_are_converted_to_jpeg(image_format):
    result = normalise_content(encode_image(Image.new("RGB", (20, 20), RED), image_format))

    assert read_first_pixel(result.content) == pytest.approx(RED, abs=4)


@pytest.mark.parametrize(
    "profile",
    [ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes(), b"corrupt"],
    ids=["valid", "corrupt"],
)
def test_a_colour_profile_is_not_copied(profile):
    result = normalise_content(encode_image(Image.new("RGB", (20, 20), RED), icc_profile=profile))

    assert "icc_profile" not in open_image(result.content).info


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "WEBP", "GIF"])
def test_a_truncated_file_is_refused(image_format):
    with pytest.raises(InvalidImageError):
        normalise_content(create_truncated_image(image_format))


@pytest.mark.parametrize("content", [b"", b"%PDF-1.7", b"<svg></svg>"])
def test_a_file_that_is_not_an_image_is_refused(content):
    with pytest.raises(InvalidImageError, match="not a JPEG, PNG, HEIC, WebP or GIF"):
        normalise_content(content)


@pytest.mark.parametrize("size", [(8_000, 7_000), (15_000, 15_000)])
def test_an_image_above_50_megapixels_is_refused_from_its_header(size):
    header = create_oversized_png(size)[:100]

    with pytest.raises(ImageTooLargeError, match="50,000,000 pixels"):
        normalise_content(header)


@pytest.mark.parametrize("size", [(1, 5_000), (2_000, 1)])
def test_an_image_too_narrow_for_a_thumbnail_is_refused(size):
    with pytest.raises(InvalidImageError, match="aspect ratio"):
        normalise_content(create_jpeg(size))


def test_the_narrowest_accepted_image_has_a_thumbnail():
    result = normalise_content(create_jpeg((10, 6_400)))

    assert open_image(result.thumbnail).size == (1, 640)
