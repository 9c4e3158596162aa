"""Writes a JPEG of a printed scale ticket to stdout. Each argument is one printed line."""

import sys
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

FONT_PATH = (
    Path(__file__).parents[2]
    / "node_modules/@expo-google-fonts/dm-mono/500Medium/DMMono_500Medium.ttf"
)
PHOTO_SIZE = (1200, 1600)
PAPER_SIZE = (540, 800)
TEXT_ORIGIN = (40, 48)
BACKGROUND_COLOR = "#4B4F58"
PAPER_COLOR = "#FBF9EE"
INK_COLOR = "#26282C"


def draw_scale_ticket(lines: list[str]) -> Image.Image:
    paper = Image.new("RGBA", PAPER_SIZE, PAPER_COLOR)
    font = ImageFont.truetype(FONT_PATH, size=27)
    ImageDraw.Draw(paper).multiline_text(TEXT_ORIGIN, "\n".join(lines), INK_COLOR, font, spacing=16)
    paper = paper.rotate(1.5, Image.Resampling.BICUBIC, expand=True)

    photo = Image.new("RGB", PHOTO_SIZE, BACKGROUND_COLOR)
    # Slightly above the center, where the camera's frame guide is.
    position = ((photo.width - paper.width) // 2, (photo.height - paper.height) * 43 // 100)
    photo.paste(paper, position, mask=paper)
    return photo


if __name__ == "__main__":
    draw_scale_ticket(sys.argv[1:]).save(sys.stdout.buffer, "JPEG", quality=80)
