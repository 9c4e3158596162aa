import asyncio
import base64
import json
from urllib.parse import urlsplit

import pytest

from tests.support.clients import get_error, get_invalid_fields
from tests.support.factories import build_driver, build_load, build_ticket
from tests.support.waiting import WAIT_TIMEOUT_SECONDS

INVALID_TEXTS = ["before\x00after", "lone \ud800 surrogate"]
INVALID_CURSORS = ["", "x", "%%%", "ñ", "\x00", base64.urlsafe_b64encode(b"\x7f" * 24).decode()]


async def send_headers_only(client, path, content_type, content_length):
    """Announce a body, send none of it, and return the status code of the response."""
    url = urlsplit(client.url)
    reader, writer = await asyncio.open_connection(url.hostname, url.port)
    writer.write(
        f"POST {path} HTTP/1.1\r\nHost: {url.netloc}\r\nAuthorization: Bearer {client.token}\r\n"
        f"Content-Type: {content_type}\r\nContent-Length: {content_length}\r\n\r\n".encode()
    )
    status_line = await asyncio.wait_for(reader.readline(), WAIT_TIMEOUT_SECONDS)
    writer.close()
    return int(status_line.split()[1])


@pytest.mark.parametrize("text", INVALID_TEXTS, ids=ascii)
async def test_unstorable_text_is_named_in_every_string_field(dispatch, driver, text):
    ticket = build_ticket(note="x", material="x", signatureName="x", truckNumber="x")
    requests = [
        (driver, "/tickets", ticket),
        (driver, "/auth/login", driver.identifier | {"password": "x"}),
        (driver, "/devices", {"pushToken": "x", "language": "en"}),
        (dispatch, "/dispatch/drivers", build_driver(email="ray@example.com")),
        (dispatch, "/dispatch/loads", build_load(driver.id, dispatchNote="x")),
        (dispatch, "/dispatch/messages", {"driverId": driver.id, "title": "x", "body": "x"}),
    ]

    for client, path, body in requests:
        for field in (name for name, value in body.items() if isinstance(value, str)):
            response = await client.post_text(path, json.dumps(body | {field: text}))

            assert get_invalid_fields(response) == [field]


@pytest.mark.parametrize("text", INVALID_TEXTS, ids=ascii)
async def test_unstorable_field_name_is_422(dispatch, text):
    response = await dispatch.post_text("/dispatch/drivers", json.dumps(build_driver() | {text: 1}))

    assert get_error(response) == (422, "validation_failed")


async def test_nul_in_a_query_is_named(driver):
    assert get_invalid_fields(await driver.get("/tickets", searchText="\x00")) == ["searchText"]


@pytest.mark.parametrize("literal", ["NaN", "Infinity", "-Infinity", "1e999", "1e-300", "9" * 400])
async def test_unstorable_number_is_named(driver, literal):
    text = json.dumps(build_ticket(netTons="NUMBER")).replace('"NUMBER"', literal)

    assert get_invalid_fields(await driver.post_text("/tickets", text)) == ["netTons"]


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"null", b"\xff\xfe\xfd", b"9" * 5000, b"[" * 30_000 + b"]" * 30_000],
    ids=lambda content: repr(content[:10]),
)
async def test_unreadable_json_is_422(driver, content):
    assert get_invalid_fields(await driver.post_text("/tickets", content)) == ["body"]


async def test_json_with_a_form_content_type_names_the_header(dispatch):
    response = await dispatch.request("POST", "/dispatch/drivers", data=build_driver())

    assert "Content-Type: application/json" in response.json()["message"]


@pytest.mark.parametrize("cursor", INVALID_CURSORS, ids=ascii)
async def test_malformed_cursor_is_422(dispatch, driver, cursor):
    responses = [
        await driver.get("/loads", since=cursor),
        await driver.get("/tickets", since=cursor),
        await driver.get("/messages", cursor=cursor),
        await dispatch.get("/dispatch/tickets", cursor=cursor),
    ]

    assert {get_error(response) for response in responses} == {(422, "invalid_cursor")}


@pytest.mark.parametrize("limit", [0, 201, "many"])
async def test_limit_out_of_range_is_named(driver, limit):
    assert get_invalid_fields(await driver.get("/tickets", limit=limit)) == ["limit"]


async def test_chunked_json_over_64_kilobytes_is_413(driver):
    async def generate_chunks():
        for _ in range(65):
            yield b" " * 1024

    response = await driver.post_text("/tickets", generate_chunks())

    assert get_error(response) == (413, "payload_too_large")


async def test_oversized_json_is_refused_before_it_is_sent(driver):
    assert await send_headers_only(driver, "/tickets", "application/json", 64 * 1024 + 1) == 413


@pytest.mark.parametrize(
    ("client_name", "content_length", "status_code"),
    [("owner", 10**9, 413), ("other_driver", 1000, 404), ("anonymous", 1000, 401)],
)
async def test_upload_is_refused_before_its_body_is_sent(
    driver, other_driver, anonymous, client_name, content_length, status_code
):
    client = {"owner": driver, "other_driver": other_driver, "anonymous": anonymous}[client_name]
    path = f"/tickets/{(await driver.start_ticket())['id']}/photos"

    content_type = "multipart/form-data; boundary=x"

    assert await send_headers_only(client, path, content_type, content_length) == status_code


async def test_unknown_path_has_a_code(anonymous):
    assert get_error(await anonymous.get("/unknown")) == (404, "not_found")


async def test_trailing_slash_is_404_and_not_a_redirect(dispatch):
    assert get_error(await dispatch.get("/dispatch/tickets/")) == (404, "not_found")


async def test_unusable_multipart_charset_is_422(driver):
    path = f"/tickets/{(await driver.start_ticket())['id']}/photos"
    headers = {"Content-Type": "multipart/form-data; boundary=x; charset=undefined"}
    content = b'--x\r\nContent-Disposition: form-data; name="photos"\r\n\r\n\r\n--x--\r\n'

    response = await driver.request("POST", path, headers, content=content)

    assert get_invalid_fields(response) == ["photos"]


async def test_unsupported_method_has_a_code(anonymous):
    assert get_error(await anonymous.delete("/me")) == (405, "method_not_allowed")
