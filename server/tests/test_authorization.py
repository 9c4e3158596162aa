"""Checks every route of the application, so that a new route cannot skip authorization."""

import pytest
from pydantic.alias_generators import to_snake

from tests.support import routes
from tests.support.clients import Client, get_error
from tests.support.routes import ALL_ROUTES, get_example_body, is_dispatch_path

PUBLIC_ROUTES = {
    ("GET", "/health"),
    ("GET", "/ready"),
    ("GET", "/openapi.json"),
    ("HEAD", "/openapi.json"),
    ("POST", "/auth/login"),
    ("POST", "/auth/password-reset"),
    ("POST", "/auth/password-reset/confirm"),
    # It authenticates by its first frame: see live/test_websocket.py.
    ("WEBSOCKET", "/ws"),
}
PROTECTED_ROUTES = sorted(ALL_ROUTES - PUBLIC_ROUTES)
RESOURCE_ROUTES = [(method, path) for method, path in PROTECTED_ROUTES if "{" in path]
COLLECTION_PATHS = [
    path for method, path in PROTECTED_ROUTES if method == "GET" and "{" not in path
]
ID_FILTERS = [
    (path, name)
    for path in COLLECTION_PATHS
    for name in routes.list_id_names(routes.get_parameters("GET", path, "query"))
]
ID_FIELDS = [
    (method, path, name)
    for method, path in sorted(routes.OPERATIONS)
    if (schema := routes.get_body_schema(method, path))
    for name in routes.list_id_names(schema["properties"])
]


@pytest.fixture
def call_route(resource_ids):
    async def call(client, method, path):
        # A valid body, so that a refusal is never due to validation.
        body = get_example_body(method, path)
        return await client.request(method, path.format(**resource_ids), json=body)

    return call


@pytest.fixture
def get_foreign_clients(other_dispatch, other_driver):
    async def get(path):
        if is_dispatch_path(path):
            return [other_dispatch]
        return [other_driver, await other_dispatch.create_driver()]

    return get


def test_every_public_route_exists():
    assert PUBLIC_ROUTES < ALL_ROUTES


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
async def test_missing_malformed_or_wrong_kind_of_credential_is_401(
    anonymous, dispatch, driver, call_route, method, path
):
    malformed = Client(anonymous.http, anonymous.url, "not-a-token")
    wrong_kind = driver if is_dispatch_path(path) else dispatch

    for client in (anonymous, malformed, wrong_kind):
        assert get_error(await call_route(client, method, path)) == (401, "invalid_token")


@pytest.mark.parametrize(("method", "path"), RESOURCE_ROUTES)
async def test_resource_is_404_for_everyone_but_its_owner(
    dispatch, driver, get_foreign_clients, call_route, method, path
):
    for client in await get_foreign_clients(path):
        assert get_error(await call_route(client, method, path)) == (404, "not_found")

    owner = dispatch if is_dispatch_path(path) else driver
    assert (await call_route(owner, method, path)).status_code not in (401, 404, 500)


@pytest.mark.parametrize("path", COLLECTION_PATHS)
async def test_collection_shows_data_only_to_its_owner(
    dispatch, driver, get_foreign_clients, resource_ids, path
):
    owner = dispatch if is_dispatch_path(path) else driver
    private_ids = list(resource_ids.values())
    if owner is dispatch:
        private_ids.append(str(dispatch.company.id))

    async def find_private_ids(client):
        response = await client.get(path)
        assert response.status_code == 200
        return [private_id for private_id in private_ids if private_id in response.text]

    assert await find_private_ids(owner) != []
    for client in await get_foreign_clients(path):
        assert await find_private_ids(client) == []


@pytest.mark.parametrize(("path", "name"), ID_FILTERS)
async def test_filter_by_a_foreign_id_shows_nothing(
    dispatch, driver, get_foreign_clients, resource_ids, path, name
):
    owner = dispatch if is_dispatch_path(path) else driver
    parameters = {name: resource_ids[to_snake(name)]}
    private_ids = set(resource_ids.values())

    async def has_private_id(client):
        response = await client.get(path, **parameters)
        return any(private_id in response.text for private_id in private_ids)

    assert await has_private_id(owner)
    for client in await get_foreign_clients(path):
        assert not await has_private_id(client)


@pytest.mark.parametrize(("method", "path", "name"), ID_FIELDS)
async def test_foreign_id_in_a_body_is_404(
    dispatch, driver, other_dispatch, resource_ids, build_valid_body, method, path, name
):
    client = dispatch if is_dispatch_path(path) else driver
    foreign_ids = await routes.create_resources(
        other_dispatch, await other_dispatch.create_driver()
    )

    async def send_id(ids):
        body = build_valid_body(method, path) | {name: ids[to_snake(name)]}
        return await client.request(method, path.format(**resource_ids), json=body)

    assert get_error(await send_id(foreign_ids)) == (404, "not_found")
    assert (await send_id(resource_ids)).is_success
