"""The surfaces and furniture that the demo photos are composed of."""

import math

from dev.room_canvas import (
    BACK,
    CEILING,
    LEFT,
    NEAR,
    RIGHT,
    RoomCanvas,
    Span,
    create_level_quad,
    create_wall_quad,
    shade_colour,
    split_span,
)

CHARCOAL, BRASS, OAK, SUNLIGHT = "#2b2d31", "#c9a25a", "#c59a68", "#fff3d6"


def draw_floor(room: RoomCanvas, colour: str, size: Span, z: Span = (NEAR, BACK)) -> None:
    """Draw tiles of `size`, or staggered planks if `size` is long and narrow."""
    for x in split_span((LEFT, RIGHT), size[0]):
        offset = room.random.uniform(0, size[1]) if size[1] > 2 * size[0] else 0
        for tile_z in split_span(z, size[1], offset):
            room.draw_tile(create_level_quad(x, tile_z), colour, shade_colour(colour, 0.8))


def draw_wall_tiles(room: RoomCanvas, x: Span, y: Span, colour: str, size: Span) -> None:
    for row_index, tile_y in enumerate(split_span(y, size[1])):
        for tile_x in split_span(x, size[0], row_index % 2 * size[0] / 2):
            room.draw_tile(create_wall_quad(tile_x, tile_y), colour, "#ddd6cb")


def draw_stains(room: RoomCanvas) -> None:
    for _ in range(16):
        x, y = room.random.uniform(LEFT, RIGHT - 0.7), room.random.uniform(0, CEILING - 0.6)
        z = room.random.uniform(2.6, BACK - 0.6)
        colour = room.random.choice(["#5b5650", "#ece8e0"])
        room.blend_polygon(create_wall_quad((x, x + 0.7), (y, y + 0.6)), colour, 0.13, 2.5)
        room.blend_polygon(create_level_quad((x, x + 0.7), (z, z + 0.5)), colour, 0.16, 2.5)


def draw_window(room: RoomCanvas, x: Span, y: Span = (0.95, 2.25)) -> None:
    room.blend_polygon(create_wall_quad(x, y), "#ffffff", 0.9, 14)
    room.fill_polygon(create_wall_quad(x, y), "#cfe6f7")
    room.blend_polygon(create_wall_quad(x, (y[0], y[0] + 0.7)), "#fdf6e8", 0.8, 5)
    for block_x in split_span(x, 0.27):
        top = y[0] + room.random.uniform(0.25, 0.85)
        colour = room.random.choice(["#c3d2df", "#d6dde3", "#e6d9cd"])
        room.fill_polygon(create_wall_quad((block_x[0], block_x[1] - 0.03), (y[0], top)), colour)
    for pane_x in split_span(x, (x[1] - x[0]) / round((x[1] - x[0]) / 0.6)):
        pane = create_wall_quad(pane_x, y)
        room.draw_line([*pane, *pane[:2]], CHARCOAL, 0.03)
        left, right = pane_x[0] + 0.04, pane_x[1] - 0.04
        patch = [(left + 0.2, 0, 4.4), (right + 0.2, 0, 4.4), (right + 0.7, 0, 3.0)]
        room.blend_polygon([*patch, (left + 0.7, 0, 3.0)], SUNLIGHT, 0.42, 1.2)


def draw_cabinets(room: RoomCanvas, x: Span, y: Span, depth: float, colour: str) -> None:
    front = BACK - depth
    room.blend_polygon(create_wall_quad(x, (y[0] - 0.1, y[1]), front), "#1c140c", 0.4, 3)
    room.draw_box(x, y, (front, BACK), colour)
    handle_y = min(max(1.1, y[0] + 0.14), y[1] - 0.16)
    for door_x in split_span(x, (x[1] - x[0]) / round((x[1] - x[0]) / 0.5)):
        room.draw_tile(create_wall_quad(door_x, y, front), colour, shade_colour(colour, 0.68))
        handle_x = (door_x[1] - 0.07, door_x[1] - 0.052)
        room.draw_panel(handle_x, (handle_y - 0.08, handle_y + 0.08), front, BRASS, 0.01)


def draw_pendant(room: RoomCanvas, x: float, z: float, colour: str, y: float = 1.85) -> None:
    room.blend_polygon(create_wall_quad((x - 0.22, x + 0.22), (y - 0.3, y), z), SUNLIGHT, 0.75, 7)
    room.draw_line([(x, CEILING, z), (x, y, z)], CHARCOAL, 0.008)
    room.draw_panel((x - 0.04, x + 0.04), (y - 0.04, y + 0.04), z, "#fffbea", 0.04)
    angles = [math.pi * step / 20 for step in range(21)]
    room.fill_polygon([(x + 0.17 * math.cos(a), y + 0.16 * math.sin(a), z) for a in angles], colour)


def draw_plant(room: RoomCanvas, x: float, z: float, height: float, y: float = 0) -> None:
    rim = y + height * 0.25
    for _ in range(34):
        angle, reach = room.random.uniform(-0.6, 0.6), room.random.uniform(0.2, 0.62) * height
        leaf_x, leaf_y = x + reach * math.sin(angle), rim + reach * math.cos(angle)
        room.draw_line([(x, rim, z), (leaf_x, leaf_y, z)], "#47663c", 0.006)
        dx, dy = height * 0.2 * math.sin(angle * 2.4), height * 0.2 * math.cos(angle * 2.4)
        outline = [
            (t / 8, side * math.sin(math.pi * t / 8) * 0.24)
            for side in (1, -1)
            for t in range(9)[::side]
        ]
        leaf = [(leaf_x + dx * u + dy * v, leaf_y + dy * u - dx * v, z) for u, v in outline]
        room.fill_polygon(leaf, shade_colour("#4b7d4a", room.random.uniform(0.65, 1.25)))
    room.draw_panel((x - height * 0.11, x + height * 0.11), (y, rim), z, "#c0795a", height * 0.04)


def draw_artwork(room: RoomCanvas, x: float, y: float, colour: str) -> None:
    frame = create_wall_quad((x, x + 0.55), (y, y + 0.72))
    room.blend_polygon(frame, "#1c140c", 0.4, 1.5)
    room.fill_polygon(frame, "#faf5ea")
    room.draw_line([*frame, *frame[:2]], OAK, 0.025)
    room.draw_panel((x + 0.1, x + 0.38), (y + 0.1, y + 0.5), BACK, colour, 0.14)
    room.draw_panel((x + 0.28, x + 0.46), (y + 0.43, y + 0.61), BACK, "#e0b058", 0.09)


def draw_sofa(room: RoomCanvas, x: Span, colour: str, cushion_colour: str) -> None:
    room.draw_shadow(x, (4.0, 4.9))
    for seat_x in split_span(x, (x[1] - x[0]) / 3):
        room.draw_panel(seat_x, (0.35, 0.9), 4.75, shade_colour(colour, 0.9), 0.09)
    room.draw_box(x, (0.1, 0.42), (4.1, 4.7), shade_colour(colour, 0.85))
    for seat_x in split_span(x, (x[1] - x[0]) / 3):
        room.draw_panel(seat_x, (0.26, 0.46), 4.05, colour, 0.06)
    for cushion_x in (x[0] + 0.16, x[1] - 0.56):
        room.draw_panel((cushion_x, cushion_x + 0.4), (0.45, 0.8), 4.45, cushion_colour, 0.08)
    for arm_x in x:
        room.draw_box((arm_x - 0.08, arm_x + 0.08), (0.1, 0.6), (4.05, 4.8), colour)


def draw_table(room: RoomCanvas, x: Span, z: Span, height: float) -> None:
    room.blend_polygon(create_level_quad(x, z), "#1c140c", 0.25, 3)
    for leg_z in (z[1] - 0.05, z[0] + 0.05):
        for leg_x in (x[0] + 0.07, x[1] - 0.07):
            room.draw_line([(leg_x, 0, leg_z), (leg_x, height - 0.02, leg_z)], CHARCOAL, 0.025)
    room.draw_box(x, (height - 0.04, height), z, OAK)


def draw_ladder(room: RoomCanvas, x: float, z: float) -> None:
    room.blend_polygon(create_level_quad((x - 0.3, x + 0.5), (z, z + 0.6)), "#1c140c", 0.25, 3)
    for side in (-1, 1):
        top = (x + side * 0.16, 1.6, z + 0.3)
        room.draw_line([(x + side * 0.27, 0, z + 0.7), top], "#a8772a", 0.035)
        room.draw_line([(x + side * 0.27, 0, z), top], "#e9ad2f", 0.045)
    for fraction in (0.2, 0.4, 0.6, 0.8, 1):
        half_width, y, step_z = 0.27 - 0.11 * fraction, 1.6 * fraction, z + 0.3 * fraction
        room.draw_line([(x - half_width, y, step_z), (x + half_width, y, step_z)], "#d7dade", 0.04)


def draw_stack(room: RoomCanvas, x: float, z: float, colour: str, layer_count: int) -> None:
    room.draw_shadow((x, x + 0.55), (z, z + 0.4))
    for layer_index in range(layer_count):
        left, y = x + room.random.uniform(-0.04, 0.04), layer_index * 0.09
        layer_colour = shade_colour(colour, room.random.uniform(0.88, 1.02))
        room.draw_box((left, left + 0.55), (y, y + 0.085), (z, z + 0.4), layer_colour)


def draw_bucket(room: RoomCanvas, x: float, z: float, colour: str) -> None:
    room.draw_shadow((x, x + 0.26), (z + 0.1, z + 0.25))
    room.draw_panel((x, x + 0.26), (0, 0.3), z, "#f1f0ec", 0.04)
    room.draw_panel((x, x + 0.26), (0.09, 0.2), z, colour, 0)
    room.draw_panel((x - 0.012, x + 0.272), (0.27, 0.32), z, shade_colour(colour, 0.8), 0.02)
