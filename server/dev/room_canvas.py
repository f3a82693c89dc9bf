"""Draws a room in one-point perspective. Coordinates are metres: x right, y up, z forward."""

import random
from collections.abc import Iterator, Sequence
from io import BytesIO

from PIL import Image, ImageChops, ImageColor, ImageDraw, ImageFilter

Point = tuple[float, float, float]
Span = tuple[float, float]

OUTPUT_SIZE = (1_280, 960)
SUPERSAMPLING = 2
WIDTH, HEIGHT = (edge * SUPERSAMPLING for edge in OUTPUT_SIZE)
MASK_SCALE = 8
FOCAL_LENGTH = WIDTH * 0.92
EYE_HEIGHT = 1.3
LEFT, RIGHT, CEILING, NEAR, BACK = -1.9, 1.9, 2.6, 1.2, 5.0


def shade_colour(colour: str, factor: float) -> str:
    channels = (min(255, round(channel * factor)) for channel in ImageColor.getrgb(colour))
    return "#" + bytes(channels).hex()


def split_span(span: Span, step: float, offset: float = 0) -> Iterator[Span]:
    start = span[0] - offset
    while start < span[1] - 0.001:
        yield max(start, span[0]), min(start + step, span[1])
        start += step


def create_wall_quad(x: Span, y: Span, z: float = BACK) -> list[Point]:
    return [(x[0], y[0], z), (x[1], y[0], z), (x[1], y[1], z), (x[0], y[1], z)]


def create_level_quad(x: Span, z: Span, y: float = 0) -> list[Point]:
    return [(x[0], y, z[0]), (x[1], y, z[0]), (x[1], y, z[1]), (x[0], y, z[1])]


def create_side_quad(z: Span, y: Span, x: float) -> list[Point]:
    return [(x, y[0], z[0]), (x, y[0], z[1]), (x, y[1], z[1]), (x, y[1], z[0])]


class RoomCanvas:
    """Later shapes cover earlier ones, so a scene is drawn from back to front."""

    def __init__(self, wall_colour: str, floor_colour: str, *, camera_x: float = 0) -> None:
        self.random = random.Random(wall_colour + floor_colour)
        self._camera_x = camera_x
        self._image = Image.new("RGB", (WIDTH, HEIGHT), shade_colour(wall_colour, 1.04))
        self._draw = ImageDraw.Draw(self._image)
        self.fill_polygon(create_wall_quad((LEFT, RIGHT), (0, CEILING)), wall_colour)
        for x, factor in ((LEFT, 0.9), (RIGHT, 0.95)):
            quad = create_side_quad((NEAR, BACK), (0, CEILING), x)
            self.fill_polygon(quad, shade_colour(wall_colour, factor))
        self.fill_polygon(create_level_quad((LEFT, RIGHT), (NEAR, BACK)), floor_colour)

    def project_point(self, point: Point) -> tuple[float, float]:
        x, y, z = point
        return (
            WIDTH / 2 + FOCAL_LENGTH * ((x - self._camera_x) / z + self._camera_x / BACK),
            HEIGHT * 0.43 - FOCAL_LENGTH * (y - EYE_HEIGHT) / z,
        )

    def fill_polygon(self, points: Sequence[Point], colour: str) -> None:
        self._draw.polygon([self.project_point(point) for point in points], colour)

    def draw_tile(self, points: Sequence[Point], colour: str, joint_colour: str) -> None:
        self.fill_polygon(points, shade_colour(colour, self.random.uniform(0.94, 1.05)))
        self.draw_line([*points, points[0]], joint_colour, 0.007)

    def draw_line(self, points: Sequence[Point], colour: str, thickness: float) -> None:
        width = max(1, round(FOCAL_LENGTH * thickness / points[0][2]))
        self._draw.line([self.project_point(point) for point in points], colour, width, "curve")

    def draw_panel(self, x: Span, y: Span, z: float, colour: str, radius: float) -> None:
        """Draw a rounded rectangle that faces the camera."""
        box = (self.project_point((x[0], y[1], z)), self.project_point((x[1], y[0], z)))
        self._draw.rounded_rectangle(box, FOCAL_LENGTH * radius / z, colour)

    def draw_box(self, x: Span, y: Span, z: Span, colour: str) -> None:
        for side_x, is_visible in ((x[0], x[0] > self._camera_x), (x[1], x[1] < self._camera_x)):
            if is_visible:
                self.fill_polygon(create_side_quad(z, y, side_x), shade_colour(colour, 0.84))
        if y[1] < EYE_HEIGHT:
            self.fill_polygon(create_level_quad(x, z, y[1]), shade_colour(colour, 1.1))
        if y[0] > EYE_HEIGHT:
            self.fill_polygon(create_level_quad(x, z, y[0]), shade_colour(colour, 0.75))
        self.fill_polygon(create_wall_quad(x, y, z[0]), colour)

    def blend_polygon(
        self, points: Sequence[Point], colour: str, opacity: float, blur: float
    ) -> None:
        """Paint a soft-edged light or shadow. `blur` is a radius in mask pixels."""
        mask = Image.new("L", (WIDTH // MASK_SCALE, HEIGHT // MASK_SCALE))
        polygon = [(x / MASK_SCALE, y / MASK_SCALE) for x, y in map(self.project_point, points)]
        ImageDraw.Draw(mask).polygon(polygon, round(opacity * 255))
        mask = mask.filter(ImageFilter.GaussianBlur(blur))
        if box := mask.getbbox():
            left, top, right, bottom = (edge * MASK_SCALE for edge in box)
            mask = mask.resize((right - left, bottom - top), Image.Resampling.BILINEAR, box)
            self._image.paste(colour, (left, top, right, bottom), mask)

    def draw_shadow(self, x: Span, z: Span) -> None:
        quad = create_level_quad((x[0] - 0.05, x[1] + 0.08), (z[0] - 0.15, z[1]))
        self.blend_polygon(quad, "#1c140c", 0.5, 3)

    def encode_jpeg(self) -> bytes:
        image = self._image.reduce(SUPERSAMPLING)
        vignette = Image.radial_gradient("L").point(lambda value: 255 - value**2 // 1_700)
        image = ImageChops.multiply(image, vignette.resize(OUTPUT_SIZE).convert("RGB"))
        grain = Image.frombytes("L", (96, 72), self.random.randbytes(96 * 72))
        image = Image.blend(image, grain.resize(OUTPUT_SIZE).convert("RGB"), 0.015)
        output = BytesIO()
        image.save(output, "JPEG", quality=86)
        return output.getvalue()
