import io
import os
import time

import pytest
from PIL import ExifTags, Image, ImageOps

from haulslip.tickets.photo_files import purge_temporary_files
from tests.support.factories import build_photo, encode_image

# The tag and the type of a big-endian EXIF entry.
MAKE_ENTRY = b"\x01\x0f\x00\x02"
RESOLUTION_UNIT_AS_TEXT_ENTRY = b"\x01\x28\x00\x02"


def build_exif(orientation):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Make: "Phone", ExifTags.Base.Orientation: orientation})
    return exif


async def fetch_thumbnail(driver, photo):
    ticket = await driver.start_ticket()
    await driver.send_photo(ticket, content=photo)
    return Image.open(io.BytesIO((await driver.get_photo(ticket, size="thumbnail")).content))


def find_bright_region(image):
    return image.convert("L").point(lambda value: value > 128).getbbox()


@pytest.mark.parametrize("orientation", range(1, 9))
async def test_thumbnail_is_upright(driver, orientation):
    image = Image.new("RGB", (64, 48))
    image.paste("white", (0, 0, 32, 16))
    photo = encode_image(image, exif=build_exif(orientation))

    thumbnail = await fetch_thumbnail(driver, photo)

    expected = ImageOps.exif_transpose(Image.open(io.BytesIO(photo)))
    assert find_bright_region(thumbnail) == find_bright_region(expected)


async def test_photo_with_a_malformed_exif_tag_has_a_thumbnail(driver):
    photo = build_photo((64, 48), exif=build_exif(6))

    malformed_photo = photo.replace(MAKE_ENTRY, RESOLUTION_UNIT_AS_TEXT_ENTRY, 1)

    assert (await fetch_thumbnail(driver, malformed_photo)).size == (48, 64)


@pytest.mark.parametrize(
    ("filename", "age_hours", "is_kept"),
    [("a.tmp", 25, False), ("a.tmp", 23, True), ("unreferenced.jpg", 10_000, True)],
)
async def test_purge_deletes_only_stale_temporary_files(tmp_path, filename, age_hours, is_kept):
    path = tmp_path / "2027-01-11" / filename
    path.parent.mkdir()
    path.touch()
    os.utime(path, (0, time.time() - age_hours * 3600))

    await purge_temporary_files(tmp_path)

    assert path.exists() is is_kept
