"""The application's routes and their OpenAPI operations."""

from fastapi.routing import iter_route_contexts

from haulslip.main import build_api

API = build_api()
OPENAPI = API.openapi()
# A WebSocket route and a mounted application have no methods.
ALL_ROUTES = {
    (method, route.path or route.original_route.path)
    for route in iter_route_contexts(API.routes)
    for method in route.methods or ["WEBSOCKET"]
}
OPERATIONS = {
    (method.upper(), path): operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


def is_dispatch_path(path):
    return path.startswith("/dispatch/")


def resolve_schema(schema):
    if "$ref" not in schema:
        return schema
    return OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]


def get_body_schema(method, path):
    """Return the schema of the route's JSON body, or None if it takes none."""
    request_body = OPERATIONS[method, path].get("requestBody", {})
    if content := request_body.get("content", {}).get("application/json"):
        return resolve_schema(content["schema"].get("anyOf", [content["schema"]])[0])
    return None


def get_example_body(method, path):
    schema = get_body_schema(method, path)
    return schema and schema["examples"][0]


def get_parameters(method, path, location):
    """Return the schemas of the route's "path" or "query" parameters, by name."""
    parameters = OPERATIONS[method, path].get("parameters", [])
    return {item["name"]: item["schema"] for item in parameters if item["in"] == location}
