"""No input gives 5xx, and every refusal has a code. The routes come from the OpenAPI document."""

import io
import json
from urllib.parse import quote

import pytest
from hypothesis import event, example, given, settings
from hypothesis import strategies as st
from PIL import Image

from haulslip.config import Settings
from tests.support import routes, servers, strategies
from tests.support.clients import Client, receive_type, wait_for_close_code
from tests.support.factories import build_photo
from tests.support.smtp_server import SmtpServer

ROUTES = sorted(routes.OPERATIONS)
BODY_ROUTES = [route for route in ROUTES if routes.get_body_schema(*route)]
QUERY_ROUTES = [route for route in ROUTES if routes.get_parameters(*route, "query")]
PATH_ROUTES = [route for route in ROUTES if routes.get_parameters(*route, "path")]
# For the tests that run on many routes, of which few read the generated value.
with_fewer_examples = settings(max_examples=settings().max_examples // 4)
UPLOAD_TYPE = "multipart/form-data; boundary=x"
HEADER_PREFIXES = {
    "Authorization": ["", "Bearer ", "Bearer hs_"],
    "Content-Type": ["", "application/json; charset=", f"{UPLOAD_TYPE}; charset="],
    "Range": ["", "bytes=", "bytes=99999-"],
    **{name: [""] for name in ("Host", "Accept", "Cookie", "If-None-Match", "X-Request-ID")},
}
generated_headers = st.fixed_dictionaries(
    {},
    optional={
        name: st.builds(
            lambda prefix, value: (prefix + value).encode("latin-1").strip(),
            st.sampled_from(prefixes),
            strategies.header_values | strategies.unsigned_tokens,
        )
        for name, prefixes in HEADER_PREFIXES.items()
    },
)
frames = st.one_of(
    st.text(),
    st.binary(),
    strategies.any_json_values.map(json.dumps),
    st.dictionaries(
        st.sampled_from(["token", "type"]), strategies.any_json_values | strategies.unsigned_tokens
    ).map(json.dumps),
)


def build_photo_with_exif():
    exif = Image.Exif()
    exif.update({0x010F: "Phone", 0x0112: 6, 0x011A: 72.0, 0x0128: 2})
    return build_photo((16, 16), exif=exif)


PHOTO = build_photo_with_exif()
EXIF_END_OFFSET = PHOTO.index(b"\xff\xdb")


def assert_success_or_coded_refusal(response):
    event(f"status {response.status_code}")
    if not response.is_success:
        assert response.is_client_error, (response.status_code, response.text)
        assert response.headers["Content-Type"] == "application/json", response.text
        assert response.json()["code"]


def escape_value(value):
    # A client would resolve a path segment of unescaped dots.
    return quote(str(value), safe="", errors="surrogatepass").replace(".", "%2E")


@pytest.fixture(scope="module")
async def mail_enabled_url(setting_values, certificate_path):
    """Without SMTP settings, a password reset is 503 for every input."""
    async with (
        SmtpServer(certificate_path).listen() as smtp_server,
        servers.run_server(Settings(**setting_values, **smtp_server.setting_values)) as url,
    ):
        yield url


@pytest.fixture
def send_request(http, mail_enabled_url, dispatch, driver, resource_ids, pool):
    """Send a request as the owner of the resources, with real ids unless `path_values` is set."""

    async def send(method, path, path_values=None, query="", **options):
        token = dispatch.token if routes.is_dispatch_path(path) else driver.token
        if path.startswith("/auth/"):
            # A throttled request would not reach the rest of its route.
            await pool.execute("DELETE FROM throttles")
        url = path.format(**resource_ids | (path_values or {})) + query
        return await Client(http, mail_enabled_url, token).request(method, url, **options)

    return send


def test_every_http_route_is_in_the_openapi_document():
    undocumented_paths = {path for _, path in routes.ALL_ROUTES - set(ROUTES)}

    assert undocumented_paths == {"/openapi.json", "/ws"}


@pytest.mark.parametrize(("method", "path"), BODY_ROUTES)
@given(data=st.data())
async def test_any_body(send_request, build_valid_body, resource_ids, method, path, data):
    schema, known_ids = routes.get_body_schema(method, path), list(resource_ids.values())
    bodies = strategies.build_bodies(schema, build_valid_body(method, path), known_ids)
    content = json.dumps(data.draw(bodies)).encode()
    if data.draw(st.integers(0, 9)) == 9:
        content = data.draw(strategies.corrupt_bytes(content, 60))

    headers = {"Content-Type": "application/json"}
    response = await send_request(method, path, headers=headers, content=content)

    assert_success_or_coded_refusal(response)


@pytest.mark.parametrize(("method", "path"), QUERY_ROUTES)
@given(data=st.data())
async def test_any_query(send_request, resource_ids, method, path, data):
    known_ids = list(resource_ids.values())
    other_values = strategies.any_texts | strategies.cursors
    parameters = st.one_of(
        st.tuples(st.just(name), values)
        for name, schema in routes.get_parameters(method, path, "query").items()
        for values in (strategies.build_conforming_values(schema, known_ids), other_values)
    )
    pairs = data.draw(st.lists(parameters, min_size=1, max_size=3))
    query = "&".join(f"{name}={escape_value(value)}" for name, value in pairs if value is not None)

    assert_success_or_coded_refusal(await send_request(method, path, query=f"?{query}"))


@pytest.mark.parametrize(("method", "path"), PATH_ROUTES)
@with_fewer_examples
@given(data=st.data())
async def test_any_path_parameter(send_request, build_valid_body, resource_ids, method, path, data):
    name = data.draw(st.sampled_from(list(routes.get_parameters(method, path, "path"))))
    value = data.draw(strategies.any_texts | st.sampled_from(list(resource_ids.values())))

    body = build_valid_body(method, path)
    response = await send_request(method, path, {name: escape_value(value)}, json=body)

    assert_success_or_coded_refusal(response)


@pytest.mark.parametrize(("method", "path"), ROUTES)
@with_fewer_examples
@given(headers=generated_headers)
@example(headers={"Range": "bytes=99999-"})
async def test_any_header(send_request, build_valid_body, method, path, headers):
    body = build_valid_body(method, path)

    assert_success_or_coded_refusal(await send_request(method, path, headers=headers, json=body))


@given(
    data=st.data(), charset=st.sampled_from(["utf-8", "utf-16", "idna", "hex", "undefined", "x"])
)
async def test_any_multipart_body(driver, data, charset):
    ticket = await driver.start_ticket()
    disposition = f'form-data; name="photos"; filename="{ticket["photoKeys"][0]}.jpg"'
    head = f"--x\r\nContent-Disposition: {disposition}\r\nContent-Type: image/jpeg\r\n\r\n".encode()
    content = data.draw(strategies.corrupt_bytes(head, len(head))) + PHOTO + b"\r\n--x--\r\n"

    path = f"/tickets/{ticket['id']}/photos"
    headers = {"Content-Type": f"{UPLOAD_TYPE}; charset={charset}"}

    assert_success_or_coded_refusal(await driver.request("POST", path, headers, content=content))


@pytest.mark.filterwarnings("ignore:::PIL")
@pytest.mark.parametrize("max_offset", [EXIF_END_OFFSET, len(PHOTO)], ids=["EXIF", "anywhere"])
@given(data=st.data())
async def test_corrupt_photo_is_refused_or_has_a_thumbnail(driver, max_offset, data):
    ticket = await driver.start_ticket()
    content = data.draw(strategies.corrupt_bytes(PHOTO, max_offset))

    response = await driver.send_photo(ticket, content=content)

    assert_success_or_coded_refusal(response)
    if response.is_success:
        thumbnail = await driver.get_photo(ticket, size="thumbnail")
        assert Image.open(io.BytesIO(thumbnail.content)).format == "JPEG"


@given(frame=frames)
async def test_any_first_frame_without_a_valid_token_closes_with_4401(anonymous, frame):
    async with anonymous.connect_socket() as socket:
        await socket.send(frame)

        assert (await wait_for_close_code(socket), socket.close_reason) == (4401, "invalid_token")


@given(frame=frames)
async def test_any_later_frame_leaves_the_socket_open(driver, frame):
    async with driver.open_socket() as socket:
        await socket.send(frame)
        await socket.send(json.dumps({"type": "ping"}))

        assert await receive_type(socket) == "pong"
