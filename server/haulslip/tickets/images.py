"""JPEG decoding, off the event loop."""

import asyncio
import io
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import BinaryIO

from PIL import ExifTags, Image

from haulslip.errors import InvalidPhotoError

MAX_PIXEL_COUNT = 25_000_000
DECODER_BLOCK_BYTES = 1024 * 1024
THUMBNAIL_SIZE = (320, 320)
THUMBNAIL_QUALITY = 70
TRANSPOSES_BY_ORIENTATION: dict[object, Image.Transpose] = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

# Few threads, which bounds the memory of concurrent decodes.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="jpeg")


def _decode_jpeg(file: BinaryIO) -> None:
    try:
        image = Image.open(file, formats=["JPEG"])
        if image.width * image.height > MAX_PIXEL_COUNT:
            size = f"{image.width} x {image.height}"
            raise InvalidPhotoError(f"The photo ({size}) exceeds {MAX_PIXEL_COUNT} pixels.")
        # verify() misses truncation. A decode at the smallest scale reads every byte.
        image.draft("L", (1, 1))
        # Each block costs a wait for the GIL, and the default size splits a photo into seven.
        image.decodermaxblock = DECODER_BLOCK_BYTES
        image.load()
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError):
        raise InvalidPhotoError from None


def _encode_thumbnail(path: Path) -> bytes:
    output = io.BytesIO()
    with Image.open(path, formats=["JPEG"]) as image:
        image.thumbnail(THUMBNAIL_SIZE, reducing_gap=1)
        thumbnail = image.convert("RGB")
        # ImageOps.exif_transpose also rewrites the EXIF data, and fails on any malformed tag.
        orientation = image.getexif().get(ExifTags.Base.Orientation)
    if orientation in TRANSPOSES_BY_ORIENTATION:
        thumbnail = thumbnail.transpose(TRANSPOSES_BY_ORIENTATION[orientation])
    thumbnail.save(output, "JPEG", quality=THUMBNAIL_QUALITY)
    return output.getvalue()


async def validate_jpeg(file: BinaryIO) -> None:
    await asyncio.get_running_loop().run_in_executor(_executor, _decode_jpeg, file)


async def create_thumbnail(path: Path) -> bytes:
    return await asyncio.get_running_loop().run_in_executor(_executor, _encode_thumbnail, path)
