from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_jpeg(size=(60, 40), colour="red"):
    return encode_image(Image.new("RGB", size, colour))


def create_truncated_image(image_format="JPEG"):
    content = encode_image(Image.radial_gradient("L").convert("RGB"), image_format)
    return content[: len(content) * 2 // 3]


def create_oversized_png(size=(8_000, 7_000)):
    """A file of a few kilobytes that declares more pixels than the limit."""
    return encode_image(Image.new("1", size), "PNG")


def open_image(content):
    return Image.open(BytesIO(content))
