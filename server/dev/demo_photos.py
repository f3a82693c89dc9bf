"""Room pictures for the demo account, drawn in code. Run as a module, it prints them as JSON."""

import json
from base64 import b64encode
from dataclasses import asdict, dataclass
from typing import Literal

from dev import room_fittings as fittings
from dev.room_canvas import BACK, CEILING, LEFT, RIGHT, RoomCanvas, create_level_quad, split_span
from dev.room_fittings import BRASS, CHARCOAL, OAK

PLANK, LARGE_TILE, SUBWAY_TILE = (0.19, 1.2), (0.6, 0.6), (0.24, 0.09)


@dataclass(frozen=True)
class DemoPhoto:
    content: bytes
    caption: str
    kind: Literal["inspiration", "progress"]
    source: Literal["own", "contractor"]


def draw_hacked_room() -> RoomCanvas:
    room = RoomCanvas("#bdb8b0", "#96918a", camera_x=0.5)
    fittings.draw_stains(room)
    for y, right in ((0, -0.5), (0.36, -0.74), (0.72, -0.98), (1.08, -1.34)):
        fittings.draw_wall_tiles(room, (LEFT, right), (y, y + 0.36), "#b5674a", SUBWAY_TILE)
    fittings.draw_window(room, (-0.3, 1.5))
    fittings.draw_stack(room, -1.4, 4.0, "#d9c9a6", 5)
    fittings.draw_stack(room, -0.8, 3.6, "#d9c9a6", 2)
    fittings.draw_ladder(room, 1.2, 3.7)
    return room


def draw_rewiring() -> RoomCanvas:
    room = RoomCanvas("#d2cdc3", "#a19b92", camera_x=-0.4)
    fittings.draw_stains(room)
    fittings.draw_window(room, (-1.7, -0.5))
    for index, (x, y) in enumerate(((-0.1, 0.4), (0.4, 1.1), (0.85, 0.4))):
        level = 2.36 - index * 0.1
        route = [(1.4, level, BACK), (x, level, BACK), (x, y, BACK)]
        room.draw_line(route, "#8f8a82", 0.08)
        room.draw_line(route, "#e2702f", 0.028)
        room.draw_panel((x - 0.08, x + 0.08), (y - 0.06, y + 0.06), BACK, "#3c6ea8", 0.01)
    room.draw_box((1.2, 1.7), (1.85, 2.45), (4.88, BACK), "#eceef0")
    for left, right in split_span((1.26, 1.62), 0.06):
        room.draw_panel((left, right - 0.02), (2.1, 2.22), 4.88, CHARCOAL, 0)
    fittings.draw_bucket(room, 0.6, 3.6, "#e2702f")
    return room


def draw_floor_tiling() -> RoomCanvas:
    room = RoomCanvas("#ddd8cf", "#8d8983")
    for x, _ in split_span((LEFT, RIGHT), 0.04):
        room.draw_line([(x, 0, 2.9), (x, 0, 3.8)], "#75716c", 0.012)
    fittings.draw_floor(room, "#e6dfd2", LARGE_TILE, (3.8, BACK))
    for tile_x in ((-1.9, -1.3), (-1.3, -0.7), (-0.7, -0.1)):
        room.draw_tile(create_level_quad(tile_x, (3.2, 3.8)), "#e6dfd2", "#b8b2a8")
    fittings.draw_window(room, (-1.2, 1.2))
    fittings.draw_stack(room, 0.9, 4.1, "#c79c66", 4)
    fittings.draw_bucket(room, 0.25, 3.3, "#2f6fc0")
    return room


def draw_wall_tiling() -> RoomCanvas:
    room = RoomCanvas("#b4b1ab", "#6f8894", camera_x=0.3)
    fittings.draw_stains(room)
    fittings.draw_wall_tiles(room, (LEFT, RIGHT), (0, 1.2), "#5f9c9a", (0.3, 0.15))
    fittings.draw_wall_tiles(room, (LEFT, 0.2), (1.2, 1.65), "#5f9c9a", (0.3, 0.15))
    fittings.draw_window(room, (0.6, 1.6), (1.45, 2.35))
    room.draw_line([(LEFT, 1.8, BACK), (0.5, 1.8, BACK)], "#f0483e", 0.008)
    fittings.draw_stack(room, -1.2, 3.9, "#c79c66", 3)
    fittings.draw_bucket(room, 0.7, 3.8, "#d8a72c")
    return room


def draw_painting() -> RoomCanvas:
    room = RoomCanvas("#efe9df", "#d9d2c5", camera_x=-0.5)
    fittings.draw_floor(room, "#e0d8c9", LARGE_TILE)
    room.draw_panel((LEFT, -0.5), (0, CEILING), BACK, "#c8785a", 0)
    for x, top in ((-0.52, 2.3), (-0.3, 1.9), (-0.08, 2.05)):
        room.draw_panel((x, x + 0.24), (0, top), BACK, "#cd8265", 0.02)
    fittings.draw_window(room, (0.5, 1.7))
    room.fill_polygon(create_level_quad((LEFT, 0.3), (3.7, BACK)), "#5d8fc4")
    fittings.draw_ladder(room, -0.9, 4.0)
    fittings.draw_bucket(room, -0.2, 3.9, "#c8785a")
    return room


def draw_kitchen(cabinet_colour: str, upper_colour: str, camera_x: float) -> RoomCanvas:
    room = RoomCanvas("#f0ebe2", "#d8d0c2", camera_x=camera_x)
    fittings.draw_floor(room, "#ddd5c7", LARGE_TILE)
    fittings.draw_wall_tiles(room, (LEFT, RIGHT), (0.9, 1.62), "#f3efe8", SUBWAY_TILE)
    fittings.draw_window(room, (-1.7, -0.5), (1.1, 2.25))
    fittings.draw_cabinets(room, (-0.25, 1.15), (1.6, 2.4), 0.35, upper_colour)
    fittings.draw_cabinets(room, (LEFT, 1.15), (0.05, 0.86), 0.6, cabinet_colour)
    room.draw_box((LEFT, 1.15), (0.86, 0.91), (4.37, BACK), "#e6e2db")
    tap = [(-1.1, 0.91, 4.8), (-1.1, 1.22, 4.8), (-0.94, 1.22, 4.8), (-0.94, 1.14, 4.8)]
    room.draw_line(tap, BRASS, 0.025)
    room.fill_polygon(create_level_quad((0.1, 0.75), (4.45, 4.85), 0.91), CHARCOAL)
    fittings.draw_plant(room, -0.2, 4.75, 0.42, 0.91)
    fittings.draw_cabinets(room, (1.15, RIGHT), (0.05, 2.4), 0.62, cabinet_colour)
    fittings.draw_pendant(room, -0.5, 3.6, BRASS)
    return room


def draw_bathroom() -> RoomCanvas:
    room = RoomCanvas("#ece3d8", "#77726d", camera_x=0.3)
    fittings.draw_floor(room, "#7c7873", (0.38, 0.38))
    fittings.draw_wall_tiles(room, (0.3, RIGHT), (0, CEILING), "#2f6470", (0.1, 0.29))
    fittings.draw_wall_tiles(room, (LEFT, 0.3), (0, 1.08), "#e2bba8", SUBWAY_TILE)
    room.draw_panel((-1.25, -0.35), (1.22, 2.12), BACK, BRASS, 0.45)
    room.draw_panel((-1.225, -0.375), (1.245, 2.095), BACK, "#d9e6ea", 0.425)
    fittings.draw_cabinets(room, (-1.55, -0.05), (0.35, 0.82), 0.5, OAK)
    room.draw_line([(-0.8, 0.85, 4.9), (-0.8, 1.12, 4.9), (-0.7, 1.12, 4.9)], BRASS, 0.025)
    room.draw_panel((-1.08, -0.52), (0.81, 0.96), 4.65, "#ffffff", 0.06)
    room.draw_line([(1.1, 1.0, 4.95), (1.1, 2.2, 4.95), (1.1, 2.2, 4.6)], BRASS, 0.03)
    room.draw_panel((0.94, 1.26), (2.14, 2.18), 4.6, BRASS, 0.02)
    room.draw_line([(0.3, 0, BACK), (0.3, 0, 4.1), (0.3, 2.3, 4.1)], CHARCOAL, 0.025)
    fittings.draw_plant(room, -1.38, 4.7, 0.45, 0.82)
    return room


def draw_living_room() -> RoomCanvas:
    room = RoomCanvas("#efe6d8", OAK, camera_x=0.4)
    fittings.draw_floor(room, OAK, PLANK)
    room.fill_polygon(create_level_quad((-1.4, 0.8), (3.0, 4.3)), "#e9e0cf")
    fittings.draw_window(room, (0.6, 1.75), (0.5, 2.35))
    fittings.draw_artwork(room, -1.35, 1.25, "#c0694a")
    fittings.draw_artwork(room, -0.62, 1.25, "#3f6b62")
    fittings.draw_sofa(room, (-1.65, 0.35), "#46736a", "#e3b563")
    fittings.draw_plant(room, 1.35, 4.3, 1.5)
    fittings.draw_table(room, (-0.85, 0.15), (3.25, 3.7), 0.36)
    return room


def draw_dining_room() -> RoomCanvas:
    room = RoomCanvas("#e9e4dc", "#8f6a48", camera_x=-0.4)
    fittings.draw_floor(room, "#96704c", PLANK)
    room.draw_panel((-0.3, RIGHT), (0, CEILING), BACK, "#31445f", 0)
    fittings.draw_window(room, (-1.75, -0.55), (0.6, 2.3))
    fittings.draw_artwork(room, 0.9, 1.3, "#c0694a")
    fittings.draw_plant(room, -1.4, 4.3, 1.2)
    for x in (-0.35, 0.4):
        room.draw_panel((x, x + 0.46), (0.5, 0.95), 4.4, "#e2d3b8", 0.1)
    fittings.draw_table(room, (-0.65, 1.1), (3.4, 4.2), 0.74)
    fittings.draw_plant(room, 0.25, 3.8, 0.36, 0.74)
    for x in (-0.15, 0.55):
        fittings.draw_pendant(room, x, 3.8, BRASS)
    return room


def draw_demo_photos() -> list[DemoPhoto]:
    """Return four inspiration photos, then six progress photos in the order of the work."""
    inspiration = [
        (draw_living_room(), "Oak floor and a green sofa"),
        (draw_kitchen("#55756a", "#efe9dd", 0.3), "Sage cabinets with brass handles"),
        (draw_bathroom(), "Teal shower wall for the master bathroom"),
        (draw_dining_room(), "Navy feature wall behind the dining table"),
    ]
    progress: list[tuple[RoomCanvas, str, Literal["own", "contractor"]]] = [
        (draw_hacked_room(), "Living room after hacking", "own"),
        (draw_rewiring(), "New conduits and DB box", "contractor"),
        (draw_wall_tiling(), "Common bathroom wall tiles going up", "contractor"),
        (draw_floor_tiling(), "First rows of floor tiles", "own"),
        (draw_painting(), "First coat in the study", "contractor"),
        (draw_kitchen("#34496a", OAK, -0.4), "Kitchen cabinets installed", "own"),
    ]
    return [
        *(DemoPhoto(room.encode_jpeg(), text, "inspiration", "own") for room, text in inspiration),
        *(
            DemoPhoto(room.encode_jpeg(), text, "progress", source)
            for room, text, source in progress
        ),
    ]


if __name__ == "__main__":
    photos = [asdict(photo) for photo in draw_demo_photos()]
    print(json.dumps(photos, default=lambda content: b64encode(content).decode()))
