"""Draws a moonlit mountain pass: a record's thumbnail, and the backdrop of its video."""

import io
import math
import random
from functools import cache

from PIL import Image, ImageColor, ImageDraw

from dev.video_platform.records import RECORDS_BY_SLUG, Record

WIDTH, HEIGHT = CANVAS_SIZE = (1920, 1080)
RIDGE_COUNT = 4
STAR_COUNT = 90
MOON_COLOR = "#fff8e8"
NIGHT_COLOR = "#07060f"


@cache
def render_artwork(slug: str, width: int) -> bytes:
    """Return a 16:9 JPEG; the same `slug` always produces the same picture."""
    record = RECORDS_BY_SLUG[slug]
    generator = random.Random(slug)
    image = Image.new("RGB", CANVAS_SIZE, record.sky_color)
    _draw_stars(image, generator)
    _draw_moon(image, record, generator)
    for ridge_index in range(RIDGE_COUNT):
        _draw_ridge(image, record, generator, proximity=ridge_index / (RIDGE_COUNT - 1))
    output = io.BytesIO()
    image.resize((width, width * HEIGHT // WIDTH)).save(output, "JPEG", quality=92)
    return output.getvalue()


def _draw_stars(image: Image.Image, generator: random.Random) -> None:
    canvas = ImageDraw.Draw(image, "RGBA")
    for _ in range(STAR_COUNT):
        center = (generator.uniform(0, WIDTH), generator.uniform(0, HEIGHT * 0.6))
        opacity = generator.randint(60, 220)
        canvas.circle(center, generator.uniform(1, 4), fill=(255, 255, 255, opacity))


def _draw_moon(image: Image.Image, record: Record, generator: random.Random) -> None:
    # The app draws a play icon over the center of a thumbnail.
    x = int(WIDTH * generator.choice([0.2, 0.26, 0.74, 0.8]))
    y = int(HEIGHT * generator.uniform(0.24, 0.34))
    glow_radius = WIDTH * 3 // 4
    glow_mask = Image.radial_gradient("L").point(
        lambda distance: 255 * max(0, 1 - distance / 180) ** 2
    )
    glow_mask = glow_mask.resize((glow_radius * 2, glow_radius * 2))
    image.paste(record.glow_color, (x - glow_radius, y - glow_radius), glow_mask)
    ImageDraw.Draw(image).circle((x, y), generator.uniform(85, 125), fill=MOON_COLOR)


def _draw_ridge(
    image: Image.Image, record: Record, generator: random.Random, proximity: float
) -> None:
    """Draw one mountain ridge. `proximity` runs from 0 (far, pale) to 1 (near, dark)."""
    baseline = HEIGHT * (0.52 + 0.33 * proximity)
    waves = [
        (amplitude, generator.uniform(2.6, 3.6) * amplitude, generator.uniform(0, math.tau))
        for amplitude in (75, 28, 9)
    ]
    outline = [
        (x, baseline + sum(size * math.sin(x / length + phase) for size, length, phase in waves))
        for x in range(0, WIDTH + 1, 8)
    ]
    polygon = [*outline, (WIDTH, HEIGHT), (0, HEIGHT)]
    canvas = ImageDraw.Draw(image, "RGBA")
    for color, opacity in [
        (record.sky_color, 1.0),
        (record.glow_color, 0.42 * (1 - proximity)),
        (NIGHT_COLOR, 0.1 + 0.6 * proximity),
    ]:
        canvas.polygon(polygon, fill=(*ImageColor.getrgb(color), round(255 * opacity)))
