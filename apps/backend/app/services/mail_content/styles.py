"""Reads the inline CSS that decides whether text is visible."""

import math
import re
from dataclasses import dataclass
from functools import lru_cache

import tinycss2
from tinycss2.color3 import RGBA
from tinycss2.color4 import Color, parse_color

LENGTH_PATTERN = re.compile(r"(-?\d*\.?\d+)(px|pt|r?em|%|in|cm|mm)?")
# The style, variant and weight that precede the size in the `font` shorthand.
FONT_PREFIX_PATTERN = re.compile(r"\A(?:(?:[a-z-]+|[1-9]00)\s+)+")
HEX_DIGITS_PATTERN = re.compile(r"[0-9a-f]{6}", re.IGNORECASE)
RGB_COLOR_SPACES = ("srgb", "hsl", "hwb")
PIXELS_PER_UNIT = {
    None: 1,
    "px": 1,
    "pt": 4 / 3,
    "em": 16,
    "rem": 16,
    "%": 0.16,
    "in": 96,
    "cm": 38,
    "mm": 3.8,
}
MAX_INVISIBLE_PIXELS = 2
MAX_INVISIBLE_OPACITY = 0.05
MAX_INVISIBLE_COLOR_DISTANCE = 0.06
MIN_OFFSCREEN_PIXELS = 999


@dataclass(frozen=True)
class Style:
    """None means that the element inherits the value."""

    is_hidden: bool = False
    is_preformatted: bool = False
    is_font_tiny: bool | None = None
    color: RGBA | None = None
    background_color: RGBA | None = None


@lru_cache(maxsize=4_096)
def parse_style(css: str) -> Style:
    tokens = tinycss2.parse_component_value_list(css, skip_comments=True)
    declarations = [item for item in tinycss2.parse_blocks_contents(tokens) if item.type == "declaration"]
    declarations.sort(key=lambda declaration: declaration.important)
    values = {item.lower_name: tinycss2.serialize(item.value).strip().lower() for item in declarations}
    font_size = _parse_pixels(values.get("font-size") or FONT_PREFIX_PATTERN.sub("", values.get("font", "")))
    background = f"{values.get('background-color', '')} {values.get('background', '')}"
    background_color = find_color(background)
    return Style(
        is_hidden=_hides_element(values),
        is_preformatted=values.get("white-space", "").startswith("pre"),
        is_font_tiny=None if font_size is None else font_size <= MAX_INVISIBLE_PIXELS,
        color=find_color(values.get("color", "")),
        background_color=background_color if background_color and background_color.alpha else None,
    )


@lru_cache(maxsize=1_024)
def find_color(css_value: str) -> RGBA | None:
    for color in map(parse_color, tinycss2.parse_component_value_list(css_value)):
        if isinstance(color, Color) and color.space in RGB_COLOR_SPACES:
            red, green, blue = (min(max(channel or 0, 0), 1) for channel in color.to("srgb").coordinates)
            return RGBA(red, green, blue, color.alpha)
    return None


def find_attribute_color(value: str) -> RGBA | None:
    """Unlike CSS, the `color` and `bgcolor` attributes accept hexadecimal digits without "#"."""
    return find_color(f"#{value}" if HEX_DIGITS_PATTERN.fullmatch(value) else value)


def is_color_invisible(color: RGBA, background_color: RGBA) -> bool:
    distance = math.dist(color[:3], background_color[:3])
    return color.alpha <= MAX_INVISIBLE_OPACITY or distance <= MAX_INVISIBLE_COLOR_DISTANCE


def _parse_pixels(css_value: str) -> float | None:
    match = LENGTH_PATTERN.match(css_value)
    return float(match[1]) * PIXELS_PER_UNIT[match[2]] if match else None


def _hides_element(values: dict[str, str]) -> bool:
    def has_value_at_most(maximum: float, *names: str) -> bool:
        numbers = (_parse_pixels(values.get(name, "")) for name in names)
        return any(number is not None and number <= maximum for number in numbers)

    is_clipped = values.get("overflow") == "hidden"
    return (
        values.get("display") == "none"
        or values.get("visibility") in ("hidden", "collapse")
        or has_value_at_most(MAX_INVISIBLE_OPACITY, "opacity")
        or has_value_at_most(-MIN_OFFSCREEN_PIXELS, "left", "top", "margin-left", "margin-top", "text-indent")
        or (
            is_clipped
            and has_value_at_most(MAX_INVISIBLE_PIXELS, "height", "max-height", "width", "max-width")
        )
    )
