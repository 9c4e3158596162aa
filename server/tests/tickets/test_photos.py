import asyncio
import io
import shutil

import pytest
from PIL import Image

from haulslip.database import begin_transaction
from haulslip.tickets import upload
from tests.support.clients import get_error, get_invalid_fields
from tests.support.factories import build_photo, create_id, encode_image
from tests.support.waiting import wait_for_blocked_queries

MEGABYTE = 1024 * 1024


@pytest.fixture
async def ticket(driver):
    return await driver.start_ticket(photo_count=2)


async def test_ticket_is_submitted_with_its_last_photo(driver, ticket):
    first, second = [(await driver.send_photo(ticket, index)).json() for index in (0, 1)]

    assert (first["status"], first["missingPhotoKeys"]) == ("uploading", ticket["photoKeys"][1:])
    assert (second["status"], second["missingPhotoKeys"]) == ("submitted", [])


async def test_one_request_may_carry_the_same_picture_twice(driver, ticket):
    photo = build_photo()

    response = await driver.send_photo_parts(
        ticket, [(f"{key}.jpg", photo) for key in ticket["photoKeys"]]
    )

    assert response.json()["status"] == "submitted"


async def test_last_two_photos_at_once_submit_the_ticket(driver, ticket, workers, pool):
    async with begin_transaction(pool) as connection:
        await upload.LOCK_TICKET.execute(connection, ticket_id=ticket["id"])
        uploads = asyncio.gather(
            driver.use_server(workers[0].url).send_photo(ticket, 0),
            driver.use_server(workers[1].url).send_photo(ticket, 1),
        )
        await wait_for_blocked_queries(pool, 2)

    statuses = {response.json()["status"] for response in await uploads}

    assert statuses == {"uploading", "submitted"}


@pytest.mark.parametrize("options", [{}, {"progressive": True}, {"size": (2000, 1500)}])
async def test_driver_and_dispatch_read_the_same_bytes(dispatch, driver, options):
    ticket, photo = await driver.start_ticket(), build_photo(**options)
    await driver.send_photo(ticket, content=photo)

    own = await driver.get_photo(ticket)
    shared = await dispatch.get(f"/dispatch/tickets/{ticket['id']}/photos/{ticket['photoKeys'][0]}")

    assert own.content == shared.content == photo
    assert own.headers["Content-Type"] == "image/jpeg"


async def test_thumbnail_is_a_small_jpeg(driver, ticket):
    await driver.send_photo(ticket, content=build_photo((1200, 1600)))

    response = await driver.get_photo(ticket, size="thumbnail")

    image = Image.open(io.BytesIO(response.content))
    assert (image.format, image.size) == ("JPEG", (240, 320))


async def test_repeated_key_keeps_the_first_photo(driver, ticket):
    photo = build_photo()
    first = await driver.send_photo(ticket, content=photo)

    second = await driver.send_photo(ticket, content=build_photo())

    assert (second.status_code, second.json()) == (200, first.json())
    assert (await driver.get_photo(ticket)).content == photo


async def test_concurrent_uploads_of_one_key_leave_one_file(driver, ticket, list_new_files):
    responses = await asyncio.gather(*(driver.send_photo(ticket) for _ in range(5)))

    assert {response.status_code for response in responses} == {200}
    assert len(list_new_files()) == 1


async def test_ticket_deleted_during_an_upload_leaves_no_file(driver, ticket, pool, list_new_files):
    async with begin_transaction(pool) as connection:
        await connection.execute("DELETE FROM tickets WHERE id = $1", ticket["id"])
        pending_upload = asyncio.create_task(driver.send_photo(ticket))
        await wait_for_blocked_queries(pool)

    assert get_error(await pending_upload) == (404, "not_found")
    assert list_new_files() == []


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_photo((400, 300))[:-500], id="truncated"),
        pytest.param(build_photo((400, 300), progressive=True)[:-500], id="truncated progressive"),
        pytest.param(build_photo(image_format="PNG"), id="PNG"),
        pytest.param(b"", id="empty"),
        pytest.param(encode_image(Image.new("L", (5001, 5000))), id="over 25 megapixels"),
    ],
)
async def test_invalid_photo_stores_nothing_of_its_request(driver, ticket, list_new_files, content):
    filenames = [f"{key}.jpg" for key in ticket["photoKeys"]]

    response = await driver.send_photo_parts(
        ticket, zip(filenames, [build_photo(), content], strict=True)
    )

    assert (get_error(response), list_new_files()) == ((422, "invalid_photo"), [])


@pytest.mark.parametrize("filename", [f"{create_id()}.jpg", "../x.jpg", "../{key}.jpg", ""])
async def test_undeclared_filename_stores_nothing(driver, ticket, list_new_files, filename):
    part = (filename.format(key=ticket["photoKeys"][0]), build_photo())

    response = await driver.send_photo_parts(ticket, [part])

    assert (get_invalid_fields(response), list_new_files()) == (["photos"], [])


@pytest.mark.parametrize(
    ("content_type", "content"),
    [
        ("application/json", b"{}"),
        ("multipart/form-data", b"no boundary"),
        ("multipart/form-data; boundary=x", b"not multipart"),
        ("multipart/form-data; boundary=x", b"--x--\r\n"),
    ],
)
async def test_body_that_is_not_a_photo_form_is_422(driver, ticket, content_type, content):
    path, headers = f"/tickets/{ticket['id']}/photos", {"Content-Type": content_type}

    response = await driver.request("POST", path, headers, content=content)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(("size", "status_code"), [(8 * MEGABYTE, 200), (8 * MEGABYTE + 1, 413)])
async def test_photo_is_limited_to_8_megabytes(driver, ticket, size, status_code):
    response = await driver.send_photo(ticket, content=build_photo().ljust(size, b"\0"))

    assert response.status_code == status_code


async def test_dispatch_cannot_read_a_photo_of_an_incomplete_ticket(dispatch, driver, ticket):
    await driver.send_photo(ticket, 0)

    response = await dispatch.get(
        f"/dispatch/tickets/{ticket['id']}/photos/{ticket['photoKeys'][0]}"
    )

    assert get_error(response) == (404, "not_found")


async def test_missing_photo_is_404(driver, ticket):
    assert get_error(await driver.get_photo(ticket)) == (404, "not_found")


async def test_unavailable_storage_is_503_until_it_returns(driver, ticket, start_server, tmp_path):
    client = driver.use_server(await start_server(media_dir=tmp_path))
    shutil.rmtree(tmp_path)

    refused = await client.send_photo(ticket, 0)
    tmp_path.mkdir()
    accepted = await client.send_photo(ticket, 1)

    assert get_error(refused) == (503, "service_unavailable")
    assert accepted.json()["missingPhotoKeys"] == ticket["photoKeys"][:1]
